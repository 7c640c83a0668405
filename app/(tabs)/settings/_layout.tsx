export { SettingsLayout as default } from '../../../src/components/settings/SettingsLayout';

export const unstable_settings = { anchor: 'index' };
