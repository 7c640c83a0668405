import { expect } from '@playwright/test';
import type { AppDriver } from './app-driver';

/** Types a line at the Terminal's prompt, and presses Enter. */
export async function enterCommand(app: AppDriver, line: string) {
  await app.getField('Command').fill(line);
  await app.tapButton('Enter');
}

/** Like `enterCommand`, and waits until the prompt is back. */
export async function runTerminalLine(app: AppDriver, line: string) {
  await enterCommand(app, line);
  await expect(app.getField('Command')).toHaveValue('');
}
