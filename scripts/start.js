const { join } = require('node:path');
const { pathToFileURL } = require('node:url');
const { build } = require('./build');
const { main, root } = require('./run');

main(async () => {
  await build({ onlyIfStale: true });
  // In this process, so that a signal to stop reaches the server and leaves nothing behind.
  const command = join(root, 'bin/ems-chart.js');
  process.argv.splice(1, 1, command, 'demo');
  await import(pathToFileURL(command).href);
});
