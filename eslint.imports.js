// Which way imports may run. `scripts/importRules.test.mjs` shows each refusal.

/** Each uses only those after it. */
const LAYERS = ['navigation', 'features', 'components', 'app', 'data', 'services', 'utils'];

/** Each uses only those after it. A feature that is not named here can use none. */
const FEATURES = [
  'settings',
  'stats',
  'cards',
  'recipes',
  'batches',
  'backup',
  'tasting',
  'makeLog',
  'caves',
  'aging',
  'care',
  'timer',
  'sensor',
  'chart',
  'pro',
  'reminders',
  'photos',
];

/** Each service's native packages, which nothing else may import. */
const PACKAGES = {
  alarm: ['expo-audio'],
  billing: ['expo-iap', 'expo-secure-store'],
  documents: ['expo-document-picker', 'expo-file-system', 'expo-sharing'],
  files: ['expo-file-system'],
  photoPicker: ['expo-image-manipulator', 'expo-image-picker'],
  preferences: ['@react-native-async-storage/*'],
  reminders: ['@notifee/*'],
  sqlite: ['expo-file-system', 'expo-sqlite'],
};

const oneWay = (parent, order) =>
  order.slice(1).map((name, index) => ({
    target: `${parent}/${name}`,
    from: order.slice(0, index + 1).map(above => `${parent}/${above}`),
    message: `Imports run one way: ${order.join(' > ')}.`,
  }));

const unlisted = require('node:fs')
  .readdirSync(`${__dirname}/src/features`)
  .filter(name => !FEATURES.includes(name))
  .map(name => ({
    target: `src/features/${name}`,
    from: 'src/features',
    except: [name],
    message: 'Give this feature its place in FEATURES.',
  }));

const packagesExcept = (own = []) => ({
  group: [...new Set(Object.values(PACKAGES).flat())].filter(name => !own.includes(name)),
  message: 'Only its own service imports a native package.',
});
const STAND_INS = {
  regex: '(^|/)((fake|memory)[A-Z]\\w*|testing/.*)$',
  caseSensitive: true,
  message: 'Stand-ins are for tests, and must stay out of the app.',
};
const SQLITE = {
  regex: '/(services/sqlite/|sqliteRepository$|sql[A-Z]\\w*$|migrations$)',
  caseSensitive: true,
  message: 'Reach the database through `services.repository`.',
};
const FRAMEWORKS = {
  group: ['react', 'react-*', 'expo', 'expo-*', '@reduxjs/*'],
  message: 'Rules, queries and writes know nothing of React, Redux or Expo.',
};
const SCREENS = {
  regex: '^\\..*/([A-Z]\\w*|use[A-Z]\\w*|\\w+(Screens|Slice|Views))$|/(app|components)/',
  caseSensitive: true,
  allowTypeImports: true,
  message: 'A rule knows nothing of screens or the store.',
};

module.exports = tests => {
  const refuse = (files, ...patterns) => ({
    files,
    ignores: tests,
    rules: {'no-restricted-imports': ['error', {patterns}]},
  });
  const anyPackage = packagesExcept();
  const zones = [...oneWay('src', LAYERS), ...oneWay('src/features', FEATURES), ...unlisted];
  return [
    {
      files: ['src/**'],
      ignores: tests,
      rules: {'import/no-restricted-paths': ['error', {basePath: __dirname, zones}]},
    },
    refuse(['*.ts', '*.tsx', 'src/**'], anyPackage, STAND_INS),
    refuse(['src/{features,components,app}/**'], anyPackage, STAND_INS, SQLITE),
    refuse(['src/features/**/*Rules.ts'], anyPackage, STAND_INS, SQLITE, FRAMEWORKS, SCREENS),
    refuse(['src/{data,utils}/**'], anyPackage, STAND_INS, FRAMEWORKS),
    ...Object.entries(PACKAGES).map(([service, own]) =>
      refuse([`src/services/${service}/**`], packagesExcept(own), STAND_INS),
    ),
    refuse(['src/**/{fake,memory}[A-Z]*'], anyPackage, FRAMEWORKS),
  ];
};
