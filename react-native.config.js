module.exports = {
  dependencies: {
    // Its pod would copy every icon font into the app. Icons are drawn as text and need no native
    // code, so the Xcode project bundles MaterialCommunityIcons.ttf by itself.
    'react-native-vector-icons': { platforms: { ios: null } },
  },
};
