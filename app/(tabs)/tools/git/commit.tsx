export { CommitScreen as default } from '../../../../src/components/git/CommitScreen';
