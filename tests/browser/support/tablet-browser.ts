import {
  chromium,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';
import { launchOptions } from './chromium';
import { NetworkLink } from './network-link';
import { watchPageFaults } from './page-faults';

/** A Chromium whose profile outlives it. `page` and `context` are new after each `reopen`. */
export class TabletBrowser {
  page!: Page;
  context!: BrowserContext;
  readonly link = new NetworkLink();
  private isRunning = false;
  private isOffline = false;

  constructor(
    readonly profile: string,
    private readonly options: BrowserContextOptions,
    private readonly faults: string[],
  ) {}

  /** Starts the browser on a blank page, closing it first if it is running. Offline stays so. */
  async reopen() {
    await this.close();
    this.context = await chromium.launchPersistentContext(this.profile, {
      ...launchOptions,
      ...this.options,
      proxy: this.link.proxySettings,
      offline: this.isOffline,
    });
    this.isRunning = true;
    await watchPageFaults(this.context, this.faults);
    this.page = this.context.pages()[0] ?? (await this.context.newPage());
    return this.page;
  }

  /** Airplane mode: page, worker and service worker are cut off, and the page is told. */
  async setOffline(isOffline: boolean) {
    this.isOffline = isOffline;
    this.link.setCut(isOffline);
    if (this.isRunning) await this.context.setOffline(isOffline);
  }

  /** SIGKILL for each of this browser's own processes, with no chance to save anything. */
  async kill() {
    const session = await this.context.browser()!.newBrowserCDPSession();
    const { processInfo } = await session.send('SystemInfo.getProcessInfo');
    const closed = this.context.waitForEvent('close');
    for (const { id } of processInfo.filter(({ id }) => id > 0)) {
      try {
        process.kill(id, 'SIGKILL');
      } catch (error) {
        if ((error as NodeJS.ErrnoException).code !== 'ESRCH') throw error;
      }
    }
    await closed;
    this.isRunning = false;
  }

  async close() {
    if (this.isRunning) await this.context.close();
    this.isRunning = false;
  }
}
