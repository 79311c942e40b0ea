import { expect, test } from './tablet-page';

test('charts survive a start that finds their files still held', async ({ tablet, server }) => {
  await tablet.startShift();
  await tablet.newChart('26-000074');
  await expect(tablet.text('Saved')).toBeVisible();

  // The worker of a closing tab lets go just after the next one has been refused a file, which is
  // the moment at which SQLite's pool tries to delete its folder.
  const { context, link } = tablet.browser;
  const worker = await (await fetch(`${server.url}/app/sqlite/worker.js`)).text();
  const refusePoolFiles = `{
    const { createSyncAccessHandle } = FileSystemFileHandle.prototype;
    FileSystemFileHandle.prototype.createSyncAccessHandle = function () {
      if (this.name.startsWith('.')) return createSyncAccessHandle.call(this);
      return Promise.reject(new DOMException('Held', 'NoModificationAllowedError'));
    };
  }`;
  let starts = 0;
  link.intercept = (_method, url, response) => {
    if (url.pathname !== '/app/sqlite/worker.js' || url.search !== '?held') return false;
    starts += 1;
    response.writeHead(200, { 'content-type': 'text/javascript' }).end(refusePoolFiles + worker);
    return true;
  };
  await context.addInitScript(() => {
    let heldStarts = 2;
    window.Worker = class extends Worker {
      constructor(url: string, options: WorkerOptions) {
        super(heldStarts-- > 0 ? `${url}?held` : url, options);
      }
    };
  });

  await tablet.page.goto(`${server.url}/app/`);
  await tablet.unlock();
  await expect(tablet.chartRow('26-000074')).toBeVisible();
  expect(starts).toBe(2);
});
