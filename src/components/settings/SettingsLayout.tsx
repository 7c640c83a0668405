import type { ReactElement } from 'react';
import { ListDetailLayout } from '../app/ListDetailLayout';
import { SettingsList } from './SettingsList';

export function SettingsLayout(): ReactElement {
  return <ListDetailLayout list={<SettingsList />} />;
}
