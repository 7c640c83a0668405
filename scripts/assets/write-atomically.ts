import { renameSync, writeFileSync } from 'node:fs';

/** A concurrent reader sees the old content or the new, never a part. */
export function writeAtomically(filePath: string, content: string | Uint8Array): void {
  const temporaryPath = `${filePath}.${process.pid}.tmp`;
  writeFileSync(temporaryPath, content);
  renameSync(temporaryPath, filePath);
}
