import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { decodeText } from '../../src/lib/encoding/base64';
import type { Spawn } from '../../src/lib/engine/spawn';
import { PromptService } from '../../src/lib/feedback/prompt-service';
import { SessionService } from '../../src/lib/sessions/session-service';
import { TerminalService } from '../../src/lib/terminal/terminal-service';
import { createFakeSpawn } from '../fakes/fake-spawn';
import { createStoredProject } from './storage-fixture';
import type { FileMap } from './temporary-files';
import { waitUntil } from './wait-until';

/** A project's terminal on `spawn`, operated as its input line is. */
export async function createTerminal(spawn: Spawn, files: FileMap = {}) {
  const { database, project, volume } = await createStoredProject(files);
  const sessions = new SessionService(database, randomUUID, assert.ifError);
  const prompts = new PromptService();
  const terminal = new TerminalService(project, {
    database,
    sessions,
    prompts,
    device: { createUuid: randomUUID },
    engine: { createSpawn: () => spawn },
    files: { openVolume: async () => volume },
    toasts: { showError: assert.ifError },
  });

  const enterLine = (line: string) => {
    terminal.selectedTab.inputLine.changeText(line);
    return terminal.selectedTab.inputLine.submitLine();
  };
  /** Returns the rows on the screen once the prompt is back. */
  const waitForPrompt = async () => {
    await waitUntil(() => !terminal.selectedTab.tab.isRunning);
    return terminal.selectedTab.tab.buffer.getText().split('\n');
  };
  return {
    database,
    sessions,
    prompts,
    terminal,
    enterLine,
    waitForPrompt,
    runLine: (line: string) => enterLine(line).then(waitForPrompt),
    waitForRow: (row: string) =>
      waitUntil(() => terminal.selectedTab.tab.buffer.getText().split('\n').includes(row)),
  };
}

/** A terminal without an engine, in which `cat` runs until it is stopped and every other command exits at once. */
export async function createScriptedTerminal(files: FileMap = {}) {
  const receivedInput: string[] = [];
  const { spawn } = createFakeSpawn((command) => ({ isEndless: command.at(-1).startsWith('cat') }));
  const recordingSpawn: Spawn = (...parameters) => ({
    ...spawn(...parameters),
    writeStdin: async (data) => void receivedInput.push(decodeText(data)),
    closeStdin: () => void receivedInput.push('<end>'),
  });
  return { ...(await createTerminal(recordingSpawn, files)), receivedInput };
}
