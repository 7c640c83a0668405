import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CHANGE_LETTERS, type ChangedFile } from '../../protocol/git';
import { getBaseName, getParentPath } from '../../protocol/paths';
import { LineCountsLabel } from '../diff/LineCountsLabel';
import { Tag } from '../ui/Tag';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { CHANGE_KINDS } from './change-kinds';

interface ChangedFileRowProps {
  file: ChangedFile;
  /** A further line under the file's directory. */
  remark?: string;
  /** A control of its own at the end of the row. */
  action?: ReactNode;
  onPress: () => void;
}

export function ChangedFileRow({ file, remark, action, onPress }: ChangedFileRowProps): ReactElement {
  const { path, previousPath, kind, lineCounts } = file;
  const { name, color } = CHANGE_KINDS[kind];
  const location = previousPath === undefined ? getParentPath(path) : `from ${previousPath}`;
  const spokenCounts = lineCounts && `${lineCounts.addedCount} added, ${lineCounts.removedCount} removed`;
  return (
    <View style={styles.row}>
      <Touchable
        aria-label={[path, name, spokenCounts, remark].filter(Boolean).join(', ')}
        onPress={onPress}
        style={[styles.content, !action && styles.contentAtEdge]}
      >
        <Tag label={CHANGE_LETTERS[kind]} color={color} />
        <View style={styles.texts}>
          <Text variant="code" numberOfLines={1} ellipsizeMode="middle">
            {getBaseName(path)}
          </Text>
          {location ? (
            <Text variant="detail" color="textTertiary" numberOfLines={1} ellipsizeMode="head">
              {location}
            </Text>
          ) : null}
          {remark ? (
            <Text variant="detail" color="textSecondary">
              {remark}
            </Text>
          ) : null}
        </View>
        {lineCounts && <LineCountsLabel {...lineCounts} />}
      </Touchable>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  content: { flex: 1, gap: 12, minHeight: 54, paddingLeft: 12, paddingVertical: 8 },
  contentAtEdge: { paddingRight: 12 },
  texts: { flex: 1 },
});
