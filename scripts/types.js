const { readdirSync } = require('node:fs');
const { join } = require('node:path');
const { main, node, root, StepFailed } = require('./run');

const workspaces = ['packages', 'apps'].flatMap((group) =>
  readdirSync(join(root, group), { withFileTypes: true })
    .filter((entry) => entry.isDirectory())
    .map(({ name }) => `${group}/${name}`),
);

main(async () => {
  const failed = [];
  for (const workspace of workspaces) {
    const tsc = [require.resolve('typescript/bin/tsc'), '-p', workspace];
    await node(workspace, tsc).catch(() => failed.push(workspace));
  }
  if (failed.length > 0) throw new StepFailed(`Type errors in ${failed.join(', ')}.`);
});
