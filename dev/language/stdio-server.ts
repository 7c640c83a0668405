// Usage: npm run -s lsp
// Serves the editor's language server over standard input and output. `rootUri` is the project.
import { createMessageConnection } from 'vscode-jsonrpc/node';
import { serveLanguage } from '../../webview/language-server/lsp/serve-language';
import { createNodeHost } from './node-host';

const connection = createMessageConnection(process.stdin, process.stdout);
connection.onNotification('exit', () => process.exit());
// For the benchmark, which passes --expose-gc. `external` includes the memory of WebAssembly.
connection.onRequest('howdah/measureMemory', () => {
  globalThis.gc?.();
  const { heapUsed, external } = process.memoryUsage();
  return heapUsed + external;
});
connection.onClose(() => process.exit());
serveLanguage(connection, createNodeHost);
