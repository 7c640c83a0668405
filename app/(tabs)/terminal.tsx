export { TerminalScreen as default } from '../../src/components/terminal/TerminalScreen';
