// The hidden engine page. It starts and ends workers, and relays their operations to the app.
import { BUNDLED_RUNTIME_VERSION } from '../../../src/protocol/assets';
import type { EngineCommand, EngineMessage, Operation } from '../../../src/protocol/engine';
import { createDefaultConfiguration } from '../../../src/protocol/runtimes';
import { listenToApp, postToApp } from '../../bridge/app-bridge';
import { encodeBase64 } from '../../bridge/encode-base64';
import type { WorkerOperation } from '../process/worker-messages';
import { RuntimeCache } from '../runtimes/runtime-cache';
import { WorkerPool } from './worker-pool';

const sendMessage: (message: EngineMessage) => void = postToApp;

function encodeOperation(operation: WorkerOperation): Operation {
  return 'data' in operation ? { ...operation, data: encodeBase64(operation.data) } : operation;
}

async function startEngine(): Promise<void> {
  const runtimes = new RuntimeCache();
  const defaultConfiguration = createDefaultConfiguration(BUNDLED_RUNTIME_VERSION);
  await runtimes.loadRuntime(defaultConfiguration);
  const pool = new WorkerPool(runtimes, (processId, operations) => {
    sendMessage({ type: 'operations', processId, operations: operations.map(encodeOperation) });
  });
  listenToApp((command: EngineCommand) => {
    switch (command.type) {
      case 'start':
        return pool.startProcess(command.description);
      case 'message':
        return pool.sendMessage(command.processId, command.message);
      case 'terminate':
        return pool.terminateProcess(command.processId, command.isCacheValid);
    }
  });
  pool.prewarmWorkers(defaultConfiguration);
  sendMessage({ type: 'ready' });
}

// Lockdown Mode on iOS removes WebAssembly.
if ('WebAssembly' in globalThis) {
  startEngine().catch(() => sendMessage({ type: 'unavailable', failure: 'loadFailed' }));
} else {
  sendMessage({ type: 'unavailable', failure: 'webAssemblyDisabled' });
}
