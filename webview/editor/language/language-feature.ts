import { type Extension, Prec } from '@codemirror/state';
import { keymap } from '@codemirror/view';
import { createBirpc } from 'birpc';
import type {
  LanguageAction,
  LanguageAppFunctions,
  LanguagePageFunctions,
} from '../../../src/protocol/editor-language';
import { isPhpPath } from '../../../src/protocol/language';
import { REMOTE_CALL_OPTIONS } from '../../../src/protocol/remote-calls';
import type { FeatureContext, PageFeature } from '../page-feature';
import { createCompletionSource } from './completion-source';
import { createHoverTooltip } from './hover-tooltip';
import { LanguageClient } from './language-client';
import { languageTheme } from './language-theme';
import { createSignatureTooltip } from './signature-tooltip';
import { createSymbolButton } from './symbol-button';

const ACTION_KEYS: Record<LanguageAction, string> = {
  showSymbol: 'Mod-.',
  goToDefinition: 'Mod-b',
  findUsages: 'Mod-Shift-b',
  rename: 'F2',
  goToSymbol: 'Mod-Shift-o',
  goBack: 'Mod-Alt-ArrowLeft',
  goForward: 'Mod-Alt-ArrowRight',
};

/** Its commands and messages are those of birpc. */
export function createLanguageFeature({
  documents,
  sendMessage,
}: FeatureContext<unknown>): PageFeature<unknown> {
  let receiveCommand: ((command: unknown) => void) | undefined;
  const client = new LanguageClient(documents, {
    callHost: ({ name, values }): Promise<unknown> => app.$callRaw({ method: name, args: values }),
    onProgress: (progress): void => void app.reportProgress.asEvent(progress),
  });
  const app = createBirpc<LanguageAppFunctions, LanguagePageFunctions>(
    {
      configure: (configuration) => client.configure(configuration),
      reportChangedPaths: (paths) => client.reportChangedPaths(paths),
      sendRequest: (method, parameters) => client.sendRequest(method, parameters),
    },
    {
      ...REMOTE_CALL_OPTIONS,
      post: sendMessage,
      on: (listener) => {
        receiveCommand = listener;
      },
    },
  );

  const runAction = (action: LanguageAction): boolean => {
    void app.runAction.asEvent(action);
    return true;
  };
  const bindings = (Object.keys(ACTION_KEYS) as LanguageAction[]).map((action) => ({
    key: ACTION_KEYS[action],
    run: (): boolean => runAction(action),
  }));

  return {
    createExtension(path): Extension {
      if (!isPhpPath(path)) return [];
      client.openDocument(path);
      const queries = [
        createCompletionSource(client, path),
        createSignatureTooltip(client, path),
        createHoverTooltip(client, path),
      ];
      return [
        client.isAvailable ? queries : [],
        createSymbolButton(() => runAction('showSymbol')),
        Prec.high(keymap.of(bindings)),
        languageTheme,
      ];
    },
    onDocumentClose: (path) => client.closeDocument(path),
    handleCommand: (command) => receiveCommand?.(command),
  };
}
