import { readFileSync } from 'node:fs';
import path from 'node:path';
import { listFiles } from '../../scripts/assets/list-files';

const FIXTURE_DIRECTORY = path.join(__dirname, '../fixtures');

export function readFixture(relativePath: string) {
  return readFileSync(path.join(FIXTURE_DIRECTORY, relativePath), 'utf8');
}

/** Returns the text of each file, by its path in the directory. */
export function readFixtureDirectory(relativePath: string) {
  const directory = path.join(FIXTURE_DIRECTORY, relativePath);
  return Object.fromEntries(
    listFiles(directory).map((filePath) => [
      path.relative(directory, filePath),
      readFileSync(filePath, 'utf8'),
    ]),
  );
}
