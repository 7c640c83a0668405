import { readFileSync } from 'node:fs';

const URL_VARIABLES = { mysql: 'HOWDAH_TEST_MYSQL_URL', pgsql: 'HOWDAH_TEST_POSTGRES_URL' };

function requireVariable(name: string) {
  const value = process.env[name];
  if (!value)
    throw new Error(`${name} is not set. These tests need database servers: see docs/databases.md.`);
  return value;
}

/** Returns the connection values of the test server that the environment names. */
export function getServerValues(driver: keyof typeof URL_VARIABLES) {
  const url = new URL(requireVariable(URL_VARIABLES[driver]));
  return {
    driver,
    host: url.hostname,
    port: url.port,
    username: decodeURIComponent(url.username),
    password: decodeURIComponent(url.password),
    database: url.pathname.slice(1),
  };
}

export function readServerCa() {
  return readFileSync(requireVariable('HOWDAH_TEST_DATABASE_CA_PATH'), 'utf8');
}
