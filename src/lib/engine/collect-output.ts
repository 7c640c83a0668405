import { Buffer } from 'buffer';
import { decodeBytes } from '../encoding/base64';
import type { OutputStreamName, ProcessResult, SpawnedProcess } from './spawn';

export interface CompletedProcess extends ProcessResult {
  stdout: string;
  stderr: string;
}

/** Closes the input of `process`, waits for it to end, and returns its output as text. */
export async function collectOutput(process: SpawnedProcess): Promise<CompletedProcess> {
  process.closeStdin();
  const chunks: Record<OutputStreamName, Uint8Array[]> = { stdout: [], stderr: [] };
  for await (const { stream, data } of process.output) chunks[stream].push(decodeBytes(data));
  return {
    ...(await process.result),
    stdout: Buffer.concat(chunks.stdout).toString('utf8'),
    stderr: Buffer.concat(chunks.stderr).toString('utf8'),
  };
}
