import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { afterEach, describe, test } from 'node:test';
import { rootCertificates } from 'node:tls';
import { DEFAULT_CONNECTION_VALUES } from '../../../src/lib/databases/connection-form';
import { Driver } from '../../../src/lib/databases/driver';
import { DatabaseConnectionError, QueryError, QueryStoppedError } from '../../../src/lib/databases/errors';
import { parseColumnValue } from '../../../src/lib/databases/row-form';
import { testDatabaseDriver } from '../../contracts/database-driver-contract';
import { createFakeTunnel } from '../../fakes/fake-tunnel';
import { answerPrompts } from '../../support/answer-prompts';
import { setUpDatabases } from '../../support/database-fixture';
import { getServerValues, readServerCa } from '../../support/database-servers';
import { startSshServer } from '../../support/ssh-server';
import { waitUntil } from '../../support/wait-until';

const SERVERS = {
  mysql: {
    timestampType: 'DATETIME(6)',
    tlsVersionSql: `SHOW SESSION STATUS LIKE 'Ssl_version'`,
    // Unlike SLEEP(), it does not notice that its client has gone.
    slowSql: 'SELECT BENCHMARK(10000000000, MD5(1))',
    runningQueriesSql: 'SELECT info FROM information_schema.processlist',
    refusal: /Access denied for user/,
  },
  pgsql: {
    timestampType: 'timestamp(6)',
    tlsVersionSql: 'SELECT version FROM pg_stat_ssl WHERE pid = pg_backend_pid()',
    slowSql: 'SELECT pg_sleep(600)',
    runningQueriesSql: `SELECT query FROM pg_stat_activity WHERE state = 'active'`,
    refusal: /password authentication failed/,
  },
};

