import type { FileStore } from './file-store';

/** Creates the directory or removes its entries. It never removes the directory, which a full disk cannot recreate. */
export async function emptyDirectory(store: FileStore, path: string): Promise<void> {
  await store.createDirectory(path);
  for (const { name } of await store.listDirectory(path)) await store.remove(`${path}/${name}`);
}
