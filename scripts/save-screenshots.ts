// `npm run screenshots -- <directory> [tour…]`: drives the real app through the tours and saves each screen.
import { spawnSync } from 'node:child_process';
import path from 'node:path';

const [directory, ...playwrightArguments] = process.argv.slice(2);
if (!directory) throw new Error('Usage: npm run screenshots -- <directory> [tour…]');

const { status } = spawnSync(
  'playwright',
  ['test', '--config=test', ...playwrightArguments, '--project=tour-*'],
  {
    env: { ...process.env, HOWDAH_SCREENSHOT_DIRECTORY: path.resolve(process.env.INIT_CWD ?? '', directory) },
    stdio: 'inherit',
  },
);
process.exitCode = status ?? 1;
