import assert from 'node:assert/strict';
import path from 'node:path';
import { isDeepStrictEqual } from 'node:util';
import { isWithin } from '../../../src/protocol/paths';
import { getRuntimeFileNames } from '../../../src/protocol/runtimes';
import { describeFiles } from '../../support/archive-fixture';
import { runNativeGit } from '../../support/git/native-git';
import { listStorage } from '../../support/services-fixture';
import { waitUntil } from '../../support/wait-until';

/** Describes what the app shows: each project's files, the status of the clone, and the downloadable runtime. */
export async function readAppState(app) {
  const { projects } = app.services.projects.store.getState();
  // An unfinished volume is removed in the background.
  await waitUntil(() => listStorage(app.device, 'projects').length === projects.length);
  const git = await readGitState(app);

  const files = {};
  for (const project of projects) {
    for (const [filePath, description] of Object.entries(await describeFiles(app, project)))
      if (!isWithin(filePath, '.git') && !description.endsWith(' directory'))
        files[`${project.name}/${filePath}`] = description;
  }
  return { projectNames: projects.map(({ name }) => name), git, files, runtime: await readRuntimeState(app) };
}

async function readGitState({ device, services, getWorkspace }) {
  const project = services.projects.store.getState().projects.find(({ source }) => source === 'clone');
  if (!project) return undefined;
  const workspace = getWorkspace();
  const getOverview = (git) => git.getOverview();
  const { branch, headMessage, staged, unstaged } = await (workspace.project.id === project.id
    ? workspace.git.repository.callGit(getOverview)
    : services.gitHost.runInNewProcess(project, {}, getOverview));
  runNativeGit(path.join(device.filesDirectory, project.rootPath, 'project'), 'fsck --strict');
  return { branch, headMessage, staged, unstaged };
}

async function readRuntimeState({ device, services: { runtimes } }) {
  const fileNames = runtimes.isInstalled('8.2') ? getRuntimeFileNames('8.2') : [];
  return {
    isDownloading: runtimes.findRuntime('8.2')?.state === 'downloading',
    storedVersions: listStorage(device, 'runtimes'),
    contents: await Promise.all(fileNames.map((name) => runtimes.readFile('8.2', name))),
  };
}

/** Asserts that the operation has happened whole, or that it has not happened and now succeeds. */
export async function assertAllOrNothing(app, scenario, { stateBefore, stateAfter }) {
  assert.notDeepEqual(stateAfter, stateBefore);
  const state = await scenario.readState(app);
  if (isDeepStrictEqual(state, stateAfter)) return;
  if (!isDeepStrictEqual(state, scenario.getRepairableState?.(stateBefore)))
    assert.deepEqual(state, stateBefore);

  await scenario.runOperation(app);
  assert.deepEqual(await scenario.readState(app), stateAfter);
}
