import { router } from 'expo-router';
import type { ReactElement } from 'react';
import type { Credential } from '../../lib/credentials/credential';
import { useServices } from '../app/app-context';
import { Banner } from '../ui/Banner';

interface AuthenticationBannerProps {
  /** The `host` of the `AuthenticationError`. */
  host: string;
  /** The credential of the attempt that failed. */
  credentialId: string | undefined;
}

function describeRefusal(host: string, credential: Credential | undefined): string {
  if (!credential) return `${host} needs a credential. Choose one, then try again.`;
  const advice =
    credential.kind === 'sshKey'
      ? 'Add its public key to your account there'
      : 'Check that the token is for this host and has not expired';
  return `${host} did not accept “${credential.label}”. ${advice}, then try again.`;
}

export function AuthenticationBanner({ host, credentialId }: AuthenticationBannerProps): ReactElement {
  const { credentials } = useServices();
  return (
    <Banner
      tone="error"
      title="Authentication failed"
      message={describeRefusal(host, credentials.findCredential(credentialId))}
      action={{ label: 'Open Credentials', onPress: () => router.push('/credentials') }}
    />
  );
}
