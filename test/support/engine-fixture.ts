import { readFileSync } from 'node:fs';
import path from 'node:path';
import { after, afterEach, before } from 'node:test';
import { type HeadlessApp, startHeadlessApp } from '../../dev/headless/headless-app';
import { collectOutput } from '../../src/lib/engine/collect-output';
import type { SpawnedProcess, SpawnOptions } from '../../src/lib/engine/spawn';
import type { RuntimeSources } from '../../src/lib/runtimes/runtime-sources';
import type { GatewayRequest } from '../../src/protocol/gateway';
import { createTemporaryDirectory, type FileMap } from './temporary-files';
import { waitUntil } from './wait-until';

interface RunOptions extends SpawnOptions {
  cwd?: string;
  env?: Record<string, string>;
}

/** Starts the real engine for the tests of one file, in the browser that HOWDAH_BROWSER names. */
export function setUpEngine(runtimeSources?: RuntimeSources) {
  let app: HeadlessApp;
  const startedProcesses: SpawnedProcess[] = [];
  /** The gateway requests of the current test, in order of arrival. */
  const gatewayCalls: { request: GatewayRequest; responseByteCount?: number }[] = [];

  before(async () => {
    app = await startHeadlessApp(
      process.env.HOWDAH_BROWSER === 'webkit' ? 'webkit' : 'chromium',
      runtimeSources,
    );
    const { gateway } = app.services;
    const registerClient = gateway.registerClient.bind(gateway);
    gateway.registerClient = (handleRequest) =>
      registerClient(async (request) => {
        const call: (typeof gatewayCalls)[number] = { request };
        gatewayCalls.push(call);
        const response = await handleRequest(request);
        call.responseByteCount = Buffer.byteLength(response, 'base64');
        return response;
      });
  });
  afterEach(async () => {
    for (const startedProcess of startedProcesses) startedProcess.kill();
    await Promise.all(startedProcesses.splice(0).map(({ result }) => result));
    gatewayCalls.length = 0;
  });
  after(() => app.close());

  /** `fixedRuntimeVersion` is the bundled version or one of `runtimeSources.extraVersions`. */
  function createProject(files: FileMap = {}, fixedRuntimeVersion?: string) {
    const directory = createTemporaryDirectory(files);
    const target = { ...app.linkProject(directory), fixedRuntimeVersion };
    const spawn = app.services.engine.createSpawn(target);
    const spawnCommand = (command: string[], { cwd = '/project', env = {}, ...options }: RunOptions = {}) => {
      const spawnedProcess = spawn(command, cwd, env, options);
      startedProcesses.push(spawnedProcess);
      return spawnedProcess;
    };
    const runCommand = (command: string[], options?: RunOptions) =>
      collectOutput(spawnCommand(command, options));
    const startCommand = (command: string[], options?: RunOptions) =>
      watchOutput(spawnCommand(command, options));

    return {
      directory,
      target,
      spawn,
      runCommand,
      startCommand,
      runPhp: (code: string, options?: RunOptions) => runCommand(['php', '-r', code], options),
      startPhp: (code: string, options?: RunOptions) => startCommand(['php', '-r', code], options),
      readFile: (filePath: string) => readFileSync(path.join(directory, filePath), 'utf8'),
      /** Writes through the file service, as the editor does. */
      saveFile: async (filePath: string, content: string) => {
        const volume = await app.services.files.openVolume(target.rootPath);
        const data = Buffer.from(content).toString('base64');
        await volume.applyOperation({ type: 'replaceFile', path: `/project/${filePath}`, data }, 'test');
      },
    };
  }

  return { createProject, gatewayCalls, getApp: () => app };
}

function watchOutput(spawnedProcess: SpawnedProcess) {
  const chunks: Buffer[] = [];
  const getOutput = () => Buffer.concat(chunks).toString();
  const readOutput = async () => {
    for await (const { data } of spawnedProcess.output) chunks.push(Buffer.from(data, 'base64'));
    return { ...(await spawnedProcess.result), output: getOutput() };
  };
  return {
    ...spawnedProcess,
    /** The result, with both output streams as one text. */
    completion: readOutput(),
    getOutput,
    waitForOutput: (text: string) => waitUntil(() => getOutput().includes(text)),
    writeText: (text: string) => spawnedProcess.writeStdin(Buffer.from(text).toString('base64')),
  };
}
