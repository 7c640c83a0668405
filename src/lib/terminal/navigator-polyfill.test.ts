import assert from 'node:assert/strict';
import path from 'node:path';
import { test } from 'node:test';
import { runInNewContext } from 'node:vm';
import { buildSync } from 'esbuild';

test('the terminal loads with the navigator of React Native', () => {
  const entryPoints = [path.join(__dirname, 'terminal-buffer.ts')];
  const [{ text }] = buildSync({ entryPoints, bundle: true, write: false }).outputFiles;

  assert.doesNotThrow(() => runInNewContext(text, { navigator: { product: 'ReactNative' }, window: {} }));
});
