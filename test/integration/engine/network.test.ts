import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import https from 'node:https';
import net from 'node:net';
import path from 'node:path';
import { test } from 'node:test';
import { setUpEngine } from '../../support/engine-fixture';
import { createTemporaryDirectory } from '../../support/temporary-files';

const { createProject, getApp } = setUpEngine();

const CLIENTS = {
  curl: (url) =>
    `$curl = curl_init('${url}'); curl_setopt($curl, CURLOPT_RETURNTRANSFER, true); echo json_encode(curl_exec($curl));`,
  'a stream': (url) => `echo json_encode(@file_get_contents('${url}'));`,
};
const certificate = createCertificate();

function createCertificate() {
  const cwd = createTemporaryDirectory();
  const options = '-x509 -newkey rsa:2048 -nodes -keyout key -out cert -subj /CN=localhost';
  execFileSync('openssl', ['req', ...options.split(' ')], { cwd, stdio: 'ignore' });
  return { key: readFileSync(path.join(cwd, 'key')), cert: readFileSync(path.join(cwd, 'cert')) };
}

async function listen(context, server) {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  context.after(() => server.close());
  return server.address().port;
}

const startHttpsServer = (context) =>
  listen(
    context,
    https.createServer(certificate, (request, response) => response.end(request.url)),
  );

async function getOutput(code, env = {}) {
  const { stdout, error } = await createProject({ 'ca.pem': certificate.cert }).runPhp(code, { env });
  assert.ifError(error);
  return stdout;
}

for (const [name, createRequest] of Object.entries(CLIENTS)) {
  test(`${name} trusts the bundle that SSL_CERT_FILE names`, async (context) => {
    const url = `https://localhost:${await startHttpsServer(context)}/a`;

    assert.equal(await getOutput(createRequest(url), { SSL_CERT_FILE: '/project/ca.pem' }), '"\\/a"');
  });

  test(`${name} rejects an unknown authority`, async (context) => {
    const url = `https://localhost:${await startHttpsServer(context)}/a`;

    assert.equal(await getOutput(createRequest(url)), 'false');
  });

  test(`${name} rejects a certificate for another host`, async (context) => {
    const url = `https://127.0.0.1:${await startHttpsServer(context)}/a`;

    assert.equal(await getOutput(createRequest(url), { SSL_CERT_FILE: '/project/ca.pem' }), 'false');
  });
}

for (const [name, setting] of [
  ['curl', 'curl.cainfo'],
  ['a stream', 'openssl.cafile'],
]) {
  test(`${name} trusts the bundle that ${setting} names`, async (context) => {
    const code = CLIENTS[name](`https://localhost:${await startHttpsServer(context)}/a`);
    const project = createProject({ 'ca.pem': certificate.cert });

    const { stdout } = await project.runCommand(['php', `-d${setting}=/project/ca.pem`, '-r', code]);

    assert.equal(stdout, '"\\/a"');
  });
}

test("the default bundle holds Mozilla's authorities", async () => {
  const output = await getOutput(`
    preg_match_all('/-+BEGIN.+?END CERTIFICATE-+/s', file_get_contents(openssl_get_cert_locations()['default_cert_file']), $found);
    foreach ($found[0] as $pem) echo openssl_x509_parse($pem)['name'], "\n";
  `);

  assert.match(output, /CN=ISRG Root X1$/m);
});

test('curl runs requests in parallel', async (context) => {
  const output = await getOutput(
    `$multi = curl_multi_init();
    foreach (range(1, 5) as $n) {
      $handles[] = $curl = curl_init("https://localhost:${await startHttpsServer(context)}/$n");
      curl_setopt($curl, CURLOPT_RETURNTRANSFER, true);
      curl_multi_add_handle($multi, $curl);
    }
    while (curl_multi_exec($multi, $runningCount) === CURLM_OK && $runningCount) curl_multi_select($multi);
    echo implode(array_map('curl_multi_getcontent', $handles));`,
    { SSL_CERT_FILE: '/project/ca.pem' },
  );

  assert.equal(output, '/1/2/3/4/5');
});

test('megabytes cross a socket unchanged', async (context) => {
  const port = await listen(
    context,
    net.createServer((socket) => socket.on('data', (data) => socket.write(data))),
  );

  const output = await getOutput(`
    $socket = fsockopen('127.0.0.1', ${port});
    fwrite($socket, $sent = random_bytes(3_000_000));
    var_dump(stream_get_contents($socket, strlen($sent)) === $sent);
  `);

  assert.equal(output, 'bool(true)\n');
});

test('a read from a silent server times out', async (context) => {
  const output = await getOutput(`
    $socket = fsockopen('127.0.0.1', ${await listen(context, net.createServer())});
    stream_set_timeout($socket, 0, 20_000);
    fgets($socket);
    var_dump(stream_get_meta_data($socket)['timed_out']);
  `);

  assert.equal(output, 'bool(true)\n');
});

test('a refused connection reports its reason', async (context) => {
  context.mock.method(getApp().device.sockets, 'connect', () =>
    Promise.reject(new Error('connect ECONNREFUSED')),
  );

  const output = await getOutput(`@fsockopen('server.test', 80, $errno, $message); echo $message;`);

  assert.equal(output, 'Connection refused');
});

test('the 300th host name still reaches its own host', async (context) => {
  const connect = context.mock.method(getApp().device.sockets, 'connect', () =>
    Promise.reject(new Error('offline')),
  );

  await getOutput(
    `for ($n = 1; $n < 300; $n++) gethostbyname("host$n.test"); @fsockopen('host300.test', 81);`,
  );

  assert.deepEqual(connect.mock.calls[0].arguments.slice(0, 2), ['host300.test', 81]);
});

test('a listening socket is refused', async () => {
  const output = await getOutput(`var_dump(@stream_socket_server('tcp://127.0.0.1:0'));`);

  assert.equal(output, 'bool(false)\n');
});
