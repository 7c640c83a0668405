import { build, type BuildOptions } from 'esbuild';
import { REPOSITORY_DIRECTORY } from './locations';

/** iOS 16.4 is the oldest system that Expo 57 supports. Chrome 100 has the WebAssembly features that PHP needs. */
export const WEB_VIEW_TARGETS = ['safari16.4', 'chrome100'];

/** For a script with the SSH library. It requires the external modules only when it runs in Node. */
export const NODE_POLYFILLS: BuildOptions = {
  alias: { stream: 'stream-browserify' },
  define: { global: 'globalThis' },
  external: ['crypto', 'fs', 'node-rsa'],
  inject: ['webview/node-globals.ts'],
};

export async function bundlePageScript(entryPath: string, options: BuildOptions = {}): Promise<string> {
  const { outputFiles } = await build({
    ...options,
    absWorkingDir: REPOSITORY_DIRECTORY,
    entryPoints: [entryPath],
    bundle: true,
    minify: true,
    format: 'iife',
    target: WEB_VIEW_TARGETS,
    loader: { '.ini': 'text', '.php': 'text' },
    legalComments: 'none',
    write: false,
  });
  return outputFiles.map(({ text }) => text).join('');
}
