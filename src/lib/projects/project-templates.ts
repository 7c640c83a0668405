import type { DemoArchive, TemplateArchive } from '../../protocol/assets';
import type { Base64 } from '../../protocol/files';
import { decodeText, encodeText } from '../encoding/base64';
import type { Assets } from '../platform/platform';

/** The content of each file, by its path in the project. */
export type ProjectFiles = Record<string, Base64>;

export const TEMPLATE_NAMES = ['blank', 'web-app', 'library'] as const;
export type TemplateName = (typeof TEMPLATE_NAMES)[number];

export async function readTemplateFiles(
  assets: Assets,
  templateName: TemplateName,
  runtimeVersion: string,
): Promise<ProjectFiles> {
  if (templateName === 'blank') return createBlankProjectFiles(runtimeVersion);
  const templates = JSON.parse(decodeText(await assets.readAsset('templates.json'))) as TemplateArchive;
  return templates[templateName];
}

export async function readDemoFiles(assets: Assets): Promise<ProjectFiles> {
  return JSON.parse(decodeText(await assets.readAsset('demo.json'))) as DemoArchive;
}

function createBlankProjectFiles(runtimeVersion: string): ProjectFiles {
  const manifest = { type: 'project', require: { php: `>=${runtimeVersion}` } };
  return {
    'index.php': encodeText('<?php\n\necho "Hello, world\\n";\n'),
    'composer.json': encodeText(`${JSON.stringify(manifest, null, 4)}\n`),
  };
}
