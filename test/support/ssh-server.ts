import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { appendFileSync, existsSync, mkdirSync, readFileSync } from 'node:fs';
import { type AddressInfo, createServer, type Socket } from 'node:net';
import os from 'node:os';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import { createTemporaryDirectory } from './temporary-files';

const SSHD_PATH = '/usr/sbin/sshd';
/** sshd requires it when it runs as root. */
const PRIVILEGE_SEPARATION_DIRECTORY = '/run/sshd';

/** Makes a key with OpenSSH's ssh-keygen. `options` are further arguments, such as `['-t', 'rsa']`. */
export function generateOpenSshKey(options = ['-t', 'ed25519'], passphrase = '') {
  const keyPath = path.join(createTemporaryDirectory(), 'key');
  execFileSync('ssh-keygen', ['-q', '-C', '', '-N', passphrase, '-f', keyPath, ...options]);
  return {
    keyPath,
    privateKey: readFileSync(keyPath, 'utf8'),
    publicKey: readFileSync(`${keyPath}.pub`, 'utf8').trim(),
    fingerprint: execFileSync('ssh-keygen', ['-l', '-f', `${keyPath}.pub`], { encoding: 'utf8' }).split(
      ' ',
    )[1],
  };
}

interface SshServerOptions {
  hostKey?: ReturnType<typeof generateOpenSshKey>;
  /** Keywords of sshd_config, such as `{ RekeyLimit: '64K' }`. */
  config?: Record<string, string>;
}

/** Serves the current user on a free loopback port, with one real sshd in inetd mode for each connection. */
export async function startSshServer({ hostKey = generateOpenSshKey(), config = {} }: SshServerOptions = {}) {
  if (!existsSync(SSHD_PATH)) throw new Error(`${SSHD_PATH} was not found. Install openssh-server.`);
  if (os.userInfo().uid === 0) mkdirSync(PRIVILEGE_SEPARATION_DIRECTORY, { recursive: true, mode: 0o755 });

  const directory = createTemporaryDirectory({ authorized_keys: '', 'sshd.log': '' });
  const authorizedKeysPath = path.join(directory, 'authorized_keys');
  const logPath = path.join(directory, 'sshd.log');
  const configArguments = Object.entries({
    AuthorizedKeysFile: authorizedKeysPath,
    AuthenticationMethods: 'publickey',
    LogLevel: 'DEBUG1',
    StrictModes: 'no',
    UsePAM: 'no',
    ...config,
  }).flatMap(([keyword, value]) => ['-o', `${keyword}=${value}`]);

  let hostKeyPath = hostKey.keyPath;
  const sockets = new Set<Socket>();
  const listener = createServer({ noDelay: true }, (socket) => {
    sockets.add(socket);
    const sshdArguments = ['-i', '-f', '/dev/null', '-h', hostKeyPath, '-E', logPath, ...configArguments];
    const sshd = spawn(SSHD_PATH, sshdArguments, { stdio: ['pipe', 'pipe', 'ignore'] });
    // sshd exits when its input closes, which also happens when a client resets the connection.
    void Promise.allSettled([pipeline(socket, sshd.stdin), pipeline(sshd.stdout, socket)]);
  });
  await once(listener.listen(0, '127.0.0.1'), 'listening');
  const dropConnections = () => sockets.forEach((socket) => socket.destroy());

  return {
    host: '127.0.0.1',
    port: (listener.address() as AddressInfo).port,
    username: os.userInfo().username,
    fingerprint: hostKey.fingerprint,
    authorizeKey: (publicKey: string) => appendFileSync(authorizedKeysPath, `${publicKey}\n`),
    /** Later connections meet another host key. */
    replaceHostKey: () => {
      hostKeyPath = generateOpenSshKey().keyPath;
    },
    /** Counts over all connections, each of which begins with one. */
    countKeyExchanges: () => readFileSync(logPath, 'utf8').split('SSH2_MSG_NEWKEYS received').length - 1,
    dropConnections,
    close: () => {
      dropConnections();
      listener.close();
    },
  };
}
