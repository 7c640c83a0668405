export class UndecodableFileError extends Error {
  constructor(
    readonly encoding: string,
    cause?: unknown,
  ) {
    super(`The content is not valid ${encoding}`, { cause });
    this.name = 'UndecodableFileError';
  }
}

export class UnencodableTextError extends Error {
  constructor(
    readonly character: string,
    readonly encoding: string,
  ) {
    super(`${encoding} cannot encode ${JSON.stringify(character)}`);
    this.name = 'UnencodableTextError';
  }
}

export type EditRefusal = 'staleText' | 'unknownEncoding' | 'readOnly';

export class EditRefusedError extends Error {
  constructor(
    readonly refusal: EditRefusal,
    /** Relative to the project root. */
    readonly path: string,
  ) {
    super(`Edit of ${path} refused: ${refusal}`);
    this.name = 'EditRefusedError';
  }
}
