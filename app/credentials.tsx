export { CredentialsModalScreen as default } from '../src/components/credentials/CredentialsScreen';
