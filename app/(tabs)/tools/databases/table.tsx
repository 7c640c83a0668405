export { TableScreen as default } from '../../../../src/components/databases/TableScreen';
