import type { GitEditorCommand } from './editor-git';
import type { ControlMessage } from './editor-controls';
import type { DebugCommand, DebugMessage } from './editor-debug';
import type { FindCommand, FindMessage } from './editor-find';
import type { ProblemsCommand } from './editor-problems';

/** Each feature that has a module in the editor page: a `command` goes to that module, a `message` comes from it. */
export interface EditorFeatures {
  controls: { command: never; message: ControlMessage };
  debug: { command: DebugCommand; message: DebugMessage };
  find: { command: FindCommand; message: FindMessage };
  git: { command: GitEditorCommand; message: never };
  /** Carries the calls of editor-language.ts. */
  language: { command: unknown; message: unknown };
  problems: { command: ProblemsCommand; message: never };
}

export type FeatureName = keyof EditorFeatures;
export type FeatureCommand<Name extends FeatureName> = EditorFeatures[Name]['command'];
export type FeatureMessage<Name extends FeatureName> = EditorFeatures[Name]['message'];
