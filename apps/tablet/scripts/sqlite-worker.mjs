import { build } from 'esbuild';
import { copyFile } from 'node:fs/promises';
import { join } from 'node:path';
import { appFolder, resolveModule } from './expo.mjs';

/** Metro cannot bundle SQLite's module, which finds its wasm file through `import.meta`. */
export async function buildSqliteWorker(folder) {
  await build({
    entryPoints: [join(appFolder, 'src/platform/database/sqlite.worker.ts')],
    outfile: join(folder, 'sqlite/worker.js'),
    bundle: true,
    minify: true,
    format: 'esm',
    target: 'es2022',
  });
  const wasm = resolveModule('@evolu/sqlite-wasm/sqlite3.wasm');
  await copyFile(wasm, join(folder, 'sqlite/sqlite3.wasm'));
}
