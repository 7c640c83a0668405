export { RuntimesScreen as default } from '../../../src/components/runtimes/RuntimesScreen';
