import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import type { Problem } from '../../lib/problems/problem';
import type { Workspace } from '../../lib/workspace/workspace';
import { EmptyState } from '../ui/EmptyState';
import { ProblemRow } from './ProblemRow';

interface ProblemsViewProps extends Pick<FlashListProps<Problem>, 'renderScrollComponent'> {
  workspace: Workspace;
  /** Called when a problem is opened, to bring the Editor forward. */
  onShowEditor?: () => void;
}

export function ProblemsView({
  workspace,
  onShowEditor,
  renderScrollComponent,
}: ProblemsViewProps): ReactElement {
  const { problems } = useStore(workspace.problems.store);
  if (problems.length === 0) {
    return (
      <EmptyState
        icon="check-circle"
        color="success"
        title="No problems"
        message="Howdah checks the syntax of a PHP file each time you save it."
      />
    );
  }

  const openProblem = ({ file, line, column }: Problem): void => {
    onShowEditor?.();
    void workspace.editor.openFile(file, { line, column });
  };
  return (
    <FlashList
      data={problems}
      keyExtractor={(problem) => problem.id}
      renderScrollComponent={renderScrollComponent}
      renderItem={({ item, index }) => (
        <ProblemRow
          problem={item}
          isFirstInFile={problems[index - 1]?.file !== item.file}
          isLastInFile={problems[index + 1]?.file !== item.file}
          onPress={() => openProblem(item)}
        />
      )}
    />
  );
}
