/** What each workspace may import besides itself. */
const MAY_IMPORT = {
  'packages/ledger': [],
  'packages/reader': ['packages/ledger'],
  'packages/formats': ['packages/ledger'],
  'packages/books': ['packages/ledger'],
  'packages/workflows': ['packages/ledger', 'packages/reader', 'packages/formats', 'packages/books'],
  'packages/api': ['packages/ledger'],
  'apps/app': ['packages/'],
  'apps/server': ['packages/ledger', 'packages/reader', 'packages/api'],
  'apps/cli': ['packages/', 'apps/server'],
};

const layers = Object.entries(MAY_IMPORT).map(([workspace, allowed]) => ({
  name: `layer-${workspace.replace('/', '-')}`,
  from: { path: `^${workspace}/src/` },
  to: { path: '^(packages|apps|bench|e2e|test-support)/', pathNot: `^(${[`${workspace}/`, ...allowed].join('|')})` },
}));

const rules = [
  ...layers,
  {
    name: 'packages-know-no-screens',
    from: { path: '^packages/' },
    to: { path: 'node_modules/(react|expo)[-/]' },
  },
  {
    name: 'node-only-under-node',
    from: { path: '^(packages/[^/]+|apps/app)/src/', pathNot: '/node/' },
    to: { dependencyTypes: ['core'], pathNot: '^buffer$' },
  },
  {
    name: 'no-synchronous-sqlite',
    comment: 'This driver commits an async transaction early, so a throw does not roll back.',
    from: {},
    to: { path: 'drizzle-orm/expo-sqlite' },
  },
  {
    name: 'no-cycles',
    from: { path: '^(packages|apps/(cli|server))/' },
    to: { circular: true },
  },
];

export default {
  forbidden: rules.map((rule) => ({ severity: 'error', ...rule })),
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '\\.(test|spec)\\.tsx?$|^(apps|packages)/[^/]+/(dist|public|ios|android)/' },
    enhancedResolveOptions: { exportsFields: ['exports'], conditionNames: ['import', 'require', 'node', 'default'] },
  },
};
