import { expect, test } from '../support/app-fixture';

test('a name that looks like a path is only a name', async ({ app }) => {
  await app.createProject('../é/<b>: "x"');

  await app.tapButton('Run');

  await expect(app.terminalOutput).toContainText('Hello, world');
});

test('a project is listed after a relaunch', async ({ app }) => {
  await app.createProject('katas');

  await app.launch();

  await expect(app.getButton(/^katas, New · .*, PHP 8\.3$/)).toBeVisible();
});
