import { Refusal, type OpenChart } from '@ems/device';
import { TestTablet } from '@ems/device/testing';
import type { World } from './world';

const LONGEST_COMMAND_S = 600;

/** A tablet that can die, or fail to write, at any storage step. */
export class FaultyTablet {
  readonly app: TestTablet;
  isAlive = false;
  isCutOff = false;
  clockErrorMs = 0;
  /** The chart on the screen. */
  open?: OpenChart;
  trap?: { kind: 'kill' | 'failed write'; steps: number };

  constructor(
    readonly name: string,
    private readonly world: World,
  ) {
    const { clock, network, server, seed } = world;
    const fetch = network.fetchFor(() => this.isCutOff);
    this.app = new TestTablet({ clock, fetch, serverAddress: server.url, seed: `${seed} ${name}` });
    this.app.database.beforeStatement = (sql) => sql !== 'ROLLBACK' && this.step();
    this.app.secrets.beforeUse = (use) => use !== 'get' && this.step();
  }

  get device() {
    return this.app.device;
  }

  async start(): Promise<boolean> {
    if (this.isAlive) return true;
    this.isAlive = true;
    this.open = undefined;
    const hasStarted = await this.attempt(() => this.app.start());
    if (!hasStarted) this.kill();
    return hasStarted;
  }

  kill(): void {
    this.app.kill();
    this.isAlive = false;
  }

  setClock(errorMs: number): void {
    this.app.clock.jump(errorMs - this.clockErrorMs);
    this.clockErrorMs = errorMs;
  }

  /** Lets time pass until a command ends. False if it was refused, or the tablet died under it. */
  async attempt(command: () => unknown): Promise<boolean> {
    let outcome: 'done' | { error: unknown } | undefined;
    void Promise.resolve()
      .then(command)
      .then(
        () => (outcome = 'done'),
        (error) => (outcome = { error }),
      );
    for (let seconds = 0; seconds < LONGEST_COMMAND_S; seconds++) {
      await this.world.clock.settle();
      if (outcome === undefined) await this.world.clock.settle();
      if (!this.isAlive) return false;
      if (outcome === 'done') return true;
      if (outcome) {
        if (!(outcome.error instanceof Refusal)) throw outcome.error;
        this.world.note('refused', outcome.error.message);
        return false;
      }
      await this.world.clock.advance({ seconds: 1 });
    }
    throw new Error(`A command on tablet ${this.name} never ended`);
  }

  private step(): void {
    if (!this.trap || this.trap.steps-- > 0) return;
    const { kind } = this.trap;
    this.trap = undefined;
    this.world.note(kind, this.name);
    if (kind === 'kill') this.kill();
    throw new Error('database or disk is full');
  }
}
