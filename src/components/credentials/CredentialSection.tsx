import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { type Credential, getCredentialDetail, type SshKey } from '../../lib/credentials/credential';
import { useServices } from '../app/app-context';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';
import { AddCredentialButtons } from './AddCredentialButtons';
import { CREDENTIAL_KINDS } from './credential-kinds';

interface CredentialSectionProps {
  kind: Credential['kind'];
  onOpenKey?: (sshKey: SshKey) => void;
}

export function CredentialSection({ kind, onOpenKey }: CredentialSectionProps): ReactElement {
  const { credentials, prompts, toasts } = useServices();
  const listed = useStore(credentials.store).credentials.filter((credential) => credential.kind === kind);
  const { name, tile, emptyMessage } = CREDENTIAL_KINDS[kind];

  const confirmDeletion = async (credential: Credential): Promise<void> => {
    const answer = await prompts.askUser({
      title: `Delete “${credential.label}”?`,
      message: `This ${name} will be erased from this device. Whatever uses it will need another one.`,
      choices: [{ answer: 'delete', label: 'Delete', variant: 'destructive' }],
    });
    if (answer) await credentials.deleteCredential(credential);
  };

  return (
    <Section title={`${name}s`}>
      {listed.length === 0 ? (
        <Text variant="secondary" color="textSecondary">
          {emptyMessage}
        </Text>
      ) : (
        <Card>
          {listed.map((credential) => (
            <ListRow
              key={credential.id}
              title={credential.label}
              detail={getCredentialDetail(credential)}
              leading={<IconTile {...tile} />}
              trailing={
                credential.kind === 'sshKey' && (
                  <Text variant="strong" color="accentText">
                    View
                  </Text>
                )
              }
              onPress={credential.kind === 'sshKey' ? () => onOpenKey?.(credential) : undefined}
              action={
                <IconButton
                  icon="trash-2"
                  accessibilityLabel={`Delete ${credential.label}`}
                  onPress={() => void confirmDeletion(credential).catch(toasts.showError)}
                />
              }
            />
          ))}
        </Card>
      )}
      <AddCredentialButtons kind={kind} onOpenForm={(href) => router.push(href)} />
    </Section>
  );
}
