import assert from 'node:assert/strict';
import type { Origin } from './git-origins';
import { createNativeSandbox, readSandboxState, type Sandbox } from './git-sandboxes';
import { type FileEdits, tryNativeGit } from './native-git';

/** Clones `origin` in `subject` and with native git, and returns steps that act on both clones and compare them. */
export async function startComparison(subject: Sandbox, origin: Origin) {
  const reference = createNativeSandbox();
  const steps: string[] = [];
  const assertSame = (actual, expected) => {
    try {
      assert.deepEqual(actual, expected);
    } catch (error) {
      assert.fail(`${steps.join('; ')}\n${error.message}`);
    }
  };
  const assertSameState = async () =>
    assertSame(await readSandboxState(subject), await readSandboxState(reference));

  /** Resolves to whether the command succeeded, which must be so in both clones or in neither. */
  async function tryGit(command: string) {
    const actual = await subject.runGit(command);
    const expected = await reference.runGit(command);
    steps.push(command);
    const outputs = `Howdah: ${actual.stdout}${actual.stderr}\nNative: ${expected.stdout}${expected.stderr}`;
    assert.equal(actual.exitCode === 0, expected.exitCode === 0, `${steps.join('; ')}\n${outputs}`);
    await assertSameState();
    return actual.exitCode === 0;
  }

  async function editFiles(edits: FileEdits) {
    steps.push(
      ...Object.entries(edits).map(([path, edit]) => `(${edit === null ? 'remove' : 'write'} ${path})`),
    );
    await subject.editFiles(edits);
    await reference.editFiles(edits);
  }

  async function assertSameStatusAndIntegrity() {
    const readStatus = async (sandbox: Sandbox) => ({
      status: (await sandbox.runGit('status --porcelain -uall')).stdout,
    });
    assertSame(await readStatus(subject), await readStatus(reference));
    assert.deepEqual(tryNativeGit(subject.directory, 'fsck --strict --no-dangling'), {
      exitCode: 0,
      stdout: '',
      stderr: '',
    });
  }

  assert.equal((await subject.runGit(['clone', origin.url, '.'])).stderr, '');
  await reference.runGit(['clone', origin.bareDirectory, '.']);
  await assertSameState();
  return {
    origin,
    reference,
    tryGit,
    editFiles,
    assertSameStatusAndIntegrity,
    runGit: async (command: string) => assert.equal(await tryGit(command), true, `${command} should succeed`),
    failGit: async (command: string) => assert.equal(await tryGit(command), false, `${command} should fail`),
  };
}

export type GitComparison = Awaited<ReturnType<typeof startComparison>>;
