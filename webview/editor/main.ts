// The editor page. The app owns the text; this page shows it and reports each change.
import type { EditorCommand, EditorMessage } from '../../src/protocol/editor';
import type { FeatureName } from '../../src/protocol/editor-features';
import { listenToApp, postToApp } from '../bridge/app-bridge';
import { DocumentView } from './document-view';
import { runAction } from './editor-actions';
import { FEATURE_FACTORIES } from './features';
import type { PageFeature } from './page-feature';
import { keepCaretVisible } from './touch/keep-caret-visible';
import { mountKeyRow } from './touch/key-row';

const sendMessage: (message: EditorMessage) => void = postToApp;
const features = new Map<FeatureName, PageFeature<unknown>>();
const documents = new DocumentView(document.body, features, (update) =>
  sendMessage({ type: 'update', update }),
);
mountKeyRow(documents.view);
keepCaretVisible(documents.view);

for (const name of Object.keys(FEATURE_FACTORIES) as FeatureName[]) {
  const sendFeatureMessage = (message: unknown): void => sendMessage({ type: 'feature', name, message });
  features.set(name, FEATURE_FACTORIES[name]({ documents, sendMessage: sendFeatureMessage }));
}

listenToApp((command: EditorCommand) => {
  switch (command.type) {
    case 'setAppearance':
      return documents.setAppearance(command.appearance);
    case 'openDocument':
      return documents.openDocument(command.id, command.content);
    case 'showDocument':
      return documents.showDocument(command.id);
    case 'renameDocument':
      return documents.renameDocument(command.id, command.path);
    case 'changeDocument':
      return documents.changeDocument(command.id, command.changes, command.revision);
    case 'closeDocument':
      return documents.closeDocument(command.id);
    case 'revealPosition':
      return documents.revealPosition(command.position, command.shouldFocus);
    case 'runAction':
      return runAction(documents.view, command.action);
    case 'feature':
      return features.get(command.name)?.handleCommand?.(command.command);
  }
});
sendMessage({ type: 'ready' });
