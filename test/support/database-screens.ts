import { expect } from '@playwright/test';
import type { AppDriver } from './app-driver';

export async function openDatabases(app: AppDriver) {
  await app.openTab('Tools');
  await app.tapButton(/^Databases, /);
}

export async function runSql(app: AppDriver, script: string) {
  const input = app.page.frameLocator('iframe[title="SQL"]').locator('.cm-content');
  await input.press('ControlOrMeta+a');
  await input.press('Delete');
  // Run shows when the app has received each edit.
  await expect(app.getButton('Run SQL')).toBeDisabled();
  await app.page.keyboard.insertText(script);
  await app.tapButton('Run SQL');
}
