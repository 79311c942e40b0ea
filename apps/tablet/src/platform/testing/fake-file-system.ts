import { randomUUID } from 'node:crypto';
import { existsSync, renameSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';

/** The app's documents: a real folder, one for each test file. */
export const documentFolder = join(tmpdir(), `ems-tablet-${randomUUID()}`);

export const Paths = { document: documentFolder };

export class File {
  private readonly path: string;

  constructor(...parts: string[]) {
    this.path = join(...parts);
  }

  get exists() {
    return existsSync(this.path);
  }

  rename(name: string) {
    const target = join(dirname(this.path), name);
    if (existsSync(target)) throw new Error('Destination already exists');
    renameSync(this.path, target);
  }
}
