import type { ReactElement } from 'react';
import { Header } from '../ui/Header';
import { ScrollBody } from '../ui/ScrollBody';
import { useBreakpoint } from '../ui/use-breakpoint';
import { AppearanceSettings } from './AppearanceSettings';
import { SettingsList } from './SettingsList';

/** On a tablet the list is beside this route, so it shows the appearance settings alone. */
export function SettingsIndexScreen(): ReactElement {
  if (!useBreakpoint('tablet')) return <SettingsList />;
  return (
    <>
      <Header title="Appearance" subtitle="Theme and code" />
      <ScrollBody>
        <AppearanceSettings />
      </ScrollBody>
    </>
  );
}
