import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import type { TreeRow } from '../../lib/files/file-tree';
import type { Workspace } from '../../lib/workspace/workspace';
import { isDependencyPath } from '../../protocol/search';
import { getTint } from '../../theme';
import { useServices } from '../app/app-context';
import { TREE_ROW_DECORATIONS } from '../editor/slots/decorations';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { createStylesHook } from '../ui/theme-context';
import { Touchable } from '../ui/Touchable';
import { getFileIcon } from './file-icons';
import type { FileTask } from './FileTaskOverlay';

const INDENT_WIDTH = 16;
/** Deeper rows are not indented further, so that their names stay visible. */
const MAX_INDENT_DEPTH = 6;

const ICON_BY_TYPE = {
  directory: { icon: 'folder', color: 'textSecondary' },
  symlink: { icon: 'link', color: 'info' },
} as const;

interface FileTreeRowProps {
  workspace: Workspace;
  row: TreeRow;
  isActive: boolean;
  onOpenFile: (path: string) => void;
  onStartTask: (task: FileTask) => void;
}

/** Memoised, because the list renders at each change of tabs. */
export const FileTreeRow = memo(function FileTreeRow({
  workspace,
  row,
  isActive,
  onOpenFile,
  onStartTask,
}: FileTreeRowProps): ReactElement {
  const styles = useStyles();
  const { toasts } = useServices();
  const isDirectory = row.type === 'directory';
  const { icon, color } = row.type === 'file' ? getFileIcon(row.path) : ICON_BY_TYPE[row.type];
  const openRow = (): void => {
    if (isDirectory) workspace.fileTree.toggleDirectory(row.path).catch(toasts.showError);
    else onOpenFile(row.path);
  };
  const showActions = (): void =>
    onStartTask({ type: isDirectory ? 'directoryMenu' : 'fileMenu', path: row.path });
  return (
    <View style={[styles.row, isActive && styles.activeRow]}>
      <Touchable
        aria-label={isDirectory ? `${row.name} folder` : row.name}
        aria-expanded={isDirectory ? row.isExpanded : undefined}
        onPress={openRow}
        onLongPress={showActions}
        style={styles.entry}
      >
        <View style={[styles.indent, { width: (Math.min(row.depth, MAX_INDENT_DEPTH) + 1) * INDENT_WIDTH }]}>
          {isDirectory && (
            <Icon name={row.isExpanded ? 'chevron-down' : 'chevron-right'} size={16} color="textTertiary" />
          )}
        </View>
        <Icon name={icon} size={16} color={color} />
        <Text
          variant="code"
          color={isDependencyPath(row.path) && !isActive ? 'textTertiary' : 'textPrimary'}
          numberOfLines={1}
          ellipsizeMode="middle"
          style={styles.name}
        >
          {row.name}
        </Text>
        {TREE_ROW_DECORATIONS.map((Decoration, index) => (
          <Decoration key={index} workspace={workspace} row={row} />
        ))}
      </Touchable>
      <Touchable aria-label={`Actions for ${row.name}`} onPress={showActions} style={styles.actionsButton}>
        <Icon name="more-vertical" size={14} color="textTertiary" />
      </Touchable>
    </View>
  );
});

const useStyles = createStylesHook((theme) => ({
  row: { flexDirection: 'row' },
  activeRow: { backgroundColor: getTint(theme, 'accentFill') },
  entry: { flex: 1, gap: 8, paddingLeft: 8 },
  indent: { alignItems: 'flex-end' },
  name: { flex: 1 },
  actionsButton: { justifyContent: 'center' },
}));
