export { ConnectionFormScreen as default } from '../src/components/databases/ConnectionFormScreen';
