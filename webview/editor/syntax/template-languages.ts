import { html } from '@codemirror/lang-html';
import { phpLanguage } from '@codemirror/lang-php';
import { LanguageSupport, StreamLanguage } from '@codemirror/language';
import { simpleMode } from '@codemirror/legacy-modes/mode/simple-mode';
import { tags } from '@lezer/highlight';
import { defineTemplateLanguage, type TemplateSyntax } from './template-parser';

const MAX_PARENTHESIS_DEPTH = 6;

const BLADE_SYNTAX = {
  name: 'blade',
  comment: { open: '{{--', close: '--}}' },
  tagPatterns: [
    /(\{\{--[^]*?(?:--\}\}|$))/,
    /(?<!@)(\{\{)([^]*?)(\}\}|$)/,
    /(\{!!)([^]*?)(!!\}|$)/,
    /(<\?php|<\?=)([^]*?)(\?>|$)/,
    /(@php\b)(?! *\()([^]*?)(@endphp|$)/,
    new RegExp(`(?<![\\w@])(@\\w+ *\\()(${matchBalancedText(MAX_PARENTHESIS_DEPTH)})(\\))`),
    /(?<![\w@])(@\w+)()()/,
  ],
  codeParser: phpLanguage.parser.configure({ top: 'Program' }),
};

const TWIG_EXPRESSION_MODE = simpleMode({
  start: [
    { regex: /"(?:[^\\"]|\\.)*"?|'(?:[^\\']|\\.)*'?/, token: 'string' },
    { regex: /\d+(?:\.\d+)?/, token: 'number' },
    { regex: /(?:true|false|null|none)\b/, token: 'atom' },
    { regex: /(?:and|or|not|in|is|as|if|else|with|only|import|matches)\b/, token: 'keyword' },
    { regex: /(\|\s*)(\w+)/, token: ['operator', 'functionName'] },
    { regex: /\w+(?=\()/, token: 'functionName' },
    { regex: /\w+/, token: 'variableName' },
    { regex: /[^\w\s]/, token: 'operator' },
  ],
});

const TWIG_SYNTAX = {
  name: 'twig',
  comment: { open: '{#', close: '#}' },
  tagPatterns: [
    /(\{#[^]*?(?:#\}|$))/,
    /(\{\{[-~]?)([^]*?)([-~]?\}\}|$)/,
    /(\{%[-~]?\s*\w*)([^]*?)([-~]?%\}|$)/,
  ],
  codeParser: StreamLanguage.define({
    ...TWIG_EXPRESSION_MODE,
    tokenTable: { functionName: tags.function(tags.variableName) },
  }).parser,
};

export const blade = (): LanguageSupport => embedInHtml(BLADE_SYNTAX);
export const twig = (): LanguageSupport => embedInHtml(TWIG_SYNTAX);

function embedInHtml(syntax: Omit<TemplateSyntax, 'textParser'>): LanguageSupport {
  const { language, support } = html({ matchClosingTags: false, selfClosingTags: true });
  return new LanguageSupport(defineTemplateLanguage({ ...syntax, textParser: language.parser }), support);
}

/** Returns a pattern for text whose parentheses are balanced, and nest at most `depth` deep. */
function matchBalancedText(depth: number): string {
  return depth === 0 ? '[^()]*' : `[^()]*(?:\\(${matchBalancedText(depth - 1)}\\)[^()]*)*`;
}
