import { PROJECT_DIRECTORY, toVolumePath } from '../../protocol/paths';
import { readComposerProject } from '../composer/composer-project';
import { encodeText } from '../encoding/base64';
import { applyWrite } from '../files/apply-write';
import type { Volume } from '../files/volume';
import { type QualityTool, WRITER_ID } from './quality-tool';

const USUAL_SOURCE_PATHS = ['src', 'app', 'lib'];
const TEST_DIRECTORY = 'tests';

/** Returns the name of the config that `tool` would read in `directory`. */
export async function findConfigFile(
  volume: Volume,
  tool: QualityTool,
  directory: string = PROJECT_DIRECTORY,
): Promise<string | undefined> {
  for (const fileName of tool.configFileNames) {
    if (await volume.getStatus(`${directory}/${fileName}`)) return fileName;
  }
  return undefined;
}

/** For a project in which `findConfigFile` finds nothing. A test runner also gets a first test, if there is none. */
export async function createStarterConfig(
  volume: Volume,
  { starterConfig, exampleTest }: QualityTool,
): Promise<void> {
  const writeFile = (file: string, text: string): Promise<void> =>
    applyWrite(volume, { type: 'replaceFile', path: toVolumePath(file), data: encodeText(text) }, WRITER_ID);

  await writeFile(starterConfig.fileName, starterConfig.createContent(await findSourcePaths(volume)));
  if (exampleTest !== undefined && !(await volume.getStatus(toVolumePath(TEST_DIRECTORY)))) {
    await applyWrite(volume, { type: 'createDirectory', path: toVolumePath(TEST_DIRECTORY) }, WRITER_ID);
    await writeFile(`${TEST_DIRECTORY}/ExampleTest.php`, exampleTest);
  }
}

/** Prefers the autoloaded directories, then the usual ones, then the whole project. */
async function findSourcePaths(volume: Volume): Promise<string[]> {
  const { autoloadPaths } = await readComposerProject(volume);
  const sourcePaths: string[] = [];
  for (const path of new Set(autoloadPaths.length > 0 ? autoloadPaths : USUAL_SOURCE_PATHS)) {
    if ((await volume.getStatus(toVolumePath(path)))?.type === 'directory') sourcePaths.push(path || '.');
  }
  return sourcePaths.length > 0 ? sourcePaths : ['.'];
}
