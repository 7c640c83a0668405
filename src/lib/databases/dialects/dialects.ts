import type { DriverName } from '../../../protocol/databases';
import type { Dialect } from './dialect';
import { MYSQL_DIALECT } from './mysql';
import { POSTGRES_DIALECT } from './postgres';
import { SQLITE_DIALECT } from './sqlite';

export const DIALECTS: Record<DriverName, Dialect> = {
  mysql: MYSQL_DIALECT,
  pgsql: POSTGRES_DIALECT,
  sqlite: SQLITE_DIALECT,
};
