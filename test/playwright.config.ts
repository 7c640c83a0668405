import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { PHONE_VIEWPORT, TABLET_VIEWPORT, TOUCH_BROWSER_OPTIONS } from './support/playwright-options';

/** A test runs at phone size, unless its title ends in `@tablet` (tablet size only) or `@both`. */
function defineProjects(name, testDir, testMatch = '*.spec.ts') {
  return [
    { name: `${name}-phone`, testDir, testMatch, grepInvert: /@tablet/, use: { viewport: PHONE_VIEWPORT } },
    { name: `${name}-tablet`, testDir, testMatch, grep: /@tablet|@both/, use: { viewport: TABLET_VIEWPORT } },
  ];
}

export default defineConfig({
  outputDir: '../test-results',
  fullyParallel: true,
  forbidOnly: true,
  workers: Math.min(4, Math.max(2, availableParallelism() - 1)),
  // A test that passes only when it is repeated is listed as flaky.
  retries: process.env.CI ? 1 : 0,
  timeout: 180_000,
  expect: { timeout: 30_000 },
  reporter: 'list',
  use: {
    ...TOUCH_BROWSER_OPTIONS,
    // A tap on a sheet that is still sliding can land on another row.
    contextOptions: { reducedMotion: 'reduce' },
    screenshot: 'only-on-failure',
  },
  projects: [
    ...defineProjects('e2e', 'e2e'),
    ...defineProjects('integration', 'integration'),
    ...defineProjects('tour', 'tours', '*.tour.ts'),
  ],
});
