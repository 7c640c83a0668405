import { PROJECT_DIRECTORY } from '../../protocol/paths';
import { collectOutput } from '../engine/collect-output';
import type { Spawn } from '../engine/spawn';

export interface RuntimeInfo {
  version: string;
  memoryLimit: string;
  extensions: string[];
  /** What PHP printed before the script ran, such as a warning about a php.ini line. */
  startupOutput: string;
}

const REPORT_MARKER = 'runtime-report:';
const REPORT_SCRIPT = `
  $buildInternals = ['dns_polyfill', 'post_message_to_js', 'wasm_memory_storage'];
  $extensions = array_diff(get_loaded_extensions(), $buildInternals);
  natcasesort($extensions);
  echo '${REPORT_MARKER}' . json_encode([
    'version' => PHP_VERSION,
    'memoryLimit' => ini_get('memory_limit'),
    'extensions' => array_values($extensions),
  ]);
`;

/** Asks the project's own PHP about itself. */
export async function readRuntimeInfo(spawn: Spawn): Promise<RuntimeInfo> {
  const { stdout, stderr, error } = await collectOutput(
    spawn(['php', '-r', REPORT_SCRIPT], PROJECT_DIRECTORY, {}),
  );
  if (error) throw error;
  const [precedingOutput = '', report] = stdout.split(REPORT_MARKER);
  const startupOutput = (precedingOutput || stderr).trim();
  if (report === undefined) throw new Error(startupOutput);
  return { ...(JSON.parse(report) as Omit<RuntimeInfo, 'startupOutput'>), startupOutput };
}
