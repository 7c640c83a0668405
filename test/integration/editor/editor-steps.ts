import { expect } from '@playwright/test';
import type { AppDriver } from '../../support/app-driver';

export function getKey(app: AppDriver, name: string | RegExp) {
  return app.editorFrame.getByRole('button', { name, exact: true });
}

export function getLines(app: AppDriver) {
  return app.code.locator('.cm-line');
}

/** Unlike `toHaveText`, it compares white space exactly. */
export async function expectCode(app: AppDriver, text: string) {
  await expect(app.code).toBeVisible();
  await expect.poll(async () => (await getLines(app).allTextContents()).join('\n')).toBe(text);
}

/** Taps the code, and moves the caret to its end. */
export async function focusCodeEnd(app: AppDriver) {
  await app.code.tap({ position: { x: 8, y: 12 } });
  await app.code.press('ControlOrMeta+End');
}

export async function runMenuAction(app: AppDriver, name: string) {
  await app.tapButton('More actions');
  const menu = app.page.getByRole('dialog', { name: 'Actions', exact: true });
  await menu.getByRole('button', { name, exact: true }).tap();
  await expect(menu).toBeHidden();
}
