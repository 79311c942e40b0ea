import { fork } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import type { Outcome } from './simulate';

/** Runs the seeds in several processes. Only a failure's trace comes back. */
export async function runSeeds(
  seeds: number[],
  jobs: number,
  onOutcome?: (outcome: Outcome) => void,
) {
  const outcomes: Outcome[] = [];
  const workers = Array.from({ length: Math.min(jobs, seeds.length) }, async (_, job) => {
    const worker = fork(join(__dirname, 'worker.ts'), { execArgv: ['--import', 'tsx'] });
    worker.on('message', (outcome: Outcome) => {
      outcomes.push(outcome);
      onOutcome?.(outcome);
    });
    worker.send(seeds.filter((_seed, position) => position % jobs === job));
    await once(worker, 'close');
  });
  await Promise.all(workers);
  const unfinished = seeds.find((seed) => !outcomes.some((outcome) => outcome.seed === seed));
  if (unfinished !== undefined) throw new Error(`Seed ${unfinished} crashed its process`);

  const tally: Record<string, number> = {};
  for (const [event, count] of outcomes.flatMap((outcome) => Object.entries(outcome.tally))) {
    tally[event] = (tally[event] ?? 0) + count;
  }
  return { tally, failures: outcomes.filter(({ failure }) => failure !== undefined) };
}

export function describeFailure({ seed, failure }: Outcome): string {
  return `Seed ${seed} failed. Repeat it with: npm run sim -- --from ${seed} --count 1\n${failure}`;
}
