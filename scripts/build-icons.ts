// Renders the PNG files of assets/icon/, which the native builds need, from the SVG mark.
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { Resvg } from '@resvg/resvg-js';
import { APP_MARK } from '../src/app-mark';
import { THEMES } from '../src/theme';
import { REPOSITORY_DIRECTORY } from './assets/locations';

const ICON_PIXELS = 1024;
const { background, accentFill } = THEMES.dark.colors;

/** `margin` is in the mark's own units. Android masks the outer third of an adaptive icon. */
const ICONS = [
  { fileName: 'icon.png', margin: 0, backgroundColor: background },
  { fileName: 'adaptive-icon.png', margin: 28 },
  { fileName: 'splash.png', margin: 8 },
];

for (const { fileName, margin, backgroundColor } of ICONS) {
  const side = APP_MARK.size + 2 * margin;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${-margin} ${-margin} ${side} ${side}">
    <path d="${APP_MARK.path}" fill="${accentFill}" fill-rule="evenodd" />
  </svg>`;
  const image = new Resvg(svg, {
    background: backgroundColor,
    fitTo: { mode: 'width', value: ICON_PIXELS },
  }).render();
  writeFileSync(path.join(REPOSITORY_DIRECTORY, 'assets/icon', fileName), image.asPng());
}
