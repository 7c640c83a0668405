import { css } from '@codemirror/lang-css';
import { html } from '@codemirror/lang-html';
import { javascript } from '@codemirror/lang-javascript';
import { json } from '@codemirror/lang-json';
import { markdown } from '@codemirror/lang-markdown';
import { php } from '@codemirror/lang-php';
import { sql } from '@codemirror/lang-sql';
import type { Extension } from '@codemirror/state';
import { getExtension } from '../../src/protocol/paths';

const LANGUAGES: [fileExtensions: string[], createLanguage: () => Extension][] = [
  [['php', 'phtml', 'inc'], php],
  [['html', 'htm'], html],
  [['css'], css],
  [['js', 'mjs', 'cjs', 'jsx'], () => javascript({ jsx: true })],
  [['ts', 'mts', 'cts'], () => javascript({ typescript: true })],
  [['tsx'], () => javascript({ typescript: true, jsx: true })],
  [['json', 'lock'], json],
  [['md', 'markdown'], markdown],
  [['sql'], sql],
];

export function getLanguageExtension(path: string): Extension {
  const [, createLanguage] =
    LANGUAGES.find(([fileExtensions]) => fileExtensions.includes(getExtension(path))) ?? [];
  return createLanguage?.() ?? [];
}
