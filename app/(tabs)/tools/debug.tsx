export { DebugScreen as default } from '../../../src/components/debug/DebugScreen';
