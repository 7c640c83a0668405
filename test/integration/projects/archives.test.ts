import assert from 'node:assert/strict';
import { execFileSync, execSync } from 'node:child_process';
import { readlinkSync, statSync, truncateSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { zipSync } from 'fflate';
import { Cancellation } from '../../../src/lib/async/cancellation';
import { DEFAULT_EXPORT_OPTIONS, exportProject } from '../../../src/lib/projects/export-project';
import { createZip, describeFiles, exportZip, importZip, saveZip } from '../../support/archive-fixture';
import { setUpEngine } from '../../support/engine-fixture';
import { createTemporaryDirectory } from '../../support/temporary-files';

const { createProject, getApp } = setUpEngine();

const EXPECTED_FILES = {
  'a..b.php': '644 dots',
  bin: '755 directory',
  'bin/run': `755 ${'script '.repeat(50)}`,
  'café 日本.php': '644 names',
  run: '-> bin/run',
};

/** Runs `command`, which writes ../shop.zip, in a directory that holds `EXPECTED_FILES`. */
function packSample(command) {
  const directory = createTemporaryDirectory({
    'shop/a..b.php': 'dots',
    'shop/bin/run': 'script '.repeat(50),
    'shop/café 日本.php': 'names',
  });
  execSync(`chmod 755 bin/run && ln -s bin/run run && ${command}`, { cwd: path.join(directory, 'shop') });
  return path.join(directory, 'shop.zip');
}

async function importAndDescribe(zipPath) {
  const { project, failure } = await importZip(getApp(), zipPath);
  assert.equal(failure, undefined);
  return describeFiles(getApp(), project);
}

for (const [description, command] of [
  ['zip', 'zip -qry ../shop.zip .'],
  ['zip, as ZIP64', 'zip -qry -fz ../shop.zip .'],
  ['zip, with data descriptors', 'zip -qry - . | cat > ../shop.zip'],
  ['zip, without directory entries', 'zip -qryD ../shop.zip .'],
  [
    'Git, as on GitHub',
    'git init -q && git add . && git archive --prefix=shop-main/ -o ../shop.zip $(git write-tree)',
  ],
  ['zip, in the layout of macOS', 'cd .. && mkdir __MACOSX && touch __MACOSX/._shop && zip -qry shop.zip *'],
]) {
  test(`an archive made by ${description} keeps its names, executable bits and symlinks`, async () => {
    assert.deepEqual(await importAndDescribe(packSample(command)), EXPECTED_FILES);
  });
}

test('a name in CP437 is decoded', async () => {
  const cp437Name = Uint8Array.from([0x63, 0x61, 0x66, 0x82]);
  const encodeText = (_, type) => (type === 'filename' ? cp437Name : undefined);
  const archive = await createZip({ name: 'code' }, { useUnicodeFileNames: false, encodeText });

  assert.deepEqual(await importAndDescribe(saveZip(archive)), { café: '644 code' });
});

function resizeFile(filePath, size) {
  truncateSync(filePath, size);
  return filePath;
}

function packEmptyFiles(fileCount) {
  const entries = Array.from({ length: fileCount }, (_, index) => [`${index}.php`, new Uint8Array()]);
  return saveZip(zipSync(Object.fromEntries(entries), { level: 0 }));
}

for (const [description, createFile, expectedFailure] of [
  ['a ZIP with a password', () => packSample('zip -qr -P secret ../shop.zip .'), /has a password/],
  ['a file over 500 MB', () => resizeFile(saveZip(''), 501 * 1024 ** 2), /larger than 500 MB/],
  ['a ZIP of 100,001 entries', () => packEmptyFiles(100_001), /more than 100,000 files/],
  ['a truncated ZIP', () => resizeFile(packSample('zip -qr ../shop.zip .'), 200), /not a ZIP file/],
  ['an empty file', () => saveZip(''), /not a ZIP file/],
]) {
  test(`${description} is refused before any file is written`, async (context) => {
    const appendFile = context.mock.method(getApp().device.files, 'appendFile');

    const { failure } = await importZip(getApp(), createFile());

    assert.match(failure, expectedFailure);
    assert.equal(appendFile.mock.callCount(), 0);
  });
}

for (const declaredSize of [1000, 1_000_000]) {
  test(`an entry that declares ${declaredSize} bytes and inflates to 50 MB is refused`, async () => {
    const archive = Buffer.from(zipSync({ 'a.bin': new Uint8Array(50_000_000) }));
    const sizeOffsets = { localHeader: 22, directoryRecord: archive.lastIndexOf('PK\x01\x02') + 24 };
    for (const offset of Object.values(sizeOffsets)) archive.writeUInt32LE(declaredSize, offset);

    assert.match((await importZip(getApp(), saveZip(archive))).failure, /damaged at “a\.bin”/);
  });
}

async function exportSample() {
  const { project } = await importZip(getApp(), packSample('zip -qry ../shop.zip .'));
  return exportZip(getApp(), { ...project, name: 'shop' });
}

test('unzip -t accepts an export', async () => {
  const report = execFileSync('unzip', ['-tq', await exportSample()], { encoding: 'utf8' });

  assert.match(report, /^No errors detected/);
});

test('unzip restores the modes and symlinks of an export', async () => {
  const directory = createTemporaryDirectory();

  execFileSync('unzip', ['-q', await exportSample(), '-d', directory]);

  assert.equal(statSync(path.join(directory, 'shop/bin/run')).mode & 0o777, 0o755);
  assert.equal(readlinkSync(path.join(directory, 'shop/run')), 'bin/run');
});

const packLargeFile = () => saveZip(zipSync({ 'a.bin': new Uint8Array(20_000_000) }));

/** Chromium ends a busy worker by force 2 s after it was told to stop. */
async function assertEngineSurvivesTermination() {
  assert.deepEqual(await createProject().runPhp('sleep(3);'), { exitCode: 0, stdout: '', stderr: '' });
}

test('Cancel in the middle of a large entry does not crash the engine', async (context) => {
  const { projectImporter } = getApp().services;
  context.mock.method(getApp().device.files, 'appendFile', async () => projectImporter.cancelImport());

  await importZip(getApp(), packLargeFile());

  await assertEngineSurvivesTermination();
});

test('Cancel during an export does not crash the engine', async () => {
  const { project } = await importZip(getApp(), packLargeFile());
  const cancellation = new Cancellation();
  const request = { project, options: DEFAULT_EXPORT_OPTIONS, cancellation, onProgress: cancellation.cancel };

  await assert.rejects(exportProject(getApp().services, request), { name: 'CancelledError' });

  await assertEngineSurvivesTermination();
});
