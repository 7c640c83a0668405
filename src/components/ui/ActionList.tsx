import type { ReactElement } from 'react';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { ListRow } from './ListRow';

export interface MenuItem {
  label: string;
  icon: IconName;
  isDestructive?: boolean;
  onPress: () => unknown;
}

interface ActionListProps {
  /** `false` stands for an action that does not apply. */
  actions: (MenuItem | false)[];
  onSelect: (action: MenuItem) => void;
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
