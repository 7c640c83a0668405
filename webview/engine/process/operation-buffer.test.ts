import assert from 'node:assert/strict';
import { test } from 'node:test';
import { OperationBuffer } from './operation-buffer';

const createFile = { type: 'createFile', path: '/a' };
const truncateFile = { type: 'replaceFile', path: '/a', data: new Uint8Array() };
const writeAt = (offset, text) => ({
  type: 'writeRange',
  path: '/a',
  offset,
  data: new TextEncoder().encode(text),
});
const printTo = (handle, text) => ({ type: 'write', handle, data: new TextEncoder().encode(text) });
const summarizeOperations = (operations) =>
  operations.map(({ type, data }) => `${type} ${new TextDecoder().decode(data)}`);

function fillBuffer(...operations) {
  const buffer = new OperationBuffer();
  for (const operation of operations) buffer.addOperation(operation);
  return buffer;
}

test('creating, truncating and writing a file become one replacement', () => {
  const buffer = fillBuffer(createFile, truncateFile, writeAt(0, 'ab'), writeAt(2, 'c'));

  assert.deepEqual(summarizeOperations(buffer.takeOperations()), ['replaceFile abc']);
});

test('a write after a seek stays separate', () => {
  const buffer = fillBuffer(writeAt(0, 'ab'), writeAt(1, 'c'));

  assert.deepEqual(summarizeOperations(buffer.takeOperations()), ['writeRange ab', 'writeRange c']);
});

test('two output streams keep their order', () => {
  const buffer = fillBuffer(printTo(1, 'a'), printTo(2, 'b'), printTo(1, 'c'), printTo(1, 'd'));

  assert.deepEqual(summarizeOperations(buffer.takeOperations()), ['write a', 'write b', 'write cd']);
});

test('output does not overtake a file write', () => {
  const buffer = fillBuffer(printTo(1, 'before '), writeAt(0, 'x'), printTo(1, 'after'));

  assert.deepEqual(summarizeOperations(buffer.takeOperations()), ['writeRange x', 'write before after']);
});

test('a replacement that is sent in parts is staged until its last part', () => {
  const buffer = fillBuffer(truncateFile, writeAt(0, 'ab'));

  const firstOperations = buffer.takeOperationsWhileWriting('/a');
  buffer.addOperation(writeAt(2, 'c'));

  assert.deepEqual(summarizeOperations([...firstOperations, ...buffer.takeOperations()]), [
    'stageChunk ab',
    'replaceFile c',
  ]);
});
