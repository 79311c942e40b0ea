#!/usr/bin/env node
const { existsSync } = require('node:fs');
const { join } = require('node:path');
const { pathToFileURL } = require('node:url');

const root = join(__dirname, '..');
const cli = join(root, 'apps/server/dist/cli.mjs');

if (existsSync(cli)) {
  import(pathToFileURL(cli).href).then(({ main }) => main(process.argv, root));
} else {
  console.error('error: ems-chart is not built. Run "npm run build" first.');
  process.exitCode = 1;
}
