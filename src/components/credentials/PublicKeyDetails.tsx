import type { ReactElement } from 'react';
import { formatAuthorizedKey, type SshKey } from '../../lib/credentials/credential';
import { useServices } from '../app/app-context';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { LabeledCode } from '../ui/LabeledCode';

export function PublicKeyDetails({
  sshKey,
  isInSheet,
}: {
  sshKey: SshKey;
  isInSheet?: boolean;
}): ReactElement {
  const { device, toasts } = useServices();
  const authorizedKey = formatAuthorizedKey(sshKey);
  const copyPublicKey = (): void => {
    device.copyText(authorizedKey).then(() => toasts.showSuccess('Public key copied'), toasts.showError);
  };
  return (
    <>
      <Button
        label="Copy public key"
        icon="copy"
        variant={isInSheet ? 'primary' : 'secondary'}
        onPress={copyPublicKey}
      />
      <Card isInset={isInSheet}>
        <LabeledCode label="Fingerprint" text={sshKey.fingerprint} />
        <LabeledCode label="Public key" text={authorizedKey} />
      </Card>
    </>
  );
}
