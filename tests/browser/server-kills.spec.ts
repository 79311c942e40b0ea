import { demoChart, uploadOf } from '@ems/server/testing';
import { randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import { expect, KILL_COUNT, test } from './support/fixtures';

const SENDERS = 8;

test(`${KILL_COUNT} kills of the server under load lose no acknowledged chart`, async ({
  server,
}) => {
  test.setTimeout(60_000 + KILL_COUNT * 20_000);
  const medic = await server.api('medic');
  const acknowledged: { chartId: string; rev: number; hash: string }[] = [];

  for (let kill = 0; kill < KILL_COUNT; kill++) {
    const cutOff: ReturnType<typeof uploadOf>[] = [];
    const target = acknowledged.length + 50;
    const senders = Array.from({ length: SENDERS }, async () => {
      for (let sent = 0; sent < 5_000; sent++) {
        const upload = uploadOf(demoChart({ id: randomUUID() }));
        const reply = await medic
          .send('POST', `/charts/${upload.chart.id}`, upload)
          .then(async (response) => ({ status: response.status, ...(await response.json()) }))
          .catch(() => undefined);
        if (!reply) return void cutOff.push(upload);
        expect(reply.status).toBe(200);
        acknowledged.push({ chartId: upload.chart.id, rev: upload.rev, hash: reply.hash });
      }
    });
    await expect.poll(() => acknowledged.length, { intervals: [10] }).toBeGreaterThan(target);
    await setTimeout((kill * 37) % 100);
    await server.kill();
    await Promise.all(senders);
    expect(cutOff).toHaveLength(SENDERS);
    await server.start();

    // An upload cut off by the kill is there whole or not at all, so sending it again stores it once.
    for (const upload of cutOff) {
      const receipt = await medic.post(`/charts/${upload.chart.id}`, upload);
      expect(receipt).toMatchObject({ serverRev: 1, historyCount: 2 });
      acknowledged.push({ chartId: upload.chart.id, rev: upload.rev, hash: receipt.hash });
    }
    for (let from = 0; from < acknowledged.length; from += 1_000) {
      const versions = acknowledged.slice(from, from + 1_000);
      expect((await medic.post('/receipts/check', { versions })).held).toHaveLength(
        versions.length,
      );
    }
  }
  console.log(`${acknowledged.length} acknowledged charts were all still held.`);
});
