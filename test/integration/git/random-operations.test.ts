// Seeded sequences of operations, each of which must do the same here as in native git.
import { after, before, test } from 'node:test';
import fc from 'fast-check';
import { type GitComparison, startComparison } from '../../support/git/git-comparison';
import { type OriginServer, startOriginServer } from '../../support/git/git-origins';
import { createInProcessSandbox } from '../../support/git/git-sandboxes';
import { createLines } from '../../support/git/native-git';

const SEED = Number(process.env.HOWDAH_GIT_SEED ?? 1);
const SEQUENCE_COUNT = Number(process.env.HOWDAH_GIT_SEQUENCE_COUNT ?? 20);
const STEP_COUNT = 40;
const PATHS = ['a.txt', 'b.txt', 'src/c.txt', 'src/deep/d.txt', 'e.txt'];

let server: OriginServer;
before(async () => (server = await startOriginServer()));
after(() => server.close());

const path = fc.constantFrom(...PATHS);
const branch = fc.constantFrom('main', 'left', 'right');
const createCommand = (name: string, operand = fc.constant('')) =>
  operand.map((text) => ({ command: `${name} ${text}`.trim() }));
const step = fc.oneof(
  {
    weight: 7,
    arbitrary: fc.record({
      editedPath: path,
      lineIndex: fc.nat(19),
      isExecutable: fc.constantFrom(false, false, false, true),
    }),
  },
  { weight: 3, arbitrary: createCommand('commit -am MESSAGE') },
  { weight: 3, arbitrary: createCommand('switch', branch) },
  {
    weight: 3,
    arbitrary: createCommand(
      'merge',
      fc.oneof(branch, fc.constantFrom('origin/main', 'origin/left', 'origin/right')),
    ),
  },
  fc.record({ removedPath: path }),
  ...['add', 'restore', 'restore --staged', 'rm'].map((name) => createCommand(name, path)),
  ...['add --all', 'commit -m MESSAGE', 'stash -m MESSAGE', 'stash pop', 'pull --ff-only'].map((name) =>
    createCommand(name),
  ),
);

async function runCommand(both: GitComparison, command: string, stepIndex: number) {
  // Howdah refuses to stash during a merge, where Git would abandon the merge.
  if (command.startsWith('stash') && (await both.reference.runGit('rev-parse MERGE_HEAD')).exitCode === 0)
    return;
  // The message keeps two commits of the same content apart, whether or not they fall in the same second.
  await both.tryGit(command.replace('MESSAGE', `step${stepIndex}`));
}

async function runStep(
  both: GitComparison,
  { command, editedPath, removedPath, lineIndex, isExecutable },
  stepIndex: number,
) {
  if (removedPath) return both.editFiles({ [removedPath]: null });
  if (command) return runCommand(both, command, stepIndex);
  const text =
    (await both.reference.readWorkTree())[editedPath]?.replace(/^\w+: |^[<=>]{7,}\n/gm, '') ??
    createLines(editedPath);
  const lines = [...new Set(text.trimEnd().split('\n'))].toSpliced(lineIndex, 1, `step ${stepIndex}`);
  const content = `${lines.join('\n')}\n`;
  return both.editFiles({ [editedPath]: isExecutable ? { executableContent: content } : content });
}

const sequences = fc.sample(fc.array(step, { minLength: STEP_COUNT, maxLength: STEP_COUNT }), {
  seed: SEED,
  numRuns: SEQUENCE_COUNT,
  unbiased: true,
});
for (const [sequenceIndex, steps] of sequences.entries()) {
  test(`sequence ${sequenceIndex} of seed ${SEED} ends as in native git`, async () => {
    const origin = server.createOrigin(
      Object.fromEntries(PATHS.slice(0, -1).map((filePath) => [filePath, createLines(filePath)])),
    );
    origin.commitOnBranch('left', { 'a.txt': createLines('a.txt', { 3: 'left' }) });
    origin.commitOnBranch('right', { 'b.txt': null, 'e.txt': createLines('b.txt', { 9: 'right' }) });
    origin.pushBranches();
    const both = await startComparison(createInProcessSandbox(), origin);
    origin.pushFiles({ 'src/c.txt': createLines('src/c.txt', { 15: 'upstream' }) });

    for (const [stepIndex, nextStep] of steps.entries()) await runStep(both, nextStep, stepIndex);
    await both.assertSameStatusAndIntegrity();
  });
}
