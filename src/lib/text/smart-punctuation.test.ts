import assert from 'node:assert/strict';
import { test } from 'node:test';
import { undoSmartPunctuation } from './smart-punctuation';

const CASES = {
  'two hyphens stay two hyphens': ['composer install -', 'composer install —', 'composer install --'],
  'a double quote stays straight': ['echo ', 'echo “', 'echo "'],
  'an apostrophe typed inside the text stays straight': ['its', 'it’s', "it's"],
  'a French quote loses its space': ['echo ', 'echo «\u00a0', 'echo "'],
  'a curly quote that was there before is kept': ['“a”', '“a”b', '“a”b'],
  'pasted text is kept': ['', 'She said “no”', 'She said “no”'],
  'a deletion changes nothing else': ['——', '—', '—'],
};

for (const [title, [previousText, text, expected]] of Object.entries(CASES)) {
  test(title, () => assert.equal(undoSmartPunctuation(previousText, text), expected));
}
