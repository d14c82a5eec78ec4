module.exports = {
  presets: ['module:@react-native/babel-preset'],
  env: {
    // Metro drops no unused code, so this has it take only the parts of Paper that are imported.
    production: { plugins: ['react-native-paper/babel'] },
    // Jest has no `import()` of its own.
    test: { plugins: ['@babel/plugin-transform-dynamic-import'] },
  },
};
