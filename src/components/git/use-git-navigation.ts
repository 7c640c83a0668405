import { router } from 'expo-router';
import type { Workspace } from '../../lib/workspace/workspace';
import type { DiffRequest } from '../../protocol/git';
import { useServices } from '../app/app-context';
import { useBreakpoint } from '../ui/use-breakpoint';

/** On a tablet the diff covers the list of tools, so that both versions fit side by side. */
export function useOpenDiff(): (request: DiffRequest) => void {
  const pathname = useBreakpoint('tablet') ? '/git-diff' : '/tools/git/diff';
  return ({ source, path, previousPath }) =>
    router.push({ pathname, params: { source, path, ...(previousPath !== undefined && { previousPath }) } });
}

export function useOpenInEditor({ editor }: Workspace): (path: string, line?: number) => void {
  const { toasts } = useServices();
  return (path, line) => {
    const position = line === undefined ? undefined : { line, column: 1 };
    editor
      .openFile(path, position, { shouldFocus: false })
      .then(() => router.navigate('/editor'), toasts.showError);
  };
}
