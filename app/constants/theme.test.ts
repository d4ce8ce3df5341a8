import { OUTDOOR_THEME, STANDARD_THEME } from "./theme";

const CHANNEL_WEIGHTS = [0.2126, 0.7152, 0.0722];

/** The WCAG 2 relative luminance of "#rrggbb". */
function calculateLuminance(color) {
  return CHANNEL_WEIGHTS.reduce((luminance, weight, index) => {
    const channel = parseInt(color.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
    return luminance + weight * (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4);
  }, 0);
}

function calculateContrast(colorPair) {
  const luminances = colorPair.map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

/** Each text colour with each background on which the components place it. */
function listTextColorPairs({ colors, tones, gradients, map }) {
  const bodyTextColors = [
    colors.text,
    colors.textSecondary,
    colors.primaryText,
    colors.dangerText,
    colors.success,
  ];
  const fills = [
    colors.primary,
    colors.dark,
    colors.success,
    colors.danger,
    colors.dangerText,
    ...Object.values(gradients).flat(),
  ];
  return [
    ...bodyTextColors.flatMap((color) => [
      [color, colors.page],
      [color, colors.card],
    ]),
    ...Object.values(tones).flatMap(({ text, background }) => [
      [text, background],
      [colors.textSecondary, background],
    ]),
    ...fills.map((fill) => [colors.onFill, fill]),
    [colors.primary, colors.card],
    [colors.placeholder, colors.card],
    [map.label, map.sea],
    [map.label, map.land],
    [map.label, map.labelOutline],
  ];
}

it.each([
  ["standard", 4.5, STANDARD_THEME],
  ["outdoor", 7, OUTDOOR_THEME],
])("gives text in the %s theme a contrast of at least %d", (_name, minContrast, theme) => {
  expect(
    listTextColorPairs(theme).filter((colorPair) => !(calculateContrast(colorPair) >= minContrast)),
  ).toEqual([]);
});

it("gives the outdoor track and coastline a contrast of at least 7 on land and sea (R17)", () => {
  const { track, coastline, land, sea } = OUTDOOR_THEME.map;
  const contrasts = [
    [track, land],
    [track, sea],
    [coastline, land],
    [coastline, sea],
  ].map(calculateContrast);

  expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(7);
});

it("has no translucent colour in the outdoor theme", () => {
  expect(JSON.stringify(OUTDOOR_THEME)).not.toMatch(/rgba|transparent/);
});

it("has no gradient in the outdoor theme", () => {
  const gradients = [...Object.values(OUTDOOR_THEME.gradients), OUTDOOR_THEME.speciesBackground];

  expect(gradients.filter(([startColor, endColor]) => startColor !== endColor)).toEqual([]);
});

it("scales every outdoor text variant by 1.25", () => {
  const listFontSizes = (theme) => Object.values(theme.typography).map(({ fontSize }) => fontSize);

  expect(listFontSizes(OUTDOOR_THEME)).toEqual(
    listFontSizes(STANDARD_THEME).map((fontSize) => fontSize * 1.25),
  );
});
