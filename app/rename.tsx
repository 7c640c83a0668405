export { RenameScreen as default } from '../src/components/language/RenameScreen';
