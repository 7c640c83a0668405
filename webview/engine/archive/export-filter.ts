import type { ExportOptions } from '../../../src/protocol/archive';
import { getBaseName } from '../../../src/protocol/paths';

/** `.env` and variants such as `.env.local` hold secrets. Their templates do not. */
const ENV_FILE_PATTERN = /^\.env($|\.)/;
const ENV_TEMPLATE_PATTERN = /\.(example|sample|dist|template)$/;

/** Whether an export holds the entry at `projectPath`. A directory that is left out is not entered. */
export function isExported(projectPath: string, options: ExportOptions): boolean {
  const name = getBaseName(projectPath);
  // Deeper directories of this name, such as Laravel's resources/views/vendor, are the project's own.
  if (projectPath === 'vendor') return options.includesVendor;
  if (name === '.git') return options.includesGit;
  if (ENV_FILE_PATTERN.test(name) && !ENV_TEMPLATE_PATTERN.test(name)) return options.includesEnv;
  return true;
}
