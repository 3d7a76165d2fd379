import { darkTheme, lightTheme } from './theme';

/** Relative luminance, as WCAG 2 defines it. */
function calculateLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5].map((index) => {
    const channel = parseInt(hexColor.slice(index, index + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(...hexColors) {
  const luminances = hexColors.map((color) => calculateLuminance(color) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

describe.each([
  ['light', lightTheme],
  ['dark', darkTheme],
])('the %s theme', (_name, { colors, tints }) => {
  it.each(['text', 'secondary', ...Object.keys(tints)])(
    'gives %s text a contrast of 4.5',
    (name) => {
      const backgrounds = [
        colors.background,
        colors.surface,
        colors.input,
        tints[name] ?? tints.neutral,
      ];

      const contrasts = backgrounds.map((background) =>
        calculateContrast(colors[name], background),
      );

      expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(4.5);
    },
  );
});
