const nodeProject = {
  testEnvironment: 'node',
  transform: { '\\.[jt]s$': '@swc/jest' },
  // These dependencies are published only as ES modules.
  transformIgnorePatterns: ['/node_modules/(?!.*(content-disposition|path-to-regexp))'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  setupFiles: ['<rootDir>/test/support/seed-property-tests.ts'],
};

function createPhoneProject(platform) {
  // Jest's CommonJS runtime cannot execute `import()`.
  const babelTransform = [
    'babel-jest',
    { caller: { name: 'metro', bundler: 'metro', platform }, plugins: ['dynamic-import-node'] },
  ];
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/components/**/*.test.tsx'],
    transform: { '\\.[jt]sx?$': babelTransform, '\\.mjs$': babelTransform },
    transformIgnorePatterns: [
      '/node_modules/(?!.*(react-native|expo|@react-navigation|@gorhom|standard-navigation|uuid))',
    ],
    moduleNameMapper: nodeProject.moduleNameMapper,
    setupFiles: ['<rootDir>/test/components/setup.ts'],
    clearMocks: true,
  };
}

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
    createPhoneProject('ios'),
    createPhoneProject('android'),
  ],
};
