import type { ReactElement } from 'react';
import { Header, type HeaderProps } from './Header';
import { IconButton } from './IconButton';

interface ModalHeaderProps extends Omit<HeaderProps, 'leading'> {
  onClose: () => void;
}

/** The header of a screen that covers the tabs. */
export function ModalHeader({ onClose, ...headerProps }: ModalHeaderProps): ReactElement {
  return (
    <Header
      {...headerProps}
      leading={<IconButton icon="x" color="textPrimary" accessibilityLabel="Close" onPress={onClose} />}
    />
  );
}
