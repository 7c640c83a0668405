import { type ReactElement, type Ref, useCallback, useImperativeHandle, useMemo, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { describeError } from '../../lib/errors/describe-error';
import { parseFileQuery } from '../../lib/search/file-query';
import type { Workspace } from '../../lib/workspace/workspace';
import type { TextPosition } from '../../protocol/editor';
import { getBaseName, getParentPath } from '../../protocol/paths';
import { useServices } from '../app/app-context';
import { EmptyState } from '../ui/EmptyState';
import { ErrorState } from '../ui/ErrorState';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { SkeletonRows } from '../ui/SkeletonRows';
import { Text } from '../ui/Text';
import { useAsyncValue } from '../ui/use-async-value';
import { getFileIcon } from './file-icons';

interface GoToFileListProps {
  ref: Ref<{ openFirstFile: () => void }>;
  workspace: Workspace;
  fileQuery: string;
  onOpenFile: (path: string, position?: TextPosition) => void;
}

/** The files that match `fileQuery`, or the recent ones while it names no file. */
export function GoToFileList({
  ref,
  workspace: { search, editor },
  fileQuery,
  onOpenFile,
}: GoToFileListProps): ReactElement {
  const { toasts } = useServices();
  const { pattern, position } = useMemo(() => parseFileQuery(fileQuery), [fileQuery]);
  const findPaths = useCallback(() => search.findFiles(pattern), [search, pattern]);
  const result = useAsyncValue(findPaths);
  // The previous list stays until the next one arrives, so that typing does not make it blink.
  const [paths, setPaths] = useState<string[]>();
  if (result.status === 'loaded' && result.value !== paths) setPaths(result.value);

  // Return can be pressed before the list has caught up with the text. Whoever presses it goes on typing in the code.
  const openFirstFile = async (): Promise<void> => {
    const [path] = await findPaths();
    if (path !== undefined)
      onOpenFile(path, position ?? editor.findTab(path)?.cursor ?? { line: 1, column: 1 });
  };
  useImperativeHandle(ref, () => ({
    openFirstFile: (): void => void openFirstFile().catch(toasts.showError),
  }));

  if (result.status === 'failed') {
    return (
      <ErrorState
        title="The files could not be listed"
        message={describeError(result.error)}
        onRetry={result.retry}
      />
    );
  }
  if (!paths) return <SkeletonRows accessibilityLabel="Looking for files" />;
  if (paths.length === 0) {
    return (
      <EmptyState
        icon="search"
        color="textSecondary"
        title={pattern === '' ? 'No recent files' : 'No file matches'}
        message="Type a few letters of a path. Add “:12” to go to a line."
      />
    );
  }
  return (
    <ScrollView keyboardShouldPersistTaps="handled" keyboardDismissMode="on-drag">
      <Text variant="label" color="textTertiary" role="heading" style={styles.heading}>
        {pattern === '' ? 'Recent' : 'Best matches'}
      </Text>
      {paths.map((path) => {
        const { icon, color } = getFileIcon(path);
        return (
          <ListRow
            key={path}
            title={getBaseName(path) + (position ? `:${position.line}` : '')}
            detail={getParentPath(path)}
            leading={<Icon name={icon} size={16} color={color} />}
            onPress={() => onOpenFile(path, position)}
          />
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ heading: { paddingHorizontal: 12, paddingTop: 8 } });
