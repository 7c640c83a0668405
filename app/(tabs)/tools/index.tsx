export { ToolsIndexScreen as default } from '../../../src/components/tools/ToolsIndexScreen';
