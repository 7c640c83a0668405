import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createTextValue } from './dialects/dialect';
import { formatPreview, indentJson } from './value-format';

test('NULL, the empty string and the text NULL have different previews', () => {
  assert.deepEqual([null, createTextValue(''), createTextValue('NULL')].map(formatPreview), [
    'NULL',
    `''`,
    `'NULL'`,
  ]);
});

test('indenting JSON changes neither numbers nor strings', () => {
  assert.equal(
    indentJson('{"id":9007199254740993,"tags":["a,\\"{"],"none":{}}'),
    '{\n  "id": 9007199254740993,\n  "tags": [\n    "a,\\"{"\n  ],\n  "none": {}\n}',
  );
});

test('text that only resembles JSON is not indented', () => {
  assert.equal(indentJson('[draft] notes'), undefined);
});
