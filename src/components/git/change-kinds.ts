import type { ChangeKind } from '../../protocol/git';
import type { ColorToken } from '../../theme';

export const CHANGE_KINDS: Record<ChangeKind, { name: string; color: ColorToken }> = {
  added: { name: 'added', color: 'success' },
  modified: { name: 'modified', color: 'warning' },
  deleted: { name: 'deleted', color: 'error' },
  renamed: { name: 'renamed', color: 'info' },
  typeChanged: { name: 'type changed', color: 'warning' },
  untracked: { name: 'untracked', color: 'success' },
  conflicted: { name: 'conflicted', color: 'error' },
};
