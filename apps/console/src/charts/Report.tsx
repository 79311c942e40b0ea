import { chartOfUpload, type ChartVersion, type ChartView } from '@ems/protocol';
import { renderReport } from '@ems/report';
import { useMemo, type ReactNode } from 'react';
import { formatLocalTimeWithOffset } from '../kit/local-time';
import { useSession } from '../session/session';
import classes from './chart.module.css';

export function describeUpload({ uploadedBy, receivedAt }: ChartVersion): string {
  return `uploaded by ${uploadedBy}, ${formatLocalTimeWithOffset(receivedAt)}`;
}

interface ReportProps {
  version: ChartVersion | ChartView;
  /** `Revision 2` or `Held copy 1`. */
  name: string;
  isHeldCopy?: boolean;
}

export function Report({ version, name, isHeldCopy }: ReportProps): ReactNode {
  const agencyName = useSession().agency.name;
  const markup = useMemo(() => {
    const isContested = 'heldCopies' in version && version.heldCopies.length > 0;
    const caveat = isContested ? ' A conflicting version is held in the console.' : '';
    const provenance = `${name}, ${describeUpload(version)}.${caveat}`;
    return { __html: renderReport(chartOfUpload(version), { agencyName, provenance, isHeldCopy }) };
  }, [version, name, agencyName, isHeldCopy]);
  // The renderer escapes all that was typed.
  return <section aria-label={name} className={classes.sheet} dangerouslySetInnerHTML={markup} />;
}
