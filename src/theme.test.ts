import assert from 'node:assert/strict';
import { test } from 'node:test';
import { THEMES } from './theme';

const SURFACE_TOKENS = ['background', 'surface', 'surfaceRaised'];
const NON_TEXT_TOKENS = [...SURFACE_TOKENS, 'border', 'accentFill', 'textOnAccent', 'selection', 'scrim'];

/** As WCAG 2 defines it. */
function getLuminance(color) {
  const [red, green, blue] = [1, 3, 5]
    .map((offset) => parseInt(color.slice(offset, offset + 2), 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(...colors) {
  const luminances = colors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

for (const [themeName, { colors }] of Object.entries(THEMES)) {
  test(`every text colour of the ${themeName} theme has a contrast of 4.5 on every surface`, () => {
    const textTokens = Object.keys(colors).filter((token) => !NON_TEXT_TOKENS.includes(token));
    const pairs = [
      ...textTokens.flatMap((token) => SURFACE_TOKENS.map((surface) => [token, surface])),
      ['textOnAccent', 'accentFill'],
    ];

    assert.deepEqual(
      pairs.filter(([text, surface]) => getContrast(colors[text], colors[surface]) < 4.5),
      [],
    );
  });
}
