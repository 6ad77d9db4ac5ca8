const ALIASES = { '^@/(.*)$': '<rootDir>/app/$1', '^@test/(.*)$': '<rootDir>/test/$1' };
const PLAIN_FOLDERS = ['app/domain', 'app/locales', 'scripts'].map((folder) => `<rootDir>/${folder}/`);
const ROOTS = ['<rootDir>/app', '<rootDir>/scripts', '<rootDir>/test'];

const phone = (platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  roots: ROOTS,
  testMatch: ['**/*.test.ts?(x)'],
  testPathIgnorePatterns: PLAIN_FOLDERS,
  moduleNameMapper: ALIASES,
  transformIgnorePatterns: [
    '/node_modules/(?!(@?react-native|@?expo|@react-navigation|standard-navigation|@shopify|nativewind))',
    '/node_modules/(react-native-(reanimated|worklets)/plugin|@react-native/babel-preset)/',
  ],
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/installStandIns.js'],
  setupFilesAfterEnv: ['<rootDir>/test/seedProperties.js', '<rootDir>/test/freshPhone.ts'],
});

module.exports = {
  testTimeout: 60_000,
  maxWorkers: '100%',
  projects: [
    {
      displayName: 'plain',
      roots: ROOTS,
      testMatch: PLAIN_FOLDERS.map((folder) => `${folder}**/*.test.ts`),
      moduleNameMapper: ALIASES,
      setupFilesAfterEnv: ['<rootDir>/test/seedProperties.js'],
    },
    phone('ios'),
    phone('android'),
  ],
};
