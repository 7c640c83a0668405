// Each step runs on the engine and in native git. After it, the work tree, the index and HEAD must be the same.
import { after, before, describe, test } from 'node:test';
import { setUpEngine } from '../../support/engine-fixture';
import { type GitComparison, startComparison } from '../../support/git/git-comparison';
import { type Origin, type OriginServer, startOriginServer } from '../../support/git/git-origins';
import { createEngineSandbox } from '../../support/git/git-sandboxes';
import { createLines, type FileEdits } from '../../support/git/native-git';

const engine = setUpEngine();
let server: OriginServer;
before(async () => (server = await startOriginServer()));
after(() => server.close());

const editA = (replacements) => createLines('a', replacements);
const editB = (replacements) => createLines('b', replacements);
const encodeLatin1 = (replacements) => Buffer.from(createLines('café', replacements), 'latin1');
const createCrlf = (replacements) => createLines('dos', replacements, '\r\n');
const createBinary = (lastByte) => Buffer.from([0x89, 0, 0xff, 0x0d, 0x0a, lastByte]);

const BASE_FILES = {
  'a.txt': editA(),
  'src/b.txt': editB(),
  'latin1.txt': encodeLatin1(),
  'crlf.txt': createCrlf(),
  'image.bin': createBinary(0),
  link: { linkTarget: 'a.txt' },
};

function compare(
  name: string,
  prepareOrigin: (origin: Origin) => void,
  runSteps: (both: GitComparison) => Promise<void>,
) {
  test(name, async () => {
    const origin = server.createOrigin(BASE_FILES);
    prepareOrigin(origin);
    origin.pushBranches();
    const both = await startComparison(await createEngineSandbox(engine), origin);
    await runSteps(both);
    await both.assertSameStatusAndIntegrity();
  });
}

describe('uncommitted work', () => {
  const incomingEdits = { 'a.txt': editA({ 2: 'theirs' }), 'docs/new.txt': 'theirs\n' };
  const cases: [name: string, edits: FileEdits, isStaged: boolean, isCarried: boolean][] = [
    ['an unstaged edit of another file', { 'src/b.txt': editB({ 1: 'mine' }) }, false, true],
    [
      'staged changes of other files',
      { 'src/b.txt': editB({ 1: 'mine' }), 'mine.txt': 'mine\n', 'crlf.txt': null },
      true,
      true,
    ],
    ['an untracked file beside an incoming one', { 'docs/mine.txt': 'mine\n' }, false, true],
    ['an unstaged edit of an incoming file', { 'a.txt': editA({ 19: 'mine' }) }, false, false],
    ['a staged edit of an incoming file', { 'a.txt': editA({ 19: 'mine' }) }, true, false],
    ['an untracked file at an incoming path', { 'docs/new.txt': 'mine\n' }, false, false],
    ['an untracked file at an incoming directory', { docs: 'mine\n' }, false, false],
  ];
  for (const command of ['pull', 'switch topic']) {
    for (const [name, edits, isStaged, isCarried] of cases) {
      compare(
        `${command} ${isCarried ? 'carries' : 'refuses to overwrite'} ${name}`,
        (origin) => origin.commitOnBranch('topic', incomingEdits),
        async (both) => {
          both.origin.pushFiles(incomingEdits);
          await both.editFiles(edits);
          if (isStaged) await both.runGit('add --all');
          await (isCarried ? both.runGit(command) : both.failGit(command));
        },
      );
    }
  }

  compare(
    'an aborted pull restores the state before it, with unstaged and untracked work',
    () => {},
    async (both) => {
      both.origin.pushFiles(incomingEdits);
      await both.editFiles({ 'a.txt': editA({ 2: 'ours' }) });
      await both.runGit('commit -am ours');
      await both.editFiles({ 'src/b.txt': editB({ 1: 'mine' }), 'mine.txt': 'mine\n' });
      await both.failGit('pull');
      await both.runGit('merge --abort');
    },
  );

  compare(
    'a conflicted pull can be committed only after its files are staged',
    () => {},
    async (both) => {
      both.origin.pushFiles(incomingEdits);
      await both.editFiles({ 'a.txt': editA({ 2: 'ours' }) });
      await both.runGit('commit -am ours');
      await both.failGit('pull');
      await both.failGit('commit -m merged');
      await both.editFiles({ 'a.txt': editA({ 2: 'both' }) });
      await both.runGit('add a.txt');
      await both.runGit('commit -m merged');
    },
  );

  compare(
    'a stash holds staged, unstaged and untracked work across a pull',
    () => {},
    async (both) => {
      both.origin.pushFiles(incomingEdits);
      await both.editFiles({
        'staged.txt': 'staged\n',
        'a.txt': editA({ 19: 'mine' }),
        'mine.txt': 'mine\n',
      });
      await both.runGit('add staged.txt');
      await both.runGit('stash --include-untracked');
      await both.runGit('pull');
      await both.runGit('stash pop');
    },
  );

  compare(
    'an immediate edit that keeps the size is committed',
    () => {},
    async (both) => {
      for (const text of ['b line 1', 'c line 1', 'd line 1']) {
        await both.editFiles({ 'a.txt': editA({ 1: text }) });
        await both.runGit('commit -am edit');
      }
    },
  );
});

