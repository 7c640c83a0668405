// The server of `npm run lsp`, on a real Laravel application.
import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { LanguageClient } from '../../../bench/language/language-client';
import { buildBuiltInSymbols } from '../../../scripts/assets/built-ins/built-in-symbols';
import { decodeEntries } from '../../../webview/language-server/index/index-entry';
import { createLaravelProject } from '../../support/composer-projects';
import { describeSymbol } from '../../support/language-fixture';
import { createTemporaryDirectory, writeFiles } from '../../support/temporary-files';

const APP_FILES = {
  'app/Post.php': String.raw`<?php use Illuminate\Database\Eloquent\{Model, Relations\HasMany};
    class Post extends Model {
      public function readers(): HasMany { return $this->hasMany(App\Models\User::class); }
      public function scopePublished($query) {}
      public function getShortTitleAttribute() {}
    }`,
  'app/Digest.php': String.raw`<?php class Digest extends Illuminate\Mail\Mailable {
      public $posts;
      public function content() { $this->posts = [Post::published(), Post::first()->readers]; }
    }`,
  'resources/views/digest.blade.php': '{{ $posts[0]->short_title }}',
};

let client: LanguageClient;

before(async () => {
  const directory = createLaravelProject();
  writeFiles(directory, APP_FILES);
  client = await LanguageClient.start(directory);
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
  ['the result of a sorted query', 'User::orderBy("id")->first()->notifyN', 'notifyNow'],
  ['a scope', 'Post::latest()->publis', 'published'],
  ['an accessor', 'Post::published()->first()->short_', 'short_title'],
  ['a related model', 'Post::first()->readers->first()->notifyN', 'notifyNow'],
  ['the default guard', 'auth()->chec', 'check'],
];
for (const [subject, code, expectedLabel] of cases) {
  test(`${subject} completes`, async () => {
    const text = `<?php use App\\Models\\User; use Illuminate\\Support\\Facades\\{Cache, DB}; ${code}`;
    assert.equal((await client.completeLabels('app/scratch.php', text))[0], expectedLabel);
  });
}

function planRename(path: keyof typeof APP_FILES, name: string) {
  const position = client.getPositionParameters(path, APP_FILES[path], APP_FILES[path].indexOf(name));
  return client.connection.sendRequest('howdah/planRename', { ...position, newName: 'renamed' });
}

const renameCases = [
  ['the property of a relation', 'app/Post.php', 'readers', 'convention readers'],
  ['the calls of a scope', 'app/Post.php', 'scopePublished', 'convention published'],
  ['the attribute of an accessor', 'app/Post.php', 'getShortTitleAttribute', 'convention short_title'],
  ['the view variable of a property', 'app/Digest.php', 'posts', 'convention posts'],
  ['a method that only the framework calls', 'app/Digest.php', 'content', 'hiddenUse content'],
] as const;
for (const [subject, path, name, expectedMatch] of renameCases) {
  test(`a rename lists ${subject}`, async () => {
    const { edits } = await planRename(path, name);
    const matches = edits.flatMap(({ unprovenReason, excerpt }) =>
      unprovenReason ? `${unprovenReason} ${excerpt.match}` : [],
    );
    assert.deepEqual(matches, [expectedMatch]);
  });
}

test('a name that Eloquent derives from a method cannot be renamed', async () => {
  assert.deepEqual(await planRename('app/Digest.php', 'published'), {
    reason: 'derivedName',
    name: 'scopePublished',
  });
});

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
