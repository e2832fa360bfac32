const SHIPPED_PATHS = [
  './index.js',
  './App.tsx',
  './src',
  './domain',
  './functions',
  './scripts',
];

const SCREEN_AREAS = [
  'Account',
  'Announcements',
  'Artists',
  'Backstage',
  'Booth',
  'Calendar',
  'Menu',
  'Rewards',
  'Scanner',
  'Tonight',
  'Wall',
];

const IMPORT_ZONES = [
  {
    target: SHIPPED_PATHS,
    from: ['./dev', './test'],
    message: 'Inject development code from an entry point in dev/.',
  },
  {target: './src', from: './functions', message: 'Share it through domain/.'},
  {target: './functions', from: './src', message: 'Share it through domain/.'},
  {
    target: './domain',
    from: ['./src', './functions'],
    message: 'domain/ depends on neither the app nor the server.',
  },
  {
    target: ['./App.tsx', './src/!(native)/**/*'],
    from: './src/native',
    message: 'Get the adapter from useRuntime().',
  },
  {
    target: './src/components',
    from: ['api', 'context', 'db', 'hooks', 'screens', 'sync'].map(
      directory => `./src/${directory}`,
    ),
    message: 'Pass data to kit components as props.',
  },
  {
    target: ['./src/api', './src/db', './src/sync'],
    from: ['components', 'context', 'hooks', 'navigation', 'screens'].map(
      directory => `./src/${directory}`,
    ),
    message: 'The data layer does not depend on React code.',
  },
  ...[...SCREEN_AREAS, 'shared'].map(area => ({
    target: `./src/screens/${area}`,
    from: './src/screens',
    except: [...new Set([`./${area}`, './shared'])],
    message: 'Move code that two areas use to src/screens/shared/.',
  })),
];

const FIREBASE_IMPORTS = {
  group: ['firebase', 'firebase/*', '@firebase/*'],
  message: 'Add a typed function to src/api/.',
};

const NATIVE_IMPORTS = {
  group: [
    '@bam.tech/*',
    '@d11/*',
    '@dr.pogodin/*',
    '@notifee/*',
    '@react-native-async-storage/*',
    '@react-native-camera-roll/*',
    '@react-native-community/netinfo',
    'react-native-image-picker',
    'react-native-nitro-*',
    'react-native-permissions',
    'react-native-screen-brightness',
    'react-native-share',
    'react-native-vision-camera*',
  ],
  message: 'Add an adapter to src/native/ behind a src/services/ interface.',
};

const restrictImports = patterns => ({
  'no-restricted-imports': [
    'error',
    {
      patterns,
      paths: ['lucide-react-native', 'date-fns'].map(name => ({
        name,
        message: 'Metro does not tree-shake: import the single module.',
      })),
    },
  ],
});

const HERMES_MESSAGE = 'Hermes does not implement it.';

const HERMES_RULES = {
  'no-restricted-globals': [
    'error',
    ...['crypto', 'TextDecoder', 'structuredClone', 'Buffer'].map(name => ({
      name,
      message: HERMES_MESSAGE,
    })),
    ...['URL', 'URLSearchParams'].map(name => ({
      name,
      message: "React Native's version misparses custom schemes and values.",
    })),
  ],
  'no-restricted-properties': [
    'error',
    ...['toSorted', 'toReversed', 'toSpliced'].map(property => ({
      property,
      message: HERMES_MESSAGE,
    })),
    ...[
      'DisplayNames',
      'ListFormat',
      'Locale',
      'PluralRules',
      'RelativeTimeFormat',
      'Segmenter',
      'supportedValuesOf',
    ].map(property => ({object: 'Intl', property, message: HERMES_MESSAGE})),
    {object: 'Array', property: 'fromAsync', message: HERMES_MESSAGE},
  ],
};

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import'],
  ignorePatterns: ['dist/', 'functions/lib/', 'test-results/', '!.*.js'],
  settings: {
    'import/extensions': ['.ts', '.tsx'],
    'import/ignore': ['node_modules'],
    'import/parsers': {'@typescript-eslint/parser': ['.ts', '.tsx']},
    'import/resolver': {node: {extensions: ['.js', '.ts', '.tsx']}},
  },
  rules: {
    'import/no-cycle': ['error', {ignoreExternal: true}],
    'import/no-duplicates': 'error',
    'import/no-restricted-paths': ['error', {zones: IMPORT_ZONES}],
  },
  overrides: [
    {
      files: ['*.ts', '*.mts', '*.tsx'],
      excludedFiles: ['test/**'],
      parser: '@typescript-eslint/parser',
      plugins: ['@typescript-eslint'],
      rules: {
        '@typescript-eslint/explicit-module-boundary-types': 'error',
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/no-non-null-assertion': 'error',
      },
    },
    {
      files: ['index.js', 'App.tsx', 'src/**', 'domain/**', 'dev/phone/**'],
      rules: HERMES_RULES,
    },
    {
      files: ['index.js', 'App.tsx', 'src/**', 'domain/**'],
      rules: restrictImports([FIREBASE_IMPORTS, NATIVE_IMPORTS]),
    },
    {files: ['src/api/**'], rules: restrictImports([NATIVE_IMPORTS])},
    {files: ['src/native/**'], rules: restrictImports([FIREBASE_IMPORTS])},
    {
      files: ['dev/**', 'functions/**', 'scripts/**', 'test/**', '*.config.js'],
      env: {node: true},
    },
  ],
};
