const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

/** The app imports these and their resolver requires them, which would bundle two builds of each. */
const ONE_BUILD = ['react-hook-form', 'valibot'];

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  resolver: {
    resolveRequest: (context, name, platform) =>
      context.resolveRequest(
        ONE_BUILD.includes(name) ? { ...context, isESMImport: true } : context,
        name,
        platform,
      ),
  },
});
