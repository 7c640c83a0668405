// The hidden engine page. It starts and ends workers, and relays their operations to the app.
import { fromByteArray } from 'base64-js';
import type { EngineCommand, EngineMessage, Operation } from '../../../src/protocol/engine';
import { listenToApp, postToApp } from '../../bridge/app-bridge';
import type { WorkerOperation } from '../process/worker-messages';
import { WorkerPool } from './worker-pool';

const sendMessage: (message: EngineMessage) => void = postToApp;

function encodeOperation(operation: WorkerOperation): Operation {
  return 'data' in operation ? { ...operation, data: fromByteArray(operation.data) } : operation;
}

async function startEngine(): Promise<void> {
  const phpModule = await WebAssembly.compileStreaming(fetch('php.wasm'));
  const pool = new WorkerPool(phpModule, (processId, operations) => {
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
  pool.prewarmWorkers();
  sendMessage({ type: 'ready' });
}

// Lockdown Mode on iOS removes WebAssembly.
if ('WebAssembly' in globalThis) {
  startEngine().catch(() => sendMessage({ type: 'unavailable', failure: 'loadFailed' }));
} else {
  sendMessage({ type: 'unavailable', failure: 'webAssemblyDisabled' });
}
