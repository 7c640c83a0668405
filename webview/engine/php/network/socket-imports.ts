import type { HandleStreams } from '../../process/handle-streams';
import { ERRNO, OPEN_FLAGS } from '../abi';
import { type Channel, type DescriptorTable, isBlocking } from '../descriptors/descriptor-table';
import type { FsStream } from '../emscripten';
import { asLibcFunction, asSystemCall } from '../error-conventions';
import type { NetworkImports } from '../host-imports';
import type { PhpInstance } from '../php-instance';
import { HostNames } from './host-names';

interface Socket {
  channel: Channel;
  isTcp: boolean;
  /** The `struct sockaddr` that was passed to `connect()`. */
  peerAddress?: Uint8Array;
}

const INTERNET_FAMILIES = { AF_INET: 2, AF_INET6: 10 };
const ADDRESS_FAMILY_BYTES = 2;
const SOCKET_TYPE = { mask: 0xf, SOCK_STREAM: 1 };
const MESSAGE_FLAGS = { MSG_PEEK: 2, MSG_DONTWAIT: 64 };
const SOL_SOCKET = 1;
const SO_ERROR = 4;
const SHUT_RDWR = 2;
/** PHP and curl connect without blocking, and apply their own, usually shorter, timeouts. */
const CONNECT_TIMEOUT_MS = 30_000;

/** The phone's socket library reports a failure only as text, which differs between Android, iOS and Node. */
const ERRNO_BY_MESSAGE: [pattern: RegExp, errno: number][] = [
  [/refused/i, ERRNO.ECONNREFUSED],
  [/ENOTFOUND|EHOSTUNREACH|resolve host|nodename|no route/i, ERRNO.EHOSTUNREACH],
  [/ENETUNREACH/, ERRNO.ENETUNREACH],
  [/timed? ?out|after \d+ms$/i, ERRNO.ETIMEDOUT],
];

