import { availableParallelism } from 'node:os';
import { parseArgs } from 'node:util';
import { describeFailure, runSeeds } from './run-seeds';

const { values } = parseArgs({
  options: {
    from: { type: 'string', default: '1' },
    count: { type: 'string', default: '200' },
    jobs: { type: 'string', default: String(availableParallelism()) },
  },
});
const [from, count, jobs] = [values.from, values.count, values.jobs].map(Number);

async function main() {
  if (![from, count, jobs].every(Number.isInteger) || count < 1 || jobs < 1) {
    throw new Error('Usage: npm run sim -- --from N --count N [--jobs N]');
  }
  const seeds = Array.from({ length: count }, (_, position) => from + position);
  let finished = 0;
  const { tally, failures } = await runSeeds(seeds, jobs, (outcome) => {
    if (outcome.failure !== undefined && count === 1) console.log(outcome.trace.join('\n'));
    if (outcome.failure !== undefined) console.log(describeFailure(outcome));
    if (++finished % 100 === 0) console.log(`${finished} of ${count} seeds run`);
  });
  console.log(
    Object.entries(tally)
      .map(([event, times]) => `${event}: ${times}`)
      .sort()
      .join(', '),
  );
  console.log(`${count - failures.length} passed, ${failures.length} failed`);
  if (failures.length > 0) process.exitCode = 1;
}

main().catch((error) => {
  console.error(error.message);
  process.exitCode = 1;
});
