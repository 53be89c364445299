// A feature may use those before it, and never a later one.
const FEATURES = [
  'account',
  'people',
  'notifications',
  'garage',
  'sharing',
  'transfer',
  'dossier',
  'imports',
  'providers',
  'booking',
  'pins',
  'chat',
  'community',
  'help',
  'plans',
  'assistant',
  'map',
  'sos',
  'parking',
];

const TEST = '\\.test\\.tsx?$';
const folderOf = (names) => `^(core/src|(app|server)/src/features)/(${names.join('|')})/`;
const forbid = (name, from, to) => ({ name, severity: 'error', from: { path: from, pathNot: TEST }, to: { path: to } });

module.exports = {
  forbidden: [
    {
      name: 'no-cycles',
      severity: 'error',
      from: {},
      to: { circular: true, viaOnly: { dependencyTypesNot: ['type-only'] } },
    },
    forbid('product-stands-alone', '^(core|server|app)/src/', '^(dev|test|bench)/'),
    forbid('core-stands-alone', '^core/', '^(app|server)/'),
    forbid('app-without-server', '^app/', '^server/'),
    forbid('server-without-app', '^server/', '^app/'),
    forbid(
      'kit-without-features',
      '^(app/src/(ui|platform|store)|server/src/(platform|ports|adapters))/',
      '^(app|server)/src/features/',
    ),
    forbid('features-without-shell', '^app/src/(features|ui|platform|store)/', '^app/src/(shell|app)/'),
    forbid('only-the-store-uses-watermelon', '^app/src/(?!store/)', '@nozbe/watermelondb'),
    {
      name: 'core-runs-anywhere',
      severity: 'error',
      from: { path: '^core/', pathNot: TEST },
      to: { dependencyTypes: ['core'] },
    },
    ...FEATURES.slice(0, -1).map((name, index) =>
      forbid(`${name}-before-later-features`, folderOf([name]), folderOf(FEATURES.slice(index + 1))),
    ),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: { exportsFields: ['exports'], conditionNames: ['import', 'require', 'default'] },
  },
};
