import { type ReactElement, useState } from 'react';
import type { MenuItem } from '../ui/ActionList';
import { IconButton } from '../ui/IconButton';
import { ListRow, type ListRowProps } from '../ui/ListRow';
import { MenuSheet } from '../ui/MenuSheet';

interface MenuRowProps extends Pick<ListRowProps, 'title' | 'detail' | 'leading'> {
  menuItems: MenuItem[];
}

/** A row that opens the menu of its actions. */
export function MenuRow({ menuItems, ...rowProps }: MenuRowProps): ReactElement {
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const openMenu = (): void => setIsMenuOpen(true);
  return (
    <>
      <ListRow
        {...rowProps}
        onPress={openMenu}
        action={
          <IconButton
            icon="more-vertical"
            accessibilityLabel={`Actions for ${rowProps.title}`}
            onPress={openMenu}
          />
        }
      />
      {isMenuOpen && (
        <MenuSheet title={rowProps.title} items={menuItems} onClose={() => setIsMenuOpen(false)} />
      )}
    </>
  );
}
