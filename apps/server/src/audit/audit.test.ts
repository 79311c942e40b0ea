import { randomUUID } from 'node:crypto';
import { MINUTE_MS } from '@ems/chart';
import { auditPageSchema, DEVICE_TIME_HEADER, MAX_EVENTS_PER_BATCH } from '@ems/protocol';
import { credentialsOf, demoChart, demoUsers, uploadOf } from '../testing';
import { startServer, TABLET_A } from '../testing/jest-server';

const deviceAt = '2026-10-06T16:07:00-05:00';
const tabletEvent = (change = {}) => ({
  id: randomUUID(),
  action: 'unlock-failed',
  userId: demoUsers.emt.id,
  deviceAt,
  ...change,
});

async function withAdmin() {
  const started = await startServer();
  const admin = await started.server.signIn(demoUsers.admin);
  const search = async (filter) =>
    auditPageSchema.parse((await admin.post('/api/audit/search', filter)).body);
  return { ...started, admin, search };
}

test('the trail shows who uploaded, read and conflicted on a chart, newest first, with both clocks', async () => {
  const { server, medic, admin, clock, search } = await withAdmin();
  const chart = demoChart();
  await medic.with({ [DEVICE_TIME_HEADER]: deviceAt }).upload(uploadOf(chart));
  await (await server.signIn(demoUsers.reviewer)).get(`/api/charts/${chart.id}`);
  await medic.get(`/charts/${chart.id}`);
  await admin.upload(uploadOf({ ...chart, narrative: 'Stale' }));

  expect((await search({ chartId: chart.id })).entries).toMatchObject([
    { action: 'conflict', userId: demoUsers.admin.id },
    { action: 'view', userId: demoUsers.medic.id },
    { action: 'view', userName: demoUsers.reviewer.displayName },
    {
      action: 'upload',
      source: 'server',
      deviceId: TABLET_A,
      incidentNumber: chart.incidentNumber,
      deviceAt,
      serverAt: new Date(clock.ms).toISOString(),
    },
  ]);
});

test('refused sign-ins, searches and revocations are recorded without what was typed', async () => {
  const { server, admin, search } = await withAdmin();
  await server.stranger.post('/auth/sign-in', { ...credentialsOf(demoUsers.emt), email: 'secret' });
  await admin.post('/api/charts/search', { text: 'secret' });
  await admin.put(`/api/users/${demoUsers.emt.id}/access`, { active: false });
  expect((await search({})).entries.slice(0, 3)).toMatchObject([
    { action: 'user-revoked', subject: 'Ravi Mockford' },
    { action: 'search' },
    { action: 'sign-in-refused' },
  ]);
  expect(JSON.stringify(await server.db.selectFrom('audit').selectAll().execute())).not.toContain(
    'secret',
  );
});

test("a tablet's full batch is stored once however often it is sent, and pages without gaps", async () => {
  const { medic, search } = await withAdmin();
  const events = Array.from({ length: MAX_EVENTS_PER_BATCH }, () =>
    tabletEvent({ chartId: randomUUID() }),
  );
  await medic.post('/audit', { events: events.slice(0, 10) });
  expect((await medic.post('/audit', { events })).body.storedIds).toEqual(
    events.map((event) => event.id),
  );

  const entries = [];
  let after;
  do {
    const page = await search({ userId: demoUsers.emt.id, after });
    entries.push(...page.entries);
    after = page.next;
  } while (after);
  expect(entries.map((entry) => entry.chartId)).toEqual(
    events.map((event) => event.chartId).reverse(),
  );
  expect(entries[0]).toMatchObject({ source: 'tablet', deviceId: TABLET_A, deviceAt });
});

test("a search by time includes its start and leaves out its end, by the server's clock", async () => {
  const { medic, clock, search } = await withAdmin();
  const times = [];
  for (const action of ['one', 'two', 'three']) {
    times.push(new Date((clock.ms += MINUTE_MS)).toISOString());
    await medic.post('/audit', { events: [tabletEvent({ action })] });
  }
  expect((await search({ from: times[1], to: times[2] })).entries).toMatchObject([
    { action: 'two' },
  ]);
});
