import type { ReactElement } from 'react';
import { type Control, useController, type UseFormReturn } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import type { ConnectionValues } from '../../lib/databases/connection-form';
import { CredentialChooser } from '../credentials/CredentialChooser';
import { Card } from '../ui/Card';
import { useIsLargeText } from '../ui/font-scale';
import { FormField } from '../ui/FormField';
import { SwitchRow } from '../ui/SwitchRow';
import { TlsFields } from './TlsFields';

export function ServerFields({ form }: { form: UseFormReturn<ConnectionValues> }): ReactElement {
  const { control } = form;
  const tunnel = useController({ control, name: 'sshTunnel' });
  const credential = useController({ control, name: 'sshCredentialId' });
  const hasTunnel = tunnel.field.value;
  return (
    <>
      <AddressFields control={control} />
      <FormField control={control} name="database" label="Database" isMonospaced />
      <FormField control={control} name="username" label="User" isMonospaced />
      <FormField control={control} name="password" label="Password" isMonospaced secureTextEntry />
      <TlsFields form={form} />
      <Card>
        <SwitchRow
          title="SSH tunnel"
          detail={
            hasTunnel
              ? 'Host and port above are as the SSH server sees them.'
              : 'Reach the database through another server.'
          }
          isOn={hasTunnel}
          onChange={tunnel.field.onChange}
        />
      </Card>
      {hasTunnel && (
        <>
          <AddressFields control={control} isSsh />
          <FormField control={control} name="sshUsername" label="SSH user" isMonospaced />
          <CredentialChooser
            kinds={['sshKey']}
            isRequired
            credentialId={credential.field.value}
            onChange={credential.field.onChange}
            errorMessage={credential.fieldState.error?.message}
          />
        </>
      )}
    </>
  );
}

function AddressFields({
  control,
  isSsh,
}: {
  control: Control<ConnectionValues>;
  isSsh?: boolean;
}): ReactElement {
  const host = isSsh
    ? ({ name: 'sshHost', label: 'SSH host' } as const)
    : ({ name: 'host', label: 'Host' } as const);
  const port = isSsh
    ? ({ name: 'sshPort', label: 'SSH port' } as const)
    : ({ name: 'port', label: 'Port' } as const);
  const isLargeText = useIsLargeText();
  return (
    <View style={isLargeText ? styles.stackedAddress : styles.address}>
      <View style={!isLargeText && styles.host}>
        <FormField control={control} {...host} placeholder="example.com" inputMode="url" isMonospaced />
      </View>
      <View style={!isLargeText && styles.port}>
        <FormField control={control} {...port} inputMode="numeric" isMonospaced />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  address: { flexDirection: 'row', gap: 8 },
  stackedAddress: { gap: 20 },
  host: { flex: 5 },
  port: { flex: 2 },
});
