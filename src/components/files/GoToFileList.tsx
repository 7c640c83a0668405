import { type ReactElement, type Ref, useCallback, useImperativeHandle } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { parseFileQuery } from '../../lib/search/file-query';
import type { Workspace } from '../../lib/workspace/workspace';
import type { TextPosition } from '../../protocol/editor';
import { getBaseName, getParentPath } from '../../protocol/paths';
import { useServices } from '../app/app-context';
import { AsyncContent } from '../ui/AsyncContent';
import { EmptyState } from '../ui/EmptyState';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';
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
  const { pattern, position } = parseFileQuery(fileQuery);
  const findPaths = useCallback(() => search.findFiles(pattern), [search, pattern]);

  // Return can be pressed before the list has caught up with the text. Whoever presses it goes on typing in the code.
  const openFirstFile = async (): Promise<void> => {
    const [path] = await findPaths();
    if (path !== undefined)
      onOpenFile(path, position ?? editor.findTab(path)?.cursor ?? { line: 1, column: 1 });
  };
  useImperativeHandle(ref, () => ({
    openFirstFile: (): void => void openFirstFile().catch(toasts.showError),
  }));

  const renderPaths = (paths: string[]): ReactElement => {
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
  };

  return (
    <AsyncContent loadValue={findPaths} errorTitle="The files could not be listed">
      {renderPaths}
    </AsyncContent>
  );
}

const styles = StyleSheet.create({ heading: { paddingHorizontal: 12, paddingTop: 8 } });
