import { expect } from '@playwright/test';
import { TEST_TOKEN } from '../../../dev/git/git-http-server';
import type { AppDriver } from '../app-driver';
import { TEST_AUTHOR } from './native-git';

export async function submitClone(app: AppDriver, url: string) {
  await app.getField('Repository URL').fill(url);
  await app.tapButton('Clone');
}

/** Clones with the test token inside the URL, so that the project can push. */
export async function cloneWithToken(app: AppDriver, url: string) {
  await app.tapButton('Clone');
  await submitClone(app, url.replace('//', `//me:${TEST_TOKEN}@`));
  await expect(app.getText('main')).toBeVisible();
}

export async function saveCode(app: AppDriver, text: string) {
  await app.replaceCode(text);
  await app.tapButton('Save');
  await expect(app.getButton(/, unsaved$/)).toHaveCount(0);
}

export async function openGitScreen(app: AppDriver) {
  await app.openTab('Tools');
  await app.tapButton(/^Git, /);
}

/** The first commit asks for the author. */
export async function makeFirstCommit(app: AppDriver, message: string, whileAsked = async () => {}) {
  await app.getField('Commit message').fill(message);
  await app.tapButton(/^Commit \d+ files?$/);
  await app.getField('Name').fill(TEST_AUTHOR.name);
  await app.getField('Email').fill(TEST_AUTHOR.email);
  await whileAsked();
  await app.tapButton('Save author');
  await expect(app.getButton('Stage files to commit')).toBeVisible();
}
