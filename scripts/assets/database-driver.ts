import { readFileSync } from 'node:fs';
import path from 'node:path';
import { REPOSITORY_DIRECTORY } from './locations';

const SOURCE_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'webview/engine/databases/php');
const FILE_NAMES = [
  'protocol.php',
  'ca-file.php',
  'sqlite-driver.php',
  'mysql-driver.php',
  'postgres-tls-relay.php',
  'main.php',
];

/** Returns the PHP drivers as one argument for `php -r`, which takes no opening tag. */
export function buildDatabaseDriver(): string {
  return FILE_NAMES.map((name) =>
    readFileSync(path.join(SOURCE_DIRECTORY, name), 'utf8').replace('<?php', ''),
  ).join('');
}
