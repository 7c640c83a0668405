export { FullWidthDiffScreen as default } from '../src/components/git/DiffScreen';
