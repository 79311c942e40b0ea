import { test as base, expect } from '@playwright/test';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { DemoServer } from './demo-server';
import { watchPageFaults } from './page-faults';
import { TabletBrowser } from './tablet-browser';

interface Fixtures {
  /** Removed after the test. */
  tempFolder: string;
  /** Uncaught errors and policy violations in any page. Any left here fail the test. */
  pageFaults: string[];
  server: DemoServer;
  tabletBrowser: TabletBrowser;
}

export const test = base.extend<Fixtures>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from this pattern.
  async tempFolder({}, use) {
    const folder = await mkdtemp(join(tmpdir(), 'ems-browser-'));
    await use(folder);
    await rm(folder, { recursive: true, force: true, maxRetries: 5 });
  },

  // eslint-disable-next-line no-empty-pattern -- As above.
  async pageFaults({}, use) {
    const faults: string[] = [];
    await use(faults);
    expect(faults, 'uncaught page errors and policy violations').toEqual([]);
  },

  async context({ context, pageFaults }, use) {
    await watchPageFaults(context, pageFaults);
    await use(context);
  },

  async server({ tempFolder }, use, testInfo) {
    const server = new DemoServer(join(tempFolder, 'data'));
    await server.start();
    await use(server);
    await server.kill();
    if (testInfo.status !== testInfo.expectedStatus) {
      await testInfo.attach('server log', { body: server.log });
    }
  },

  async tabletBrowser(
    { tempFolder, pageFaults, viewport, colorScheme, timezoneId, hasTouch },
    use,
  ) {
    const options = { viewport, colorScheme, timezoneId, hasTouch };
    const browser = new TabletBrowser(join(tempFolder, 'profile'), options, pageFaults);
    await browser.link.open();
    await browser.reopen();
    await use(browser);
    await browser.close();
    browser.link.close();
  },
});

export { expect };
export { demoCredentials, type DemoAccount, type DemoServer } from './demo-server';
export { KILL_COUNT } from './kill-count';
export type { TabletBrowser };
