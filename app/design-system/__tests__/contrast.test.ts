import { CATEGORY_COLORS, FIXED_COLORS, THEMES } from '../tokens/themes';

const MINIMUM_TEXT_CONTRAST = 4.5;
const TEXT_ROLES = ['text', 'secondaryText', 'accentText', 'dangerText'];

/** The relative luminance of WCAG 2. */
function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/[\dA-F]{2}/gi).map((hex) => {
    const channel = parseInt(hex, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(firstColor, secondColor) {
  const luminances = [firstColor, secondColor].map((color) => getLuminance(color) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

function listColorPairs(theme, surface) {
  // Only a segmented control draws text on `control`, and none lies on the brand colour.
  const fillRoles = ['background', 'card', ...(surface === 'brand' ? [] : ['control'])];
  const surfacePairs = TEXT_ROLES.flatMap((textRole) =>
    fillRoles.map((fillRole) => [
      `${textRole} on ${fillRole}`,
      { text: theme[textRole], fill: theme[fillRole] },
    ]),
  );
  return [...surfacePairs, ...Object.entries(theme).filter(([, value]) => value.text)];
}

const themes = Object.entries(THEMES).flatMap(([scheme, surfaces]) =>
  Object.entries(surfaces).map(([surface, theme]) => [scheme, surface, theme]),
);

test('the contrast formula gives the reference ratio of grey on white', () => {
  expect(getContrast('#767676', '#FFFFFF')).toBeCloseTo(4.54);
});

describe.each(themes)('the %s %s theme', (_scheme, surface, theme) => {
  test.each(listColorPairs(theme, surface))('meets WCAG AA for %s', (_role, { text, fill }) => {
    expect(getContrast(text, fill)).toBeGreaterThanOrEqual(MINIMUM_TEXT_CONTRAST);
  });
});

test.each(Object.entries(CATEGORY_COLORS))('the %s tile meets WCAG AA', (_name, fill) => {
  expect(getContrast(FIXED_COLORS.categoryIcon, fill)).toBeGreaterThanOrEqual(
    MINIMUM_TEXT_CONTRAST,
  );
});
