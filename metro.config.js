const {getDefaultConfig} = require('@react-native/metro-config');
const {withNativeWind} = require('nativewind/metro');

module.exports = withNativeWind(getDefaultConfig(__dirname), {
  input: './global.css',
  configPath: './tailwind.config.ts',
  // tsconfig.json already lists NativeWind's types.
  disableTypeScriptGeneration: true,
  // The default of 14 would break the 4 pt spacing grid.
  inlineRem: 16,
});
