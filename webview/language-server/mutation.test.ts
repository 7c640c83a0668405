import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import fc from 'fast-check';
import { listFiles } from '../../scripts/assets/list-files';
import { toFileUri } from '../../src/protocol/language';
import { openProject } from '../../test/support/language-fixture';
import { TextPositions } from './features/text-positions';

const SOURCE_PATHS = [...listFiles('assets/demo'), ...listFiles('scripts/assets/built-ins')].filter((path) =>
  path.endsWith('.php'),
);
const FRAGMENTS = [
  '',
  ...'( ) { } [ ] " \' $ -> :: ; /** */ ?> <?php <<<A \\ 😀 \r\n #[ fn class use new @template'.split(' '),
];
const METHODS = [
  'textDocument/completion',
  'textDocument/signatureHelp',
  'howdah/describeSymbol',
  'howdah/getOutline',
  'howdah/listQuickFixes',
  'howdah/planRename',
] as const;

const mutation = fc.record({
  distance: fc.integer({ min: -150, max: 150 }),
  removedLength: fc.nat(30),
  fragment: fc.constantFrom(...FRAGMENTS),
});

test('no request fails or hangs on code that is mutated around the caret', { timeout: 60_000 }, async () => {
  const files = Object.fromEntries(SOURCE_PATHS.map((path) => [path, readFileSync(path, 'utf8')]));
  const { request, workspace } = await openProject(files);

  const property = fc.asyncProperty(
    fc.constantFrom(...SOURCE_PATHS),
    fc.nat(),
    fc.array(mutation, { maxLength: 4 }),
    async (path, seed, mutations) => {
      let text = files[path];
      const offset = seed % text.length;
      for (const { distance, removedLength, fragment } of mutations) {
        const start = Math.max(0, offset + distance);
        text = text.slice(0, start) + fragment + text.slice(start + removedLength);
      }
      workspace.setDocumentText(path, text);
      const position = new TextPositions(text).toRange({ start: offset, end: offset }).start;
      for (const method of METHODS) {
        await assert.doesNotReject(
          request(method, { textDocument: { uri: toFileUri(path) }, position, newName: 'fresh' }),
        );
      }
    },
  );
  await fc.assert(property, { seed: 8, numRuns: 200, unbiased: true });
});
