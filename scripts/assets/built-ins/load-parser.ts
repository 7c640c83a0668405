import { readFileSync } from 'node:fs';
import { PhpParser } from '../../../webview/language-server/syntax/php-parser';
import { getPackagePath } from '../locations';

let parser: Promise<PhpParser> | undefined;

export function readParserRuntime(): Buffer {
  return readFileSync(getPackagePath('web-tree-sitter', 'web-tree-sitter.wasm'));
}

export function readParserGrammar(): Buffer {
  return readFileSync(getPackagePath('tree-sitter-php', 'tree-sitter-php.wasm'));
}

/** A second initialisation of web-tree-sitter during the first breaks both, so a process has one parser. */
export function loadParser(): Promise<PhpParser> {
  return (parser ??= PhpParser.load(readParserRuntime(), readParserGrammar()));
}
