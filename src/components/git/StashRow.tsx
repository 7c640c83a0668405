import dayjs from 'dayjs';
import type { ReactElement } from 'react';
import type { Stash } from '../../protocol/git';
import { useToolWorkspace } from '../tools/use-tool-workspace';
import { Icon } from '../ui/Icon';
import { MenuRow } from './MenuRow';

export function StashRow({ stash }: { stash: Stash }): ReactElement {
  const { actions } = useToolWorkspace().git;
  return (
    <MenuRow
      title={stash.message}
      detail={dayjs(stash.createdAtMs).format('D MMM YYYY, HH:mm')}
      leading={<Icon name="archive" />}
      menuItems={[
        { label: 'Restore changes', icon: 'corner-up-left', onPress: () => void actions.popStash(stash) },
        {
          label: 'Delete',
          icon: 'trash-2',
          isDestructive: true,
          onPress: () => void actions.dropStash(stash),
        },
      ]}
    />
  );
}
