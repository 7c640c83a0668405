import { decodeText } from '../encoding/base64';
import type { ParsedRequest } from '../http/request-parser';
import { LOOPBACK_ADDRESS } from '../platform/sockets';
import type { ResolvedTarget } from './resolve-target';

/** A server's settings, with real volume paths. */
export interface Site {
  hostName: string;
  port: number;
  documentRoot: string;
  routerPath?: string;
  runtimeVersion: string;
}

export interface RoutedRequest extends ParsedRequest {
  /** Decoded and normalised. */
  path: string;
  resolvedTarget?: ResolvedTarget;
  /** Stands for the client's port, which the socket does not tell. */
  connectionNumber: number;
}

/** Returns the entries of `$_SERVER` that `php -S` sets. */
export function createServerVariables(site: Site, request: RoutedRequest): Record<string, string> {
  const { scriptName = request.path, pathInfo = '' } = request.resolvedTarget ?? {};
  const variables: Record<string, string> = {
    DOCUMENT_ROOT: site.documentRoot,
    PHP_SELF: scriptName + pathInfo,
    REMOTE_ADDR: LOOPBACK_ADDRESS,
    REMOTE_PORT: String(request.connectionNumber),
    SCRIPT_FILENAME: request.resolvedTarget ? site.documentRoot + scriptName : (site.routerPath ?? ''),
    SCRIPT_NAME: scriptName,
    SERVER_NAME: site.hostName,
    SERVER_PORT: String(site.port),
    SERVER_PROTOCOL: request.protocol,
    SERVER_SOFTWARE: `PHP ${site.runtimeVersion} Development Server`,
    ...(pathInfo !== '' && { PATH_INFO: pathInfo }),
    ...parseAuthorization(request.headers.get('authorization') ?? ''),
  };
  for (const [headerName, value] of request.headers) {
    const name = headerName.toUpperCase().replaceAll('-', '_');
    variables[`HTTP_${name}`] = value;
    if (name === 'CONTENT_TYPE' || name === 'CONTENT_LENGTH') variables[name] = value;
  }
  return variables;
}

function parseAuthorization(header: string): Record<string, string> {
  const [, scheme = '', parameters = ''] = /^(\w+) +(.*)/.exec(header) ?? [];
  if (scheme.toLowerCase() === 'digest') return { PHP_AUTH_DIGEST: parameters };
  const [, user, password = ''] =
    /^([^:]*):(.*)/s.exec(scheme.toLowerCase() === 'basic' ? decodeText(parameters) : '') ?? [];
  return user === undefined ? {} : { PHP_AUTH_USER: user, PHP_AUTH_PW: password };
}
