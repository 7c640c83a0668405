import { CHROMIUM_OFFLINE_FLAGS } from '../../dev/headless/browsers';
import { findChromium } from '../../dev/headless/find-executable';

export const PHONE_VIEWPORT = { width: 390, height: 844 };
export const TABLET_VIEWPORT = { width: 1194, height: 834 };

export const TOUCH_BROWSER_OPTIONS = {
  hasTouch: true,
  colorScheme: 'dark',
  actionTimeout: 30_000,
  launchOptions: {
    executablePath: findChromium(),
    args: ['--disable-gpu', '--font-render-hinting=none', ...CHROMIUM_OFFLINE_FLAGS],
  },
};
