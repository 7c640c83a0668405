// The editor page. The app owns the text; this page shows it and reports each change.
import type { EditorCommand, EditorMessage } from '../../src/protocol/editor';
import { listenToApp, postToApp } from '../bridge/app-bridge';
import { DocumentView } from './document-view';

const sendMessage: (message: EditorMessage) => void = postToApp;
const documentView = new DocumentView(document.body, (update) => sendMessage({ type: 'update', update }));

listenToApp((command: EditorCommand) => {
  switch (command.type) {
    case 'setAppearance':
      return documentView.setAppearance(command.appearance);
    case 'openDocument':
      return documentView.openDocument(command.path, command.content);
    case 'showDocument':
      return documentView.showDocument(command.path);
    case 'closeDocument':
      return documentView.closeDocument(command.path);
    case 'revealPosition':
      return documentView.revealPosition(command.position);
    case 'runAction':
      return documentView.runAction(command.action);
  }
});
sendMessage({ type: 'ready' });
