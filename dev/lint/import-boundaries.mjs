/** A module may import only the modules listed before it, which rules out cycles. */
const MODULE_ORDER = [
  'auth',
  'notices',
  'tracking',
  'media',
  'scanner',
  'messenger',
  'load-alerts',
  'journeys',
  'bookings',
  'proof-of-delivery',
  'offline-manager',
  'home',
  'settings',
];

function forbidDirectories(directoryNames) {
  return {
    regex: `^(\\.\\.?/)+(src/)?(${directoryNames.join('|')})/`,
    message:
      'Imports run one way: navigation → modules → shared → core → domain. See docs/architecture.md.',
  };
}

function forbidPackages(packagePrefixes) {
  return {
    regex: `^(${packagePrefixes.join('|')})`,
    message: 'This layer must not depend on this package.',
  };
}

function restrictImports(directoryGlob, ...patterns) {
  return {
    files: [directoryGlob],
    ignores: ['**/*.test.{ts,tsx}'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [forbidDirectories(['dev', 'test', 'bench']), ...patterns],
        },
      ],
    },
  };
}

export const importBoundaries = [
  restrictImports('index.js'),
  restrictImports('App.tsx', forbidDirectories(['native'])),
  restrictImports('src/navigation/**', forbidDirectories(['native'])),
  restrictImports(
    'src/native/**',
    forbidDirectories(['navigation', 'modules']),
  ),
  ...MODULE_ORDER.map((moduleName, index) =>
    restrictImports(
      `src/modules/${moduleName}/**`,
      forbidDirectories([
        'native',
        'navigation',
        ...MODULE_ORDER.slice(index + 1),
      ]),
      forbidPackages(['firebase']),
    ),
  ),
  restrictImports(
    'src/shared/**',
    forbidDirectories(['native', 'navigation', 'modules']),
    forbidPackages(['firebase']),
  ),
  restrictImports(
    'src/{core,config}/**',
    forbidDirectories(['native', 'navigation', 'modules', 'shared']),
  ),
  restrictImports(
    'src/domain/**',
    { regex: '^\\.\\./', message: 'The domain imports no other layer.' },
    forbidPackages(['react', 'firebase']),
  ),
  restrictImports('functions/**', {
    regex: '^(\\.\\./){2,}src/(?!domain/)',
    message: 'Cloud Functions share only src/domain with the app.',
  }),
];
