import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { TreeRow } from '../../lib/files/file-tree';
import type { Workspace } from '../../lib/workspace/workspace';
import { getTint } from '../../theme';
import { TREE_ROW_DECORATIONS } from '../editor/slots/decorations';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { createStylesHook } from '../ui/theme-context';
import { Touchable } from '../ui/Touchable';
import { getFileIcon } from './file-icons';

const INDENT_WIDTH = 16;
/** Deeper rows are not indented further, so that their names stay visible. */
const MAX_INDENT_DEPTH = 8;

interface FileTreeRowProps {
  workspace: Workspace;
  row: TreeRow;
  isActive: boolean;
  onPress: () => void;
}

export function FileTreeRow({ workspace, row, isActive, onPress }: FileTreeRowProps): ReactElement {
  const styles = useStyles();
  const isDirectory = row.type === 'directory';
  const { icon, color } = getFileIcon(row.path);
  return (
    <Touchable
      aria-label={isDirectory ? `${row.name} folder` : row.name}
      aria-expanded={isDirectory ? row.isExpanded : undefined}
      onPress={onPress}
      style={[styles.row, isActive && styles.activeRow]}
    >
      <View style={[styles.indent, { width: (Math.min(row.depth, MAX_INDENT_DEPTH) + 1) * INDENT_WIDTH }]}>
        {isDirectory && (
          <Icon name={row.isExpanded ? 'chevron-down' : 'chevron-right'} size={16} color="textTertiary" />
        )}
      </View>
      {isDirectory ? <Icon name="folder" size={16} /> : <Icon name={icon} size={16} color={color} />}
      <Text variant="code" numberOfLines={1} ellipsizeMode="middle" style={styles.name}>
        {row.name}
      </Text>
      {TREE_ROW_DECORATIONS.map((Decoration, index) => (
        <Decoration key={index} workspace={workspace} row={row} />
      ))}
    </Touchable>
  );
}

const useStyles = createStylesHook((theme) => ({
  row: { gap: 8, paddingHorizontal: 8 },
  activeRow: { backgroundColor: getTint(theme, 'accentFill') },
  indent: { alignItems: 'flex-end' },
  name: { flex: 1 },
}));
