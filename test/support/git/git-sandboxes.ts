// A sandbox is a directory with one implementation of Git.
import assert from 'node:assert/strict';
import { existsSync, lstatSync, readdirSync, readFileSync, readlinkSync } from 'node:fs';
import path from 'node:path';
import type { Volume } from '../../../src/lib/files/volume';
import type { setUpEngine } from '../engine-fixture';
import { createTemporaryDirectory } from '../temporary-files';
import { runInProcessGit } from './in-process-git';
import {
  editFiles,
  type FileEdits,
  runNativeGit,
  TEST_AUTHOR,
  toArguments,
  tryNativeGit,
} from './native-git';

/** Leaves out the labels of conflict markers: after a pull, Git names a commit id where Howdah names the branch. */
function describeFile(mode: number, content: Buffer) {
  const text = content.toString('latin1').replace(/^([<>]{7,}) .*/gm, '$1');
  return `${mode & 0o100 ? 'executable' : 'file'}: ${text}`;
}

function readDirectory(directory: string, prefix = ''): [string, string][] {
  const names = readdirSync(directory).filter((name) => name !== '.git');
  return names.flatMap((name) => {
    const filePath = path.join(directory, name);
    const stats = lstatSync(filePath);
    if (stats.isDirectory()) return readDirectory(filePath, `${prefix}${name}/`);
    return [
      [
        prefix + name,
        stats.isSymbolicLink()
          ? `link: ${readlinkSync(filePath)}`
          : describeFile(stats.mode, readFileSync(filePath)),
      ],
    ];
  });
}

export function createNativeSandbox(directory = createTemporaryDirectory()) {
  return {
    directory,
    runGit: async (command: string | string[]) => tryNativeGit(directory, command),
    editFiles: async (edits: FileEdits) => editFiles(directory, edits),
    readWorkTree: async () => Object.fromEntries(readDirectory(directory)),
  };
}

export type Sandbox = ReturnType<typeof createNativeSandbox>;

export function createInProcessSandbox(directory = createTemporaryDirectory()): Sandbox {
  return { ...createNativeSandbox(directory), runGit: (command) => runInProcessGit(directory, command) };
}

/** Its `runGit` resolves to the output, and fails the test when the command fails. */
export async function cloneInProcess(url: string, ...options: string[]) {
  const directory = createTemporaryDirectory();
  const runGit = async (command: string | string[]) => {
    const { exitCode, stdout, stderr } = await runInProcessGit(directory, command);
    assert.equal(exitCode, 0, `git ${command} failed: ${stderr}`);
    return stdout;
  };
  const commitFiles = async (edits: FileEdits) => {
    editFiles(directory, edits);
    await runGit('add --all');
    await runGit('commit -m change');
  };
  await runGit(['clone', ...options, url, '.']);
  return { directory, runGit, commitFiles };
}

/** Its modes and symlinks exist only in the volume, so it reads and writes through that. */
export async function createEngineSandbox(engine: ReturnType<typeof setUpEngine>) {
  const project = engine.createProject();
  const { files, gitHost } = engine.getApp().services;
  const volume = await files.openVolume(project.target.rootPath);
  await gitHost.author.saveAuthor(TEST_AUTHOR);
  return {
    ...project,
    volume,
    runGit: (command: string | string[]) => project.runCommand(['git', ...toArguments(command)]),
    editFiles: (edits: FileEdits) => editVolume(volume, edits),
    readWorkTree: async () => Object.fromEntries(await readVolume(volume)),
  };
}

export async function editVolume(volume: Volume, edits: FileEdits) {
  for (const [relativePath, edit] of Object.entries(edits)) {
    const applyOperation = (operation) =>
      volume.applyOperation({ path: `/project/${relativePath}`, ...operation }, 'test');
    await applyOperation({ type: 'remove', isRecursive: true });
    if (edit === null) continue;
    await applyOperation({ type: 'createDirectory', path: path.dirname(`/project/${relativePath}`) });
    if (edit.linkTarget) await applyOperation({ type: 'createSymlink', linkTarget: edit.linkTarget });
    else
      await applyOperation({
        type: 'replaceFile',
        data: Buffer.from(edit.executableContent ?? edit).toString('base64'),
      });
    if (edit.executableContent) await applyOperation({ type: 'setMetadata', mode: 0o755 });
  }
}

async function readVolume(volume: Volume, directory = '/project') {
  const files: [string, string][] = [];
  for (const [name, { type, mode, linkTarget }] of (await volume.listDirectory(directory)).entries) {
    const filePath = `${directory}/${name}`;
    const relativePath = path.relative('/project', filePath);
    if (type === 'symlink') files.push([relativePath, `link: ${linkTarget}`]);
    else if (type === 'file')
      files.push([
        relativePath,
        describeFile(mode, Buffer.from(await volume.readFile(filePath, Infinity), 'base64')),
      ]);
    else if (name !== '.git') files.push(...(await readVolume(volume, filePath)));
  }
  return files;
}

/** Native git reads the repository. Commits are compared by their trees, because their ids depend on the time. */
export async function readSandboxState({ directory, readWorkTree }: Sandbox) {
  const revisions = ['HEAD', 'HEAD^', 'HEAD^2', 'HEAD~2', 'MERGE_HEAD', 'stash', 'stash^2', 'stash^3'];
  const stashLogPath = path.join(directory, '.git/logs/refs/stash');
  return {
    workTree: await readWorkTree(),
    index: runNativeGit(directory, 'ls-files --stage').split('\n'),
    branch: /^ref: (.*)/.exec(readFileSync(path.join(directory, '.git/HEAD'), 'utf8'))?.[1],
    trees: runNativeGit(
      directory,
      'cat-file --batch-check',
      revisions.map((revision) => `${revision}^{tree}\n`).join(''),
    ).split('\n'),
    stashCount: existsSync(stashLogPath) ? readFileSync(stashLogPath, 'utf8').split('\n').length - 1 : 0,
  };
}
