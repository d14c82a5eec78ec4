module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['dist/', 'coverage/', 'test-results/', 'android/', 'ios/', 'vendor/', '!.*.js'],
  reportUnusedDisableDirectives: true,
  rules: {
    'react-native/no-color-literals': 'error',
  },
  overrides: [
    { files: ['*.mts'], parser: '@typescript-eslint/parser' },
    {
      files: ['*.ts', '*.tsx'],
      excludedFiles: ['test/**'],
      rules: {
        '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/no-non-null-assertion': 'error',
      },
    },
    {
      // The compiler knows the DOM everywhere, but a phone has none.
      files: ['App.tsx', 'src/**'],
      excludedFiles: ['*.web.ts', '*.web.tsx', '*.worker.ts'],
      rules: {
        'no-restricted-globals': ['error', 'window', 'document', 'navigator', 'localStorage'],
      },
    },
    {
      files: ['test/**'],
      env: { jest: true, node: true },
      rules: { 'jest/no-focused-tests': 'error', 'jest/no-disabled-tests': 'error' },
    },
  ],
};
