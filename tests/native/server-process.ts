import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';

/** The stand-in in a process of its own, since React Native's test globals are not a server's. */
export async function startServerProcess() {
  const child = spawn(process.execPath, ['--import', 'tsx', join(__dirname, 'serve.ts')], {
    stdio: ['pipe', 'pipe', 'inherit'],
  });
  const [line] = await once(child.stdout, 'data');
  return {
    url: String(line).trim(),
    async stop() {
      child.stdin.end();
      await once(child, 'close');
    },
  };
}
