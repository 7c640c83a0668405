import { PROJECT_DIRECTORY } from '../../protocol/paths';
import { collectOutput } from '../engine/collect-output';
import type { Spawn } from '../engine/spawn';

export interface RuntimeInfo {
  version: string;
  memoryLimit: string;
  extensions: string[];
}

const REPORT_SCRIPT = `
  $buildInternals = ['dns_polyfill', 'post_message_to_js', 'wasm_memory_storage'];
  $extensions = array_diff(get_loaded_extensions(), $buildInternals);
  natcasesort($extensions);
  echo json_encode([
    'version' => PHP_VERSION,
    'memoryLimit' => ini_get('memory_limit'),
    'extensions' => array_values($extensions),
  ]);
`;

/** Asks the project's own PHP about itself. */
export async function readRuntimeInfo(spawn: Spawn): Promise<RuntimeInfo> {
  const { stdout, error } = await collectOutput(spawn(['php', '-r', REPORT_SCRIPT], PROJECT_DIRECTORY, {}));
  if (error) throw error;
  return JSON.parse(stdout) as RuntimeInfo;
}
