import assert from 'node:assert/strict';
import { test } from 'node:test';
import { ensureSyntaxTree } from '@codemirror/language';
import { EditorState } from '@codemirror/state';
import { classHighlighter, highlightTree } from '@lezer/highlight';
import { getLanguageExtension } from './languages';

function getTokenClass(path, source, token) {
  const state = EditorState.create({ doc: source, extensions: getLanguageExtension(path) });
  const classesByToken = new Map();
  highlightTree(ensureSyntaxTree(state, source.length, 60_000), classHighlighter, (from, to, classes) =>
    classesByToken.set(source.slice(from, to), classes),
  );
  return classesByToken.get(token)?.split(' ')[0];
}

const CASES = [
  ['a.php', '<p><?= $name ?></p>', '$name', 'variableName'],
  ['a.php', '<p class="x"><?= 1 ?></p>', '"x"', 'string'],
  ['a.html', '<!-- note -->', '<!-- note -->', 'comment'],
  ['a.css', 'a { color: red }', 'color', 'propertyName'],
  ['a.js', 'const a = 1', 'const', 'keyword'],
  ['a.ts', 'let a: Cart', 'Cart', 'typeName'],
  ['composer.lock', '{"a": 12}', '12', 'number'],
  ['a.sql', 'SELECT 1', 'SELECT', 'keyword'],
  ['a.yaml', 'name: x', 'name', 'propertyName'],
  ['phpunit.xml.dist', '<a b="c"/>', '"c"', 'string'],
  ['a.md', '# Title', ' Title', 'heading'],
  ['.env.example', '# note\nA=1', '# note', 'comment'],
  ['a.blade.php', '<b>{{ $name }}</b>', '$name', 'variableName'],
  ['a.blade.php', '@if (count($a) > 12) x @endif', '12', 'number'],
  ['a.blade.php', '{{-- two\nlines --}}', '{{-- two\nlines --}}', 'comment'],
  ['a.blade.php', '@csrf <p class="x">', '"x"', 'string'],
  ['a.twig', '{% if a > 12 %}', '12', 'number'],
  ['a.html.twig', "<b>{{ 'text'|upper }}</b>", "'text'", 'string'],
];

for (const [path, source, token, tokenClass] of CASES) {
  test(`${JSON.stringify(token)} in ${path} is highlighted as ${tokenClass}`, () => {
    assert.equal(getTokenClass(path, source, token), `tok-${tokenClass}`);
  });
}

test('an email address in a Blade template is not a directive', () => {
  assert.equal(getTokenClass('a.blade.php', 'me@example.com', '@example'), undefined);
});
