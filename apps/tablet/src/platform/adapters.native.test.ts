import { enableAppSwitcherProtectionAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { AppState, Platform } from 'react-native';
import { hideAppSwitcherPreview } from './app-switcher';
import { scheduleBackgroundSync } from './background-sync';
import { getDevice } from './device';
import { fetchFromServer } from './network';
import { secrets } from './secrets';
import {
  BackgroundTaskResult,
  registeredTasks,
  runBackgroundTasks,
} from './testing/fake-background-task';
import { setConnected } from './testing/fake-network';
import { keychain } from './testing/fake-secure-store';

function changeAppState(state: string) {
  for (const [, listener] of jest.mocked(AppState.addEventListener).mock.calls)
    listener(state as 'active');
}

afterAll(async () => (await getDevice()).close());

test('the background task runs every 15 minutes, and opens the device with no screen', async () => {
  scheduleBackgroundSync();
  expect([...registeredTasks.values()]).toEqual([{ minimumInterval: 15 }]);

  keychain.isUnreadable = true;
  expect(await runBackgroundTasks()).toEqual([BackgroundTaskResult.Failed]);
  keychain.isUnreadable = false;

  const runDue = jest.spyOn((await getDevice()).sync, 'runDue');
  expect(await runBackgroundTasks()).toEqual([BackgroundTaskResult.Success]);
  expect(runDue).toHaveBeenCalledTimes(1);
});

test('secrets stay on this device, need no fingerprint, and are readable while it is locked', async () => {
  await getDevice();
  await secrets.set('token', 'synthetic');
  keychain.isScreenLocked = true;
  expect(await secrets.get('token')).toBe('synthetic');
  await secrets.remove('token');
  expect(await secrets.get('token')).toBeNull();

  const entries = [...keychain.entries.values()];
  expect(entries.map(({ value }) => value)).toContainEqual(expect.stringMatching(/^[0-9a-f]{64}$/));
  for (const { options } of entries) {
    expect(options).toEqual({ keychainAccessible: 'after first unlock, this device only' });
  }
});

test('the device hears of the network and of the app leaving and returning', async () => {
  const device = await getDevice();
  const heard = [
    jest.spyOn(device.sync, 'networkChanged'),
    jest.spyOn(device, 'backgrounded'),
    jest.spyOn(device, 'foregrounded'),
  ];
  setConnected(false);
  setConnected(true);
  changeAppState('background');
  changeAppState('active');
  expect(heard.map(({ mock }) => mock.calls)).toEqual([[[false], [true]], [[]], [[]]]);
});

test('a portal’s redirect is not followed', async () => {
  const paths: unknown[] = [];
  const portal = createServer(({ url }, response) => {
    paths.push(url);
    response
      .writeHead(url === '/login' ? 200 : 302, url === '/login' ? {} : { location: '/login' })
      .end();
  });
  await once(portal.listen(0, '127.0.0.1'), 'listening');
  const url = `http://127.0.0.1:${(portal.address() as AddressInfo).port}/health`;
  const { signal } = new AbortController();
  const reply = fetchFromServer(url, { method: 'GET', headers: {}, redirect: 'error', signal });
  await expect(reply.finally(() => portal.close())).rejects.toThrow('Redirect');
  expect(paths).toEqual(['/health']);
});

test('the app switcher gets no picture of a chart', () => {
  hideAppSwitcherPreview();
  changeAppState('active');
  const protect =
    Platform.OS === 'ios' ? enableAppSwitcherProtectionAsync : preventScreenCaptureAsync;
  expect(protect).toHaveBeenCalled();
});
