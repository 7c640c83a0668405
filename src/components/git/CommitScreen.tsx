import dayjs from 'dayjs';
import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useCallback } from 'react';
import { StyleSheet } from 'react-native';
import { describeUnlisted } from '../../lib/git/git-wording';
import { abbreviateOid, type CommitDetail, type GitFunctions } from '../../protocol/git';
import { DetailHeader } from '../app/DetailHeader';
import { useCopyText } from '../app/use-copy-text';
import { useToolWorkspace } from '../tools/use-tool-workspace';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';
import { ChangedFileRow } from './ChangedFileRow';
import { GitList } from './GitList';
import { PendingQuery } from './PendingQuery';
import { useOpenDiff } from './use-git-navigation';
import { useGitQuery } from './use-git-query';

export function CommitScreen(): ReactElement {
  const { oid = '' } = useLocalSearchParams<{ oid?: string }>();
  const copyText = useCopyText();
  const readCommit = useCallback((git: GitFunctions) => git.getCommit(oid), [oid]);
  const result = useGitQuery(useToolWorkspace().git.repository, 'historyRevision', readCommit);

  return (
    <>
      <DetailHeader
        isNested
        title="Commit"
        subtitle={abbreviateOid(oid)}
        actions={<IconButton icon="copy" accessibilityLabel="Copy commit ID" onPress={() => copyText(oid)} />}
      />
      {result.status === 'loaded' ? <CommitBody commit={result.value} /> : <PendingQuery result={result} />}
    </>
  );
}

function CommitBody({ commit }: { commit: CommitDetail }): ReactElement {
  const { oid, message, authorName, authorEmail, authoredAtMs, changes } = commit;
  const openDiff = useOpenDiff();
  const rows = changes.files.map((file) => (
    <ChangedFileRow key={file.path} file={file} onPress={() => openDiff({ ...file, source: oid })} />
  ));
  return (
    <GitList
      header={
        <Card>
          <Text selectable style={styles.message}>
            {message}
          </Text>
          <ListRow
            leading={<Icon name="user" />}
            title={authorName}
            detail={`${authorEmail}\n${dayjs(authoredAtMs).format('D MMM YYYY, HH:mm')}`}
          />
        </Card>
      }
      sections={[{ title: `Files · ${changes.totalCount}`, rows, note: describeUnlisted(changes) }]}
    />
  );
}

const styles = StyleSheet.create({ message: { padding: 12 } });
