const { getSentryExpoConfig } = require('@sentry/react-native/metro');
const { withNativeWind } = require('nativewind/metro');

module.exports = withNativeWind(getSentryExpoConfig(__dirname), {
  input: './global.css',
  // The default of 14 would shrink every spacing on a phone, touch targets included.
  inlineRem: 16,
});
