const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

module.exports = withNativeWind(getDefaultConfig(__dirname), {
  input: './global.css',
  // The default of 14 would shrink every spacing on a phone, touch targets included.
  inlineRem: 16,
});
