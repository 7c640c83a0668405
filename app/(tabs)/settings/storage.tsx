export { StorageScreen as default } from '../../../src/components/settings/StorageScreen';
