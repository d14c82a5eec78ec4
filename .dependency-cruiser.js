const forbid = (name, from, to) => ({ name, severity: 'error', from, to });

// Imports run one way: root, shell, features, services, shared.
module.exports = {
  forbidden: [
    forbid('no-cycles', {}, { circular: true }),
    forbid('no-unresolved', {}, { couldNotResolve: true }),
    forbid('release-has-no-tooling', { pathNot: '^(test|dev)/' }, { path: '^(test|dev)/' }),
    forbid('src-below-root', { path: '^src/' }, { path: '^(App\\.tsx|index\\.js|web/)' }),
    forbid('shared-below-all', { path: '^src/shared/' }, { path: '^src/(services|features)/' }),
    forbid('services-below-features', { path: '^src/services/' }, { path: '^src/features/' }),
    forbid(
      'only-shell-joins-features',
      { path: '^src/features/([^/]+)/', pathNot: '^src/features/shell/' },
      { path: '^src/features/', pathNot: '^src/features/$1/' },
    ),
    forbid(
      'root-mounts-only-shell',
      { path: '^(App\\.tsx|index\\.js|web/)' },
      { path: '^src/features/', pathNot: '^src/features/shell/' },
    ),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'default', 'types'],
    },
  },
};
