import type { WorkerOperation } from './worker-messages';

type DataOperation = Extract<WorkerOperation, { data: Uint8Array }>;
type FileDataOperation = Extract<DataOperation, { path: string }>;
type OutputOperation = Extract<DataOperation, { type: 'write' }>;

/**
 * Collects operations and merges adjacent writes. Between two operations without data, writes to different files
 * may be reordered and output may be delayed. Output never overtakes a file write.
 */
export class OperationBuffer {
  /** The size of the data held. */
  byteCount = 0;
  private orderedOperations: WorkerOperation[] = [];
  private outputOperations: OutputOperation[] = [];
  private readonly lastWriteByPath = new Map<string, { operation: FileDataOperation; endOffset?: number }>();

  /** Copies the operation's data, which may be a view of WebAssembly memory. */
  addOperation(operation: WorkerOperation): void {
    if (!('data' in operation)) {
      this.endMerging();
      this.orderedOperations.push(operation);
      return;
    }
    this.byteCount += operation.data.length;
    if (operation.type === 'write') this.addOutput(operation);
    else this.addFileWrite(operation);
  }

  takeOperations(): WorkerOperation[] {
    this.endMerging();
    this.byteCount = 0;
    return this.orderedOperations.splice(0);
  }

  /** Like `takeOperations`, but a replacement of `path` that is still growing is staged, so that it stays atomic. */
  takeOperationsWhileWriting(path: string): WorkerOperation[] {
    const lastWrite = this.lastWriteByPath.get(path);
    const operations = this.takeOperations();
    if (lastWrite?.operation.type !== 'replaceFile') return operations;

    const remainder: FileDataOperation = { type: 'replaceFile', path, data: new Uint8Array() };
    this.orderedOperations.push(remainder);
    this.lastWriteByPath.set(path, { ...lastWrite, operation: remainder });
    const stagedChunk: WorkerOperation = { ...lastWrite.operation, type: 'stageChunk' };
    return operations.map((operation) => (operation === lastWrite.operation ? stagedChunk : operation));
  }

  private addOutput(operation: OutputOperation): void {
    const previous = this.outputOperations.at(-1);
    if (previous?.handle === operation.handle) previous.data = appendBytes(previous.data, operation.data);
    else this.outputOperations.push({ ...operation, data: operation.data.slice() });
  }

  private addFileWrite(operation: FileDataOperation): void {
    const previous = this.lastWriteByPath.get(operation.path);
    const startOffset =
      operation.type === 'append' ? undefined : 'offset' in operation ? operation.offset : 0;
    const endOffset = startOffset === undefined ? undefined : startOffset + operation.data.length;

    if (previous && operation.type !== 'replaceFile' && previous.endOffset === startOffset) {
      previous.operation.data = appendBytes(previous.operation.data, operation.data);
      previous.endOffset = endOffset;
      return;
    }

    const lastOperation = this.orderedOperations.at(-1);
    const isCreationRedundant =
      operation.type === 'replaceFile' &&
      lastOperation?.type === 'createFile' &&
      lastOperation.path === operation.path;
    if (isCreationRedundant) this.orderedOperations.pop();

    const copy = { ...operation, data: operation.data.slice() };
    this.orderedOperations.push(copy);
    this.lastWriteByPath.set(operation.path, { operation: copy, endOffset });
  }

  private endMerging(): void {
    for (const operation of this.outputOperations.splice(0)) this.orderedOperations.push(operation);
    this.lastWriteByPath.clear();
  }
}

/** Doubles the capacity of the buffer behind `bytes` when needed, so that many small writes take linear time. */
function appendBytes(bytes: Uint8Array, suffix: Uint8Array): Uint8Array {
  const length = bytes.length + suffix.length;
  const hasCapacity = length <= bytes.buffer.byteLength;
  const result = new Uint8Array(hasCapacity ? bytes.buffer : new ArrayBuffer(2 * length), 0, length);
  if (!hasCapacity) result.set(bytes);
  result.set(suffix, bytes.length);
  return result;
}
