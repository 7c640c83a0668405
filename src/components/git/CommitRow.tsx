import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatPastTime } from '../../lib/text/format';
import { abbreviateOid, type CommitSummary } from '../../protocol/git';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

export function CommitRow({ commit, nowMs }: { commit: CommitSummary; nowMs: number }): ReactElement {
  const { oid, subject, authorName, authoredAtMs, isMerge, refNames } = commit;
  const detail = [abbreviateOid(oid), formatPastTime(authoredAtMs, nowMs), authorName].join(' · ');
  return (
    <Touchable
      aria-label={[subject, detail, ...refNames].join(', ')}
      onPress={() => router.push({ pathname: '/tools/git/commit', params: { oid } })}
      style={styles.row}
    >
      <Icon
        name={isMerge ? 'git-merge' : 'git-commit'}
        color={refNames.length > 0 ? 'accentText' : 'textTertiary'}
      />
      <View style={styles.texts}>
        <Text variant="rowTitle" numberOfLines={2}>
          {subject}
        </Text>
        <Text variant="detail" color="textTertiary" numberOfLines={2}>
          {detail}
        </Text>
        {refNames.length > 0 && (
          <Text variant="detail" color="accentText" numberOfLines={2}>
            {refNames.join(', ')}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({ row: { gap: 12, padding: 12 }, texts: { flex: 1, gap: 2 } });
