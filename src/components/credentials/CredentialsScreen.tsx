import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import type { SshKey } from '../../lib/credentials/credential';
import { DetailHeader } from '../app/DetailHeader';
import { Header } from '../ui/Header';
import { IconButton } from '../ui/IconButton';
import { Screen } from '../ui/Screen';
import { CONTENT_COLUMN_STYLE, ScrollBody } from '../ui/ScrollBody';
import { Sheet } from '../ui/Sheet';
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
  const closeButton = (
    <IconButton icon="x" color="textPrimary" accessibilityLabel="Close" onPress={() => router.back()} />
  );
  return (
    <Screen isModal>
      <Header {...TITLES} leading={closeButton} />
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
          <BottomSheetScrollView contentContainerStyle={CONTENT_COLUMN_STYLE}>
            <PublicKeyDetails sshKey={openKey} isInSheet />
          </BottomSheetScrollView>
        </Sheet>
      )}
    </>
  );
}
