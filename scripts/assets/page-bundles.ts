import { build } from 'esbuild';
import { REPOSITORY_DIRECTORY } from './locations';

/** iOS 16.4 is the oldest system that Expo 57 supports. Chrome 100 has the WebAssembly features that PHP needs. */
export const WEB_VIEW_TARGETS = ['safari16.4', 'chrome100'];

export async function bundlePageScript(entryPath: string): Promise<string> {
  const { outputFiles } = await build({
    absWorkingDir: REPOSITORY_DIRECTORY,
    entryPoints: [entryPath],
    bundle: true,
    minify: true,
    format: 'iife',
    target: WEB_VIEW_TARGETS,
    loader: { '.ini': 'text' },
    legalComments: 'none',
    write: false,
  });
  return outputFiles.map(({ text }) => text).join('');
}
