const path = require('node:path');
const defaults = require('tailwindcss/defaultTheme');
const tokens = require('./tokens.json');

const mapValues = (object, change) =>
  Object.fromEntries(Object.entries(object).map(([key, value]) => [key, change(value, key)]));

const channels = (hex) =>
  [1, 3, 5].map((start) => parseInt(hex.slice(start, start + 2), 16)).join(' ');

const variables = (palette) =>
  Object.fromEntries(Object.entries(palette).map(([name, hex]) => [`--${name}`, channels(hex)]));

const inPixels = (scale) =>
  mapValues(scale, (size) => (size.endsWith('rem') ? `${parseFloat(size) * 16}px` : size));

/** These utilities set some fifty variables on every element, which a browser must work out. */
const unusedAndCostly = [
  'backdropFilter',
  'borderSpacing',
  'boxShadow',
  'contain',
  'filter',
  'fontVariantNumeric',
  'gradientColorStops',
  'ringWidth',
  'scrollSnapType',
  'touchAction',
  'transform',
];

/** Tailwind settings for an app, given the globs of its own source. */
module.exports = (content) => ({
  content: [...content, path.join(__dirname, '../{components,features}/**/*.{ts,tsx}')],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  corePlugins: {
    // Each weight of Inter is its own family, so `font-bold` names a family and not a weight.
    fontWeight: false,
    // react-native-web has a reset of its own.
    preflight: false,
    ...Object.fromEntries(unusedAndCostly.map((name) => [name, false])),
  },
  theme: {
    colors: {
      transparent: 'transparent',
      ...mapValues(tokens.dark, (_, name) => `rgb(var(--${name}) / <alpha-value>)`),
    },
    fontFamily: {
      normal: 'Inter_400Regular',
      semibold: 'Inter_600SemiBold',
      bold: 'Inter_700Bold',
    },
    // Only text follows the reader's text size in a browser, as on a phone.
    spacing: inPixels(defaults.spacing),
    borderRadius: inPixels(defaults.borderRadius),
  },
  plugins: [
    ({ addBase }) =>
      addBase({
        ':root': variables(tokens.light),
        '@media (prefers-color-scheme: dark)': { ':root': variables(tokens.dark) },
      }),
  ],
});
