import { readFileSync } from 'node:fs';
import path from 'node:path';
import type { DemoArchive, TemplateArchive } from '../../src/protocol/assets';
import { listFiles } from './list-files';
import { REPOSITORY_DIRECTORY } from './locations';

export function buildDemoArchive(): DemoArchive {
  return readProjectFiles('assets/demo');
}

export function buildTemplateArchive(): TemplateArchive {
  return {
    library: readProjectFiles('assets/templates/library'),
    'web-app': readProjectFiles('assets/templates/web-app'),
  };
}

function readProjectFiles(relativeDirectory: string): DemoArchive {
  const directory = path.join(REPOSITORY_DIRECTORY, relativeDirectory);
  return Object.fromEntries(
    listFiles(directory).map((filePath) => [
      path.relative(directory, filePath).replaceAll(path.sep, '/'),
      readFileSync(filePath, 'base64'),
    ]),
  );
}
