export { ComposerScreen as default } from '../../../src/components/composer/ComposerScreen';
