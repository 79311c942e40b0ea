import { randomUUID } from 'node:crypto';
import type { Chart } from '@ems/chart';
import { sampleChart } from '@ems/chart/testing';
import { splitForUpload, type Receipt, type Upload } from '@ems/protocol';
import { demoAgency, demoUnits, demoUsers } from '../demo/demo-agency';

/** The sample chart under a new id, written by the demo's medic. */
export function demoChart(overrides: Partial<Chart> = {}): Chart {
  return sampleChart({
    id: randomUUID(),
    agencyId: demoAgency.id,
    authorId: demoUsers.medic.id,
    unitId: demoUnits.medic7.id,
    ...overrides,
  });
}

/** A chart's first upload, unless `envelope` gives another rev and base. */
export function uploadOf(chart: Chart, envelope: Partial<Upload> = {}): Upload {
  return { rev: 1, serverRev: null, ...splitForUpload(chart), ...envelope };
}

/** The sample call with this many vital sets, as on a long transfer. */
export function chartWithVitals(count: number): Chart {
  const chart = demoChart();
  const vitals = Array.from({ length: count }, () => ({ ...chart.vitals[0], id: randomUUID() }));
  return { ...chart, vitals };
}

/** The next upload from someone who knows this receipt or head. */
export function uploadAfter(
  base: Pick<Receipt, 'serverRev' | 'hash'>,
  rev: number,
  chart: Chart,
): Upload {
  return uploadOf(chart, { rev, serverRev: base.serverRev, baseHash: base.hash });
}
