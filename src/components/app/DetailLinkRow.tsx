import { router, usePathname } from 'expo-router';
import type { ReactElement } from 'react';
import { getParentPath, isWithin } from '../../protocol/paths';
import { IconTile, type IconTileProps } from '../ui/IconTile';
import { ListRow, type ListRowProps } from '../ui/ListRow';
import { useBreakpoint } from '../ui/use-breakpoint';

interface DetailLinkRowProps extends IconTileProps, Pick<ListRowProps, 'title' | 'detail' | 'trailing'> {
  href: string;
  /** A route outside `href` that belongs to this row too. */
  relatedHref?: string;
  /** Whether a tablet shows this row's content at the tab's index route. */
  isDefault?: boolean;
}

/** A row in the list of a `ListDetailLayout`. */
export function DetailLinkRow({
  href,
  relatedHref,
  isDefault,
  icon,
  color,
  ...rowProps
}: DetailLinkRowProps): ReactElement {
  const isTablet = useBreakpoint('tablet');
  const pathname = usePathname();
  const isCurrent =
    isWithin(pathname, href) || pathname === relatedHref || (isDefault && pathname === getParentPath(href));

  const openDetail = (): void => {
    if (isTablet && router.canDismiss()) router.dismissAll();
    if (!isTablet || !isDefault) router.navigate(href);
  };
  return (
    <ListRow
      {...rowProps}
      leading={<IconTile icon={icon} color={color} />}
      hasChevron={!isTablet}
      isSelected={isTablet && isCurrent}
      onPress={openDetail}
    />
  );
}
