import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { createText } from '../../src/lib/editor/text-file';
import { ProjectSearch } from '../../src/lib/search/project-search';
import { createEditor } from '../support/editor-fixture';
import { setUpEngine } from '../support/engine-fixture';
import { waitUntil } from '../support/wait-until';

const { createProject, gatewayCalls, getApp } = setUpEngine();

async function createSearch(context, files) {
  const project = createProject(files);
  const volume = await getApp().services.files.openVolume(project.target.rootPath);
  const editor = createEditor(volume);
  const search = new ProjectSearch({ volume, editor, spawn: project.spawn });
  context.after(search.close);

  const searchFor = async (pattern, { scope = {}, ...query } = {}) => {
    search.updateQuery({ pattern, ...query });
    search.updateScope(scope);
    await search.runSearch();
    const { files, progress } = search.store.getState();
    return { files, progress, paths: files.map(({ path }) => path) };
  };
  return { ...project, editor, search, searchFor };
}

const PROJECT_WITH_IGNORED_FILES = {
  '.git/config': 'needle',
  '.gitignore': '*.log\n/build',
  'a.log': 'needle',
  'build/a.php': 'needle',
  'image.png': 'needle\0',
  'src/.gitignore': '!keep.log',
  'src/a.php': 'needle',
  'src/keep.log': 'needle',
  'vendor/a.php': 'needle',
};

test('a match has the line and column of the editor', async (context) => {
  const { searchFor } = await createSearch(context, { 'a.php': '\ufeffneedle\r\n\r  🐘 needle();' });
  const [{ matches }] = (await searchFor('needle')).files;
  assert.deepEqual(
    matches.map(({ start }) => start),
    [
      { line: 1, column: 1 },
      { line: 3, column: 6 },
    ],
  );
});

test('ignored files are left out by default', async (context) => {
  const { searchFor } = await createSearch(context, PROJECT_WITH_IGNORED_FILES);
  assert.deepEqual((await searchFor('needle')).paths, ['src/a.php', 'src/keep.log']);
});

test('the file filter includes and excludes, also among ignored files', async (context) => {
  const { searchFor } = await createSearch(context, PROJECT_WITH_IGNORED_FILES);
  const scope = { includesIgnored: true, fileFilter: '*.php, !src/' };
  assert.deepEqual((await searchFor('needle', { scope })).paths, ['build/a.php', 'vendor/a.php']);
});

test('a repeated search reads only the file that has changed', async (context) => {
  const { searchFor, saveFile } = await createSearch(context, { 'a.txt': 'needle', 'b.txt': 'before' });
  await searchFor('needle');
  await saveFile('b.txt', 'needle');
  gatewayCalls.length = 0;

  assert.deepEqual((await searchFor('needle')).paths, ['a.txt', 'b.txt']);
  const reads = gatewayCalls.filter(({ request }) => request.method === 'readFiles');
  assert.deepEqual(
    reads.map(({ request }) => request.parameters),
    [{ path: '/project/b.txt', prefetchPaths: [] }],
  );
});

test('replace edits files and unsaved buffers, except the excluded ones', async (context) => {
  const files = { a: Buffer.from('é get1\r\n', 'latin1'), b: 'get2', c: '' };
  const { search, searchFor, editor, readFile, directory } = await createSearch(context, files);
  await editor.openFile('c');
  editor.replaceBufferText('c', createText('get3'));
  await searchFor('get(\\d)', { isRegex: true, replacement: 'read$1' });
  search.toggleExclusion('b');

  await search.replaceMatches();

  assert.equal(readFileSync(`${directory}/a`, 'latin1'), 'é read1\r\n');
  assert.deepEqual([readFile('b'), editor.getBufferText('c')], ['get2', 'read3']);
});

test('a search stops at 5,000 matches and says so', async (context) => {
  const { searchFor } = await createSearch(context, { a: 'x'.repeat(5001) });
  const { files, progress } = await searchFor('x');
  assert.deepEqual([files[0].matches.length, progress.isTruncated], [5000, true]);
});

test('an invalid regular expression is reported', async (context) => {
  const { searchFor } = await createSearch(context, {});
  assert.deepEqual((await searchFor('(', { isRegex: true })).progress, { status: 'invalid' });
});

test('a search works after a catastrophic regular expression is cancelled', async (context) => {
  const { search, searchFor } = await createSearch(context, { a: `${'a'.repeat(60)}!` });
  const stuckSearch = searchFor('(a+)+\\1$', { isRegex: true });
  await waitUntil(() => gatewayCalls.some(({ request }) => request.method === 'readFiles'));

  search.cancelSearch();
  await stuckSearch;

  assert.deepEqual((await searchFor('a!')).paths, ['a']);
});

test('go to file matches letters that are apart, outside ignored directories', async (context) => {
  const files = { 'src/CartController.php': '', 'src/Coupon.php': '', 'vendor/CartController.php': '' };
  const { search } = await createSearch(context, files);
  assert.deepEqual(await search.findFiles('crtctl'), ['src/CartController.php']);
});
