import assert from 'node:assert/strict';
import { test } from 'node:test';
import iconv from 'iconv-lite';
import { measureSlices } from '../../../test/support/slice-meter';
import { ENCODINGS } from './text-encoding';
import { createText, decodeTextFile, encodeTextFile, replaceFileText } from './text-file';

async function editBytes(bytes, oldText, newText, encoding = 'UTF-8') {
  const file = await decodeTextFile(bytes.toString('base64'), encoding);
  const text = createText(file.text.toString().replace(oldText, newText));
  return Buffer.from(encodeTextFile(replaceFileText(file, text)), 'base64');
}

const editText = async (content, oldText, newText) =>
  String(await editBytes(Buffer.from(content), oldText, newText));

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
  test(`an edit preserves ${form}`, async () => {
    assert.equal(await editText(content, 'old', 'new'), content.replace('old', 'new'));
  });
}

test('the text has no byte order mark and no carriage return', async () => {
  const { text } = await decodeTextFile(Buffer.from('\ufeffa\r\nb\rc').toString('base64'), 'UTF-8');
  assert.equal(text.toString(), 'a\nb\nc');
});

test('a new line gets the most frequent ending', async () => {
  assert.equal(await editText('a\r\nb\nc\r\n', 'c', 'new\nc'), 'a\r\nb\nnew\r\nc\r\n');
});

test('deleting a line leaves the later lines their endings', async () => {
  assert.equal(await editText('a\nb\nc\r\nd\n', 'b\n', ''), 'a\nc\r\nd\n');
});

test('an empty line added after a lone CR is not lost', async () => {
  assert.equal(await editText('a\rb\nc\n', 'b', '\nb'), 'a\r\r\nb\nc\n');
});

test('every listed encoding writes an edit in that encoding', async () => {
  for (const encoding of Object.keys(ENCODINGS)) {
    const bytes = await editBytes(iconv.encode('old\r\n', encoding), 'old', 'new', encoding);
    assert.deepEqual(bytes, iconv.encode('new\r\n', encoding), encoding);
  }
});

test('UTF-16 keeps its byte order mark', async () => {
  const bytes = await editBytes(Buffer.from('\ufeffé old', 'utf16le'), 'old', '🐘', 'UTF-16LE');
  assert.deepEqual(bytes, Buffer.from('\ufeffé 🐘', 'utf16le'));
});

test('bytes that are not UTF-8 are refused', async () => {
  await assert.rejects(editBytes(Buffer.from('café', 'latin1'), '', ''), { name: 'UndecodableFileError' });
});

test('an encoding that would not write the same bytes again is refused', async () => {
  const oddByteCount = Buffer.from('abc');
  await assert.rejects(editBytes(oddByteCount, '', '', 'UTF-16LE'), { name: 'UndecodableFileError' });
});

test('a character that the encoding lacks is named, not replaced', async () => {
  await assert.rejects(editBytes(Buffer.from('old'), 'old', 'é €', 'ISO-8859-1'), { character: '€' });
});

test('half of a surrogate pair is not written as a replacement character', async () => {
  await assert.rejects(editText('old', 'old', '\ud83d'), { name: 'UnencodableTextError' });
});

test('a file of 2 MB is decoded 96 KiB at a time, with characters that span two slices', async () => {
  const content = '🐘\n'.repeat(400_000);
  let file;

  const { maxByteCount } = await measureSlices(async () => {
    file = await decodeTextFile(Buffer.from(content).toString('base64'), 'UTF-8');
  });

  assert.equal(maxByteCount, 96 * 1024);
  assert.ok(file.text.toString() === content);
});
