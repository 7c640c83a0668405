// What the shell's worker and the separately loaded script of the buffered utilities share.
import type { BufferedUtilityName } from '../../../../src/protocol/shell';
import type { PathFileSystem } from '../../files/path-file-system';

export interface BufferedRun {
  name: BufferedUtilityName;
  args: string[];
  cwd: string;
  env: Record<string, string>;
  stdin: Uint8Array;
  files: PathFileSystem;
}

export interface BufferedResult {
  output: Uint8Array;
  errorText: string;
  exitCode: number;
}

/** The worker's global scope. Loading `shell-utilities.js` defines the function. */
export interface UtilityScope {
  runJustBashCommand?: (run: BufferedRun) => Promise<BufferedResult>;
}
