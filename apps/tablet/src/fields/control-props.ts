import type { Answer, Field, Kind } from '@ems/chart';
import type { ReactNode } from 'react';

/** What every control takes, whether its answer lives in the chart or in an unfinished form. */
export interface ControlProps<K extends Kind = Kind> {
  field: Field<K>;
  answer: Answer | undefined;
  onChange: (answer: Answer | undefined) => void;
  isInvalid: boolean;
  isSought?: boolean;
  /** Keys that stand in for a list, such as NKDA. They are shown only while it is empty. */
  children?: ReactNode;
}
