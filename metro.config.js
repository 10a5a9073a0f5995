const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const expoFolder = path.dirname(require.resolve('expo/package.json'));

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // expo-font imports expo-asset without depending on it, and npm nests that under expo.
  resolver: { nodeModulesPaths: [path.join(expoFolder, 'node_modules')] },
});
