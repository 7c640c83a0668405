export { ToolsLayout as default } from '../../../src/components/tools/ToolsLayout';

export const unstable_settings = { anchor: 'index' };
