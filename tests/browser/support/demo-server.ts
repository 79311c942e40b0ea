import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';

const COMMAND = join(__dirname, '../../../bin/ems-chart.js');

export type DemoAccount = 'medic' | 'emt' | 'reviewer' | 'admin';

export const demoCredentials = (account: DemoAccount) => ({
  agencyCode: 'DEMO',
  email: `${account}@example.org`,
  password: 'ambulance-demo',
});

/** The built `ems-chart demo`, in a process of its own. */
export class DemoServer {
  /** Such as `http://localhost:41234`, with no closing slash. The same after a restart. */
  url = '';
  /** Everything that it has printed, across restarts. */
  log = '';
  private child?: ChildProcess;

  constructor(readonly dataFolder: string) {}

  async start() {
    const port = this.url ? new URL(this.url).port : '0';
    const args = [COMMAND, 'demo', '--port', port, '--data', this.dataFolder];
    const child = spawn(process.execPath, args, { stdio: ['ignore', 'pipe', 'pipe'] });
    this.child = child;
    const logStart = this.log.length;
    this.url = await new Promise((resolve, reject) => {
      let address: string | undefined;
      const record = (text: string) => {
        this.log += text;
        address ??= /(http:\/\/localhost:\d+)\//.exec(this.log.slice(logStart))?.[1];
        if (address) resolve(address);
      };
      child.stdout.setEncoding('utf8').on('data', record);
      child.stderr.setEncoding('utf8').on('data', record);
      child.on('close', () => reject(new Error(`The server did not start:\n${this.log}`)));
    });
  }

  stop() {
    return this.end('SIGTERM');
  }

  kill() {
    return this.end('SIGKILL');
  }

  /** Signs in over HTTP. `get`, `post` and `put` give the JSON reply, and throw on a refusal. */
  async api(account: DemoAccount) {
    let token: string | undefined = undefined;
    const send = (method: string, path: string, body?: unknown) =>
      fetch(this.url + path, {
        method,
        headers: {
          ...(token && { authorization: `Bearer ${token}` }),
          ...(body !== undefined && { 'content-type': 'application/json' }),
        },
        body: JSON.stringify(body),
      });
    const json = (method: string) => async (path: string, body?: unknown) => {
      const reply = await send(method, path, body);
      const text = await reply.text();
      if (!reply.ok) throw new Error(`${method} ${path} answered ${reply.status}: ${text}`);
      return text ? JSON.parse(text) : undefined;
    };
    const session = await json('POST')('/auth/sign-in', demoCredentials(account));
    token = session.accessToken;
    return { session, send, get: json('GET'), post: json('POST'), put: json('PUT') };
  }

  private async end(signal: NodeJS.Signals) {
    const { child } = this;
    if (!child || child.exitCode !== null || child.signalCode !== null) return;
    child.kill(signal);
    await once(child, 'close');
  }
}
