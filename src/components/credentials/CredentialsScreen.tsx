import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import type { SshKey } from '../../lib/credentials/credential';
import { DetailHeader } from '../app/DetailHeader';
import { ModalHeader } from '../ui/ModalHeader';
import { Screen } from '../ui/Screen';
import { ScrollBody } from '../ui/ScrollBody';
import { Sheet } from '../ui/Sheet';
import { SheetBody } from '../ui/SheetBody';
import { CredentialSection } from './CredentialSection';
import { KnownHostSection } from './KnownHostSection';
import { PublicKeyDetails } from './PublicKeyDetails';

const TITLES = { title: 'Credentials', subtitle: 'In this device’s secure storage' };

export function CredentialsScreen(): ReactElement {
  return (
    <>
      <DetailHeader {...TITLES} />
      <CredentialList />
    </>
  );
}

/** Covers the screen that links to it, so that a form there keeps its input. */
export function CredentialsModalScreen(): ReactElement {
  return (
    <Screen isModal>
      <ModalHeader {...TITLES} onClose={() => router.back()} />
      <CredentialList />
    </Screen>
  );
}

function CredentialList(): ReactElement {
  const [openKey, setOpenKey] = useState<SshKey>();
  return (
    <>
      <ScrollBody>
        <CredentialSection kind="sshKey" onOpenKey={setOpenKey} />
        <CredentialSection kind="httpsToken" />
        <KnownHostSection />
      </ScrollBody>
      {openKey && (
        <Sheet title={openKey.label} onClose={() => setOpenKey(undefined)}>
          <SheetBody>
            <PublicKeyDetails sshKey={openKey} isInSheet />
          </SheetBody>
        </Sheet>
      )}
    </>
  );
}
