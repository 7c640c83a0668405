export { PreviewScreen as default } from '../../../src/components/server/PreviewScreen';
