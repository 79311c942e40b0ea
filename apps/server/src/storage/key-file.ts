import { randomBytes, randomUUID } from 'node:crypto';
import {
  closeSync,
  existsSync,
  fsyncSync,
  linkSync,
  mkdirSync,
  openSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { dirname } from 'node:path';
import { codeOf, OperatorError } from '../operator-error';

/** The database key in hex. One is made only while there is no database for it to lock out. */
export function loadKey(keyFile: string, databaseFile: string): string {
  const hasDatabase = existsSync(databaseFile);
  if (!existsSync(keyFile)) {
    if (hasDatabase) {
      throw new OperatorError(
        `The database ${databaseFile} exists, but its key ${keyFile} does not. ` +
          'Put the key back, or name it with --key-file. Nothing has been changed.',
      );
    }
    createKey(keyFile);
  }
  const key = readFileSync(keyFile, 'utf8').trim();
  if (/^[0-9a-f]{64}$/i.test(key)) return key;
  throw new OperatorError(`${keyFile} is not a key file: it must hold 64 hexadecimal digits.`);
}

/** The key appears whole and durable or not at all, and never replaces another process's. */
function createKey(keyFile: string): void {
  mkdirSync(dirname(keyFile), { recursive: true });
  const draft = `${keyFile}.${randomUUID()}`;
  try {
    writeFileSync(draft, `${randomBytes(32).toString('hex')}\n`, { mode: 0o600, flush: true });
    linkSync(draft, keyFile);
  } catch (error) {
    if (codeOf(error) !== 'EEXIST') throw error;
  } finally {
    rmSync(draft, { force: true });
  }
  flushFolder(dirname(keyFile));
}

function flushFolder(folder: string): void {
  // Windows cannot flush a folder.
  if (process.platform === 'win32') return;
  const handle = openSync(folder, 'r');
  fsyncSync(handle);
  closeSync(handle);
}
