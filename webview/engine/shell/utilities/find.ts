// just-bash 3.6.5 has a `find`, but it ignores the result of `-exec`, so that a `-delete` after it removes every file.
import type { Entry } from '../../files/entry';
import { forEachOperand, type Invocation } from '../command';
import { parseSearch } from './find-expression';
import { compareNames } from './ls';

export async function findFiles(invocation: Invocation): Promise<number> {
  const { shell, name, args } = invocation;
  const expressionIndex = args.findIndex((argument) => /^(-.+|!|\()$/.test(argument));
  const startPaths = expressionIndex < 0 ? args : args.slice(0, expressionIndex);
  const { search, evaluate } = parseSearch(shell, args.slice(startPaths.length));

  /** Does not follow symlinks. */
  const visitEntry = async (entry: Entry, path: string, depth: number): Promise<void> => {
    const file = { entry, path, isPruned: false };
    const evaluateFile = async (): Promise<void> => {
      try {
        if (depth >= search.minDepth) await evaluate(file);
      } catch (error) {
        search.exitCode = await shell.reportFailure(name, error);
      }
    };
    if (!search.visitsChildrenFirst) await evaluateFile();
    if (entry.status.type === 'directory' && depth < search.maxDepth && !file.isPruned) {
      for (const child of listRemainingChildren(invocation, path)) {
        await visitEntry(child, path.replace(/\/?$/, '/') + child.name, depth + 1);
      }
    }
    if (search.visitsChildrenFirst) await evaluateFile();
  };

  const exitCode = await forEachOperand(invocation, startPaths.length > 0 ? startPaths : ['.'], (path) =>
    visitEntry(shell.files.getEntry(shell.resolvePath(path), { followsLink: path.endsWith('/') }), path, 0),
  );
  for (const runBatch of search.batches) if (!(await runBatch())) search.exitCode = 1;
  return exitCode || search.exitCode;
}

/** A command of `-exec` may have removed the directory. */
function listRemainingChildren({ shell }: Invocation, path: string): Entry[] {
  const directory = shell.files.findEntry(shell.resolvePath(path));
  return directory ? shell.files.entries.listChildren(directory).sort(compareNames) : [];
}
