import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { CredentialKind } from '../../lib/credentials/credential';
import { Button } from '../ui/Button';
import { CREDENTIAL_KINDS } from './credential-kinds';

interface AddCredentialButtonsProps {
  kind: CredentialKind;
  onOpenForm: (href: string) => void;
}

export function AddCredentialButtons({ kind, onOpenForm }: AddCredentialButtonsProps): ReactElement {
  return (
    <View style={styles.buttons}>
      {CREDENTIAL_KINDS[kind].forms.map(({ label, icon, href }) => (
        <Button key={href} label={label} icon={icon} onPress={() => onOpenForm(href)} style={styles.button} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  button: { flexGrow: 1 },
});
