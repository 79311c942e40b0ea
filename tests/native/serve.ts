import { startStandIn } from '@ems/server/testing';

// Prints its address, then serves until whoever started it goes away.
void startStandIn().then(async (standIn) => {
  console.log(await standIn.listen());
  process.stdin.resume().on('end', () => void standIn.close());
});
