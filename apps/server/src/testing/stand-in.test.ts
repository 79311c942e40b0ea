import { demoChart, uploadOf } from '.';
import { startServer } from './jest-server';

test('the stand-in refuses uploads when told to, storing nothing, until told to accept them', async () => {
  const { server, medic } = await startServer();
  const upload = uploadOf(demoChart());
  server.refuseUploads({ status: 422, message: 'Invalid incident number' });
  expect(await medic.upload(upload)).toMatchObject({
    status: 422,
    body: { message: 'Invalid incident number' },
  });
  expect(await server.chartIds()).toEqual([]);
  server.acceptUploads();
  expect((await medic.upload(upload)).status).toBe(200);
});

test('the stand-in keeps its address and sessions across a restart and a restore', async () => {
  const { server, medic } = await startServer();
  const address = await server.listen();
  await server.restart();
  await server.restore(await server.snapshot());
  expect((await fetch(`${address}/lists`, { headers: medic.headers })).status).toBe(200);
  await server.expireSessions();
  expect((await fetch(`${address}/lists`, { headers: medic.headers })).status).toBe(401);
});
