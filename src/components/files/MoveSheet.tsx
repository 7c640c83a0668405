import { type ReactElement, useCallback, useState } from 'react';
import { StyleSheet } from 'react-native';
import { joinPath } from '../../lib/files/entry-name';
import type { Workspace } from '../../lib/workspace/workspace';
import { getBaseName, getParentPath } from '../../protocol/paths';
import { SCREEN_PADDING } from '../../theme';
import { useServices } from '../app/app-context';
import { AsyncContent } from '../ui/AsyncContent';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { Sheet } from '../ui/Sheet';
import { SheetBody } from '../ui/SheetBody';
import { Text } from '../ui/Text';

interface MoveSheetProps {
  workspace: Workspace;
  path: string;
  onClose: () => void;
}

/** Lets the user walk to the directory into which the entry at `path` moves. */
export function MoveSheet({
  workspace: { project, fileTree, treeOperations },
  path,
  onClose,
}: MoveSheetProps): ReactElement {
  const { toasts } = useServices();
  const [directoryPath, setDirectoryPath] = useState(getParentPath(path));
  const listSubdirectories = useCallback(async () => {
    const entries = await fileTree.listEntries(directoryPath);
    return entries
      .flatMap(([name, { type }]) => (type === 'directory' ? joinPath(directoryPath, name) : []))
      .filter((subdirectoryPath) => subdirectoryPath !== path);
  }, [fileTree, directoryPath, path]);

  const moveEntry = async (): Promise<void> => {
    const newPath = joinPath(directoryPath, getBaseName(path));
    await treeOperations.moveEntry(path, newPath);
    await fileTree.revealPath(newPath);
    onClose();
  };

  return (
    <Sheet title={`Move “${getBaseName(path)}”`} height="100%" onClose={onClose}>
      <SheetBody>
        <Text variant="code" color="textSecondary" numberOfLines={1} ellipsizeMode="head">
          {project.name}/{directoryPath}
        </Text>
        <AsyncContent loadValue={listSubdirectories} errorTitle="This folder could not be read">
          {(subdirectoryPaths) => (
            <Card isInset>
              {directoryPath !== '' && (
                <ListRow
                  title="Parent folder"
                  leading={<Icon name="corner-left-up" />}
                  onPress={() => setDirectoryPath(getParentPath(directoryPath))}
                />
              )}
              {subdirectoryPaths.map((subdirectoryPath) => (
                <ListRow
                  key={subdirectoryPath}
                  title={getBaseName(subdirectoryPath)}
                  leading={<Icon name="folder" />}
                  hasChevron
                  onPress={() => setDirectoryPath(subdirectoryPath)}
                />
              ))}
              {subdirectoryPaths.length === 0 && (
                <Text variant="secondary" color="textTertiary" style={styles.note}>
                  There are no folders in here.
                </Text>
              )}
            </Card>
          )}
        </AsyncContent>
      </SheetBody>
      <Button
        label="Move here"
        variant="primary"
        isDisabled={directoryPath === getParentPath(path)}
        onPress={() => void moveEntry().catch(toasts.showError)}
        style={styles.button}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ note: { padding: 12 }, button: { margin: SCREEN_PADDING } });