describe('database servers', () => {
  const { openDatabase, createProject, getApp } = setUpDatabases();
  const cleanUps: (() => unknown)[] = [];
  afterEach(() => Promise.all(cleanUps.splice(0).map((cleanUp) => cleanUp())));

  async function startTunnelServer(config = {}) {
    const { credentials, prompts } = getApp().services;
    const { knownHosts } = credentials;
    const key = await credentials.generateSshKey({ label: 'Key' });
    const server = await startSshServer({ config });
    server.authorizeKey(key.publicKey);
    const forgetHosts = () =>
      Promise.all(knownHosts.store.getState().hosts.map((host) => knownHosts.forgetHost(host)));
    cleanUps.push(server.close, answerPrompts(prompts, 'accept').stop, forgetHosts);
    const tunnelValues = {
      sshTunnel: true,
      sshHost: server.host,
      sshPort: String(server.port),
      sshUsername: server.username,
      sshCredentialId: key.id,
    };
    return { server, tunnelValues };
  }

  for (const [driver, server] of Object.entries(SERVERS)) {
    const openServer = (values = {}) => openDatabase({ ...getServerValues(driver), ...values });
    const readTlsVersion = async (values) =>
      (await (await openServer(values)).selectTexts(server.tlsVersionSql))[0].at(-1);

    describe(driver, () => {
      testDatabaseDriver(driver, openServer);

      test('shows decimals and microseconds exactly, with and without bound parameters', async () => {
        const expectedRows = [['12345678901234567890.1234567890', '2027-01-02 03:04:05.123456']];
        const { runScript, openTable } = await openServer();
        await runScript(`DROP TABLE IF EXISTS payments;
          CREATE TABLE payments (amount DECIMAL(30, 10), paid_at ${server.timestampType});
          INSERT INTO payments VALUES ('${expectedRows[0].join("', '")}')`);
        const { browser, getPageTexts } = await openTable('payments');
        assert.deepEqual(getPageTexts(), expectedRows);
        await browser.setFilter({ columnName: 'amount', operator: '>', text: '0' });
        assert.deepEqual(getPageTexts(), expectedRows);
      });

      test('goes on after a result that was cut', async () => {
        const { runScript, selectTexts } = await openServer();
        const rowSource = 'information_schema.columns';
        assert.equal(
          (await runScript(`SELECT 1 FROM ${rowSource} a, ${rowSource} b LIMIT 9000`)).isTruncated,
          true,
        );
        assert.deepEqual(await selectTexts('SELECT 2'), [['2']]);
      });

      test('refuses two statements in one query', async () => {
        const { connection } = await openServer();
        await assert.rejects(connection.runQuery({ sql: 'SELECT 1; SELECT 2' }), QueryError);
      });

      test('shows the server’s text for a wrong password', async () => {
        const { runScript } = await openServer({ password: 'wrong' });
        await assert.rejects(runScript('SELECT 1'), server.refusal);
      });

      test('reports a server that hangs up', async () => {
        const listener = createServer((socket) => socket.destroy());
        await once(listener.listen(0, '127.0.0.1'), 'listening');
        cleanUps.push(() => listener.close());
        const { runScript } = await openServer({ host: '127.0.0.1', port: String(listener.address().port) });
        await assert.rejects(runScript('SELECT 1'), DatabaseConnectionError);
      });

      test('Stop ends the statement on the server', async () => {
        const [{ runScript, connection }, observer] = [await openServer(), await openServer()];
        const isRunning = async () =>
          (await observer.selectTexts(server.runningQueriesSql)).flat().includes(server.slowSql);
        const rejection = assert.rejects(runScript(server.slowSql), QueryStoppedError);
        await waitUntil(isRunning);
        await connection.stopQueries();
        await rejection;
        await waitUntil(async () => !(await isRunning()));
      });

      test('connects over TLS with the server’s CA', async () => {
        assert.match(await readTlsVersion({ tlsMode: 'on', caCertificate: readServerCa() }), /^TLSv1\.[23]$/);
      });

      test('refuses a certificate of another CA', async () => {
        await assert.rejects(
          readTlsVersion({ tlsMode: 'on', caCertificate: rootCertificates[0] }),
          /certificate verify failed/,
        );
      });

      test('without a CA file, refuses a certificate that no public CA has signed', async () => {
        await assert.rejects(readTlsVersion({ tlsMode: 'on' }), /certificate verify failed/);
      });

      test('refuses a certificate for another host name', async () => {
        const { device } = getApp();
        const values = { ...DEFAULT_CONNECTION_VALUES, ...getServerValues(driver) };
        const { openTunnel } = createFakeTunnel(() =>
          device.sockets.connect(values.host, Number(values.port), 5000),
        );
        const renamedServer = new Driver(
          { ...values, host: 'other.invalid', sshTunnel: true, tlsMode: 'on', caCertificate: readServerCa() },
          { spawn: createProject().spawn, openTunnel, assets: device.assets },
        );
        await assert.rejects(
          renamedServer.runQuery({ sql: 'SELECT 1' }),
          /did not match expected CN=`other\.invalid/,
        );
      });

      test('connects through OpenSSH', async () => {
        const { server: sshServer, tunnelValues } = await startTunnelServer();
        const { selectTexts } = await openServer(tunnelValues);
        assert.deepEqual(await selectTexts('SELECT 1'), [['1']]);
        assert.equal(sshServer.countKeyExchanges(), 1);
      });

      test('carries large values both ways over TLS through OpenSSH, across key exchanges', async () => {
        const { server: sshServer, tunnelValues } = await startTunnelServer({ RekeyLimit: '64K' });
        const { selectTexts } = await openServer({
          ...tunnelValues,
          tlsMode: 'on',
          caCertificate: readServerCa(),
        });
        const texts = [...'abcdefgh'].map((letter) => letter.repeat(60_000));
        assert.deepEqual(await selectTexts(`SELECT ${texts.map((text) => `'${text}' AS a`).join(', ')}`), [
          texts,
        ]);
        assert.ok(sshServer.countKeyExchanges() > 1);
      });

      test('reports the loss of its tunnel, and reconnects for the next query', async () => {
        const { server: sshServer, tunnelValues } = await startTunnelServer();
        const { selectTexts } = await openServer(tunnelValues);
        await selectTexts('SELECT 1');
        sshServer.dropConnections();
        await assert.rejects(selectTexts('SELECT 2'), DatabaseConnectionError);
        assert.deepEqual(await selectTexts('SELECT 3'), [['3']]);
      });
    });
  }

  test('reports an SSH server that forbids tunnels', async () => {
    const { tunnelValues } = await startTunnelServer({ AllowTcpForwarding: 'no' });
    const { runScript } = await openDatabase({ ...getServerValues('pgsql'), ...tunnelValues });
    await assert.rejects(runScript('SELECT 1'), { name: 'TunnelError', message: /open failed/ });
  });

  test('MySQL goes on after a procedure with two results', async () => {
    const { selectTexts } = await openDatabase(getServerValues('mysql'));
    const script = `DROP PROCEDURE IF EXISTS report;
      CREATE PROCEDURE report() BEGIN SELECT 1; SELECT 2; END;
      CALL report(); SELECT 3`;
    assert.deepEqual(await selectTexts(script), [['3']]);
  });

  test('MySQL stores the number that is typed for a BIT column, not its character code', async () => {
    const { runScript, openTable } = await openDatabase(getServerValues('mysql'));
    await runScript('DROP TABLE IF EXISTS flags; CREATE TABLE flags (mask BIT(8))');
    const { browser, getPage, getPageTexts } = await openTable('flags');
    await browser.insertRow([['mask', parseColumnValue('1', getPage().columns[0])]]);
    assert.deepEqual(getPageTexts(), [['1']]);
  });

  test('notices that MySQL has committed implicitly', async () => {
    const { runScript, connection } = await openDatabase(getServerValues('mysql'));
    await runScript('BEGIN; DROP TABLE IF EXISTS payments');
    assert.equal(connection.store.getState().isInTransaction, false);
  });

  test('reports a COMMIT that PostgreSQL has turned into a rollback', async () => {
    const { runScript } = await openDatabase(getServerValues('pgsql'));
    await assert.rejects(runScript('BEGIN; SELECT 1 / 0'), /division by zero/);
    await assert.rejects(runScript('COMMIT'), /Nothing was committed/);
  });

  test('PostgreSQL reports why the server ended the connection', async () => {
    const { runScript } = await openDatabase(getServerValues('pgsql'));
    await assert.rejects(runScript('SELECT pg_terminate_backend(pg_backend_pid())'), {
      name: 'DatabaseConnectionError',
      message: /administrator command/,
    });
  });

  test('PostgreSQL browses a table of another schema', async () => {
    const { runScript, openTable } = await openDatabase(getServerValues('pgsql'));
    await runScript(
      'DROP SCHEMA IF EXISTS audit CASCADE; CREATE SCHEMA audit; CREATE TABLE audit.log AS SELECT 7',
    );
    assert.deepEqual((await openTable('audit.log')).getPageTexts(), [['7']]);
  });

  test('PostgreSQL goes on after COPY FROM STDIN, which has no input', async () => {
    const { runScript, selectTexts } = await openDatabase(getServerValues('pgsql'));
    await assert.rejects(runScript('CREATE TEMP TABLE imports (n int); COPY imports FROM STDIN'), QueryError);
    assert.deepEqual(await selectTexts('COPY (SELECT 1) TO STDOUT'), [['1']]);
  });
});
