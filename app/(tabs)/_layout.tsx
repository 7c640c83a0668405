export { TabsLayout as default } from '../../src/components/app/TabsLayout';
