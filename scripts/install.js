const { existsSync, readFileSync } = require('node:fs');
const { join } = require('node:path');
const { main, npm, root, step, StepFailed } = require('./run');

// This and what it requires run before anything is installed, so they use only Node itself.

const record = join(root, 'node_modules/.package-lock.json');
const packagesIn = (file) => JSON.parse(readFileSync(file, 'utf8')).packages;

/** npm writes its record of node_modules last, so an interrupted install does not count. */
function isInstalled() {
  if (!existsSync(record)) return false;
  const installed = packagesIn(record);
  return Object.entries(packagesIn(join(root, 'package-lock.json'))).every(
    ([path, { version, optional, devOptional }]) =>
      path === '' ||
      (installed[path] ? installed[path].version === version : optional || devOptional),
  );
}

function refuseOldNode() {
  const [major, minor] = process.versions.node.split('.').map(Number);
  if (major < 20 || (major === 20 && minor < 19)) {
    throw new StepFailed(`This needs Node 20.19 or later, and you have ${process.versions.node}.`);
  }
}

async function installIfNeeded() {
  refuseOldNode();
  if (isInstalled()) return;
  console.log('The first install takes a few minutes, more if SQLite has to be compiled.');
  const command = existsSync(record) ? 'install' : 'ci';
  await step('Installing packages', (label) => npm(label, [command, '--include=dev']));
}

if (require.main === module) main(installIfNeeded);

module.exports = { installIfNeeded };
