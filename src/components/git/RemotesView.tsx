import { router } from 'expo-router';
import { type ReactElement, useCallback } from 'react';
import { useStore } from 'zustand';
import { formatPaths, summarizeUnfetched } from '../../lib/git/git-wording';
import { findRemoteCredential } from '../../lib/git/remote-credentials';
import type { GitFunctions, GitOverview, GitRemote, UnfetchedContent } from '../../protocol/git';
import { useServices } from '../app/app-context';
import { useToolWorkspace } from '../tools/use-tool-workspace';
import { Banner } from '../ui/Banner';
import { EmptyState } from '../ui/EmptyState';
import { Icon } from '../ui/Icon';
import { useAsyncValue } from '../ui/use-async-value';
import { GitList } from './GitList';
import { MenuRow } from './MenuRow';
import { useGitQuery } from './use-git-query';

const ADD_ACTION = { label: 'Add remote', onPress: (): void => router.push('/git-remote') };

const listUnfetchedContent = (git: GitFunctions): Promise<UnfetchedContent> => git.listUnfetchedContent();

export function RemotesView({ overview }: { overview: GitOverview }): ReactElement {
  // Adding or deleting a credential can change which one a remote uses.
  const credentialCount = useStore(useServices().credentials.store, ({ credentials }) => credentials.length);
  if (overview.remotes.length === 0) {
    return (
      <EmptyState
        icon="cloud"
        title="No remote yet"
        message="Add the URL of a repository on a Git host to push and pull."
        action={{ ...ADD_ACTION, icon: 'plus' }}
      />
    );
  }
  const rows = overview.remotes.map((remote) => (
    <RemoteRow key={`${remote.name} ${credentialCount}`} remote={remote} />
  ));
  return <GitList sections={[{ title: 'Remotes', action: ADD_ACTION, rows }]} footer={<UnfetchedNotice />} />;
}

function RemoteRow({ remote }: { remote: GitRemote }): ReactElement {
  const services = useServices();
  const { git, project } = useToolWorkspace();
  const result = useAsyncValue(
    useCallback(
      () => findRemoteCredential(services, project.rootPath, remote.url),
      [services, project.rootPath, remote],
    ),
  );
  const credential = result.status === 'loaded' ? result.value : undefined;
  const openForm = (): void =>
    router.push({
      pathname: '/git-remote',
      params: { remoteName: remote.name, credentialId: credential?.id ?? '' },
    });
  return (
    <MenuRow
      title={credential ? `${remote.name} · ${credential.label}` : remote.name}
      detail={remote.url}
      leading={<Icon name={credential ? 'key' : 'cloud'} />}
      menuItems={[
        {
          label: 'Fetch',
          icon: 'refresh-cw',
          onPress: () => void git.actions.fetchRemote({ remoteName: remote.name }),
        },
        { label: 'Change URL or credential', icon: 'edit-2', onPress: openForm },
        {
          label: 'Remove',
          icon: 'trash-2',
          isDestructive: true,
          onPress: () => void git.actions.removeRemote(remote),
        },
      ]}
    />
  );
}

function UnfetchedNotice(): ReactElement | null {
  const result = useGitQuery(useToolWorkspace().git.repository, 'historyRevision', listUnfetchedContent);
  if (result.status !== 'loaded') return null;
  const paths = [...result.value.submodulePaths, ...result.value.largeFilePaths];
  if (paths.length === 0) return null;
  return (
    <Banner
      tone="info"
      title={`Not fetched: ${summarizeUnfetched(result.value)}`}
      message={`Howdah keeps their links in your commits, but does not download their content.\n${formatPaths(paths)}`}
    />
  );
}
