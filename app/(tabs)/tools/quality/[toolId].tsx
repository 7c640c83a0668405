export { ToolScreen as default } from '../../../../src/components/quality/ToolScreen';
