import type { CredentialKind } from '../../lib/credentials/credential';
import type { IconName } from '../ui/Icon';
import type { IconTileProps } from '../ui/IconTile';

interface KindPresentation {
  name: string;
  tile: IconTileProps;
  emptyMessage: string;
  forms: { label: string; icon: IconName; href: string }[];
}

export const CREDENTIAL_KINDS: Record<CredentialKind, KindPresentation> = {
  httpsToken: {
    name: 'HTTPS token',
    tile: { icon: 'lock', color: 'info' },
    emptyMessage: 'A token signs you in to a Git host over HTTPS. It is sent only to that host.',
    forms: [{ label: 'Add token', icon: 'plus', href: '/new-token' }],
  },
  sshKey: {
    name: 'SSH key',
    tile: { icon: 'key', color: 'accentText' },
    emptyMessage:
      'A key signs you in to Git hosts and database tunnels. Its private half stays on this device.',
    forms: [
      { label: 'Generate key', icon: 'plus', href: '/generate-ssh-key' },
      { label: 'Import key', icon: 'download', href: '/import-ssh-key' },
    ],
  },
};
