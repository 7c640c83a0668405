import assert from 'node:assert/strict';
import { test } from 'node:test';
import { answerPrompts } from '../../../test/support/answer-prompts';
import { launchServices } from '../../../test/support/services-fixture';

test('a project stays open when the user keeps its database transaction', async (context) => {
  const { projects, workspaces, prompts } = await launchServices(context);
  const createProject = (name) => projects.createProject({ name, source: 'folder' }, async () => undefined);
  const [shop, blog] = [await createProject('shop'), await createProject('blog')];
  await workspaces.openProject(shop);
  const { connection } = await workspaces.store.getState().workspace.databases.openFile('shop.sqlite');
  connection.store.setState({ isInTransaction: true });
  answerPrompts(prompts, undefined);

  await workspaces.openProject(blog);

  assert.equal(workspaces.store.getState().workspace.project.name, 'shop');
});
