// The operations that a fault interrupts.
import { applyWorkspaceEdit } from '../../../src/lib/editor/workspace-edit';
import { encodeText } from '../../../src/lib/encoding/base64';
import { getParentPath, isWithin } from '../../../src/protocol/paths';
import { createZip } from '../../support/archive-fixture';
import { readAppState } from './app-state';
import {
  createClonedProject,
  createComposerProject,
  createDatabaseProject,
  createEditedProject,
  createInstalledComposerProject,
} from './initial-states';
import {
  cloneOrigin,
  commitStagedChanges,
  importProject,
  runComposerAction,
  runGitAction,
} from './user-actions';

const IMPORTED_FILES = {
  'index.php': 'index',
  'src/A.php': 'a',
  'src/B.php': 'b',
  'tests/ATest.php': 'test',
};

function createScenario(createInitialState, runOperation, overrides = {}) {
  return { createInitialState, runOperation, readState: readAppState, ...overrides };
}

async function readStateWithBuffer(app) {
  const { editor } = app.getWorkspace();
  const { isDirty, conflict } = editor.findTab('notes.txt');
  return { ...(await readAppState(app)), isDirty, conflict, text: editor.getBufferText('notes.txt') };
}

async function replaceInProject({ getWorkspace }) {
  const { search } = getWorkspace();
  search.updateQuery({ pattern: 'Cart', replacement: 'Basket' });
  await search.runSearch();
  await search.replaceMatches();
}

function renameClass({ getWorkspace }) {
  const renameAtColumn = (column) => [{ start: { line: 1, column }, oldText: 'Cart', newText: 'Basket' }];
  return applyWorkspaceEdit(getWorkspace(), {
    files: [
      { path: 'src/Cart.php', edits: renameAtColumn(7) },
      { path: 'src/Order.php', edits: renameAtColumn(18) },
    ],
    renames: [{ path: 'src/Cart.php', targetPath: 'src/Basket.php' }],
  });
}

function importZip(app) {
  app.device.pickers.pickFile = async (targetPath) => {
    await app.device.files.writeFile(targetPath, (await createZip(IMPORTED_FILES)).toString('base64'));
    return 'shop.zip';
  };
  return importProject(app, 'zip');
}

function importDirectory(app) {
  const { files, pickers } = app.device;
  const items = Object.entries(IMPORTED_FILES).map(([filePath, text]) => ({
    copyInto: async (directoryPath) => {
      await files.createDirectory(getParentPath(`${directoryPath}/${filePath}`));
      await files.writeFile(`${directoryPath}/${filePath}`, encodeText(text));
    },
  }));
  pickers.pickDirectory = async () => ({ name: 'shop', items });
  return importProject(app, 'folder');
}

async function runSql({ getWorkspace }, sql) {
  const { connection } = await getWorkspace().databases.openFile('notes.sqlite');
  return (await connection.runQuery({ sql })).rows;
}

/** The old version of a package that Composer was replacing is gone until the next Install. */
function omitReplacedPackage(state) {
  const files = Object.entries(state.files).filter(
    ([path]) => !isWithin(path, 'katas/vendor/acme/greeter') && !isWithin(path, 'katas/vendor/bin'),
  );
  return { ...state, files: Object.fromEntries(files) };
}

const requirePackage = (name, constraint) => (app) =>
  runComposerAction(app, (composer) => composer.requirePackage({ name, constraint, isDev: false }));

export const SCENARIOS = {
  save: createScenario(
    createEditedProject,
    ({ getWorkspace }) => getWorkspace().editorActions.saveFiles(['notes.txt']),
    { readState: readStateWithBuffer },
  ),
  'project-wide replace': createScenario(createEditedProject, replaceInProject),
  'class rename': createScenario(createEditedProject, renameClass),
  'new project': createScenario(createEditedProject, ({ services }) =>
    services.projects.createFromTemplate({ name: 'shop', runtimeVersion: '8.3' }),
  ),
  'demo installation': createScenario(createEditedProject, ({ services }) => services.projects.installDemo()),
  'ZIP import': createScenario(createEditedProject, importZip),
  'directory import': createScenario(createEditedProject, importDirectory),
  'runtime download': createScenario(createEditedProject, ({ services }) =>
    services.runtimeDownloader.downloadRuntime('8.2'),
  ),
  'SQLite edit': createScenario(createDatabaseProject, (app) => runSql(app, "UPDATE notes SET text = 'b'"), {
    readState: (app) => runSql(app, 'SELECT * FROM notes, pragma_integrity_check'),
  }),
  clone: createScenario(createEditedProject, cloneOrigin),
  checkout: createScenario(createClonedProject, (app) =>
    runGitAction(app, ({ actions }) => actions.switchBranch({ ref: 'refs/remotes/origin/topic' })),
  ),
  commit: createScenario(createClonedProject, commitStagedChanges),
  pull: createScenario(createClonedProject, (app) =>
    runGitAction(app, ({ actions }) => actions.pullBranch()),
  ),
  fetch: createScenario(
    createClonedProject,
    (app) => runGitAction(app, ({ actions }) => actions.fetchRemote()),
    {
      readState: async (app) => ({
        ...(await readAppState(app)),
        branches: await app.getWorkspace().git.repository.callGit((git) => git.listBranches()),
      }),
    },
  ),
  'Composer install': createScenario(createComposerProject, (app) =>
    runComposerAction(app, (composer) => composer.installPackages()),
  ),
  'Composer require': createScenario(createInstalledComposerProject, requirePackage('acme/plugin', '')),
  'Composer upgrade': createScenario(createInstalledComposerProject, requirePackage('acme/greeter', '^2'), {
    getRepairableState: omitReplacedPackage,
  }),
};
