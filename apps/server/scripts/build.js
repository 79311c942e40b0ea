const { rmSync } = require('node:fs');
const { join } = require('node:path');
const { buildSync } = require('esbuild');

const outdir = join(__dirname, '../dist');

rmSync(outdir, { recursive: true, force: true });
buildSync({
  entryPoints: [join(__dirname, '../src/cli.ts')],
  outdir,
  outExtension: { '.js': '.mjs' },
  bundle: true,
  // Keeps the server in a file of its own, which --help does not load.
  splitting: true,
  format: 'esm',
  platform: 'node',
  target: 'node20',
  // Native modules cannot be bundled.
  external: ['better-sqlite3-multiple-ciphers', '@node-rs/argon2'],
  // The bundled CommonJS libraries load Node's own modules with `require`.
  banner: {
    js: "import { createRequire as requireFrom } from 'node:module'; const require = requireFrom(import.meta.url);",
  },
  logLevel: 'warning',
});
