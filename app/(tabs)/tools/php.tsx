export { RuntimeInfoScreen as default } from '../../../src/components/runtimes/RuntimeInfoScreen';
