import { randomUUID } from 'node:crypto';
import { afterEach } from 'node:test';
import { type ConnectionValues, DEFAULT_CONNECTION_VALUES } from '../../src/lib/databases/connection-form';
import { DatabaseService } from '../../src/lib/databases/database-service';
import { readTables } from '../../src/lib/databases/schema';
import { splitStatements } from '../../src/lib/databases/sql/statements';
import type { Cell } from '../../src/protocol/databases';
import { setUpEngine } from './engine-fixture';

export function getTexts(rows: Cell[][]) {
  return rows.map((row) => row.map((cell) => cell && cell.text));
}

/** Like `setUpEngine`, and opens databases through the service that the screens call. */
export function setUpDatabases() {
  const engine = setUpEngine();
  const services: DatabaseService[] = [];
  afterEach(() => services.splice(0).forEach((service) => service.disconnect()));

  async function openDatabase(
    values: Partial<ConnectionValues>,
    project = engine.createProject({ 'test.sqlite': '' }),
  ) {
    const service = new DatabaseService({ id: randomUUID(), ...project.target }, engine.getApp().services);
    services.push(service);
    const database = await service.openDatabase({ ...DEFAULT_CONNECTION_VALUES, ...values });
    const { connection } = database;

    /** Returns the result of the last statement. */
    const runScript = async (script: string) => {
      let result;
      for (const { sql } of splitStatements(script, connection.driverName))
        result = await connection.runQuery({ sql });
      return result;
    };
    const openTable = async (label: string) => {
      const browser = await database.openTable(
        (await readTables(connection)).find((table) => table.label === label),
      );
      const getPage = () => {
        const { page, error } = browser.store.getState();
        if (error) throw error;
        return page;
      };
      return { browser, getPage, getPageTexts: () => getTexts(getPage().rows) };
    };
    const selectTexts = async (script: string) => getTexts((await runScript(script)).rows);
    return { project, connection, runScript, selectTexts, openTable };
  }

  return { ...engine, openDatabase };
}
