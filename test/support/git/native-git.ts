import { spawnSync } from 'node:child_process';
import { chmodSync, mkdirSync, rmSync, symlinkSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { createTemporaryDirectory } from '../temporary-files';

/** Null removes the file or directory. */
export type FileEdit = string | Buffer | { linkTarget: string } | { executableContent: string } | null;
export type FileEdits = Record<string, FileEdit>;

export const TEST_AUTHOR = { name: 'Test Author', email: 'author@example.com' };

const NATIVE_ENVIRONMENT = {
  NODE_ENV: process.env.NODE_ENV,
  PATH: process.env.PATH,
  GIT_CONFIG_GLOBAL: '/dev/null',
  GIT_CONFIG_NOSYSTEM: '1',
};
const NATIVE_SETTINGS = [
  `user.name=${TEST_AUTHOR.name}`,
  `user.email=${TEST_AUTHOR.email}`,
  'init.defaultBranch=main',
  'gc.auto=0',
  'pull.rebase=false',
  // Howdah does not infer that a directory was renamed.
  'merge.directoryRenames=false',
].flatMap((setting) => ['-c', setting]);

/** A command is its arguments, or one text that splits into them at spaces. */
export function toArguments(command: string | string[]) {
  return typeof command === 'string' ? command.split(' ') : command;
}

export function tryNativeGit(directory: string, command: string | string[], input?: string | Buffer) {
  const options = { cwd: directory, env: NATIVE_ENVIRONMENT, encoding: 'utf8', input } as const;
  const { status, stdout, stderr } = spawnSync('git', [...NATIVE_SETTINGS, ...toArguments(command)], options);
  return { exitCode: status, stdout, stderr };
}

export function runNativeGit(directory: string, command: string | string[], input?: string | Buffer) {
  const { exitCode, stdout, stderr } = tryNativeGit(directory, command, input);
  if (exitCode !== 0) throw new Error(`git ${command} failed: ${stdout}${stderr}`);
  return stdout.trimEnd();
}

export function editFiles(directory: string, edits: FileEdits) {
  for (const [relativePath, edit] of Object.entries(edits)) {
    const filePath = path.join(directory, relativePath);
    rmSync(filePath, { recursive: true, force: true });
    if (edit === null) continue;
    mkdirSync(path.dirname(filePath), { recursive: true });
    if (typeof edit === 'string' || Buffer.isBuffer(edit)) {
      writeFileSync(filePath, edit);
    } else if ('linkTarget' in edit) {
      symlinkSync(edit.linkTarget, filePath);
    } else {
      writeFileSync(filePath, edit.executableContent);
      chmodSync(filePath, 0o755);
    }
  }
}

/** A work tree that native git manages. `files` are its first commit. */
export function createNativeRepository(files: FileEdits) {
  const directory = createTemporaryDirectory();
  const runGit = (command: string | string[], input?: string | Buffer) =>
    runNativeGit(directory, command, input);
  const commitFiles = (edits: FileEdits, message = 'Change files') => {
    editFiles(directory, edits);
    runGit('add --all');
    runGit(['commit', '--allow-empty', '--message', message]);
  };
  /** Creates the branch from main when it is new, and returns to main. */
  const commitOnBranch = (branch: string, edits: FileEdits, message?: string) => {
    runGit(runGit(['branch', '--list', branch]) ? `switch ${branch}` : `switch --create ${branch}`);
    commitFiles(edits, message);
    runGit('switch main');
  };
  runGit('init');
  commitFiles(files, 'Start the project');
  return { directory, runGit, commitFiles, commitOnBranch };
}

/** Returns numbered lines that start with `name`. `replacements` gives other text for some line numbers. */
export function createLines(name: string, replacements: Record<number, string> = {}, lineBreak = '\n') {
  return Array.from(
    { length: 20 },
    (_, index) => (replacements[index + 1] ?? `${name} line ${index + 1}`) + lineBreak,
  ).join('');
}
