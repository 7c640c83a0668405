export { ServerScreen as default } from '../../../src/components/server/ServerScreen';
