export { PhpSettingsScreen as default } from '../../../src/components/runtimes/PhpSettingsScreen';
