export { CloneScreen as default } from '../src/components/git/CloneScreen';
