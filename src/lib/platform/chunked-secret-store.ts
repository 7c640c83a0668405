import { TaskQueue } from '../async/task-queue';
import { decodeText, encodeText } from '../encoding/base64';
import type { SecretStore } from './platform';

/** Some iOS releases refuse a larger keychain item, and an RSA key is larger. */
export const MAX_SECRET_ITEM_BYTES = 2000;

/** A new value goes to the other slot, so that an interrupted write leaves the old value whole. */
interface ChunkIndex {
  slot: 0 | 1;
  chunkCount: number;
}

/** Stores each secret as several items of `itemStore`. */
export function createChunkedSecretStore(itemStore: SecretStore): SecretStore {
  const queue = new TaskQueue();

  async function readIndex(key: string): Promise<ChunkIndex | undefined> {
    const json = await itemStore.getSecret(key);
    return json === undefined ? undefined : (JSON.parse(json) as ChunkIndex);
  }

  async function deleteChunks(key: string, index: ChunkIndex | undefined): Promise<void> {
    for (const chunkKey of index ? getChunkKeys(key, index) : []) await itemStore.deleteSecret(chunkKey);
  }

  async function getSecret(key: string): Promise<string | undefined> {
    const index = await readIndex(key);
    if (!index) return undefined;
    const chunks = await Promise.all(
      getChunkKeys(key, index).map((chunkKey) => itemStore.getSecret(chunkKey)),
    );
    return chunks.includes(undefined) ? undefined : decodeText(chunks.join(''));
  }

  async function setSecret(key: string, value: string): Promise<void> {
    const data = encodeText(value);
    const previousIndex = await readIndex(key);
    const index: ChunkIndex = {
      slot: previousIndex?.slot === 0 ? 1 : 0,
      chunkCount: Math.ceil(data.length / MAX_SECRET_ITEM_BYTES),
    };
    for (const [chunkNumber, chunkKey] of getChunkKeys(key, index).entries()) {
      const offset = chunkNumber * MAX_SECRET_ITEM_BYTES;
      await itemStore.setSecret(chunkKey, data.slice(offset, offset + MAX_SECRET_ITEM_BYTES));
    }
    await itemStore.setSecret(key, JSON.stringify(index));
    await deleteChunks(key, previousIndex);
  }

  async function deleteSecret(key: string): Promise<void> {
    await deleteChunks(key, await readIndex(key));
    await itemStore.deleteSecret(key);
  }

  return {
    getSecret: (key) => queue.enqueue(() => getSecret(key)),
    setSecret: (key, value) => queue.enqueue(() => setSecret(key, value)),
    deleteSecret: (key) => queue.enqueue(() => deleteSecret(key)),
  };
}

function getChunkKeys(key: string, { slot, chunkCount }: ChunkIndex): string[] {
  return Array.from({ length: chunkCount }, (_, chunkNumber) => `${key}.${slot}.${chunkNumber}`);
}
