import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DelayedResponse } from './delayed-response';

test('a fatal error after the first output still answers 500', async () => {
  const parts = [];
  const response = new DelayedResponse({
    writeHead: async ({ statusCode }) => void parts.push(statusCode),
    writeBody: async (data) => void parts.push(data),
  });

  response.writeHead({ statusCode: 200, headerLines: [] });
  await response.writeBody('YQ==');
  response.reportFatalError();
  response.flush();

  assert.deepEqual(parts, [500, 'YQ==']);
});
