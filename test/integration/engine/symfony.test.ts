import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createStore } from 'zustand/vanilla';
import { DEFAULT_TERMINAL_MODE } from '../../../src/protocol/engine';
import { copyCachedProject, runNativeComposer } from '../../support/composer-projects';
import { setUpEngine } from '../../support/engine-fixture';
import { waitUntil } from '../../support/wait-until';

const { createProject } = setUpEngine();
const terminalSize = { columnCount: 47, rowCount: 19 };

function startSymfony(code, options?) {
  const project = createProject();
  copyCachedProject('symfony-process-console', project.directory, (directory) =>
    runNativeComposer(directory, ['require', 'symfony/process:^7', 'symfony/console:^7']),
  );
  return project.startPhp(
    String.raw`namespace Symfony\Component; require 'vendor/autoload.php'; ${code}`,
    options,
  );
}

test('Process passes input, both outputs and the exit code', async () => {
  const script = startSymfony(String.raw`
    $process = Process\Process::fromShellCommandline('wc -c; echo oops >&2; exit 3', input: str_repeat('x', 300000));
    echo json_encode([$process->run(), $process->getOutput(), $process->getErrorOutput()]);`);

  assert.equal((await script.completion).output, String.raw`[3,"300000\n","oops\n"]`);
});

test('Process ends a child that exceeds its timeout', async () => {
  const script = startSymfony(String.raw`
    $process = new Process\Process([(new Process\PhpExecutableFinder)->find(), '-r', 'sleep(600);'], timeout: 0.2);
    try { $process->run(); } catch (Process\Exception\ProcessTimedOutException) { echo $process->getTermSignal(); }`);

  assert.equal((await script.completion).output, '15');
});

test('Process gives a child the terminal in TTY mode', async () => {
  const script = startSymfony(
    String.raw`(new Process\Process(['php', '-r', 'echo (int) stream_isatty(STDIN);']))->setTty(true)->mustRun();`,
    { terminalSize },
  );

  assert.equal((await script.completion).output, '1');
});

test('Console reads the size of the terminal', async () => {
  const script = startSymfony(
    String.raw`$terminal = new Console\Terminal; echo $terminal->getWidth(), 'x', $terminal->getHeight();`,
    { terminalSize },
  );

  assert.equal((await script.completion).output, '47x19');
});

test('Console turns the echo off for a hidden question, and on again', async () => {
  const terminalMode = createStore(() => DEFAULT_TERMINAL_MODE);
  const script = startSymfony(
    String.raw`echo '=', (new Console\Style\SymfonyStyle(new Console\Input\ArrayInput([]), new Console\Output\ConsoleOutput))->askHidden('Token');`,
    { terminalSize, terminalMode },
  );
  await waitUntil(() => !terminalMode.getState().isEchoEnabled);

  await script.writeText('secret\n');

  assert.match((await script.completion).output, /secret$/);
  assert.equal(terminalMode.getState().isEchoEnabled, true);
});
