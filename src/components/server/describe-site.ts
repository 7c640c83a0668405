import type { Site } from '../../lib/server/server-variables';
import { toProjectPath } from '../../protocol/paths';

export function describeSite({ port, documentRoot }: Site): string {
  const rootLabel = toProjectPath(documentRoot) ?? documentRoot;
  return rootLabel === '' ? `localhost:${port}` : `localhost:${port} · ${rootLabel}`;
}
