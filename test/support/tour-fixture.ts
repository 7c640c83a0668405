import path from 'node:path';
import AxeBuilder from '@axe-core/playwright';
import { test as appTest, expect } from './app-fixture';
import { findLayoutFaults, setFontScale } from './layout-checks';
import { PHONE_VIEWPORT, TABLET_VIEWPORT } from './playwright-options';

export { expect };

const PHONE_VIEWPORTS = [{ width: 320, height: 568 }, PHONE_VIEWPORT];
const TABLET_VIEWPORTS = [{ width: 820, height: 1180 }, TABLET_VIEWPORT];
const MAX_CAPTURE_ATTEMPTS = 6;

/** Repeats until two captures are equal, because layout and transitions take a few frames. */
async function saveStableScreenshot(page, filePath) {
  let previousImage;
  for (let attempt = 0; attempt < MAX_CAPTURE_ATTEMPTS; attempt++) {
    const image = await page.screenshot({ path: filePath, animations: 'disabled' });
    if (previousImage?.equals(image)) return;
    previousImage = image;
  }
}

async function saveScreenshots(page, directory, name) {
  const isTablet = page.viewportSize().width === TABLET_VIEWPORT.width;
  for (const viewport of isTablet ? TABLET_VIEWPORTS : PHONE_VIEWPORTS) {
    await page.setViewportSize(viewport);
    for (const colorScheme of ['light', 'dark']) {
      await page.emulateMedia({ colorScheme });
      await saveStableScreenshot(page, path.join(directory, `${name}-${viewport.width}-${colorScheme}.png`));
    }
    if (process.env.HOWDAH_SCREENSHOT_LARGE_TEXT) {
      await setFontScale(page, 2);
      await saveStableScreenshot(page, path.join(directory, `${name}-${viewport.width}-large-text.png`));
      await setFontScale(page, 1);
    }
  }
}

async function findAccessibilityFaults(page) {
  // These rules are about a browser's keyboard focus and zoom, which a phone's native views do not have.
  const browserOnlyRules = [
    'aria-hidden-focus',
    'frame-focusable-content',
    'meta-viewport',
    'scrollable-region-focusable',
  ];
  const { violations } = await new AxeBuilder({ page }).disableRules(browserOnlyRules).analyze();
  const axeFaults = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html, failureSummary }) => `${id}: ${html}\n${failureSummary}`));
  return [...axeFaults, ...(await findLayoutFaults(page))];
}

/**
 * A tour visits every state of a feature and calls `inspectScreen` on each. That checks its accessibility and layout,
 * or, under `npm run screenshots`, saves it at each width in both themes.
 */
export const test = appTest.extend<{ inspectScreen: (name: string) => Promise<void> }>({
  inspectScreen: async ({ page }, runTest, testInfo) => {
    testInfo.slow();
    const directory = process.env.HOWDAH_SCREENSHOT_DIRECTORY;
    await runTest(async (name) => {
      if (directory) await saveScreenshots(page, directory, name);
      else await expect.poll(() => findAccessibilityFaults(page), { message: name }).toEqual([]);
    });
  },
});
