import { NO_WEB_ASSEMBLY_ERROR_NAME } from '../../protocol/editor-language';

export class EditorRestartedError extends Error {
  override name = 'EditorRestartedError';
  override message = 'The editor page was replaced before it answered';
}

export function describeLanguageError(error: unknown): string | undefined {
  if (error instanceof EditorRestartedError)
    return 'The system restarted the editor. Your edits are safe. Try again.';
  if (error instanceof Error && error.name === NO_WEB_ASSEMBLY_ERROR_NAME) {
    return 'Lockdown Mode stops Howdah from analysing code. You can still edit.';
  }
  return undefined;
}
