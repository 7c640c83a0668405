// The server of `npm run lsp`, on a real Laravel application.
import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { LanguageClient } from '../../../bench/language/language-client';
import { buildBuiltInSymbols } from '../../../scripts/assets/built-ins/built-in-symbols';
import { decodeEntries } from '../../../webview/language-server/index/index-entry';
import { createLaravelProject } from '../../support/composer-projects';
import { describeSymbol } from '../../support/language-fixture';
import { createTemporaryDirectory } from '../../support/temporary-files';

let client: LanguageClient;

before(async () => {
  client = await LanguageClient.start(createLaravelProject());
  await client.initialize(createTemporaryDirectory());
});
after(() => client.stop());

const cases = [
  ['a facade', 'Cache::rememberF', 'rememberForever'],
  ['the result of a facade', 'DB::table("users")->where("id", 1)->orderByD', 'orderByDesc'],
  [
    'an element of a collection',
    'collect([new User])->filter()->first()->getAuthIdentifierN',
    'getAuthIdentifierName',
  ],
  ['the parameter of a callback', 'User::all()->each(fn ($user) => $user->saveQ', 'saveQuietly'],
  ['a mapped collection', 'User::all()->map(fn () => new DateTime)->last()->getTimez', 'getTimezone'],
  ['the result of a query', 'User::where("id", 1)->firstOrFail()->notifyN', 'notifyNow'],
  ['a service from the container', 'app(User::class)->getRememberTokenN', 'getRememberTokenName'],
];
for (const [subject, code, expectedLabel] of cases) {
  test(`${subject} completes`, async () => {
    const text = `<?php use App\\Models\\User; use Illuminate\\Support\\Facades\\{Cache, DB}; ${code}`;
    assert.equal((await client.completeLabels('app/scratch.php', text))[0], expectedLabel);
  });
}

test('a built-in function has its description from phpstorm-stubs', async () => {
  assert.equal((await describeSymbol('strrev‸("");'))?.description, 'Reverse a string');
});

test('each PHP version has its own built-ins', async () => {
  const hasArrayFirst = async (version: string) =>
    (await decodeEntries(await buildBuiltInSymbols(version))).some(({ symbols }) =>
      symbols.some(({ name }) => name === 'array_first'),
    );
  assert.deepEqual([await hasArrayFirst('8.0'), await hasArrayFirst('8.5')], [false, true]);
});
