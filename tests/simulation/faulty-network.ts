import assert from 'node:assert/strict';
import { setImmediate } from 'node:timers/promises';
import type { Fetch, HttpRequest } from '@ems/device';
import { json, noNetwork, page, silence } from '../device/network';
import type { World } from './world';

type Deliver = () => Promise<Response>;
type Later = (limitMs: number) => Promise<void>;

const PORTAL_STATUSES = [200, 302, 401, 403, 404, 409, 422, 502];

/** Carries requests to the real routes, and loses, delays and repeats them on the way. */
export class FaultyNetwork {
  /** Uploads, where the most can go wrong, get a larger share. */
  faultShare = 0;
  private line: Promise<unknown> = Promise.resolve();
  /** The receipt that each upload body got, which a repeat must get again. */
  readonly receipts = new Map<string, string>();

  constructor(private readonly world: World) {}

  fetchFor(isCutOff: () => boolean): Fetch {
    return (url, request) => {
      const { dice, clock } = this.world;
      if (isCutOff()) return noNetwork();
      const deliver = () => this.deliver(url, request);
      const share = url.includes('/charts/') ? Math.min(0.8, 5 * this.faultShare) : this.faultShare;
      if (!dice.chance(share)) return deliver();
      const later: Later = (limitMs) =>
        new Promise((wake) => clock.setTimer(wake, dice.below(limitMs)));
      const [name, fault] = dice.oneOf(Object.entries(this.faults(deliver, later)));
      this.world.note(name, new URL(url).pathname);
      return fault();
    };
  }

  private faults(deliver: Deliver, later: Later): Record<string, Deliver> {
    return {
      'lost request': () => (this.world.dice.chance(0.5) ? noNetwork() : silence()),
      'lost reply': () => deliver().then(noNetwork),
      'late request': () => later(120_000).then(deliver),
      'late reply': async () => {
        const reply = await deliver();
        const { restores } = this.world;
        await later(30_000);
        this.world.hadStaleReply ||= this.world.restores > restores;
        return reply;
      },
      'repeated request': () => {
        void later(300_000).then(deliver);
        return deliver();
      },
      portal: this.portal(this.world.dice.oneOf(PORTAL_STATUSES)),
    };
  }

  /** Every other one answers in JSON, as proxies do. */
  private portal(status: number): Deliver {
    const isJson = this.world.tally.portal % 2 === 1;
    return (
      isJson ? json(status, { error: 'Sign in to use this Wi-Fi' }) : page(status)
    ) as Deliver;
  }

  /** One at a time, since the server's threads would otherwise finish in any order. */
  private deliver(url: string, { method, headers, body }: HttpRequest): Promise<Response> {
    const answering = this.line.then(async () => {
      const { server, clock } = this.world;
      const reply = await server.fetch(url, { method, headers, body });
      const text = await reply.text();
      if (body && url.includes('/charts/'))
        this.world.guard(() => this.checkRepeat(body, reply.status, text));
      if (body && url.includes('/charts/') && reply.status === 200) await this.checkStored(body);
      this.world.guard(() => assert.ok(reply.status < 500, `The server failed on ${url}: ${text}`));
      const date = new Date(clock.now()).toUTCString();
      // Read already, so that nothing the tablet awaits takes real time.
      return {
        status: reply.status,
        headers: new Headers({ date }),
        text: async () => text,
      } as Response;
    });
    this.line = answering;
    return answering;
  }

  private async checkStored(body: string): Promise<void> {
    const { chart, baseHash } = JSON.parse(body);
    const revisions = await this.world.server.revisionsOf(chart.id, chart.agencyId);
    const position = revisions.findIndex((revision) => revision.body === body);
    this.world.guard(() => {
      assert.ok(position >= 0, `${chart.id} got a receipt for a body that was not stored`);
      assert.equal(
        revisions[position - 1]?.hash ?? null,
        baseHash,
        `${chart.id} replaced a revision that it was not based on`,
      );
    });
  }

  private checkRepeat(body: string, status: number, text: string): void {
    const original = this.receipts.get(body);
    if (original !== undefined && (status === 200 || status === 409)) {
      this.world.note('repeat answered');
      assert.equal(text, original, 'A repeated upload did not get its original receipt');
    }
    if (status === 200) this.receipts.set(body, text);
  }

  /** Resolves once the server has answered everything and the tablets have taken it in. */
  readonly settle = async (): Promise<void> => {
    for (let seen; seen !== this.line;) {
      seen = this.line;
      await seen;
      await setImmediate();
    }
  };
}
