import { type ReactElement, useState } from 'react';
import { useStore } from 'zustand';
import { confirmRuntimeDeletion } from '../../lib/runtimes/confirm-runtime-deletion';
import { getRuntimeName, type Runtime } from '../../lib/runtimes/runtime';
import { formatByteCount } from '../../lib/text/format';
import { useServices } from '../app/app-context';
import type { MenuItem } from '../ui/ActionList';
import { IconButton } from '../ui/IconButton';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { MenuSheet } from '../ui/MenuSheet';
import { Tag } from '../ui/Tag';

export function InstalledRuntimeRow({ runtime }: { runtime: Runtime }): ReactElement {
  const services = useServices();
  const { runtimes, settings, toasts } = services;
  const { defaultVersion, installedVersions } = useStore(runtimes.store);
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  const { version, state, sizeBytes } = runtime;
  const name = getRuntimeName(version);
  const isPhp = installedVersions.includes(version);
  const isDefault = version === defaultVersion;
  const menuItems: MenuItem[] = [];
  if (isPhp && !isDefault) {
    menuItems.push({
      label: 'Set as default',
      icon: 'star',
      onPress: () => void settings.updateSettings({ defaultRuntime: version }).catch(toasts.showError),
    });
  }
  if (state === 'installed') {
    menuItems.push({
      label: 'Delete',
      icon: 'trash-2',
      isDestructive: true,
      onPress: () => void confirmRuntimeDeletion(services, version).catch(toasts.showError),
    });
  }

  return (
    <>
      <ListRow
        title={name}
        detail={state === 'bundled' ? 'Bundled' : formatByteCount(sizeBytes)}
        leading={
          <IconTile icon={isPhp ? 'cpu' : 'globe'} color={isDefault ? 'accentText' : 'textSecondary'} />
        }
        trailing={isDefault && <Tag label="Default" color="accentText" />}
        action={
          menuItems.length > 0 && (
            <IconButton
              icon="more-vertical"
              accessibilityLabel={`Menu of ${name}`}
              onPress={() => setIsMenuOpen(true)}
            />
          )
        }
      />
      {isMenuOpen && <MenuSheet title={name} items={menuItems} onClose={() => setIsMenuOpen(false)} />}
    </>
  );
}
