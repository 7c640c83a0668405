import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { describeError } from '../../lib/errors/describe-error';
import { getLocationKey, type RenameSession } from '../../lib/language/rename-session';
import { describeRefusal, isAboutNewName } from '../../lib/language/wording';
import type { RenameEdit, RenamePlan } from '../../protocol/language';
import { getBaseName } from '../../protocol/paths';
import { SCREEN_PADDING } from '../../theme';
import { Card } from '../ui/Card';
import { Checkbox } from '../ui/Checkbox';
import { EmptyState } from '../ui/EmptyState';
import { ErrorState } from '../ui/ErrorState';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { SkeletonRows } from '../ui/SkeletonRows';
import { UsageList } from './UsageList';

export function RenamePreviewView({ session }: { session: RenameSession }): ReactElement {
  const { newName, preview, isBusy } = useStore(session.store);
  if (preview.status === 'ready') return <EditList session={session} plan={preview.plan} />;
  if (isBusy) return <SkeletonRows accessibilityLabel="Finding the changes" />;
  if (preview.status === 'failed') {
    return (
      <ErrorState
        title="No preview"
        message={describeError(preview.error)}
        onRetry={() => void session.setNewName(newName)}
      />
    );
  }
  if (preview.status === 'refused' && !isAboutNewName(preview.refusal)) {
    return (
      <EmptyState
        icon="slash"
        color="warning"
        title="This cannot be renamed"
        message={describeRefusal(preview.refusal)}
      />
    );
  }
  return (
    <EmptyState
      icon="edit-3"
      color="textSecondary"
      title="Type a new name"
      message="You will see every change before it is made."
    />
  );
}

function EditList({
  session,
  plan: { edits, fileMove },
}: {
  session: RenameSession;
  plan: RenamePlan;
}): ReactElement {
  const acceptedKeys = useStore(session.store, (state) => state.acceptedKeys);
  const isAccepted = (edit: RenameEdit): boolean => acceptedKeys.includes(getLocationKey(edit));
  const isOptional = ({ unprovenReason, newText }: RenameEdit): boolean => Boolean(unprovenReason && newText);
  return (
    <UsageList
      usages={edits}
      noun="change"
      showsChange={(edit) => !edit.unprovenReason || isAccepted(edit)}
      onSelect={(edit) => isOptional(edit) && session.toggleEdit(edit)}
      renderControl={(edit) =>
        isOptional(edit) && (
          <Checkbox
            accessibilityLabel={`Also rename in ${edit.path}, line ${edit.range.start.line + 1}`}
            isChecked={isAccepted(edit)}
            onChange={() => session.toggleEdit(edit)}
          />
        )
      }
      ListHeaderComponent={
        fileMove && (
          <Card style={styles.fileMove}>
            <ListRow
              title={`File becomes ${getBaseName(fileMove.targetPath)}`}
              detail={fileMove.path}
              leading={<Icon name="file-text" color="textSecondary" />}
            />
          </Card>
        )
      }
    />
  );
}

const styles = StyleSheet.create({ fileMove: { marginHorizontal: SCREEN_PADDING, marginVertical: 6 } });
