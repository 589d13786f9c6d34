import { DARK_THEME, LIGHT_THEME } from '../../src/constants/theme.js';

/** Relative luminance, as WCAG 2 defines it. */
function getLuminance(hex) {
  const [red, green, blue] = [1, 3, 5].map((start) => {
    const level = parseInt(hex.slice(start, start + 2), 16) / 255;
    return level <= 0.04045 ? level / 12.92 : ((level + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

describe.each([
  ['light', LIGHT_THEME.colors],
  ['dark', DARK_THEME.colors],
])('the %s theme', (_, colors) => {
  test.each([
    ['secondaryText', 'page'],
    ['secondaryText', 'panel'],
    ['secondaryText', 'raised'],
    ['onAccent', 'accent'],
    ['accentLettering', 'accentWash'],
    ['danger', 'raised'],
    ['onDanger', 'danger'],
  ])('has a contrast of at least 4.5 for %s on %s', (text, fill) => {
    const levels = [colors[text], colors[fill]].map((color) => getLuminance(color) + 0.05);

    expect(Math.max(...levels) / Math.min(...levels)).toBeGreaterThanOrEqual(4.5);
  });
});
