import type { ReactElement } from 'react';
import { View } from 'react-native';
import { type Credential, type CredentialKind, getCredentialDetail } from '../../lib/credentials/credential';
import { Card } from '../ui/Card';
import { Dialog } from '../ui/Dialog';
import { RadioRow } from '../ui/RadioRow';
import { CREDENTIAL_KINDS } from './credential-kinds';

interface CredentialDialogProps {
  kind: CredentialKind;
  candidates: Credential[];
  selectedId: string | undefined;
  onSelect: (credentialId: string) => void;
  onOpenForm: (href: string) => void;
  onCancel: () => void;
}

/** Offers the credentials of one kind, and the forms that add another. */
export function CredentialDialog(props: CredentialDialogProps): ReactElement {
  const { kind, candidates, selectedId, onSelect, onOpenForm, onCancel } = props;
  const { name, emptyMessage, forms } = CREDENTIAL_KINDS[kind];
  const isEmpty = candidates.length === 0;
  return (
    <Dialog
      title={isEmpty ? `No ${name} yet` : `Choose an ${name}`}
      message={isEmpty ? emptyMessage : undefined}
      buttons={forms.map(({ label, icon, href }) => ({ label, icon, onPress: () => onOpenForm(href) }))}
      onCancel={onCancel}
    >
      {!isEmpty && (
        <View role="radiogroup" aria-label={name}>
          <Card isInset>
            {candidates.map((credential) => (
              <RadioRow
                key={credential.id}
                title={credential.label}
                detail={getCredentialDetail(credential)}
                isSelected={credential.id === selectedId}
                onSelect={() => onSelect(credential.id)}
              />
            ))}
          </Card>
        </View>
      )}
    </Dialog>
  );
}
