import type { ReactElement } from 'react';
import { formatAuthorizedKey, type SshKey } from '../../lib/credentials/credential';
import { useCopyText } from '../app/use-copy-text';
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
  const copyText = useCopyText('Public key copied');
  const authorizedKey = formatAuthorizedKey(sshKey);

  return (
    <>
      <Button
        label="Copy public key"
        icon="copy"
        variant={isInSheet ? 'primary' : 'secondary'}
        onPress={() => copyText(authorizedKey)}
      />
      <Card isInset={isInSheet}>
        <LabeledCode label="Fingerprint" text={sshKey.fingerprint} />
        <LabeledCode label="Public key" text={authorizedKey} />
      </Card>
    </>
  );
}
