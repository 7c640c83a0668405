import { expect } from '@playwright/test';
import type { AppDriver } from './app-driver';

/** The backdrop reaches it when the sheet has stopped. */
const FINAL_BACKDROP_OPACITY = '0.5';

/** On a busy machine, Playwright takes a sliding sheet for stable, and its tap then hits another row. */
export async function waitForSheet({ page }: AppDriver, name?: string) {
  const sheet = page.getByRole('dialog', { name, exact: true });
  await expect(sheet).toBeVisible();
  await expect(page.locator('[aria-label="Dismiss"]').last()).toHaveCSS('opacity', FINAL_BACKDROP_OPACITY);
  return sheet;
}
