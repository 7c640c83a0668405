import { readFileSync } from 'node:fs';
import path from 'node:path';
import type { DemoArchive } from '../../src/protocol/assets';
import { listFiles } from './list-files';
import { REPOSITORY_DIRECTORY } from './locations';

const DEMO_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'assets/demo');

export function buildDemoArchive(): DemoArchive {
  return Object.fromEntries(
    listFiles(DEMO_DIRECTORY).map((filePath) => [
      path.relative(DEMO_DIRECTORY, filePath).replaceAll(path.sep, '/'),
      readFileSync(filePath, 'base64'),
    ]),
  );
}
