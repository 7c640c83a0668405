import { PortInUseError } from '../platform/sockets';
import { InvalidServerAddressError, RequestTimeoutError, ServerRunningError } from './errors';
import { DEFAULT_PORT, MAX_PORT, MIN_PORT } from './server-command';

export function describeServerError(error: unknown): string | undefined {
  if (error instanceof PortInUseError) return `Port ${error.port} is in use.`;
  if (error instanceof ServerRunningError)
    return `This project already has a server on port ${error.port}. Stop it first.`;
  if (error instanceof RequestTimeoutError)
    return `The page was stopped after ${error.timeoutMs / 1000} seconds without output.`;
  if (error instanceof InvalidServerAddressError) {
    return `“${error.address}” is not an address like localhost:${DEFAULT_PORT}, with a port from ${MIN_PORT} to ${MAX_PORT}.`;
  }
  return undefined;
}
