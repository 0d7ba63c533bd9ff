module.exports = {
  content: ['./app/**/*.tsx', './components/**/*.tsx', './services/**/*.tsx'],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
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