describe('merge', () => {
  const renameA = (path, replacements?) => ({ 'a.txt': null, [path]: editA(replacements) });
  const cases: [name: string, ours: FileEdits, theirs: FileEdits, isClean: boolean][] = [
    ['separate lines', { 'a.txt': editA({ 2: 'ours' }) }, { 'a.txt': editA({ 18: 'theirs' }) }, true],
    [
      'the same lines',
      { 'a.txt': editA({ 2: 'o', 5: 'o', 15: 'o' }) },
      { 'a.txt': editA({ 2: 't', 5: 't', 16: 't' }) },
      false,
    ],
    [
      'add/add of the same content',
      { 'new.txt': 'same\n', 'ours.txt': 'o\n' },
      { 'new.txt': 'same\n' },
      true,
    ],
    ['add/add', { 'new.txt': 'shared\nours' }, { 'new.txt': 'shared\ntheirs' }, false],
    [
      'modify/delete',
      { 'a.txt': editA({ 2: 'ours' }), 'src/b.txt': null },
      { 'a.txt': null, 'src/b.txt': editB({ 2: 't' }) },
      false,
    ],
    ['rename/modify', renameA('moved/a.txt', { 2: 'ours' }), { 'a.txt': editA({ 18: 'theirs' }) }, true],
    [
      'modify/rename of the same line',
      { 'a.txt': editA({ 2: 'ours' }) },
      renameA('c.txt', { 2: 'theirs' }),
      false,
    ],
    ['rename/delete', renameA('c.txt'), { 'a.txt': null }, false],
    ['rename/rename', renameA('c.txt'), renameA('d.txt', { 3: 'theirs' }), false],
    ['rename/add', renameA('c.txt'), { 'a.txt': editA({ 2: 'theirs' }), 'c.txt': 'other\n' }, false],
    ['file/directory', { item: 'file\n' }, { 'item/inner.txt': 'inner\n' }, false],
    ['directory/file', { 'item/inner.txt': 'inner\n' }, { item: 'file\n' }, false],
    [
      'an edited file and the directory that replaces it',
      { 'a.txt': editA({ 2: 'ours' }) },
      { 'a.txt': null, 'a.txt/x': 'x\n' },
      false,
    ],
    ['binary files', { 'image.bin': createBinary(1) }, { 'image.bin': createBinary(2) }, false],
    [
      'Latin-1 files',
      { 'latin1.txt': encodeLatin1({ 2: 'über' }) },
      { 'latin1.txt': encodeLatin1({ 18: 'señor' }) },
      true,
    ],
    [
      'CRLF files',
      { 'crlf.txt': createCrlf({ 2: 'ours', 10: 'o' }) },
      { 'crlf.txt': createCrlf({ 10: 't', 18: 'theirs' }) },
      false,
    ],
    [
      'an executable bit and an edit',
      { 'a.txt': editA({ 2: 'ours' }) },
      { 'a.txt': { executableContent: editA() } },
      true,
    ],
    [
      'a changed and a new symlink',
      { 'ours.txt': 'o\n' },
      { link: { linkTarget: 'src' }, 'crlf.txt': { linkTarget: 'missing' } },
      true,
    ],
    [
      'two targets of one symlink',
      { link: { linkTarget: 'crlf.txt' } },
      { link: { linkTarget: 'src/b.txt' } },
      false,
    ],
  ];
  for (const [name, ours, theirs, isClean] of cases) {
    const prepareOrigin = (origin: Origin) => {
      origin.commitOnBranch('topic', theirs);
      origin.commitFiles(ours);
    };
    compare(
      `of ${name} ${isClean ? 'is clean' : 'conflicts, and can be aborted'}`,
      prepareOrigin,
      async (both) => {
        if (isClean) return both.runGit('merge origin/topic');
        await both.failGit('merge origin/topic');
        await both.assertSameStatusAndIntegrity();
        await both.runGit('merge --abort');
      },
    );
  }

  const prepareCrissCross = (origin: Origin) => {
    origin.commitOnBranch('topic', { 'a.txt': editA({ 18: 'theirs' }) });
    origin.commitFiles({ 'a.txt': editA({ 2: 'ours' }) });
    for (const command of ['merge topic', 'switch topic', 'merge main^', 'switch main'])
      origin.runGit(command);
    origin.commitOnBranch('topic', { 'a.txt': editA({ 2: 'ours', 18: 'theirs again' }) });
    origin.commitFiles({ 'a.txt': editA({ 2: 'ours again', 18: 'theirs' }) });
  };
  compare('after a criss-cross is clean, where either base alone would conflict', prepareCrissCross, (both) =>
    both.runGit('merge origin/topic'),
  );
});

