// Every colour is a CSS variable that the app sets from its theme tokens.
import { HighlightStyle, syntaxHighlighting } from '@codemirror/language';
import type { Extension } from '@codemirror/state';
import { EditorView } from '@codemirror/view';
import { tags } from '@lezer/highlight';

const highlightStyle = HighlightStyle.define([
  { tag: [tags.keyword, tags.processingInstruction, tags.tagName, tags.heading], color: 'var(--keyword)' },
  {
    tag: [
      tags.function(tags.variableName),
      tags.function(tags.propertyName),
      tags.function(tags.definition(tags.variableName)),
      tags.attributeName,
      tags.link,
    ],
    color: 'var(--function)',
  },
  { tag: [tags.string, tags.regexp, tags.monospace], color: 'var(--string)' },
  { tag: [tags.number, tags.bool, tags.null, tags.atom, tags.escape, tags.color], color: 'var(--number)' },
  { tag: [tags.comment, tags.meta], color: 'var(--comment)' },
  { tag: [tags.typeName, tags.className, tags.namespace], color: 'var(--type)' },
  { tag: [tags.operator, tags.punctuation], color: 'var(--operator)' },
  { tag: [tags.variableName, tags.self], color: 'var(--variable)' },
  { tag: tags.invalid, color: 'var(--error)' },
]);

const viewTheme = EditorView.theme({
  '&': { height: '100%', color: 'var(--textPrimary)', fontSize: 'var(--fontSize)' },
  '&.cm-focused': { outline: 'none' },
  '.cm-scroller': {
    fontFamily: "'JetBrains Mono', monospace",
    fontVariantLigatures: 'none',
    lineHeight: '1.6',
  },
  '.cm-content': { padding: '8px 0 48px', caretColor: 'var(--accentFill)' },
  '.cm-line': { padding: '0 16px 0 4px' },
  '.cm-content ::selection': { backgroundColor: 'var(--selection)' },
  '.cm-gutters': { border: 'none', backgroundColor: 'var(--background)', color: 'var(--textTertiary)' },
  '.cm-lineNumbers .cm-gutterElement': { minWidth: '36px', padding: '0 8px 0 12px' },
  '.cm-activeLine': { backgroundColor: 'var(--surface)' },
  '.cm-activeLineGutter': { backgroundColor: 'var(--surface)', color: 'var(--textPrimary)' },
  '&.cm-focused .cm-matchingBracket': { backgroundColor: 'var(--selection)' },
  '&.cm-focused .cm-nonmatchingBracket': { backgroundColor: 'transparent' },
  '.cm-specialChar': { color: 'var(--error)' },
});

export const editorTheme: Extension = [viewTheme, syntaxHighlighting(highlightStyle)];
