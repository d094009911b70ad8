const nodeProject = {
  testEnvironment: 'node',
  transform: { '\\.[jt]s$': '@swc/jest' },
  // These dependencies are published only as ES modules.
  transformIgnorePatterns: ['/node_modules/(?!.*(content-disposition|path-to-regexp))'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  setupFiles: ['<rootDir>/test/support/seed-property-tests.ts'],
};

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...nodeProject,
      displayName: 'unit',
      testMatch: ['<rootDir>/test/{engine,app}/**/*.test.ts'],
    },
    {
      ...nodeProject,
      displayName: 'server',
      testMatch: ['<rootDir>/test/{contract,server}/**/*.test.ts'],
    },
  ],
};
