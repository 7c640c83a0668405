import type { DemoArchive } from '../../protocol/assets';
import type { Base64 } from '../../protocol/files';
import { decodeText, encodeText } from '../encoding/base64';
import type { Assets } from '../platform/platform';

/** The content of each file, by its path in the project. */
export type ProjectFiles = Record<string, Base64>;

export function createBlankProjectFiles(runtimeVersion: string): ProjectFiles {
  const manifest = { type: 'project', require: { php: `>=${runtimeVersion}` } };
  return {
    'index.php': encodeText('<?php\n\necho "Hello, world\\n";\n'),
    'composer.json': encodeText(`${JSON.stringify(manifest, null, 4)}\n`),
  };
}

export async function readDemoFiles(assets: Assets): Promise<ProjectFiles> {
  return JSON.parse(decodeText(await assets.readAsset('demo.json'))) as DemoArchive;
}
