const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');
const {withNativeWind} = require('nativewind/metro');

// Metro would choose the CommonJS build of @hookform/resolvers, which brings in
// second copies of valibot and react-hook-form.
function resolveRequest(context, moduleName, platform) {
  return context.resolveRequest(
    moduleName.startsWith('@hookform/resolvers/')
      ? {...context, mainFields: ['module']}
      : context,
    moduleName,
    platform,
  );
}

const config = mergeConfig(getDefaultConfig(__dirname), {
  resolver: {resolveRequest},
});

module.exports = withNativeWind(config, {
  input: './global.css',
  configPath: './tailwind.config.ts',
  // tsconfig.json already lists NativeWind's types.
  disableTypeScriptGeneration: true,
  // The default of 14 would break the 4 pt spacing grid.
  inlineRem: 16,
});
