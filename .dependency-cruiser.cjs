const forbid = (name, from, to) => ({ name, severity: 'error', from, to });
const featureLogic = { path: '^src/features/', pathNot: '/ui/' };
const atRuntime = { dependencyTypesNot: ['type-only'] };

module.exports = {
  forbidden: [
    forbid('no-cycles', {}, { circular: true, viaOnly: atRuntime }),
    forbid(
      'release-holds-no-tooling',
      { path: '^(src/|index)' },
      { path: '^(dev|test|bench|scripts)/' },
    ),
    forbid(
      'only-entries-choose-adapters',
      { path: '^src/', pathNot: '^src/device/' },
      { path: '^(src/device|modules)/' },
    ),
    forbid(
      'adapters-decide-nothing',
      { path: '^src/device/' },
      { path: '^src/(features|app|db)/' },
    ),
    forbid('logic-knows-no-screens', featureLogic, {
      path: '^src/(app/|design/|features/.+/ui/|useFeatures|createFeatures|start)',
    }),
    forbid('logic-runs-without-react', featureLogic, {
      path: 'node_modules/(react|react-native[^/]*|expo[^/]*)/',
      ...atRuntime,
    }),
    forbid(
      'foundations-know-no-features',
      { path: '^src/(services|db|geo|live|lists|time|text|design)/' },
      { path: '^src/(features/|app/|useFeatures|createFeatures|start)' },
    ),
    forbid('geo-is-pure', { path: '^src/geo/' }, { path: '^src/', pathNot: '^src/geo/' }),
    forbid(
      'screens-take-features-from-context',
      { path: '^src/', pathNot: '^src/start' },
      { path: '^src/createFeatures', ...atRuntime },
    ),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '\\.test\\.ts$|^dev/[^/]+/(public|dist|ios|\\.expo)/' },
    tsPreCompilationDeps: true,
  },
};
