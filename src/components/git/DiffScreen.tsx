import { Redirect, router, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useCallback, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import type { ProjectGit } from '../../lib/git/project-git';
import type { Workspace } from '../../lib/workspace/workspace';
import { countChangedLines } from '../../protocol/diff';
import { abbreviateOid, type DiffRequest, type GitFileDiff, type GitFunctions } from '../../protocol/git';
import { getBaseName, getParentPath } from '../../protocol/paths';
import { SCREEN_PADDING } from '../../theme';
import { useWorkspace } from '../app/app-context';
import { DetailHeader } from '../app/DetailHeader';
import { DiffView } from '../diff/DiffView';
import { useToolWorkspace } from '../tools/use-tool-workspace';
import { EmptyState } from '../ui/EmptyState';
import { IconButton } from '../ui/IconButton';
import { Screen } from '../ui/Screen';
import { ActivityNotice } from './ActivityNotice';
import { DiffActions } from './DiffActions';
import { PendingQuery } from './PendingQuery';
import { useOpenInEditor } from './use-git-navigation';
import { useGitQuery } from './use-git-query';

/** The diff inside the Tools tab. */
export function DiffScreen(): ReactElement {
  return <DiffPage workspace={useToolWorkspace()} />;
}

/** The diff over the whole window. */
export function FullWidthDiffScreen(): ReactElement {
  const workspace = useWorkspace();
  if (!workspace) return <Redirect href="/" />;
  return (
    <Screen isModal>
      <DiffPage workspace={workspace} onOpenEditor={() => router.back()} />
    </Screen>
  );
}

function DiffPage({
  workspace,
  onOpenEditor,
}: {
  workspace: Workspace;
  onOpenEditor?: () => void;
}): ReactElement {
  const {
    source = '',
    path = '',
    previousPath,
  } = useLocalSearchParams<Partial<Record<keyof DiffRequest, string>>>();
  const readDiff = useCallback(
    (git: GitFunctions) => git.getFileDiff({ source, path, previousPath }),
    [source, path, previousPath],
  );
  const result = useGitQuery(workspace.git.repository, 'fileRevision', readDiff);
  const openInEditor = useOpenInEditor(workspace);

  const hunks = result.status === 'loaded' ? result.value.hunks : [];
  const { addedCount, removedCount } = countChangedLines(hunks);
  const subtitleParts = [
    getParentPath(path),
    hunks.length > 0 && `+${addedCount} −${removedCount}`,
    source !== 'unstaged' && abbreviateOid(source),
  ];
  const editFile = (): void => {
    onOpenEditor?.();
    openInEditor(path, hunks[0]?.newStart);
  };
  return (
    <>
      <DetailHeader
        isNested
        title={getBaseName(path)}
        subtitle={subtitleParts.filter(Boolean).join(' · ')}
        actions={<IconButton icon="edit-3" accessibilityLabel="Open in the editor" onPress={editFile} />}
      />
      <ActivityNotice git={workspace.git} style={styles.notice} />
      {result.status === 'loaded' ? (
        <DiffBody git={workspace.git} request={{ source, path, previousPath }} diff={result.value} />
      ) : (
        <PendingQuery result={result} />
      )}
    </>
  );
}

function DiffBody({
  git,
  request,
  diff,
}: {
  git: ProjectGit;
  request: DiffRequest;
  diff: GitFileDiff;
}): ReactElement {
  const { source, path } = request;
  const files = useMemo(() => [diff], [diff]);
  // Absent for the diff of a commit.
  const changedFile = useStore(git.repository.store, ({ overview }) =>
    source === 'staged' || source === 'unstaged'
      ? overview?.[source].files.find((file) => file.path === path)
      : undefined,
  );
  if (diff.hunks.length === 0 && diff.note === undefined && !changedFile) {
    return (
      <EmptyState
        icon="check"
        color="success"
        title="Nothing left here"
        message={`This file has no ${source === 'staged' ? 'staged' : 'unstaged'} changes.`}
        action={{ label: 'Back to changes', onPress: () => router.back() }}
      />
    );
  }

  const hasPartialStaging = changedFile?.kind === 'modified' || changedFile?.kind === 'renamed';
  const hunkAction = {
    label: source === 'staged' ? 'Unstage hunk' : 'Stage hunk',
    onPress: (hunkIndex: number): void => void git.actions.toggleHunk(request, diff.versionKey, hunkIndex),
  };
  return (
    <>
      <DiffView files={files} hunkAction={hasPartialStaging ? hunkAction : undefined} />
      {changedFile && <DiffActions actions={git.actions} file={changedFile} isStaged={source === 'staged'} />}
    </>
  );
}

const styles = StyleSheet.create({ notice: { padding: SCREEN_PADDING, paddingBottom: 0 } });
