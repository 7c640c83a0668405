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
      tags.definition(tags.propertyName),
      tags.attributeName,
      tags.link,
    ],
    color: 'var(--function)',
  },
  { tag: [tags.string, tags.regexp, tags.monospace, tags.quote], color: 'var(--string)' },
  { tag: [tags.number, tags.bool, tags.null, tags.atom, tags.escape, tags.color], color: 'var(--number)' },
  { tag: [tags.comment, tags.meta], color: 'var(--comment)' },
  { tag: [tags.typeName, tags.className, tags.namespace], color: 'var(--type)' },
  { tag: [tags.operator, tags.punctuation], color: 'var(--operator)' },
  // The PHP grammar gives the variable in `$cart->items` the last of these tags.
  { tag: [tags.variableName, tags.self, tags.special(tags.propertyName)], color: 'var(--variable)' },
  { tag: tags.strong, fontWeight: 'bold' },
  { tag: tags.emphasis, fontStyle: 'italic' },
  { tag: tags.invalid, color: 'var(--error)' },
]);

const viewTheme = EditorView.theme({
  '&': { flex: '1', minHeight: '0', color: 'var(--textPrimary)', fontSize: 'var(--fontSize)' },
  '&.cm-focused': { outline: 'none' },
  '.cm-scroller': {
    flex: '1',
    overflow: 'auto',
    overscrollBehavior: 'contain',
    fontFamily: "'JetBrains Mono', monospace",
    fontVariantLigatures: 'none',
    lineHeight: '1.6',
  },
  '.cm-content': { padding: '8px 0 48px', caretColor: 'var(--accentFill)' },
  '.cm-line': { padding: '0 16px 0 2px' },
  '.cm-content ::selection': { backgroundColor: 'var(--selection)' },
  '.cm-gutters': { border: 'none', backgroundColor: 'var(--background)', color: 'var(--textTertiary)' },
  '.cm-lineNumbers .cm-gutterElement': { minWidth: '36px', padding: '0 0 0 12px' },
  '.cm-foldGutter .cm-gutterElement': { width: '18px', textAlign: 'center' },
  '.cm-foldGutter .cm-foldMarker': {
    padding: '0',
    display: 'inline-block',
    width: '5px',
    height: '5px',
    border: 'solid var(--accentText)',
    borderWidth: '0 1.5px 1.5px 0',
    transform: 'translateY(-1px) rotate(-45deg)',
  },
  '.cm-foldGutter .cm-open': {
    borderColor: 'var(--textTertiary)',
    transform: 'translateY(-3px) rotate(45deg)',
  },
  '.cm-foldPlaceholder': {
    padding: '0 8px',
    border: 'none',
    backgroundColor: 'var(--surfaceRaised)',
    color: 'var(--textSecondary)',
  },
  '.cm-activeLine': { backgroundColor: 'var(--surface)' },
  '.cm-activeLineGutter': { backgroundColor: 'var(--surface)', color: 'var(--textPrimary)' },
  '&.cm-focused .cm-matchingBracket': { backgroundColor: 'var(--selection)' },
  '&.cm-focused .cm-nonmatchingBracket': { backgroundColor: 'transparent' },
  '.cm-specialChar': { color: 'var(--error)' },
  '.cm-placeholder': { color: 'var(--textTertiary)' },
  '.cm-snippetField': { backgroundColor: 'var(--surfaceRaised)' },
  '.cm-panels': { border: 'none', backgroundColor: 'var(--surface)', color: 'var(--textPrimary)' },
  '&.cm-input': { backgroundColor: 'var(--surface)' },
  '&.cm-input .cm-content': { padding: '10px 0 10px 10px' },
});

export const editorTheme: Extension = [viewTheme, syntaxHighlighting(highlightStyle)];
