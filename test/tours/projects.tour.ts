import { expect, test } from '../support/tour-fixture';

test('projects @both', async ({ app, inspectScreen }) => {
  await inspectScreen('projects-first-launch');
  for (const tabName of ['Editor', 'Terminal', 'Tools'] as const) {
    await app.openTab(tabName);
    await inspectScreen(`${tabName.toLowerCase()}-no-project`);
  }

  await app.openTab('Projects');
  await app.openDemo();
  await app.createProject('A project whose name is far too long for one line of any phone');
  await app.submitNewProject('Demo');
  await expect(app.getText('Another project has this name.')).toBeVisible();
  await inspectScreen('projects-new-refused');

  await app.tapButton('Close');
  await app.tapButton('Discard');
  await expect(app.getButton('Discard')).toBeHidden();
  await inspectScreen('projects-list');
});
