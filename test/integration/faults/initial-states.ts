// What is on the device before a fault.
import { TEST_TOKEN } from '../../../dev/git/git-http-server';
import { createText } from '../../../src/lib/editor/text-file';
import { editVolume } from '../../support/git/git-sandboxes';
import { TEST_AUTHOR } from '../../support/git/native-git';
import { buildSqliteFile } from '../../support/sqlite-file';
import { createOrigin } from './servers';
import { cloneOrigin, runComposerAction, runGitAction } from './user-actions';

async function openNewProject({ services, getWorkspace }, files) {
  const project = await services.projects.createFromTemplate({ name: 'katas', runtimeVersion: '8.3' });
  await editVolume(await services.files.openVolume(project.rootPath), files);
  await services.workspaces.openProject(project);
  return getWorkspace();
}

/** The buffer of notes.txt has unsaved changes, which are stored as a draft. */
export async function createEditedProject(app) {
  const { editor, flushState } = await openNewProject(app, {
    'notes.txt': 'saved',
    'src/Cart.php': { executableContent: 'class Cart' },
    'src/Order.php': 'class Order uses Cart',
    'tests/all.php': 'Cart and Cart',
  });
  await editor.openFile('notes.txt');
  editor.replaceBufferText('notes.txt', createText('edited'));
  flushState();
  // The database answers in order, so the draft is stored by then.
  await app.services.database.query('SELECT 1');
}

export async function createDatabaseProject(app) {
  const script =
    "CREATE TABLE notes (text); CREATE INDEX texts ON notes (text); INSERT INTO notes VALUES ('a')";
  await openNewProject(app, { 'notes.sqlite': buildSqliteFile(script) });
}

/** The clone has a staged change and an untracked file, and its origin has one more commit. */
export async function createClonedProject(app) {
  const { services, servers } = app;
  const origin = createOrigin(servers.gitServer);
  await services.gitHost.author.saveAuthor(TEST_AUTHOR);
  await services.credentials.addToken({
    host: servers.gitServer.host,
    token: TEST_TOKEN,
    username: '',
    label: '',
  });
  await services.workspaces.openProject(await cloneOrigin(app, origin));
  await editVolume(app.getWorkspace().volume, { 'notes.txt': 'staged', 'untracked.txt': 'mine' });
  await runGitAction(app, ({ actions }) => actions.stageFile({ path: 'notes.txt' }));
  origin.pushFiles({ 'index.php': 'newer', 'src/new.php': 'new' }, 'Add a file');
}

/** Its one requirement is not installed. */
export async function createComposerProject(app) {
  const { repositories, config } = app.servers.packageRepository.manifestSettings;
  const manifest = {
    version: '1.0.0',
    require: { 'acme/greeter': '^1' },
    repositories,
    config: { ...config, 'allow-plugins': true },
  };
  await openNewProject(app, { 'composer.json': JSON.stringify(manifest) });
}

export async function createInstalledComposerProject(app) {
  await createComposerProject(app);
  await runComposerAction(app, (composer) => composer.installPackages());
}
