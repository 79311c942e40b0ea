import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync, mkdtempSync, renameSync, rmSync } from 'node:fs';
import { createRequire } from 'node:module';
import { basename, dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const appFolder = fileURLToPath(new URL('..', import.meta.url));
export const { resolve: resolveModule } = createRequire(import.meta.url);

export async function expo(args, settings = {}) {
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...settings };
  const options = { cwd: appFolder, env: { ...env, NODE_ENV: 'production' }, stdio: 'inherit' };
  const child = spawn(process.execPath, [resolveModule('expo/bin/cli'), ...args], options);
  const [code] = await once(child, 'exit');
  if (code !== 0) throw new Error(`expo ${args[0]} failed`);
}

/**
 * Fills a folder of its own and then puts it in place, so that neither a running server nor a
 * second build ever sees half of one.
 */
export async function replaceFolder(target, fill) {
  mkdirSync(dirname(target), { recursive: true });
  const scratch = mkdtempSync(join(dirname(target), `.${basename(target)}-`));
  try {
    await fill(join(scratch, 'new'));
    for (let turn = 1; !tryRename(join(scratch, 'new'), target); turn += 1) {
      if (turn > 5) throw new Error(`Could not replace ${target}`);
      tryRename(target, join(scratch, `old-${turn}`));
    }
  } finally {
    rmSync(scratch, { recursive: true, force: true });
  }
}

function tryRename(from, to) {
  try {
    renameSync(from, to);
    return true;
  } catch {
    return false;
  }
}
