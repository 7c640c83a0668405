import { openURL } from 'expo-linking';
import type { ReactElement } from 'react';
import { useServices } from '../app/app-context';
import { Dialog } from '../ui/Dialog';
import { Text } from '../ui/Text';

/** Any other scheme would let a page start another app, or a route of this one. */
const OPENABLE_URL_PATTERN = /^(https?|mailto):/i;

export function OutsideLinkDialog({ url, onClose }: { url: string; onClose: () => void }): ReactElement {
  const { toasts } = useServices();
  const openOutside = (): void => {
    onClose();
    openURL(url).catch(toasts.showError);
  };
  return (
    <Dialog
      title="This link leaves your project"
      message="The preview shows only pages on localhost."
      buttons={
        OPENABLE_URL_PATTERN.test(url)
          ? [{ label: 'Open in browser', icon: 'external-link', variant: 'primary', onPress: openOutside }]
          : []
      }
      onCancel={onClose}
    >
      <Text variant="code" numberOfLines={4}>
        {url}
      </Text>
    </Dialog>
  );
}
