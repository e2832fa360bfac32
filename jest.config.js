const ESM_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@firebase',
  'firebase',
  'lucide',
  'd3-',
  'nanoid',
  'standard-navigation',
];

const transformOptions = {
  transform: {'\\.(js|mjs|ts|tsx)$': 'babel-jest'},
  transformIgnorePatterns: [`node_modules/(?!${ESM_PACKAGES.join('|')})`],
};

const defineNodeProject = name => ({
  displayName: name,
  testMatch: [`<rootDir>/test/${name}/**/*.test.ts`],
  modulePathIgnorePatterns: ['<rootDir>/(\\.dev|dist)/'],
});

const definePhoneProject = (name, directories, platform) => ({
  ...defineNodeProject(name),
  ...transformOptions,
  preset: '@react-native/jest-preset',
  haste: {defaultPlatform: platform, platforms: ['android', 'ios', 'native']},
  testMatch: directories.map(
    directory => `<rootDir>/test/${directory}/**/*.test.{ts,tsx}`,
  ),
  setupFiles: ['react-native-gesture-handler/jestSetup.js'],
});

module.exports = {
  testTimeout: 60000,
  projects: [
    defineNodeProject('unit'),
    definePhoneProject('ios', ['native', 'entry', 'screens'], 'ios'),
    definePhoneProject('android', ['native', 'entry'], 'android'),
    defineNodeProject('rules'),
    defineNodeProject('functions'),
  ],
};
