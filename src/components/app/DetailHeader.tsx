import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Header, type HeaderProps } from '../ui/Header';
import { IconButton } from '../ui/IconButton';
import { useBreakpoint } from '../ui/use-breakpoint';

interface DetailHeaderProps extends Omit<HeaderProps, 'leading'> {
  /** For a route opened from another detail route, which needs Back on a tablet too. */
  isNested?: boolean;
}

/** The header of a route inside a `ListDetailLayout`. */
export function DetailHeader({ isNested, ...headerProps }: DetailHeaderProps): ReactElement {
  const hasBackButton = !useBreakpoint('tablet') || isNested;
  const backButton = (
    <IconButton
      icon="chevron-left"
      color="textPrimary"
      accessibilityLabel="Back"
      onPress={() => router.back()}
    />
  );
  return <Header {...headerProps} leading={hasBackButton && backButton} />;
}
