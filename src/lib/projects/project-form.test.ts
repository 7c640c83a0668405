import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createNewProjectSchema, findFreeName } from './project-form';

const validateName = (name) =>
  createNewProjectSchema(['café'], ['8.3']).validateSync({ name, runtimeVersion: '8.3' }).name;

for (const [description, name, message] of [
  ['an empty name', ' ', 'Enter a name.'],
  ['a name of 65 characters', 'a'.repeat(65), 'Use 64 characters or fewer.'],
  ['a taken name, however it is spaced or composed', ' cafe\u0301 ', 'Another project has this name.'],
]) {
  test(`${description} is refused`, () => {
    assert.throws(() => validateName(name), { message });
  });
}

for (const name of ['..', 'a/b\\c', '${path}', '🐘'.repeat(64)]) {
  test(`the name ${name.slice(0, 8)} is accepted`, () => {
    assert.equal(validateName(name), name);
  });
}

test('a free name gets the lowest unused number', () => {
  assert.equal(findFreeName('Demo', ['Demo', 'Demo 2']), 'Demo 3');
});

test('a long name is shortened to make room for its number', () => {
  assert.equal(findFreeName('a'.repeat(70), ['a'.repeat(64)]), `${'a'.repeat(62)} 2`);
});
