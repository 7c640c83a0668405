export { CredentialsScreen as default } from '../../../src/components/credentials/CredentialsScreen';
