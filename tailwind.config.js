const { palettes } = require('./app/theme/palette');

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: ['./app/**/*.{ts,tsx}'],
  darkMode: 'class',
  presets: [require('nativewind/preset')],
  // Phones pick a bundled font's weight by its family name, so `font-bold` sets the family.
  corePlugins: { fontWeight: false },
  theme: {
    fontFamily: {
      regular: ['PublicSans_400Regular'],
      medium: ['PublicSans_500Medium'],
      semibold: ['PublicSans_600SemiBold'],
      bold: ['PublicSans_700Bold'],
    },
    extend: {
      colors: Object.fromEntries(Object.keys(palettes.light).map((name) => [name, `var(--${name})`])),
      // On phones NativeWind has a width of this name, with which `border-hairline` would draw all four sides.
      borderWidth: { hairline: undefined },
    },
  },
};
