import { router } from 'expo-router';
import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { type Credential, type CredentialKind, getCredentialDetail } from '../../lib/credentials/credential';
import { useServices } from '../app/app-context';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { RadioRow } from '../ui/RadioRow';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';
import { CREDENTIAL_KINDS } from './credential-kinds';
import { CredentialDialog } from './CredentialDialog';

const ALL_KINDS: readonly CredentialKind[] = ['httpsToken', 'sshKey'];

interface CredentialChooserProps {
  /** Undefined is "None". */
  credentialId: string | undefined;
  onChange: (credentialId: string | undefined) => void;
  kinds?: readonly CredentialKind[];
  /** Leaves out "None". */
  isRequired?: boolean;
  errorMessage?: string;
}

/** A field of a `FormScreen`. A credential that the user adds while the form is open becomes its value. */
export function CredentialChooser(props: CredentialChooserProps): ReactElement {
  const { credentialId, onChange, kinds = ALL_KINDS, isRequired, errorMessage } = props;
  const { store } = useServices().credentials;
  const { credentials } = useStore(store);
  const [dialogKind, setDialogKind] = useState<CredentialKind>();
  const selected = credentials.find(({ id }) => id === credentialId);

  useEffect(
    () =>
      store.subscribe((state, previousState) => {
        const added = state.credentials[previousState.credentials.length];
        if (added && kinds.includes(added.kind)) onChange(added.id);
      }),
    [store, kinds, onChange],
  );

  const getCandidates = (kind: CredentialKind): Credential[] =>
    credentials.filter((credential) => credential.kind === kind);
  const selectKind = (kind: CredentialKind): void => {
    const candidates = getCandidates(kind);
    if (candidates.length === 1) onChange(candidates[0]?.id);
    else setDialogKind(kind);
  };

  return (
    <Section title="Credential">
      <View role="radiogroup" aria-label="Credential">
        <Card>
          {!isRequired && (
            <RadioRow title="None" isSelected={!selected} onSelect={() => onChange(undefined)} />
          )}
          {kinds.map((kind) => (
            <View key={kind} style={styles.row}>
              <View style={styles.radio}>
                <RadioRow
                  title={CREDENTIAL_KINDS[kind].name}
                  detail={selected?.kind === kind ? describeSelection(selected) : undefined}
                  isSelected={selected?.kind === kind}
                  onSelect={() => selectKind(kind)}
                />
              </View>
              {selected?.kind === kind && (
                <Button label="Change" variant="link" onPress={() => setDialogKind(kind)} />
              )}
            </View>
          ))}
        </Card>
      </View>
      {errorMessage ? (
        <Text variant="secondary" color="error" role="alert">
          {errorMessage}
        </Text>
      ) : null}
      {dialogKind && (
        <CredentialDialog
          kind={dialogKind}
          candidates={getCandidates(dialogKind)}
          selectedId={credentialId}
          onSelect={(id) => {
            setDialogKind(undefined);
            onChange(id);
          }}
          onOpenForm={(href) => {
            setDialogKind(undefined);
            router.push(href);
          }}
          onCancel={() => setDialogKind(undefined)}
        />
      )}
    </Section>
  );
}

function describeSelection(credential: Credential): string {
  const detail = getCredentialDetail(credential);
  return detail === credential.label ? detail : `${credential.label} · ${detail}`;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: 12 },
  radio: { flex: 1 },
});
