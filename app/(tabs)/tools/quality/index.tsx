export { QualityScreen as default } from '../../../../src/components/quality/QualityScreen';
