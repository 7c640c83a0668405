export { NewTokenScreen as default } from '../src/components/credentials/NewTokenScreen';
