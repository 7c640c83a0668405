import { object, type ObjectSchema, string } from 'yup';
import { PROJECT_DIRECTORY, toProjectPath } from '../../protocol/paths';
import type { AppDatabase } from '../database/app-database';
import { resolveRealPath } from '../files/resolve-real-path';
import type { Volume } from '../files/volume';
import { DEFAULT_PORT, MAX_PORT, MIN_PORT } from './server-command';

/** The paths are relative to the project root. An empty `documentRoot` is that root; an empty `routerScript` is none. */
export interface ServerFormValues {
  port: string;
  documentRoot: string;
  routerScript: string;
}

const PROPOSED_DOCUMENT_ROOTS = ['public', 'web', 'public_html'];

async function isProjectEntry(volume: Volume, path: string, type: 'file' | 'directory'): Promise<boolean> {
  const resolved = await resolveRealPath(volume, path, PROJECT_DIRECTORY);
  return resolved?.status.type === type && toProjectPath(resolved.path) !== undefined;
}

function normalizePath(path: string): string {
  return path.trim().replace(/^\.?\/+|^\.$|\/+$/g, '');
}

export function createServerFormSchema(volume: Volume): ObjectSchema<ServerFormValues> {
  return object({
    port: string()
      .trim()
      .defined()
      .test(
        'range',
        `Enter a port from ${MIN_PORT} to ${MAX_PORT}.`,
        (port) => /^\d+$/.test(port) && Number(port) >= MIN_PORT && Number(port) <= MAX_PORT,
      ),
    documentRoot: string()
      .transform(normalizePath)
      .defined()
      .test('exists', 'The project has no such folder.', (path) => isProjectEntry(volume, path, 'directory')),
    routerScript: string()
      .transform(normalizePath)
      .defined()
      .test(
        'exists',
        'The project has no such file.',
        (path) => path === '' || isProjectEntry(volume, path, 'file'),
      ),
  });
}

export function createServerCommand({ port, documentRoot, routerScript }: ServerFormValues): string[] {
  // A leading dash would make the router script an option.
  const routerArguments = routerScript === '' ? [] : [routerScript.replace(/^-/, './-')];
  return [
    'php',
    '-S',
    `localhost:${port}`,
    ...(documentRoot === '' ? [] : ['-t', documentRoot]),
    ...routerArguments,
  ];
}

/** Returns what the user last started the server with, or else a proposal. */
export async function loadFormValues(
  database: AppDatabase,
  projectId: string,
  volume: Volume,
): Promise<ServerFormValues> {
  const [storedValues] = await database.query<ServerFormValues>(
    'SELECT CAST(port AS TEXT) AS port, documentRoot, routerScript FROM serverSettings WHERE projectId = ?',
    [projectId],
  );
  if (storedValues) return storedValues;
  const candidatesExist = await Promise.all(
    PROPOSED_DOCUMENT_ROOTS.map((path) => isProjectEntry(volume, path, 'directory')),
  );
  const documentRoot = PROPOSED_DOCUMENT_ROOTS[candidatesExist.indexOf(true)] ?? '';
  return { port: String(DEFAULT_PORT), documentRoot, routerScript: '' };
}

export function storeFormValues(
  database: AppDatabase,
  projectId: string,
  values: ServerFormValues,
): Promise<void> {
  return database.execute({
    sql: 'INSERT OR REPLACE INTO serverSettings (projectId, port, documentRoot, routerScript) VALUES (?, ?, ?, ?)',
    parameters: [projectId, Number(values.port), values.documentRoot, values.routerScript],
  });
}
