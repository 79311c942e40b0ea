import { TestTablet, typeNarrative, virtualClock } from '@ems/device/testing';
import { credentialsOf, demoUnits, demoUsers, startStandIn } from '@ems/server/testing';
import { Network } from './network';

const servers = [];
afterEach(() => Promise.all(servers.splice(0).map((server) => server.close())));

/** A fresh tablet and the real routes, on one virtual clock. Either side's clock can be set. */
export async function setUp({ isAddressBuiltIn = true } = {}) {
  const clock = virtualClock({ settle: () => network.settle() });
  const serverClock = clock.fork();
  const server = await startStandIn({ now: serverClock.now });
  servers.push(server);
  const network = new Network(server.fetch, () => serverClock);
  const serverAddress = isAddressBuiltIn ? server.url : undefined;
  const tablet = await new TestTablet({ clock, fetch: network.fetch, serverAddress }).start();

  async function asAdmin(method, path, body) {
    const reply = await (await server.signIn(demoUsers.admin)).call(method, path, body);
    if (reply.status >= 300) throw new Error(`${path}: ${JSON.stringify(reply.body)}`);
    return reply.body;
  }

  return { tablet, server, network, clock, serverClock, asAdmin };
}

/** The same with the demo's medic signed in and on shift. */
export async function startShift() {
  const shift = await setUp();
  await shift.tablet.signIn(credentialsOf(demoUsers.medic));
  await shift.tablet.device.session.setShift({ unitId: demoUnits.medic7.id, partnerIds: [] });
  return shift;
}

export async function narrativesOn(server, id) {
  return (await server.revisionsOf(id)).map(({ chart }) => chart.narrative);
}

export async function editAndComplete({ tablet, clock }, id, narrative) {
  const chart = await tablet.device.charts.open(id);
  await chart.reopen();
  typeNarrative(chart, narrative);
  await chart.markComplete();
  await clock.settle();
  return chart;
}
