import type { ReactElement } from 'react';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { ListRow } from './ListRow';

export interface ListedAction {
  label: string;
  icon: IconName;
  isDestructive?: boolean;
  run: () => unknown;
}

interface ActionListProps {
  /** `false` stands for an action that does not apply. */
  actions: (ListedAction | false)[];
  onSelect: (action: ListedAction) => void;
}

/** A menu inside a sheet. */
export function ActionList({ actions, onSelect }: ActionListProps): ReactElement {
  return (
    <Card isInset>
      {actions
        .filter((action) => action !== false)
        .map((action) => (
          <ListRow
            key={action.label}
            title={action.label}
            leading={<Icon name={action.icon} color={action.isDestructive ? 'error' : 'textSecondary'} />}
            onPress={() => onSelect(action)}
          />
        ))}
    </Card>
  );
}
