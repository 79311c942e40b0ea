/** Each part, and the packages that it may import. */
const mayImport = {
  'packages/chart': [],
  'packages/lists': ['chart'],
  'packages/protocol': ['chart'],
  'packages/device': ['chart', 'protocol'],
  'packages/report': ['chart'],
  'packages/shorthand': ['chart'],
  'packages/nemsis': ['chart'],
  'apps/tablet': ['chart', 'device', 'report', 'shorthand'],
  'apps/console': ['chart', 'protocol', 'report'],
  'apps/server': ['chart', 'lists', 'protocol', 'report', 'nemsis'],
};

const testCode = ['\\.test\\.tsx?$', '/testing/'];

module.exports = {
  forbidden: [
    ...Object.entries(mayImport).map(([part, packages]) => ({
      name: `imports-of-${part.split('/')[1]}`,
      comment: `${part} may import ${packages.join(', ') || 'no other part'}.`,
      severity: 'error',
      from: { path: `^${part}/`, pathNot: testCode },
      to: {
        path: '^(apps|packages|tests|bench)/',
        pathNot: [`^${part}/`, ...packages.map((name) => `^packages/${name}/`)],
      },
    })),
    {
      name: 'no-test-code-in-the-product',
      severity: 'error',
      from: { pathNot: testCode },
      to: { path: '^(apps|packages)/.*(/testing/|\\.test\\.tsx?$)' },
    },
    {
      name: 'no-unresolved-part',
      comment: 'An import that cannot be followed would slip past the rules above.',
      severity: 'error',
      from: {},
      to: { path: '^(@ems/|\\.)', couldNotResolve: true },
    },
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '^(apps|packages)/[^/]+/(dist|ios|android|\\.expo)/' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'default'],
    },
  },
};
