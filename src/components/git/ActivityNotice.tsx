import type { ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { useStore } from 'zustand';
import type { TransferKind } from '../../lib/git/git-activity';
import { describeProgress } from '../../lib/git/git-wording';
import type { ProjectGit } from '../../lib/git/project-git';
import { TransferCard } from '../projects/TransferCard';
import { GitFailureBanner } from './GitFailureBanner';

const TRANSFER_TITLES: Record<TransferKind, string> = { fetch: 'Fetching', pull: 'Pulling', push: 'Pushing' };

/** The failure of the last operation, or else the transfer in progress. */
export function ActivityNotice({
  git,
  style,
}: {
  git: ProjectGit;
  style?: StyleProp<ViewStyle>;
}): ReactElement | null {
  const { transfer, failure } = useStore(git.activity.store);
  if (!transfer && !failure) return null;
  const remedies = {
    pushRejected: { label: 'Pull now', onPress: (): void => void git.actions.pullBranch() },
  };
  return (
    <View style={style}>
      {failure && (
        <GitFailureBanner failure={failure} remedies={remedies} onDismiss={git.activity.dismissFailure} />
      )}
      {transfer && !failure && (
        <TransferCard
          title={TRANSFER_TITLES[transfer.kind]}
          progress={describeProgress(transfer.progress)}
          onCancel={transfer.cancel}
        />
      )}
    </View>
  );
}
