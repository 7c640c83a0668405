export { SymbolSearchScreen as default } from '../src/components/language/SymbolSearchScreen';
