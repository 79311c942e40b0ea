import { build } from 'esbuild';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { sqlContract } from '../../packages/device/src/testing/sql-contract';
import { expect, test } from './tablet-page';

const root = join(__dirname, '../..');

test('the browser finds the app installable', async ({ tablet }) => {
  await tablet.launch();
  await tablet.installed();
  const session = await tablet.browser.context.newCDPSession(tablet.page);
  const { errors, data } = await session.send('Page.getAppManifest');
  expect(errors).toEqual([]);
  expect(JSON.parse(data!)).toMatchObject({ name: 'EMS Chart', display: 'standalone' });
  expect(await session.send('Page.getInstallabilityErrors')).toEqual({ installabilityErrors: [] });
});

test('a second tab says so, and takes over when the first closes', async ({ tablet, server }) => {
  await tablet.startShift();
  await tablet.newChart('26-000070');
  await expect(tablet.text('Saved')).toBeVisible();
  const first = tablet.page;
  tablet.browser.page = await tablet.browser.context.newPage();
  await tablet.page.goto(`${server.url}/app/`);
  await expect(tablet.text(/already open in another tab/)).toBeVisible();

  await first.close();
  await tablet.unlock();
  await expect(tablet.chartRow('26-000070')).toBeVisible();
});

test('a new build waits while a chart is open, and is offered on the Chart List', async ({
  tablet,
}) => {
  await tablet.startShift();
  await tablet.newChart('26-000071');
  await tablet.page.evaluate(() => Object.assign(window, { isSamePage: true }));
  const isSamePage = () => tablet.page.evaluate(() => 'isSamePage' in window);
  const hasWaitingBuild = () =>
    tablet.page.evaluate(async () => Boolean((await navigator.serviceWorker.ready).waiting));

  const worker = await readFile(join(root, 'apps/tablet/dist/web/sw.js'), 'utf8');
  tablet.browser.link.intercept = (_method, url, response) => {
    if (url.pathname !== '/app/sw.js') return false;
    response.writeHead(200, { 'content-type': 'text/javascript' }).end(`${worker}\n// newer`);
    return true;
  };
  await tablet.page.evaluate(() => dispatchEvent(new Event('online')));
  await expect.poll(hasWaitingBuild).toBe(true);
  await tablet.box('Incident number').fill('26-000072');
  await expect(tablet.button('Update app')).toHaveCount(0);
  expect(await isSamePage()).toBe(true);

  await tablet.leaveChart();
  await tablet.tap('Update app');
  await tablet.unlock();
  await expect(tablet.chartRow('26-000072')).toBeVisible();
  expect([await isSamePage(), await hasWaitingBuild()]).toEqual([false, false]);
});

test('a full disk is shown to the crew, and their typing is saved once there is room', async ({
  tablet,
  server,
}) => {
  await tablet.startShift();
  await tablet.newChart('26-000073');
  await tablet.goTo('Chief Complaint & Narrative');
  await expect(tablet.text('Saved')).toBeVisible();
  // The database's own worker is the only place that can make its writes fail at will.
  const worker = tablet.page.workers().find((each) => each.url().endsWith('/sqlite/worker.js'))!;
  await worker.evaluate(() => {
    const { write } = FileSystemSyncAccessHandle.prototype;
    globalThis.isFull = true;
    FileSystemSyncAccessHandle.prototype.write = function (...args) {
      if (globalThis.isFull) throw new DOMException('No space available', 'QuotaExceededError');
      return write.apply(this, args);
    };
  });

  await tablet.box('Chief complaint').fill('Typed with no room');
  await expect(tablet.text('Not saved')).toBeVisible();
  await expect(tablet.page.getByRole('alert')).toContainText(/storage|space|full/i);
  await worker.evaluate(() => (globalThis.isFull = false));
  await expect(tablet.text('Saved')).toBeVisible();
  await expect(tablet.page.getByRole('alert')).toHaveCount(0);

  await tablet.browser.kill();
  await tablet.browser.reopen();
  await tablet.page.goto(`${server.url}/app/`);
  await tablet.unlock();
  await expect(tablet.chartRow('Typed with no room')).toBeVisible();
});

test('the browser’s adapter keeps the SQL contract', async ({ tabletBrowser, server }) => {
  const { outputFiles } = await build({
    stdin: {
      resolveDir: root,
      contents: `
        import { databaseFile } from './apps/tablet/src/platform/database/database-file.web';
        import { observeDatabase } from './packages/device/src/testing/sql-contract';
        globalThis.observed = observeDatabase(databaseFile);`,
    },
    define: { 'process.env.EXPO_BASE_URL': '"/app"' },
    bundle: true,
    write: false,
  });
  tabletBrowser.link.intercept = (_method, url, response) => {
    if (url.pathname !== '/blank') return false;
    response.writeHead(200, { 'content-type': 'text/html' }).end('<title>Contract</title>');
    return true;
  };
  const { page } = tabletBrowser;
  await page.goto(`${server.url}/blank`);
  await page.addScriptTag({ content: outputFiles[0].text });
  expect(await page.evaluate(() => globalThis.observed)).toEqual(sqlContract);
});
