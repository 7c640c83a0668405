import assert from 'node:assert/strict';
import { test } from 'node:test';
import { EMPTY_QUERY } from '../../src/protocol/search';
import { compileQuery, findMatches } from './find-matches';

function replaceAll(text, options) {
  const query = { ...EMPTY_QUERY, replacement: '_', ...options };
  return findMatches(text, compileQuery(query), query, Infinity).reduceRight(
    (result, { from, to, insert }) => result.slice(0, from) + insert + result.slice(to),
    text,
  );
}

test('a plain pattern and its replacement are literal', () => {
  assert.equal(replaceAll('$a[0] $a0', { pattern: '$a[0]', replacement: '$1\\n' }), '$1\\n $a0');
});

test('case matters only when asked', () => {
  assert.equal(replaceAll('é É', { pattern: 'é' }), '_ _');
  assert.equal(replaceAll('é É', { pattern: 'é', isCaseSensitive: true }), '_ É');
});

test('a whole word may start with a symbol, and does not end inside a name', () => {
  assert.equal(replaceAll('($id) $ids $idé', { pattern: '$id', isWholeWord: true }), '(_) $ids $idé');
});

test('a replacement expands groups and escapes, and leaves PHP variables', () => {
  const query = { pattern: '(\\w)=(\\w)', replacement: '$2\\n$1 $& $$1 $this $7', isRegex: true };
  assert.equal(replaceAll('a=b', query), 'b\na a=b $1 $this $7');
});

test('a dot matches a whole emoji', () => {
  assert.equal(replaceAll('🐘', { pattern: '.', isRegex: true }), '_');
});

test('needless escapes and a lone brace are accepted', () => {
  assert.equal(replaceAll('a-> {', { pattern: '\\-\\> {', isRegex: true }), 'a_');
});

test('an empty match at each line start inserts there', () => {
  assert.equal(replaceAll('a\nb', { pattern: '^', isRegex: true }), '_a\n_b');
});

test('unbalanced parentheses are invalid, also as a whole word', () => {
  assert.throws(() => replaceAll('', { pattern: 'a)(b', isRegex: true, isWholeWord: true }), SyntaxError);
});
