import { getExtension } from '../../protocol/paths';
import type { Volume } from '../files/volume';
import type { ParsedRequest } from '../http/request-parser';
import { isLocalHost } from './local-address';
import type { WorkerRequest } from './php-worker';
import { isPrivatePath, parseRequestPath, resolveTarget } from './resolve-target';
import type { ResponseWriter } from './response-writer';
import { createServerVariables, type Site } from './server-variables';
import { sendStaticFile } from './static-file';

export interface RoutingContext {
  site: Site;
  volume: Volume;
  runPhp: (request: WorkerRequest, response: ResponseWriter) => Promise<void>;
}

/** Answers one request as `php -S` does: the router script first, then the script or static file that the path names. */
export async function routeRequest(
  { site, volume, runPhp }: RoutingContext,
  request: ParsedRequest & { connectionNumber: number },
  response: ResponseWriter,
): Promise<void> {
  if (!isLocalHost(request.headers.get('host') ?? 'localhost')) {
    return response.sendErrorPage(403, 'This server answers only as localhost.');
  }
  const path = parseRequestPath(request.target);
  if (path === undefined) return response.sendErrorPage(400, 'The address is malformed.');

  const resolvedTarget = await resolveTarget(volume, site, path);
  if (isPrivatePath(path) || (resolvedTarget && isPrivatePath(resolvedTarget.file.path))) {
    return response.sendErrorPage(403, 'Git data and .env files are never served.');
  }

  const isScript = resolvedTarget && getExtension(resolvedTarget.scriptName) === 'php';
  if (isScript || site.routerPath !== undefined) {
    const phpRequest = {
      method: request.method,
      target: request.target,
      headers: request.rawHeaders,
      body: request.body,
      serverVariables: createServerVariables(site, { ...request, path, resolvedTarget }),
      scriptPath: isScript ? resolvedTarget.file.path : undefined,
      routerPath: site.routerPath,
    };
    await runPhp(phpRequest, response);
    if (response.statusCode !== undefined) return undefined;
  }

  if (resolvedTarget && !isScript) return sendStaticFile(volume, resolvedTarget.file, request, response);
  return response.sendErrorPage(404, `${path} was not found on this server.`);
}
