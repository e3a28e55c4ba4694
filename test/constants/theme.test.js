import { darkTheme, lightTheme } from '../../src/constants/theme';

const MIN_TEXT_CONTRAST = 4.5;
const MIN_CONTROL_CONTRAST = 3;

// The formulas are those of WCAG 2.2, "relative luminance" and "contrast ratio".
const getLuminance = (hexColor) => {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((hexByte) => {
    const channel = parseInt(hexByte, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
};

const getContrastRatio = (firstColor, secondColor) => {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
};

const combineTokens = (foregrounds, backgrounds) =>
  foregrounds.flatMap((foreground) => backgrounds.map((background) => [foreground, background]));

const TEXT_PAIRS = [
  ...combineTokens(
    ['text', 'textSecondary', 'primary', 'accent', 'note', 'success', 'warning', 'error'],
    ['background', 'surface', 'surfaceVariant', 'paper'],
  ),
  ['text', 'noteContainer'],
  ['onPrimary', 'primary'],
  ['onAccent', 'accent'],
  ['onError', 'error'],
  ['inverseOnSurface', 'inverseSurface'],
  ['inversePrimary', 'inverseSurface'],
];

test('the contrast ratio of black on white is 21', () => {
  expect(getContrastRatio('#000000', '#FFFFFF')).toBeCloseTo(21);
});

test('both themes define the same tokens', () => {
  expect(Object.keys(darkTheme.colors)).toEqual(Object.keys(lightTheme.colors));
  expect(Object.keys(darkTheme.art)).toEqual(Object.keys(lightTheme.art));
});

describe.each([
  ['light', lightTheme],
  ['dark', darkTheme],
])('the %s theme meets WCAG AA', (_name, { colors, tones, gradient }) => {
  test.each(TEXT_PAIRS)('for %s on %s', (foreground, background) => {
    expect(getContrastRatio(colors[foreground], colors[background])).toBeGreaterThanOrEqual(
      MIN_TEXT_CONTRAST,
    );
  });

  test.each(Object.entries(tones))('for the %s tone', (_tone, { foreground, background }) => {
    expect(getContrastRatio(foreground, background)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  test.each(gradient)('for text on the gradient stop %s', (stopColor) => {
    expect(getContrastRatio(colors.text, stopColor)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  test.each(combineTokens(['textSecondary', 'error'], gradient.slice(1)))(
    'for a field’s %s caption on the lower gradient stop %s',
    (foreground, stopColor) => {
      expect(getContrastRatio(colors[foreground], stopColor)).toBeGreaterThanOrEqual(
        MIN_TEXT_CONTRAST,
      );
    },
  );

  test('for an unselected switch or radio on a card', () => {
    expect(getContrastRatio(colors.outlineStrong, colors.surface)).toBeGreaterThanOrEqual(
      MIN_CONTROL_CONTRAST,
    );
  });
});
