import type { GitEditorCommand } from '../../../src/protocol/editor-git';
import type { FeatureContext, PageFeature } from '../page-feature';
import { changeMarks, setCommittedText } from './change-marks';
import { conflictChoices, setIsConflicted } from './conflict-choices';

export function createGitFeature({ documents }: FeatureContext<never>): PageFeature<GitEditorCommand> {
  return {
    createExtension: () => [changeMarks, conflictChoices],
    handleCommand: ({ path, committedText, isConflicted }) =>
      documents.dispatchTo(path, {
        effects: [setCommittedText.of(committedText), setIsConflicted.of(isConflicted)],
      }),
  };
}
