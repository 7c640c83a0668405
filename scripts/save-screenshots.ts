// `npm run screenshots -- <directory> [--large-text] [tour…]`: drives the real app through the tours and saves each
// screen. `--large-text` also saves each one with the system text size at 200%.
import { spawnSync } from 'node:child_process';
import path from 'node:path';

const LARGE_TEXT_OPTION = '--large-text';

const [directory, ...playwrightArguments] = process.argv
  .slice(2)
  .filter((value) => value !== LARGE_TEXT_OPTION);
if (!directory) throw new Error(`Usage: npm run screenshots -- <directory> [${LARGE_TEXT_OPTION}] [tour…]`);

const { status } = spawnSync(
  'playwright',
  ['test', '--config=test', ...playwrightArguments, '--project=tour-*'],
  {
    env: {
      ...process.env,
      HOWDAH_SCREENSHOT_DIRECTORY: path.resolve(process.env.INIT_CWD ?? '', directory),
      HOWDAH_SCREENSHOT_LARGE_TEXT: process.argv.includes(LARGE_TEXT_OPTION) ? '1' : '',
    },
    stdio: 'inherit',
  },
);
process.exitCode = status ?? 1;
