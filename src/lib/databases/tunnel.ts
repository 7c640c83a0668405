import {
  isAuthenticationError,
  type SshEndpoint,
  type SshTarget,
  type SshTunnelFunctions,
} from '../../protocol/ssh';
import type { CredentialService } from '../credentials/credential-service';
import { connectToProgram } from '../engine/program-connection';
import type { Spawn } from '../engine/spawn';
import { toError } from '../errors/to-error';
import type { TcpSocket } from '../platform/sockets';
import { TunnelError } from './errors';
import { createProcessSocket } from './process-socket';

export interface TunnelRequest {
  target: SshTarget;
  credentialId: string;
  /** As the SSH server sees it. */
  destination: SshEndpoint;
}

/** One forwarded connection. It listens on no port, so no other app or process can use it. */
export interface Tunnel {
  /** Rejects with `AuthenticationError` or `TunnelError`. */
  socket: Promise<TcpSocket>;
  /** Also ends a tunnel that is still connecting. */
  close(): void;
}

export type OpenTunnel = (request: TunnelRequest) => Tunnel;

export function createTunnelOpener(spawn: Spawn, credentials: CredentialService): OpenTunnel {
  return ({ target, credentialId, destination }) => {
    const appFunctions = credentials.createSshFunctions(credentialId);
    const { program, process } = connectToProgram<SshTunnelFunctions>(spawn, ['ssh-client'], appFunctions);
    const socket = program.openTunnel(target, destination).then(
      () => createProcessSocket(process),
      (error: unknown) => {
        throw isAuthenticationError(error) ? error : new TunnelError(toError(error));
      },
    );
    return { socket, close: () => process.kill() };
  };
}
