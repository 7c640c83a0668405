import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import type { TreeRow } from '../../lib/files/file-tree';
import { CHANGE_LETTERS } from '../../protocol/git';
import type { SlotProps } from '../editor/slots/slot-props';
import { StatusDot } from '../ui/StatusDot';
import { Text } from '../ui/Text';
import { CHANGE_KINDS } from './change-kinds';

/** A changed file's letter, or a dot for a collapsed directory that holds one. */
export function TreeStatusLetter({ workspace, row }: SlotProps & { row: TreeRow }): ReactElement | null {
  const kind = useStore(workspace.git.repository.store, ({ kindsByPath }) => kindsByPath.get(row.path));
  if (!kind) return null;
  const { color } = CHANGE_KINDS[kind];
  if (row.type === 'directory') return row.isExpanded ? null : <StatusDot color={color} />;
  return (
    <Text variant="detail" color={color}>
      {CHANGE_LETTERS[kind]}
    </Text>
  );
}
