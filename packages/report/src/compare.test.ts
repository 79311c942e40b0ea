import { sampleChart } from '@ems/chart/testing';
import { compareCharts } from './compare';

const summaryOf = (overrides) =>
  compareCharts(sampleChart(), sampleChart(overrides)).map(({ label, first, second }) => [
    label,
    first,
    second,
  ]);

test('bookkeeping and the order of picks are not differences', () => {
  const history = { ...sampleChart().history, conditions: ['DM2', 'HTN'] };
  expect(summaryOf({ history, updatedAt: '2026-10-07T01:00:00Z' })).toEqual([]);
});

test('changed, added and removed answers are listed in the order of the chart', () => {
  const [set] = sampleChart().vitals;
  const added = { id: 'vitals-2', takenAt: '2026-10-06T14:30:00-05:00', pain: 0 };
  expect(
    summaryOf({ destination: undefined, vitals: [added, { ...set, hr: 99 }], newer: 1 }),
  ).toEqual([
    ['Vital set at 14:06: Heart rate', '98/min', '99/min'],
    ['Vital set at 14:30: Time', undefined, 'Oct 6, 2026 14:30 UTC-05:00'],
    ['Vital set at 14:30: Pain', undefined, '0'],
    ['Destination', 'Fictive Regional Medical Center', undefined],
    ['newer', undefined, '1'],
  ]);
});

test('a redrawn signature is a difference, though it reads the same', () => {
  const signatures = [{ ...sampleChart().signatures[0], imagePng: 'iVBORw0KGgoAAAAA' }];
  expect(summaryOf({ signatures }).map(([label]) => label)).toEqual([
    'Signature at 15:10: Signature',
  ]);
});
