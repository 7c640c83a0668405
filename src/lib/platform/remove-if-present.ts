import type { FileStore } from './file-store';

export async function removeIfPresent(store: FileStore, path: string): Promise<void> {
  if (await store.exists(path)) await store.remove(path);
}
