import assert from 'node:assert/strict';
import { test } from 'node:test';
import { EditorState } from '@codemirror/state';
import { findConflictBlocks, resolveBlock } from './conflict-blocks';

const BLOCK = '<<<<<<< HEAD\nours\n=======\ntheirs\n>>>>>>> origin/main';

function resolveFirstBlock(text: string, choice) {
  const state = EditorState.create({ doc: text });
  return state
    .update({ changes: resolveBlock(state.doc, findConflictBlocks(state.doc)[0], choice) })
    .newDoc.toString();
}

for (const [choice, expectedLines] of [
  ['ours', 'ours\n'],
  ['theirs', 'theirs\n'],
  ['both', 'ours\ntheirs\n'],
]) {
  test(`choosing ${choice} replaces only that block`, () => {
    assert.equal(resolveFirstBlock(`a\n${BLOCK}\nb\n${BLOCK}`, choice), `a\n${expectedLines}b\n${BLOCK}`);
  });
}

test('choosing an empty side leaves no blank line', () => {
  assert.equal(resolveFirstBlock(`a\n${BLOCK.replace('ours\n', '')}\nb`, 'ours'), 'a\nb');
});

test('the base section of the diff3 style is dropped', () => {
  assert.equal(
    resolveFirstBlock(BLOCK.replace('=======', '||||||| base\nold\n======='), 'both'),
    'ours\ntheirs\n',
  );
});
