import type { DriverName } from '../../protocol/databases';
import { toVolumePath } from '../../protocol/paths';
import { decodeText } from '../encoding/base64';
import type { Volume } from '../files/volume';
import { type ConnectionValues, DRIVERS } from './connection-form';
import { NoDatabaseVariablesError } from './errors';

type EnvironmentValues = Pick<
  ConnectionValues,
  'driver' | 'host' | 'port' | 'username' | 'password' | 'database'
>;
type Variables = Partial<Record<string, string>>;

/** A later file overrides an earlier one. */
const FILE_NAMES = ['.env', '.env.local'];
const MAX_FILE_BYTES = 256 * 1024;
const LARAVEL_SQLITE_PATH = 'database/database.sqlite';

const ASSIGNMENT = /^[ \t]*(?:export +)?(\w+)[ \t]*=[ \t]*(?:'([^']*)'|"((?:[^"\\]|\\.)*)"|(.*))/gm;
/** scheme://user:password@host:port/database. A password may hold an unescaped "@". */
const DATABASE_URL = /^(\w+):\/\/(?:([^:@/]*)(?::(.*))?@)?([^:/?]*)(?::(\d+))?(?:\/([^?]*))?/;

export async function readEnvironmentValues(volume: Volume): Promise<EnvironmentValues> {
  let text = '';
  for (const path of FILE_NAMES.map(toVolumePath)) {
    if ((await volume.getStatus(path))?.type !== 'file') continue;
    text += `${decodeText(await volume.readFile(path, MAX_FILE_BYTES))}\n`;
  }
  return parseEnvironmentValues(text);
}

/** Understands Symfony's DATABASE_URL and Laravel's DB_ variables. */
export function parseEnvironmentValues(text: string): EnvironmentValues {
  const fileVariables = parseVariables(text);
  const url = fileVariables.DATABASE_URL || fileVariables.DB_URL;
  const variables = url ? convertUrlToVariables(url) : fileVariables;
  const driver = findDriver(variables.DB_CONNECTION ?? (variables.DB_HOST ? 'mysql' : ''));
  if (!driver) throw new NoDatabaseVariablesError();
  return {
    driver,
    host: variables.DB_HOST ?? '127.0.0.1',
    port: variables.DB_PORT || DRIVERS[driver].defaultPort,
    username: variables.DB_USERNAME ?? variables.DB_USER ?? '',
    password: variables.DB_PASSWORD ?? '',
    database: variables.DB_DATABASE ?? variables.DB_NAME ?? (driver === 'sqlite' ? LARAVEL_SQLITE_PATH : ''),
  };
}

function parseVariables(text: string): Variables {
  const variables: Variables = {};
  const expandReferences = (value: string): string =>
    value.replace(/(?<!\\)\$\{(\w+)\}/g, (reference, name: string) => variables[name] ?? reference);

  for (const [, name = '', singleQuoted, doubleQuoted, unquoted] of text.matchAll(ASSIGNMENT)) {
    if (unquoted !== undefined) variables[name] = expandReferences(unquoted.replace(/(^|\s)#.*/, '').trim());
    else if (doubleQuoted !== undefined)
      variables[name] = expandReferences(doubleQuoted).replace(/\\(["\\$])/g, '$1');
    else variables[name] = singleQuoted;
  }
  return variables;
}

function convertUrlToVariables(url: string): Variables {
  const [, scheme, username = '', password = '', host, port, database = ''] = DATABASE_URL.exec(url) ?? [];
  return {
    DB_CONNECTION: scheme,
    DB_HOST: host,
    DB_PORT: port,
    DB_USERNAME: decodePercentEscapes(username),
    DB_PASSWORD: decodePercentEscapes(password),
    DB_DATABASE: decodePercentEscapes(database.replace('%kernel.project_dir%/', '')),
  };
}

/** Unlike `decodeURIComponent`, it accepts a lone "%". */
function decodePercentEscapes(text: string): string {
  return text.replace(/(?:%[\da-f]{2})+/gi, decodeURIComponent);
}

function findDriver(name: string): DriverName | undefined {
  if (/^(mysql|mariadb)/.test(name)) return 'mysql';
  if (/^(pgsql|postgres)/.test(name)) return 'pgsql';
  return name.startsWith('sqlite') ? 'sqlite' : undefined;
}
