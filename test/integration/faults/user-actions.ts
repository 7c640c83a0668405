// What the buttons call. Each function rejects with the failure that its screen would show.
import { Cancellation } from '../../../src/lib/async/cancellation';
import { cloneProject } from '../../../src/lib/git/clone-project';

export async function cloneOrigin({ services, servers }, { url } = servers.origin) {
  const values = { url, branch: '', isShallow: false };
  return (await cloneProject(services, values, { cancellation: new Cancellation() })).project;
}

export async function runGitAction({ getWorkspace }, runAction) {
  const { git } = getWorkspace();
  await runAction(git);
  const { failure } = git.activity.store.getState();
  if (failure) throw failure.error;
}

export function commitStagedChanges(app) {
  return runGitAction(app, async ({ draft, repository }) => {
    await repository.refreshOverview();
    draft.setMessage('Edit the notes');
    await draft.submitCommit(repository.store.getState().overview);
  });
}

export async function runComposerAction({ getWorkspace }, runAction) {
  const { composer } = getWorkspace();
  if (!(await runAction(composer))) throw new Error(composer.store.getState().failure?.message);
}

export async function importProject({ services: { projectImporter } }, source) {
  if (!(await projectImporter.importProject(source))) throw projectImporter.store.getState().error;
}
