import type { ReactElement } from 'react';
import { type UseFormReturn, useWatch } from 'react-hook-form';
import { extractCertificates, pickCaFile } from '../../lib/databases/ca-file';
import { type ConnectionValues, isTlsEnabled } from '../../lib/databases/connection-form';
import { formatCount } from '../../lib/text/format';
import { useServices } from '../app/app-context';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { SwitchRow } from '../ui/SwitchRow';

export function TlsFields({
  form: { control, setValue },
}: {
  form: UseFormReturn<ConnectionValues>;
}): ReactElement {
  const { device, toasts } = useServices();
  const [tlsMode, host, sshTunnel, caCertificate] = useWatch({
    control,
    name: ['tlsMode', 'host', 'sshTunnel', 'caCertificate'],
  });
  const isEnabled = isTlsEnabled({ tlsMode, host, sshTunnel });
  const setCertificate = (pemText: string | undefined): void => {
    if (pemText !== undefined) setValue('caCertificate', pemText, { shouldDirty: true });
  };

  return (
    <Card>
      <SwitchRow
        title="TLS"
        detail={
          isEnabled
            ? 'The server’s certificate and name are verified.'
            : 'The database’s own encryption is off.'
        }
        isOn={isEnabled}
        onChange={(isOn) => setValue('tlsMode', isOn ? 'on' : 'off', { shouldDirty: true })}
      />
      {isEnabled && (
        <ListRow
          title="CA file"
          detail={
            caCertificate
              ? formatCount(extractCertificates(caCertificate).length, 'certificate')
              : 'Public authorities'
          }
          action={
            caCertificate ? (
              <Button label="Remove" accessibilityLabel="Remove CA file" onPress={() => setCertificate('')} />
            ) : (
              <Button
                label="Choose"
                accessibilityLabel="Choose CA file"
                onPress={() => void pickCaFile(device).then(setCertificate, toasts.showError)}
              />
            )
          }
        />
      )}
    </Card>
  );
}
