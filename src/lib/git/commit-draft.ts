import { createStore } from 'zustand/vanilla';
import type { GitOverview } from '../../protocol/git';
import type { ToastService } from '../feedback/toast-service';
import type { GitActivity } from './git-activity';

interface DraftState {
  /** Absent until the user types. */
  typedMessage?: string;
  isAmend: boolean;
  isCommitting: boolean;
  errorMessage?: string;
}

const EMPTY_DRAFT: DraftState = { isAmend: false, isCommitting: false };

/** Until the user types, a merge offers its own message, and an amendment that of the last commit. */
export function selectMessage({ typedMessage, isAmend }: DraftState, overview: GitOverview): string {
  return typedMessage ?? overview.mergeMessage ?? (isAmend ? overview.headMessage : undefined) ?? '';
}

/** The commit box. It outlives the screen, so that leaving the screen loses no text. */
export class CommitDraft {
  readonly store = createStore<DraftState>(() => EMPTY_DRAFT);

  constructor(
    private readonly activity: GitActivity,
    private readonly toasts: ToastService,
  ) {}

  readonly setMessage = (typedMessage: string): void => {
    this.store.setState({ typedMessage, errorMessage: undefined });
  };

  readonly setAmend = (isAmend: boolean): void => {
    this.store.setState(({ typedMessage }) => ({
      isAmend,
      typedMessage: typedMessage || undefined,
      errorMessage: undefined,
    }));
  };

  async submitCommit(overview: GitOverview): Promise<void> {
    const draft = this.store.getState();
    const message = selectMessage(draft, overview);
    if (message.trim() === '') return this.store.setState({ errorMessage: 'Enter a commit message.' });

    const isAmend = draft.isAmend && overview.mergeMessage === undefined;
    this.store.setState({ isCommitting: true });
    const isDone = await this.activity.runOperation('Could not commit', (git) =>
      git.commitChanges(message, isAmend),
    );
    if (!isDone) return this.store.setState({ isCommitting: false });
    this.store.setState(EMPTY_DRAFT, true);
    return this.toasts.showSuccess(isAmend ? 'Commit amended' : 'Committed');
  }
}
