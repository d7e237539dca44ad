import { DARK_COLORS, LIGHT_COLORS } from './colors';

function computeLuminance(hex) {
  const [red, green, blue] = [1, 3, 5].map(offset => {
    const channel = parseInt(hex.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrast(...hexColors) {
  const luminances = hexColors.map(computeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('the %s theme', (_name, colors) => {
  test.each([
    ...['green', 'blue', 'red', 'amber', 'indigo', 'neutral'].map(tone => [tone, `${tone}Tint`]),
    ['tertiary', 'surface'],
    ['tertiary', 'background'],
    ['onPrimary', 'primary'],
    ['onDanger', 'danger'],
  ])('has a contrast of 4.5 for %s on %s', (foreground, background) => {
    expect(computeContrast(colors[foreground], colors[background])).toBeGreaterThanOrEqual(4.5);
  });
});

test('secondary text has a contrast of 4.5 on the lightest end of the header gradient', () => {
  expect(computeContrast(LIGHT_COLORS.onGradientSecondary, '#15803D')).toBeGreaterThanOrEqual(4.5);
});
