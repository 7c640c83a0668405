export { DatabaseScreen as default } from '../../../../src/components/databases/DatabaseScreen';
