import type { ReactElement } from 'react';
import { describeError } from '../../lib/errors/describe-error';
import { isAuthenticationError } from '../../protocol/ssh';
import { AuthenticationBanner } from '../credentials/AuthenticationBanner';
import { Banner } from '../ui/Banner';

interface ConnectionErrorBannerProps {
  error: unknown;
  sshCredentialId: string;
}

export function ConnectionErrorBanner({ error, sshCredentialId }: ConnectionErrorBannerProps): ReactElement {
  if (isAuthenticationError(error))
    return <AuthenticationBanner host={error.host} credentialId={sshCredentialId} />;
  return <Banner tone="error" title="Could not open the database" message={describeError(error)} />;
}
