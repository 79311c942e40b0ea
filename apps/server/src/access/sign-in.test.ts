import { sessionSchema } from '@ems/protocol';
import { decodeJwt } from 'jose';
import { credentialsOf, demoAgency, demoChart, demoRoster, demoUsers, uploadOf } from '../testing';
import { startServer, TABLET_A, TABLET_B } from '../testing/jest-server';
import { cheapPasswords } from '../testing/memory-store';
import { failureLimits, passwordCheck } from './password-check';
import { THROTTLE_WINDOW_MS } from './throttle';

const right = credentialsOf(demoUsers.medic);
const wrong = { ...right, password: 'wrong' };

async function signInFrom(server, remoteAddress, payload) {
  const app = await server.app;
  return (await app.inject({ method: 'POST', url: '/auth/sign-in', remoteAddress, payload }))
    .statusCode;
}

test('sign-in ignores the case of the agency code and e-mail, and the token names user and agency', async () => {
  const { server } = await startServer();
  const { body } = await server.stranger.post('/auth/sign-in', {
    ...right,
    agencyCode: ' demo',
    email: 'Medic@Example.org ',
  });
  expect(sessionSchema.parse(body)).toEqual(body);
  expect(body).toMatchObject({ user: demoUsers.medic, agency: demoAgency });
  expect(decodeJwt(body.accessToken)).toMatchObject({
    sub: demoUsers.medic.id,
    agency_id: demoAgency.id,
  });
});

test.each([
  ['a wrong password', wrong],
  ['an unknown e-mail', { ...right, email: "' or 1=1 --" }],
  ['an unknown agency', { ...right, agencyCode: 'NONE' }],
  ['someone who is only on the roster', { ...right, email: demoRoster[0].email }],
])('%s gets the one refusal, after the same hashing', async (_, credentials) => {
  const { server } = await startServer();
  const matches = jest.spyOn(cheapPasswords, 'matches');
  const { status, body } = await server.stranger.post('/auth/sign-in', credentials);
  expect([status, body]).toEqual([
    401,
    { code: 'wrongCredentials', message: 'Wrong e-mail or password' },
  ]);
  expect(matches).toHaveBeenCalledTimes(1);
  matches.mockRestore();
});

test('a burst of guesses gets no more tries than slow ones, and the limit lifts by itself', async () => {
  const { server, clock } = await startServer();
  const statuses = await Promise.all(
    Array.from({ length: 30 }, () => signInFrom(server, '192.0.2.1', wrong)),
  );
  expect(statuses.filter((status) => status === 401)).toHaveLength(
    failureLimits.accountFromAddress,
  );
  expect(await signInFrom(server, '192.0.2.1', right)).toBe(429);
  expect(await signInFrom(server, '192.0.2.2', right)).toBe(200);
  clock.ms += THROTTLE_WINDOW_MS;
  expect(await signInFrom(server, '192.0.2.1', right)).toBe(200);
});

test('one address cannot try a password on account after account', async () => {
  const { server } = await startServer();
  for (let n = 0; n < failureLimits.address; n++)
    await signInFrom(server, '192.0.2.1', { ...wrong, email: `${n}@example.org` });
  expect(await signInFrom(server, '192.0.2.1', right)).toBe(429);
});

test("a stranger who exhausts an account's tries stops neither uploads, refresh nor its own tablet", async () => {
  const { server, medic } = await startServer();
  const { refreshToken } = (await server.stranger.post('/auth/sign-in', right)).body;
  for (let n = 0; n < failureLimits.account; n++) await signInFrom(server, `192.0.2.${n}`, wrong);

  expect(await signInFrom(server, '198.51.100.1', { ...right, deviceId: TABLET_B })).toBe(429);
  expect(await signInFrom(server, '192.0.2.1', { ...right, deviceId: TABLET_A })).toBe(200);
  expect((await server.stranger.post('/auth/refresh', { refreshToken })).status).toBe(200);
  expect((await medic.upload(uploadOf(demoChart()))).status).toBe(200);
});

test("guesses on the user's own tablet are limited too", async () => {
  const { server } = await startServer();
  for (let n = 0; n < failureLimits.knownTablet; n++)
    await signInFrom(server, `192.0.2.${n}`, { ...wrong, deviceId: TABLET_A });
  expect(await signInFrom(server, '192.0.2.99', { ...right, deviceId: TABLET_A })).toBe(429);
});

test('a flood of strangers is hashed one at a time, and a known tablet does not wait behind it', async () => {
  const { server } = await startServer();
  let release;
  const stalled = new Promise((resolve) => (release = resolve));
  const matches = jest.fn(async (_stored, password) => password !== 'wrong' || (await stalled));
  const check = passwordCheck({ db: server.db, now: Date.now, passwords: { matches } });
  const flood = Array.from({ length: 80 }, (_, n) =>
    check({ ...wrong, email: `${n}`, deviceId: null, address: `${n}` }).catch(
      (refusal) => refusal.code,
    ),
  );

  expect(await flood.at(-1)).toBe('unavailable');
  expect((await check({ ...right, deviceId: TABLET_A, address: '0' })).id).toBe(demoUsers.medic.id);
  expect(matches).toHaveBeenCalledTimes(2);
  release(false);
  expect(await Promise.all(flood)).toContain('wrongCredentials');
});
