import net from 'node:net';
import { buffer } from 'node:stream/consumers';
import { findUnusedPort } from './find-unused-port';

/** Sends the request byte for byte: an HTTP client would normalise its target and refuse some of its headers. */
export async function sendRequest(port, target, { method = 'GET', headers = {}, body = '' } = {}) {
  const lengthHeader =
    body && !headers['Transfer-Encoding'] ? { 'Content-Length': Buffer.byteLength(body) } : {};
  const headerLines = Object.entries({ Host: `localhost:${port}`, ...lengthHeader, ...headers }).map(
    (header) => header.join(': '),
  );
  const socket = net.connect(port, '127.0.0.1');
  socket.write(
    Buffer.concat([
      Buffer.from([`${method} ${target} HTTP/1.1`, ...headerLines, '', ''].join('\r\n')),
      Buffer.from(body),
    ]),
  );

  const response = (await buffer(socket)).toString();
  const headLength = response.indexOf('\r\n\r\n');
  const [statusLine, ...responseHeaderLines] = response.slice(0, headLength).split('\r\n');
  const getHeaders = (name) =>
    responseHeaderLines
      .filter((line) => line.toLowerCase().startsWith(`${name}:`))
      .map((line) => line.slice(name.length + 1).trim());
  return { status: Number(statusLine.split(' ')[1]), getHeaders, body: response.slice(headLength + 4) };
}

/** Runs `php -S` in a project of the engine fixture, and waits until it listens. */
export async function startServer(project, serverArguments = [], options = {}) {
  const port = await findUnusedPort();
  const command = project.startCommand(['php', '-S', `localhost:${port}`, ...serverArguments], options);
  await command.waitForOutput('started');
  return { port, command, request: (target, requestOptions?) => sendRequest(port, target, requestOptions) };
}
