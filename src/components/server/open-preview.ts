import { router } from 'expo-router';
import { isPhpFile } from '../../lib/editor/editor-actions';
import type { Workspace } from '../../lib/workspace/workspace';
import { getBaseName } from '../../protocol/paths';
import type { FileHandler } from '../editor/slots/file-handlers';

/** The preview is a route of the Tools tab, so that it keeps its page and cookies while the user edits. */
export function showPreviewScreen(): void {
  router.navigate('/tools/preview', { withAnchor: true });
}

async function previewPage(
  { editor, editorActions, server }: Workspace,
  pagePath: string,
  isTablet: boolean,
): Promise<void> {
  if (!(await editorActions.saveAllFiles())) return;
  server.requestPreview(pagePath);
  if (!(await server.startServer())) return;
  if (isTablet) editor.panels.showSidePanel('preview');
  else showPreviewScreen();
}

/** Run on a file under the document root. */
export const offerPreview: FileHandler = async ({ services, workspace, path, isTablet }) => {
  const pagePath = isPhpFile(path) ? await workspace.server.findPagePath(path) : undefined;
  if (pagePath === undefined) return false;

  const answer = await services.prompts.askUser({
    title: `Preview ${getBaseName(path)}?`,
    message: 'It is in the server’s document root, so it is probably a web page.',
    choices: [
      { answer: 'preview', label: 'Open preview', variant: 'primary' },
      { answer: 'run', label: 'Run in Terminal', variant: 'secondary' },
    ],
  });
  if (answer === 'preview') await previewPage(workspace, pagePath, isTablet);
  return answer !== 'run';
};
