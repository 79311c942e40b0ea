import { promisify } from 'node:util';
import { simulate } from './simulate';

process.once('message', async (seeds: number[]) => {
  const send = promisify(process.send!.bind(process));
  for (const seed of seeds) {
    const outcome = await simulate(seed);
    await send(outcome.failure === undefined ? { ...outcome, trace: [] } : outcome);
  }
  process.disconnect();
});
