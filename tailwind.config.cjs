const { fonts } = require('./theme/fonts.js');
const { palettes } = require('./theme/palette.js');

const mapEntries = (object, entry) => Object.fromEntries(Object.entries(object).map(entry));
const variables = (palette) => mapEntries(palette, ([role, colour]) => [`--${role}`, colour]);
const STEPS = [0, 0.5, 1, 1.5, 2, 3, 4, 5, 6, 8, 10, 12, 14, 16];

module.exports = {
  content: ['./app/**/*.{js,jsx}', './components/**/*.{js,jsx}'],
  presets: [require('nativewind/preset')],
  theme: {
    colors: mapEntries(palettes.light, ([role]) => [role, `var(--${role})`]),
    fontFamily: mapEntries(fonts, ([role, family]) => [role, [family]]),
    // Text is in rem and space in px, so a browser's text size acts like Android's font scale.
    fontSize: {
      caption: ['0.875rem', '1.25rem'],
      small: ['1rem', '1.375rem'],
      body: ['1.125rem', '1.625rem'],
      // No line height: on Android a nested one would replace that of the figure around it.
      unit: '1.125rem',
      title: ['1.375rem', '1.75rem'],
      figure: ['1.875rem', '2.375rem'],
    },
    spacing: Object.fromEntries(STEPS.map((step) => [step, `${step * 4}px`])),
    borderRadius: { DEFAULT: '6px', full: '9999px' },
  },
  plugins: [
    ({ addBase }) =>
      addBase({
        ':root': variables(palettes.light),
        '@media (prefers-color-scheme: dark)': { ':root': variables(palettes.dark) },
      }),
  ],
};