describe('the work tree', () => {
  const attributes = '* text=auto\n*.bat text eol=crlf\n*.raw -text\n/src/*.txt eol=crlf\n';
  const addAttributes = (origin: Origin) =>
    origin.commitOnBranch('topic', { '.gitattributes': attributes, 'run.bat': 'one\ntwo\n' });
  compare('follows text and eol attributes in both directions', addAttributes, async (both) => {
    await both.runGit('switch topic');
    await both.editFiles({
      'run.bat': 'one\r\nthree\r\n',
      'new.txt': 'one\r\n',
      'data.raw': 'one\r\n',
      'crlf.txt': createCrlf({ 1: 'edited' }),
      'image.bin': createBinary(1),
    });
    await both.runGit('add --all');
  });

  compare(
    'stages executable bits, symlinks and a file that became a directory',
    () => {},
    async (both) => {
      await both.editFiles({
        'a.txt': { executableContent: editA() },
        'new link': { linkTarget: 'src' },
        link: 'now a file\n',
        'crlf.txt': null,
        'crlf.txt/é.txt': 'x\n',
      });
      await both.runGit('add .');
      await both.runGit('commit -m modes');
      await both.runGit('switch --detach HEAD^');
    },
  );

  compare(
    'leaves out what nested ignore files exclude',
    () => {},
    async (both) => {
      const paths = [
        'a.log',
        'keep.log',
        'cache/x',
        'src/cache/x',
        'src/x.tmp',
        'src/deep/x.tmp',
        'src/only',
        'src/deep/only',
        'vendor/a/b',
      ];
      await both.editFiles({
        ...Object.fromEntries(paths.map((path) => [path, `${path}\n`])),
        '.gitignore': '*.log\n!keep.log\ncache/\n/vendor\n',
        'src/.gitignore': '*.tmp\n/only\n!cache/\n',
      });
      await both.runGit('add --all');
    },
  );
});
