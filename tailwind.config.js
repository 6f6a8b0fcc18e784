const { MOTION } = require('./constants/motion.constant')
const { PALETTE } = require('./constants/palette.constant')

const mapColors = (colors, toEntry) =>
  Object.fromEntries(Object.entries(colors).map(toEntry))

const variables = (colors) => ({
  ':root': mapColors(colors, ([name, hex]) => [`--${name}`, hex]),
})

module.exports = {
  content: {
    relative: true,
    files: ['./{app,components,layouts,lib,dev/stand-ins}/**/*.tsx'],
  },
  presets: [require('nativewind/preset')],
  // No class uses it: the colors below follow the system's theme by themselves.
  darkMode: 'class',
  corePlugins: {
    // Each weight is a font file of its own, so `font-bold` picks a family.
    fontWeight: false,
    preflight: false,
  },
  theme: {
    fontFamily: {
      normal: 'BeVietnamPro_400Regular',
      medium: 'BeVietnamPro_500Medium',
      semibold: 'BeVietnamPro_600SemiBold',
      bold: 'BeVietnamPro_700Bold',
    },
    extend: {
      colors: mapColors(PALETTE.light, ([name]) => [name, `var(--${name})`]),
      scale: { press: String(MOTION.pressScale) },
    },
  },
  plugins: [
    ({ addBase }) =>
      addBase({
        ...variables(PALETTE.light),
        '@media (prefers-color-scheme: dark)': variables(PALETTE.dark),
      }),
  ],
}
