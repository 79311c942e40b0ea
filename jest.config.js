// These ship only as ES modules, which jest has to compile.
const esModules = ['@noble', '@scure', 'jose', 'kysely'];

const node = {
  displayName: 'node',
  testEnvironment: 'node',
  testMatch: ['<rootDir>/{packages,apps,tests}/**/*.test.ts'],
  testPathIgnorePatterns: ['/node_modules/', '\\.native\\.test\\.ts$'],
  transform: { '\\.[jt]sx?$': '<rootDir>/scripts/jest-transform.js' },
  transformIgnorePatterns: [`/node_modules/(?!(.*/)?(${esModules.join('|')})/)`],
};

module.exports = { projects: [node] };
