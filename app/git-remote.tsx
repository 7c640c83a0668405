export { RemoteFormScreen as default } from '../src/components/git/RemoteFormScreen';
