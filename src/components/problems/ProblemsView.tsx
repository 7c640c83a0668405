import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { type ReactElement, useState } from 'react';
import { useStore } from 'zustand';
import type { Problem } from '../../lib/problems/problem';
import { filterProblems, type ProblemFilter } from '../../lib/problems/problem-filter';
import type { Workspace } from '../../lib/workspace/workspace';
import { EmptyState } from '../ui/EmptyState';
import { ProblemFilters } from './ProblemFilters';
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
  const { problems: allProblems } = useStore(workspace.problems.store);
  const activePath = useStore(workspace.editor.store, (state) => state.activePath);
  const [selectedFilter, setSelectedFilter] = useState<ProblemFilter>('all');
  const problems = filterProblems(allProblems, selectedFilter, activePath);
  if (allProblems.length === 0) {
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
    <>
      <ProblemFilters
        selectedFilter={selectedFilter}
        countMatches={(filter) => filterProblems(allProblems, filter, activePath).length}
        onSelect={setSelectedFilter}
      />
      {problems.length === 0 ? (
        <EmptyState
          icon="filter"
          color="textSecondary"
          title="None of this kind"
          message="Choose “All” to see the other problems."
        />
      ) : (
        <FlashList
          key={selectedFilter}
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
      )}
    </>
  );
}
