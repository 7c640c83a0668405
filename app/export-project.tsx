export { ExportProjectScreen as default } from '../src/components/projects/ExportProjectScreen';
