import { expect } from '@playwright/test';
import type { AppDriver } from './app-driver';

export async function chooseMenuItem(app: AppDriver, itemName: string, label: string) {
  await app.tapButton(`Menu of ${itemName}`);
  await app.tapButton(label);
  await expect(app.getButton(`Close ${itemName}`)).toHaveCount(0);
}

export async function pickForImport(
  app: AppDriver,
  label: 'Import ZIP' | 'Import folder',
  pickedPath: string,
) {
  await app.openTab('Projects');
  const [chooser] = await Promise.all([app.page.waitForEvent('filechooser'), app.tapButton(label)]);
  await chooser.setFiles(pickedPath);
}

export async function openRuntimes(app: AppDriver) {
  await app.openTab('Settings');
  await app.tapButton(/^Runtimes, /);
}

/** On the Runtimes screen. */
export async function downloadRuntime(app: AppDriver, version: string) {
  await app.tapButton(`Download PHP ${version}`);
  await expect(app.getButton(`Menu of PHP ${version}`)).toBeVisible();
}

export async function selectProjectRuntime(app: AppDriver, version: string) {
  await app.openTab('Tools');
  await app.tapButton(/^PHP, /);
  await app.page.getByRole('combobox', { name: 'PHP version' }).selectOption(version);
  await expect(app.getText(new RegExp(`^PHP ${version}\\.\\d+$`))).toBeVisible();
}
