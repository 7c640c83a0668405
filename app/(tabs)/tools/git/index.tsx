export { GitScreen as default } from '../../../../src/components/git/GitScreen';
