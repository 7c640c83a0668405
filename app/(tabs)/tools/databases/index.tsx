export { DatabasesScreen as default } from '../../../../src/components/databases/DatabasesScreen';
