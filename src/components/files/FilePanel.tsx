import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import type { TreeRow } from '../../lib/files/file-tree';
import type { Workspace } from '../../lib/workspace/workspace';
import { useServices } from '../app/app-context';
import { EmptyState } from '../ui/EmptyState';
import { Header } from '../ui/Header';
import { FileTreeRow } from './FileTreeRow';

interface FilePanelProps {
  workspace: Workspace;
  onOpenFile: (path: string) => void;
}

export function FilePanel({ workspace, onOpenFile }: FilePanelProps): ReactElement {
  const { project, fileTree, editor } = workspace;
  const { toasts } = useServices();
  const { rows } = useStore(fileTree.store);
  const activePath = useStore(editor.store, (state) => state.activePath);

  const openRow = ({ path, type }: TreeRow): void => {
    if (type === 'directory') fileTree.toggleDirectory(path).catch(toasts.showError);
    else onOpenFile(path);
  };

  return (
    <View role="navigation" aria-label="Files" style={styles.panel}>
      <Header title="Files" subtitle={project.name} />
      {rows.length === 0 ? (
        <EmptyState icon="folder" title="No files" message="This project is empty." />
      ) : (
        <FlashList
          data={rows}
          extraData={activePath}
          keyExtractor={(row) => row.path}
          renderItem={({ item }) => (
            <FileTreeRow
              workspace={workspace}
              row={item}
              isActive={item.path === activePath}
              onPress={() => openRow(item)}
            />
          )}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ panel: { flex: 1 } });
