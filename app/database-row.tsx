export { RowFormScreen as default } from '../src/components/databases/RowFormScreen';
