import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { formatCount } from '../../lib/text/format';
import { useServices } from '../app/app-context';
import { DetailLinkRow } from '../app/DetailLinkRow';

export function CredentialsSettingsRow(): ReactElement {
  const { credentials } = useStore(useServices().credentials.store);
  const keyCount = credentials.filter(({ kind }) => kind === 'sshKey').length;
  const counts = `${formatCount(keyCount, 'SSH key')} · ${formatCount(credentials.length - keyCount, 'token')}`;
  return (
    <DetailLinkRow
      href="/settings/credentials"
      icon="key"
      color="keyword"
      title="Credentials"
      detail={credentials.length > 0 ? counts : 'SSH keys and tokens'}
    />
  );
}
