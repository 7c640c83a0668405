import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { formatCount } from '../../lib/text/format';
import type { ConflictedFile } from '../../protocol/git';
import { getBaseName } from '../../protocol/paths';
import { useToolWorkspace } from '../tools/use-tool-workspace';
import type { MenuItem } from '../ui/ActionList';
import { Button } from '../ui/Button';
import { MenuSheet } from '../ui/MenuSheet';
import { ChangedFileRow } from './ChangedFileRow';
import { useOpenInEditor } from './use-git-navigation';

export function ConflictRow({ path, description, blockLines }: ConflictedFile): ReactElement {
  const workspace = useToolWorkspace();
  const { actions } = workspace.git;
  const openInEditor = useOpenInEditor(workspace);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const blockCount = blockLines.length;
  const openFirstBlock = (): void => openInEditor(path, blockLines[0]);
  const menuItems: MenuItem[] = [
    { label: 'Open in the editor', icon: 'edit-3', onPress: openFirstBlock },
    { label: 'Mark as resolved', icon: 'check', onPress: () => void actions.markResolved(path) },
    {
      label: 'Use ours for the whole file',
      icon: 'smartphone',
      onPress: () => void actions.takeSide(path, 'ours'),
    },
    {
      label: 'Use theirs for the whole file',
      icon: 'download',
      onPress: () => void actions.takeSide(path, 'theirs'),
    },
  ];
  return (
    <>
      <ChangedFileRow
        file={{ path, kind: 'conflicted' }}
        remark={blockCount > 0 ? formatCount(blockCount, 'marked block') : `${description} · no markers`}
        onPress={() => (blockCount > 0 ? openFirstBlock() : setIsMenuOpen(true))}
        action={
          <Button
            label="Resolve"
            accessibilityLabel={`Resolve ${path}`}
            variant="link"
            onPress={() => setIsMenuOpen(true)}
            style={styles.button}
          />
        }
      />
      {isMenuOpen && (
        <MenuSheet title={getBaseName(path)} items={menuItems} onClose={() => setIsMenuOpen(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ button: { paddingHorizontal: 12 } });
