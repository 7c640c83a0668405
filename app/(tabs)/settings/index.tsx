export { SettingsIndexScreen as default } from '../../../src/components/settings/SettingsIndexScreen';
