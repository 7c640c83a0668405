import { type EditRefusal, EditRefusedError, UndecodableFileError, UnencodableTextError } from './errors';

const REFUSAL_PREDICATES: Record<EditRefusal, string> = {
  staleText: 'has been edited in the meantime',
  unknownEncoding: 'is not UTF-8: open it and choose its encoding first',
  readOnly: 'is over 5 MB and read-only',
};

export function describeEditorError(error: unknown): string | undefined {
  if (error instanceof UndecodableFileError) return `This file is not valid ${error.encoding} text.`;
  if (error instanceof UnencodableTextError) return `${error.encoding} has no “${error.character}”.`;
  if (error instanceof EditRefusedError)
    return `Nothing was changed. “${error.path}” ${REFUSAL_PREDICATES[error.refusal]}.`;
  return undefined;
}
