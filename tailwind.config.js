const { spacing } = require('tailwindcss/defaultTheme');

const toPixels = ([step, size]) => [step, size.replace(/(.+)rem/, (_, rems) => `${rems * 16}px`)];

module.exports = {
  content: ['./app/**/*.tsx', './components/**/*.tsx', './services/**/*.tsx'],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    // Large text in a browser would otherwise widen every margin too, which a phone does not.
    spacing: Object.fromEntries(Object.entries(spacing).map(toPixels)),
    extend: {
      colors: require('./constants/palette.json'),
      // Android picks a custom font's weight by family name only.
      fontFamily: {
        plain: 'PlusJakartaSans_400Regular',
        strong: 'PlusJakartaSans_600SemiBold',
        heavy: 'PlusJakartaSans_700Bold',
      },
      // NativeWind has a width of the same name as our colour, too thin to see in sunlight.
      borderWidth: { hairline: '1px' },
      borderRadius: { control: '8px', card: '12px', sheet: '24px' },
    },
  },
};
