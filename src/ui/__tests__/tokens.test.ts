import { darkColors, darkTints, lightColors, lightTints, toneColorNames } from '../tokens';

/** Relative luminance of `#RRGGBB`, as WCAG 2 defines it. */
function calculateLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((hexByte) => {
    const channel = parseInt(hexByte, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrastRatio(foreground, background) {
  const luminances = [foreground, background].map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function listPairs(foregrounds, backgrounds) {
  return foregrounds.flatMap((foreground) =>
    backgrounds.map((background) => ({ foreground, background })),
  );
}

const TEXT_PAIRS = [
  ...listPairs(
    ['textPrimary', 'textSecondary', 'primary', 'success', 'warning', 'error'],
    ['background', 'surface'],
  ),
  ...listPairs(['textPrimary', 'textSecondary'], ['successContainer', 'errorContainer']),
  ...listPairs(['onPrimaryContainer', 'onPrimaryContainerSecondary'], ['primaryContainer']),
  ...Object.values(toneColorNames),
  { foreground: 'textPrimary', background: 'surfaceMuted' },
  { foreground: 'onPrimary', background: 'primary' },
  { foreground: 'onAccent', background: 'accent' },
  { foreground: 'onInverseSurface', background: 'inverseSurface' },
];

const CONTROL_PAIRS = [
  ...listPairs(['inputBorder'], ['background', 'surface']),
  ...listPairs(['chartMaterials', 'chartLabor', 'chartOther', 'chartProfit'], ['surface']),
  { foreground: 'accent', background: 'primaryContainer' },
];

it('measures black on white as 21:1', () => {
  expect(calculateContrastRatio('#000000', '#FFFFFF')).toBeCloseTo(21);
});

describe.each([
  ['light', lightColors, lightTints],
  ['dark', darkColors, darkTints],
])('%s scheme', (_schemeName, colors, tints) => {
  it.each(TEXT_PAIRS)(
    'has 4.5:1 for $foreground text on $background',
    ({ foreground, background }) => {
      expect(calculateContrastRatio(colors[foreground], colors[background])).toBeGreaterThanOrEqual(
        4.5,
      );
    },
  );

  it.each(CONTROL_PAIRS)('has 3:1 for $foreground on $background', ({ foreground, background }) => {
    expect(calculateContrastRatio(colors[foreground], colors[background])).toBeGreaterThanOrEqual(
      3,
    );
  });

  it.each(tints)('has 4.5:1 for initials on the tint $background', ({ foreground, background }) => {
    expect(calculateContrastRatio(foreground, background)).toBeGreaterThanOrEqual(4.5);
  });
});
