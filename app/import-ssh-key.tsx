export { ImportSshKeyScreen as default } from '../src/components/credentials/ImportSshKeyScreen';
