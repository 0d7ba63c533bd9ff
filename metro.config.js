const { getSentryExpoConfig } = require('@sentry/react-native/metro');
const { withNativeWind } = require('nativewind/metro');

const config = getSentryExpoConfig(__dirname);
config.resolver.assetExts.push('onnx');

module.exports = withNativeWind(config, {
  input: './global.css',
  // The default of 14 would shrink every spacing on a phone, touch targets included.
  inlineRem: 16,
});
