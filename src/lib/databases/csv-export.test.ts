import assert from 'node:assert/strict';
import { test } from 'node:test';
import { formatCsv } from './csv-export';
import { createTextValue } from './dialects/dialect';

const formatRow = (row) => formatCsv({ columnNames: [], rows: [row] }).slice(2, -2);

test('quotes a field that holds a separator, a quote or a line break', () => {
  assert.equal(formatRow(['a,b', 'say "hi"', 'a\nb'].map(createTextValue)), '"a,b","say ""hi""","a\nb"');
});

test('tells NULL from the empty string', () => {
  assert.equal(formatRow([null, createTextValue('')]), ',""');
});

test('text that a spreadsheet would evaluate stays text', () => {
  assert.equal(
    formatRow(['=A1', '+A1', '-1+1', '@SUM(A1)'].map(createTextValue)),
    `'=A1,'+A1,'-1+1,'@SUM(A1)`,
  );
});

test('a column name stays text too', () => {
  assert.equal(formatCsv({ columnNames: ['=A1'], rows: [] }), `'=A1\r\n`);
});

test('a negative number stays a number', () => {
  assert.equal(formatRow([{ type: 'number', text: '-1.5E+25' }]), '-1.5E+25');
});
