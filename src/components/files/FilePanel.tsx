import { type ReactElement, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Workspace } from '../../lib/workspace/workspace';
import type { TextPosition } from '../../protocol/editor';
import { PanelHeader } from '../editor/PanelHeader';
import { useHeaderSubtitle } from '../editor/slots/decorations';
import { useFileCommands } from '../editor/use-file-commands';
import { Header } from '../ui/Header';
import { IconButton } from '../ui/IconButton';
import { SearchInput } from '../ui/SearchInput';
import type { TextInputHandle } from '../ui/TextInput';
import { type FileTask, FileTaskOverlay } from './FileTaskOverlay';
import { FileTreeList } from './FileTreeList';
import { GoToFileList } from './GoToFileList';
import { useEntryCommands } from './use-entry-commands';
import type { FilePanelController } from './use-file-panel';

interface FilePanelProps {
  workspace: Workspace;
  controller: FilePanelController;
}

export function FilePanel({ workspace, controller }: FilePanelProps): ReactElement {
  const { isDrawer, fileQuery, setFileQuery, finishChoice } = controller;
  const subtitle = useHeaderSubtitle(workspace);
  const fileCommands = useFileCommands(workspace);
  const { importFile } = useEntryCommands(workspace);
  const [task, setTask] = useState<FileTask>();

  const isGoingToFile = fileQuery !== undefined;
  const inputRef = useRef<TextInputHandle>(null);
  const listRef = useRef<{ openFirstFile: () => void }>(null);
  useEffect(() => (isGoingToFile ? inputRef.current?.focus() : inputRef.current?.blur()), [isGoingToFile]);

  const openFile = (path: string, position?: TextPosition): void => {
    finishChoice();
    fileCommands.openFile(path, position);
  };

  const actions = (
    <>
      <IconButton
        icon="file-plus"
        accessibilityLabel="New file"
        onPress={() => setTask({ type: 'createFile', path: '' })}
      />
      <IconButton
        icon="folder-plus"
        accessibilityLabel="New folder"
        onPress={() => setTask({ type: 'createDirectory', path: '' })}
      />
      <IconButton icon="download" accessibilityLabel="Import a file" onPress={() => importFile('')} />
    </>
  );

  return (
    <View role="navigation" aria-label="Files" style={styles.panel}>
      {isDrawer ? (
        <Header title={workspace.project.name} subtitle={subtitle} actions={actions} />
      ) : (
        <PanelHeader title="Files">{actions}</PanelHeader>
      )}
      <View style={[styles.queryRow, isDrawer && styles.queryRowInDrawer]}>
        <SearchInput
          ref={inputRef}
          label="Go to file"
          value={fileQuery ?? ''}
          onFocus={() => setFileQuery(fileQuery ?? '')}
          onChangeText={setFileQuery}
          onSubmitEditing={() => listRef.current?.openFirstFile()}
          returnKeyType="go"
        >
          {isGoingToFile && (
            <IconButton
              icon="x"
              accessibilityLabel="Back to the file tree"
              onPress={() => setFileQuery(undefined)}
            />
          )}
        </SearchInput>
      </View>
      {isGoingToFile ? (
        <GoToFileList
          key={fileQuery === '' ? 'recent' : 'matches'}
          ref={listRef}
          workspace={workspace}
          fileQuery={fileQuery}
          onOpenFile={openFile}
        />
      ) : (
        <FileTreeList workspace={workspace} onOpenFile={openFile} onStartTask={setTask} />
      )}
      {task && <FileTaskOverlay workspace={workspace} task={task} setTask={setTask} onOpenFile={openFile} />}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { flex: 1 },
  queryRow: { flexDirection: 'row', paddingHorizontal: 12, paddingBottom: 8 },
  queryRowInDrawer: { paddingTop: 12 },
});
