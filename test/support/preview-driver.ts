import { expect } from '@playwright/test';
import type { AppDriver } from './app-driver';
import { findUnusedPort } from './find-unused-port';

export function getPreviewFrame(app: AppDriver) {
  return app.page.frameLocator('iframe[title="Preview"]');
}

export async function openServerScreen(app: AppDriver) {
  await app.openTab('Tools');
  await app.tapButton(/^Server, /);
}

/** Starts the open project's server from its screen on an unused port, and returns that port. */
export async function startServerByTouch(app: AppDriver) {
  const port = await findUnusedPort();
  await openServerScreen(app);
  await app.getField('Port').fill(String(port));
  await app.tapButton('Start server');
  await expect(app.getButton('Open preview')).toBeVisible();
  return port;
}

export async function enterAddress(app: AppDriver, address: string) {
  await app.getField('Address').fill(address);
  await app.getField('Address').press('Enter');
}
