import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useEffect, useEffectEvent, useRef } from 'react';
import { useStore } from 'zustand';
import type { TreeRow } from '../../lib/files/file-tree';
import type { Workspace } from '../../lib/workspace/workspace';
import { isDependencyPath } from '../../protocol/search';
import { useServices } from '../app/app-context';
import { EmptyState } from '../ui/EmptyState';
import type { FileTask } from './FileTaskOverlay';
import { FileTreeRow } from './FileTreeRow';

interface FileTreeListProps {
  workspace: Workspace;
  onOpenFile: (path: string) => void;
  onStartTask: (task: FileTask) => void;
}

export function FileTreeList({ workspace, onOpenFile, onStartTask }: FileTreeListProps): ReactElement {
  const { fileTree, editor } = workspace;
  const { toasts } = useServices();
  const { rows } = useStore(fileTree.store);
  const activePath = useStore(editor.store, (state) => state.activePath);

  useEffect(() => {
    // Stepping through a library would otherwise unfold hundreds of its directories.
    if (activePath !== undefined && !isDependencyPath(activePath))
      fileTree.revealPath(activePath).catch(toasts.showError);
  }, [fileTree, activePath, toasts]);

  const listRef = useRef<FlashListRef<TreeRow>>(null);
  const activeIndex = rows.findIndex(({ path }) => path === activePath);
  const hasActiveRow = activeIndex !== -1;
  const scrollToActiveRow = useEffectEvent((): void => {
    const { startIndex = 0, endIndex = 0 } = listRef.current?.computeVisibleIndices() ?? {};
    if (hasActiveRow && (activeIndex < startIndex || activeIndex > endIndex))
      void listRef.current?.scrollToIndex({ index: activeIndex, viewPosition: 0.5, animated: false });
  });
  useEffect(() => scrollToActiveRow(), [activePath, hasActiveRow]);

  if (rows.length === 0) {
    return (
      <EmptyState
        icon="folder"
        title="No files"
        message="This project is empty."
        action={{
          label: 'Create a file',
          icon: 'file-plus',
          onPress: () => onStartTask({ type: 'createFile', path: '' }),
        }}
      />
    );
  }

  return (
    <FlashList
      ref={listRef}
      data={rows}
      extraData={activePath}
      keyExtractor={(row) => row.path}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      renderItem={({ item: row }) => (
        <FileTreeRow
          workspace={workspace}
          row={row}
          isActive={row.path === activePath}
          onOpenFile={onOpenFile}
          onStartTask={onStartTask}
        />
      )}
    />
  );
}