/** Implements outgoing TCP connections. TLS runs inside PHP, on its own OpenSSL. */
export function createSocketImports(
  php: PhpInstance,
  descriptors: DescriptorTable,
  streams: HandleStreams,
): NetworkImports {
  const { fs, heap } = php;
  const hostNames = new HostNames(php);
  const sockets = new WeakMap<FsStream['shared'], Socket>();

  function getSocket(descriptor: number): Socket {
    const socket = sockets.get(fs.getStreamChecked(descriptor).shared);
    if (!socket) throw new fs.ErrnoError(ERRNO.ENOTSOCK);
    if (!socket.isTcp) throw new fs.ErrnoError(ERRNO.EPROTONOSUPPORT);
    return socket;
  }

  function getPeerAddress(descriptor: number): Uint8Array {
    const { peerAddress } = getSocket(descriptor);
    if (!peerAddress) throw new fs.ErrnoError(ERRNO.ENOTCONN);
    return peerAddress;
  }

  function writeAddress(socketAddress: Uint8Array, address: number, lengthAddress: number): void {
    heap.viewBytes(address).set(socketAddress.subarray(0, heap.readInt32(lengthAddress)));
    heap.writeInt32(lengthAddress, socketAddress.length);
  }

  /** Returns 0 unless the attempt to connect has failed. */
  function getConnectionErrno({ channel: { writeHandle } }: Socket): number {
    const message = writeHandle === undefined ? undefined : streams.getErrorMessage(writeHandle);
    if (message === undefined) return 0;
    return ERRNO_BY_MESSAGE.find(([pattern]) => pattern.test(message))?.[1] ?? ERRNO.ENETUNREACH;
  }

  function connectSocket(descriptor: number, address: number, length: number): void {
    const socket = getSocket(descriptor);
    if (socket.peerAddress) throw new fs.ErrnoError(ERRNO.EISCONN);
    const { host, port } = hostNames.readDestination(address, length);
    const handle = streams.connectSocket(host, port, CONNECT_TIMEOUT_MS);
    socket.peerAddress = heap.viewBytes(address, length).slice();
    socket.channel.readHandle = handle;
    socket.channel.writeHandle = handle;
    if (!isBlocking(fs.getStreamChecked(descriptor))) throw new fs.ErrnoError(ERRNO.EINPROGRESS);

    streams.waitForHandles({ writeHandles: [handle] }, Infinity);
    const errno = getConnectionErrno(socket);
    if (errno !== 0) throw new fs.ErrnoError(errno);
  }

  function shutDownSocket(descriptor: number, directions: number): void {
    const { writeHandle } = getSocket(descriptor).channel;
    if (writeHandle === undefined) throw new fs.ErrnoError(ERRNO.ENOTCONN);
    // The phone's sockets have no half-open state.
    if (directions !== SHUT_RDWR) throw new fs.ErrnoError(ERRNO.EOPNOTSUPP);
    streams.closeHandle(writeHandle);
  }

  const mayBlock = (stream: FsStream, flags: number): boolean =>
    isBlocking(stream) && (flags & MESSAGE_FLAGS.MSG_DONTWAIT) === 0;
  const refuseCall = (): number => -ERRNO.EOPNOTSUPP;

  return {
    ...hostNames.createImports(),

    __syscall_socket: asSystemCall(php, (family, type) => {
      const channel: Channel = { type: 'socket' };
      const stream = descriptors.openChannel(channel, OPEN_FLAGS.O_RDWR | (type & OPEN_FLAGS.O_NONBLOCK));
      const isStream = (type & SOCKET_TYPE.mask) === SOCKET_TYPE.SOCK_STREAM;
      // Any other socket fails when it is used, not here: PHP and curl create a UDP socket to test for IPv6.
      sockets.set(stream.shared, {
        channel,
        isTcp: isStream && Object.values(INTERNET_FAMILIES).includes(family),
      });
      return stream.fd;
    }),
    __syscall_connect: asSystemCall(php, connectSocket),

    __syscall_recvfrom: asSystemCall(php, (descriptor, buffer, length, flags, _address, lengthAddress) => {
      const stream = fs.getStreamChecked(descriptor);
      if (lengthAddress !== 0) heap.writeInt32(lengthAddress, 0);
      return descriptors.readChannel(stream, heap.viewBytes(buffer, length), {
        isBlocking: mayBlock(stream, flags),
        isPeeking: (flags & MESSAGE_FLAGS.MSG_PEEK) !== 0,
      });
    }),
    // Extensions call this in place of recv(). Xdebug takes any failure for the end of its session.
    wasm_recv: asLibcFunction(php, (descriptor, buffer, length) =>
      descriptors.readChannel(fs.getStreamChecked(descriptor), heap.viewBytes(buffer, length), {
        isBlocking: true,
      }),
    ),
    __syscall_sendto: asSystemCall(php, (descriptor, buffer, length, flags) => {
      const stream = fs.getStreamChecked(descriptor);
      return descriptors.writeChannel(stream, heap.viewBytes(buffer, length), {
        isBlocking: mayBlock(stream, flags),
      });
    }),

    __syscall_getsockopt: asSystemCall(php, (descriptor, level, option, valueAddress) => {
      if (level !== SOL_SOCKET || option !== SO_ERROR) throw new fs.ErrnoError(ERRNO.ENOPROTOOPT);
      heap.writeInt32(valueAddress, getConnectionErrno(getSocket(descriptor)));
    }),
    __syscall_getpeername: asSystemCall(php, (descriptor, address, lengthAddress) =>
      writeAddress(getPeerAddress(descriptor), address, lengthAddress),
    ),
    // The local address is not known, so it reads as the unspecified address of the same family.
    __syscall_getsockname: asSystemCall(php, (descriptor, address, lengthAddress) =>
      writeAddress(getPeerAddress(descriptor).slice().fill(0, ADDRESS_FAMILY_BYTES), address, lengthAddress),
    ),
    // The phone chooses the options and the local address. HTTP clients set both, and give up if that fails.
    wasm_setsockopt: asLibcFunction(php, (descriptor) => void getSocket(descriptor)),
    __syscall_bind: asSystemCall(php, (descriptor) => void getSocket(descriptor)),

    wasm_shutdown: asLibcFunction(php, shutDownSocket),
    wasm_close: asLibcFunction(php, (descriptor) => fs.close(fs.getStreamChecked(descriptor))),
    __syscall_listen: refuseCall,
    __syscall_accept4: refuseCall,
    __syscall_sendmsg: refuseCall,
  };
}
