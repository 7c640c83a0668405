import { css } from '@codemirror/lang-css';
import { html } from '@codemirror/lang-html';
import { javascript } from '@codemirror/lang-javascript';
import { json } from '@codemirror/lang-json';
import { markdown } from '@codemirror/lang-markdown';
import { php } from '@codemirror/lang-php';
import { sql } from '@codemirror/lang-sql';
import { xml } from '@codemirror/lang-xml';
import { yaml } from '@codemirror/lang-yaml';
import { StreamLanguage } from '@codemirror/language';
import { properties } from '@codemirror/legacy-modes/mode/properties';
import { shell } from '@codemirror/legacy-modes/mode/shell';
import type { Extension } from '@codemirror/state';
import { getBaseName } from '../../../src/protocol/paths';
import { phpSnippets } from './php-snippets';
import { blade, twig } from './template-languages';

/** The first pattern that matches a file's name decides. */
const LANGUAGES: [namePattern: RegExp, createLanguage: () => Extension][] = [
  [/\.blade\.php$/, blade],
  [/\.twig$/, twig],
  [/\.(php|phtml|inc)$|^artisan$/, (): Extension => [php(), phpSnippets]],
  [/\.html?$/, html],
  [/\.css$/, css],
  [/\.([mc]?js|jsx)$/, (): Extension => javascript({ jsx: true })],
  [/\.[mc]?ts$/, (): Extension => javascript({ typescript: true })],
  [/\.tsx$/, (): Extension => javascript({ typescript: true, jsx: true })],
  [/\.json$|^(composer|symfony)\.lock$/, json],
  [/\.(md|markdown)$/, markdown],
  [/\.sql$/, (): Extension => sql({ upperCaseKeywords: true })],
  [/\.(ya?ml|neon)$/, yaml],
  [/\.(xml|svg|xsd|xlf)$/, xml],
  [/^\.env\b|\.(env|ini|editorconfig)$/, (): Extension => StreamLanguage.define(properties)],
  [/\.(ba)?sh$/, (): Extension => StreamLanguage.define(shell)],
];

export function getLanguageExtension(path: string): Extension {
  const name = getBaseName(path)
    .toLowerCase()
    .replace(/\.dist$/, '');
  const [, createLanguage] = LANGUAGES.find(([namePattern]) => namePattern.test(name)) ?? [];
  return createLanguage?.() ?? [];
}
