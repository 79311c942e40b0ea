import { allFields, answerOf, isRowGroup, rowGroupNames, type Chart } from '@ems/chart';
import { sampleChart } from '@ems/chart/testing';
import type { Credentials } from '@ems/protocol';
import type { Device, OpenChart } from '../commands';
import { openDevice, type DeviceOptions } from '../open-device';
import type { DatabaseFile, Fetch, Platform } from '../platform';
import type { ChartSummary, QueueEntry } from '../state';
import { memorySecrets } from './memory-secrets';
import { memoryDatabaseFile } from './node-database';
import { seededRandom, type SeededRandom } from './seeded-random';
import type { ForkedClock, VirtualClock } from './virtual-clock';

export const TEST_PIN = '246810';

export interface TestTabletOptions extends DeviceOptions {
  clock: VirtualClock;
  fetch: Fetch;
  serverAddress?: string;
  seed?: number | string;
  /** In place of the in-memory database. Such a tablet can be closed but not killed. */
  file?: DatabaseFile;
}

/** Enters a chart's answers and rows one edit at a time, as the screens do. */
export function enterChart(open: OpenChart, source: Chart): void {
  for (const field of allFields.filter(({ group }) => !isRowGroup(group))) {
    open.edit({ type: 'answer', field, answer: answerOf(source, field) });
  }
  for (const group of rowGroupNames) {
    for (const row of source[group]) open.edit({ type: 'putRow', group, row });
  }
}

/** The real device on storage that outlives it, so that it can be killed and started again. */
export class TestTablet {
  readonly database = memoryDatabaseFile();
  readonly secrets = memorySecrets();
  readonly clock: ForkedClock;
  readonly random: SeededRandom;
  device!: Device;
  private life = 0;

  constructor(private readonly options: TestTabletOptions) {
    this.clock = options.clock.fork();
    this.random = seededRandom(options.seed ?? 1);
  }

  /** The platform for one life of the app. After a kill, whatever it is asked never returns. */
  platform(): Platform {
    const { life, clock, secrets, options } = this;
    const isAlive = () => life === this.life;
    const mortal =
      <A extends unknown[], R>(act: (...args: A) => Promise<R>) =>
      (...args: A) =>
        new Promise<R>((resolve, reject) => {
          if (!isAlive()) return;
          act(...args).then(
            (value) => isAlive() && resolve(value),
            (error) => isAlive() && reject(error),
          );
        });
    return {
      clock: { ...clock, setTimer: (...args) => (isAlive() ? clock.setTimer(...args) : () => {}) },
      random: this.random,
      secrets: {
        get: mortal(secrets.get),
        set: mortal(secrets.set),
        remove: mortal(secrets.remove),
      },
      fetch: mortal(options.fetch),
      database: options.file ?? this.database,
      serverAddress: options.serverAddress,
    };
  }

  async start(): Promise<this> {
    this.device = await openDevice(this.platform(), this.options);
    await this.options.clock.settle();
    return this;
  }

  /** No flush and no goodbye. Safe to call from `database.beforeStatement`. */
  kill(): void {
    this.life += 1;
    this.database.kill();
    this.clock.dropTimers();
  }

  restart(): Promise<this> {
    this.kill();
    return this.start();
  }

  get state(): Device['state'] {
    return this.device.state;
  }

  /** Signs in, and sets the PIN if there is none. */
  async signIn(credentials: Credentials): Promise<void> {
    await this.device.session.signIn(credentials);
    if (this.state.session?.pinBarred === 'not-set') await this.device.session.setPin(TEST_PIN);
    await this.options.clock.settle();
  }

  async unlock(userId = this.state.session?.user.id ?? ''): Promise<void> {
    await this.device.session.unlock(userId, TEST_PIN);
    await this.options.clock.settle();
  }

  /** An open Draft of the sample call, ready to complete. */
  async writeChart(overrides: Partial<Chart> = {}): Promise<OpenChart> {
    const open = await this.device.charts.open(await this.device.charts.create());
    const { authorId, unitId } = open.snapshot().chart;
    enterChart(open, sampleChart({ authorId, ...(unitId && { unitId }), ...overrides }));
    return open;
  }

  /** Completes and closes a chart of the sample call, and lets its upload begin. */
  async completeChart(overrides: Partial<Chart> = {}): Promise<string> {
    const open = await this.writeChart(overrides);
    await open.markComplete();
    await open.close();
    await this.options.clock.settle();
    return open.id;
  }

  summaryOf(id: string): ChartSummary | undefined {
    return this.state.charts.find((summary) => summary.id === id);
  }

  statusOf(id: string): ChartSummary['status'] | undefined {
    return this.summaryOf(id)?.status;
  }

  uploadOf(id: string): QueueEntry | undefined {
    return this.state.sync.queue.find((entry) => entry.chartId === id);
  }
}
