import assert from 'node:assert/strict';
import { test } from 'node:test';
import iconv from 'iconv-lite';
import { ENCODINGS } from './text-encoding';
import { createText, decodeTextFile, encodeTextFile, replaceFileText } from './text-file';

function editBytes(bytes, oldText, newText, encoding = 'UTF-8') {
  const file = decodeTextFile(bytes.toString('base64'), encoding);
  const text = createText(file.text.toString().replace(oldText, newText));
  return Buffer.from(encodeTextFile(replaceFileText(file, text)), 'base64');
}

const editText = (content, oldText, newText) => editBytes(Buffer.from(content), oldText, newText).toString();

const PRESERVED_FORMS = {
  'CRLF endings': 'a\r\nold\r\nb\r\n',
  'CR endings': 'a\rold\rb\r',
  'mixed endings': 'a\r\nb\nold\r\nc\rd\n\r\n',
  'a byte order mark': '\ufeffold\n',
  'a second byte order mark': '\ufeff\ufeffold\n',
  'tabs and trailing spaces': '\told  \n\t \n',
  'a missing final newline': 'a\nold',
  'decomposed accents, emoji and Unicode separators': 'e\u0301 🐘 old\u2028\u0085\u00a0\x1a',
};

for (const [form, content] of Object.entries(PRESERVED_FORMS)) {
  test(`an edit preserves ${form}`, () => {
    assert.equal(editText(content, 'old', 'new'), content.replace('old', 'new'));
  });
}

test('the text has no byte order mark and no carriage return', () => {
  const { text } = decodeTextFile(Buffer.from('\ufeffa\r\nb\rc').toString('base64'), 'UTF-8');
  assert.equal(text.toString(), 'a\nb\nc');
});

test('a new line gets the most frequent ending', () => {
  assert.equal(editText('a\r\nb\nc\r\n', 'c', 'new\nc'), 'a\r\nb\nnew\r\nc\r\n');
});

test('deleting a line leaves the later lines their endings', () => {
  assert.equal(editText('a\nb\nc\r\nd\n', 'b\n', ''), 'a\nc\r\nd\n');
});

test('an empty line added after a lone CR is not lost', () => {
  assert.equal(editText('a\rb\nc\n', 'b', '\nb'), 'a\r\r\nb\nc\n');
});

test('every listed encoding writes an edit in that encoding', () => {
  for (const encoding of Object.keys(ENCODINGS)) {
    const bytes = editBytes(iconv.encode('old\r\n', encoding), 'old', 'new', encoding);
    assert.deepEqual(bytes, iconv.encode('new\r\n', encoding), encoding);
  }
});

test('UTF-16 keeps its byte order mark', () => {
  const bytes = editBytes(Buffer.from('\ufeffé old', 'utf16le'), 'old', '🐘', 'UTF-16LE');
  assert.deepEqual(bytes, Buffer.from('\ufeffé 🐘', 'utf16le'));
});

test('bytes that are not UTF-8 are refused', () => {
  assert.throws(() => editBytes(Buffer.from('café', 'latin1'), '', ''), { name: 'UndecodableFileError' });
});

test('an encoding that would not write the same bytes again is refused', () => {
  const oddByteCount = Buffer.from('abc');
  assert.throws(() => editBytes(oddByteCount, '', '', 'UTF-16LE'), { name: 'UndecodableFileError' });
});

test('a character that the encoding lacks is named, not replaced', () => {
  assert.throws(() => editBytes(Buffer.from('old'), 'old', 'é €', 'ISO-8859-1'), { character: '€' });
});

test('half of a surrogate pair is not written as a replacement character', () => {
  assert.throws(() => editText('old', 'old', '\ud83d'), { name: 'UnencodableTextError' });
});
