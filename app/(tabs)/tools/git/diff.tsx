export { DiffScreen as default } from '../../../../src/components/git/DiffScreen';
