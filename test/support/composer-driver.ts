import { expect, test } from '@playwright/test';
import { type LocalRepository, startLocalRepository } from '../../dev/composer/local-repository';
import type { AppDriver } from './app-driver';

/** For a step that downloads packages or analyses code. */
export const SLOW_STEP = { timeout: 240_000 };

/** Starts a repository for each test of the file. Returns a function that gives the current one. */
export function setUpRepository() {
  let repository: LocalRepository;
  test.beforeEach(async () => {
    repository = await startLocalRepository();
  });
  test.afterEach(() => repository.close());
  return () => repository;
}

export async function openTool(app: AppDriver, name: 'Composer' | 'Quality' | 'Problems') {
  await app.openTab('Tools');
  await app.tapButton(new RegExp(`^${name}, `));
}

export async function requirePackage(app: AppDriver, name: string) {
  await app.getField('Package').fill(name);
  await app.tapButton('Require');
}

/** Runs a tool that has no config yet from its card, and waits for its verdict. */
export async function runToolWithNewConfig(app: AppDriver, toolName: string) {
  await app.tapButton(`Run ${toolName}`);
  await app.tapButton('Create and run');
  await expect(app.getButton(new RegExp(`^${toolName}, (\\d|No |Failed)`))).toBeVisible(SLOW_STEP);
}

/** The preview reads the network state from the browser, and must itself stay connected to its host. */
export async function reportOffline(app: AppDriver) {
  await app.page.evaluate(() => Object.defineProperty(navigator, 'onLine', { value: false }));
}
