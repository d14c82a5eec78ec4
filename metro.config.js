const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const ALL_ICONS = 'react-native-vector-icons/MaterialCommunityIcons';
const OUR_ICONS = require.resolve('./src/shared/ui/iconSet.ts');
/** The app imports these and their resolver requires them, which would bundle two builds of each. */
const ONE_BUILD = ['react-hook-form', 'valibot'];

function resolveRequest(context, name, platform) {
  if (name === ALL_ICONS) return { type: 'sourceFile', filePath: OUR_ICONS };
  const isESMImport = ONE_BUILD.includes(name) || context.isESMImport;
  return context.resolveRequest({ ...context, isESMImport }, name, platform);
}

module.exports = mergeConfig(getDefaultConfig(__dirname), { resolver: { resolveRequest } });
