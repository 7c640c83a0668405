import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../app/app-context';
import { DetailLinkRow } from '../app/DetailLinkRow';

export function RuntimesSettingsRow(): ReactElement {
  const { defaultVersion } = useStore(useServices().runtimes.store);
  return (
    <DetailLinkRow
      href="/settings/runtimes"
      icon="cpu"
      color="accentText"
      title="Runtimes"
      detail={`Default PHP ${defaultVersion}`}
    />
  );
}
