import { useState } from 'react';
import type { ProjectRepository } from '../../lib/git/project-repository';
import type { CommitSummary, GitFunctions } from '../../protocol/git';
import { useServices } from '../app/app-context';
import type { AsyncValue } from '../ui/use-async-value';
import { useGitQuery } from './use-git-query';

const PAGE_SIZE = 50;

interface LoadedPages {
  /** The page that the others continue. They are dropped when it is read again. */
  firstPage: CommitSummary[];
  commits: CommitSummary[];
}

const listFirstPage = (git: GitFunctions): Promise<CommitSummary[]> => git.listCommits(0, PAGE_SIZE);

export function useCommitPages(repository: ProjectRepository): {
  result: AsyncValue<CommitSummary[]>;
  loadNextPage?: () => void;
} {
  const { toasts } = useServices();
  const firstResult = useGitQuery(repository, 'historyRevision', listFirstPage);
  const [pages, setPages] = useState<LoadedPages>();
  if (firstResult.status !== 'loaded') return { result: firstResult };

  const firstPage = firstResult.value;
  const commits = pages?.firstPage === firstPage ? pages.commits : firstPage;
  const loadNextPage = (): void => {
    repository
      .callGit((git) => git.listCommits(commits.length, PAGE_SIZE))
      .then(
        (page) => page.length > 0 && setPages({ firstPage, commits: [...commits, ...page] }),
        toasts.showError,
      );
  };
  return {
    result: { status: 'loaded', value: commits },
    loadNextPage: commits.length % PAGE_SIZE === 0 ? loadNextPage : undefined,
  };
}
