import { describeFailure, runSeeds } from './run-seeds';
import { simulate } from './simulate';

const SEEDS = Array.from({ length: 200 }, (_, position) => position + 1);

/** A simulation in which one of these never happens proves less than it claims. */
const MUST_HAPPEN = [
  'lost request',
  'lost reply',
  'late request',
  'late reply',
  'repeated request',
  'repeat answered',
  'portal',
  'kill',
  'failed write',
  'reopened while sending',
  'sessions expire',
  'clock jump',
  'list change',
  'web edit stored',
  'server restart',
  'restore',
  'uploaded',
  'real conflict',
  'purged',
  'discarded',
  'signed out',
];

test('200 runs under faults lose nothing, and every queue drains', async () => {
  const { failures, tally } = await runSeeds(SEEDS, 2);
  expect(failures.map(describeFailure)).toEqual([]);
  expect(MUST_HAPPEN.filter((event) => !(tally[event] >= 10))).toEqual([]);
}, 900_000);

test('a seed repeats its run exactly', async () => {
  const [first, second] = [await simulate(7), await simulate(7)];
  expect(first.trace.length).toBeGreaterThan(50);
  expect(second).toEqual(first);
});
