export { GenerateSshKeyScreen as default } from '../src/components/credentials/GenerateSshKeyScreen';
