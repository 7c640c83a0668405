import type { CrashCause, EngineFailure } from '../../protocol/engine';

export class RuntimeMissingError extends Error {
  constructor(readonly version: string) {
    super(`Runtime ${version} is not installed`);
    this.name = 'RuntimeMissingError';
  }
}

export class ProcessLimitError extends Error {
  constructor(readonly maxProcessCount: number) {
    super(`The limit of ${maxProcessCount} processes is reached`);
    this.name = 'ProcessLimitError';
  }
}

export class ProcessCrashError extends Error {
  constructor(
    readonly crashCause: CrashCause,
    detail: string,
  ) {
    super(`Process crashed (${crashCause}): ${detail}`);
    this.name = 'ProcessCrashError';
  }
}

export class EngineTerminatedError extends Error {
  constructor() {
    super('The engine page was terminated');
    this.name = 'EngineTerminatedError';
  }
}

export class EngineUnavailableError extends Error {
  constructor(readonly failure: EngineFailure) {
    super(`The engine is unavailable: ${failure}`);
    this.name = 'EngineUnavailableError';
  }
}

/** A program ended, usually because it was killed, while a call to it was pending. */
export class ProgramEndedError extends Error {
  constructor(readonly exitCode: number) {
    super(`The program ended with exit code ${exitCode}`);
    this.name = 'ProgramEndedError';
  }
}
