import type { EditorService } from '../editor/editor-service';
import type { Problem } from './problem';
import type { ProblemList } from './problem-list';

/** Shows the problems of each open file as underlines and gutter marks. Returns a function that stops it. */
export function showProblemMarks(problemList: ProblemList, editor: EditorService): () => void {
  const sendMarks = (path: string): void =>
    sendCommand({ path, marks: selectFileProblems(problemList.store.getState().problems, path) });
  const sendCommand = editor.page.connectFeature('problems', { onDocumentOpen: sendMarks });

  return problemList.store.subscribe(({ problems }, previous) => {
    // The page moves its marks along with edits, so a file's marks are sent again only when its problems change.
    for (const { path } of editor.store.getState().tabs) {
      if (joinIds(problems, path) !== joinIds(previous.problems, path)) sendMarks(path);
    }
  });
}

function selectFileProblems(problems: Problem[], path: string): Problem[] {
  return problems.filter(({ file }) => file === path);
}

function joinIds(problems: Problem[], path: string): string {
  return selectFileProblems(problems, path)
    .map(({ id }) => id)
    .join();
}
