import { lightColors, nightColors, TONES } from './colors';

const TEXT_COLORS = ['onSurface', 'onSurfaceVariant', 'primary', 'rubric', 'success'];
const BACKGROUNDS = [
  'background',
  'surface',
  'surfaceVariant',
  'primaryContainer',
  'rubricContainer',
  'successContainer',
];
const COLOR_PAIRS = [
  ...TEXT_COLORS.flatMap((foreground) =>
    BACKGROUNDS.map((background) => ({ foreground, background })),
  ),
  ...Object.values(TONES),
];

// The formulas of WCAG 2.
function getLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5]
    .map((index) => parseInt(hexColor.slice(index, index + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...colors) {
  const luminances = colors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test.each([
  ['light', lightColors],
  ['night', nightColors],
])('every text colour of the %s palette has a contrast of 4.5 or more', (_name, palette) => {
  const lowContrastPairs = COLOR_PAIRS.filter(
    ({ foreground, background }) =>
      getContrastRatio(palette[foreground], palette[background]) < 4.5,
  );

  expect(lowContrastPairs).toEqual([]);
});
