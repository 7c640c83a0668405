// The stand-in for the static host from which the app downloads runtimes.
import { spawn } from 'node:child_process';
import type http from 'node:http';
import os from 'node:os';
import path from 'node:path';
import serveStaticFile from 'serve-handler';
import { REPOSITORY_DIRECTORY } from '../../scripts/assets/locations';

export const RUNTIMES_URL_PATH = '/runtimes/';

/** Serves the files of `directory` below `RUNTIMES_URL_PATH`. */
export function createRuntimeHandler(directory: string): http.RequestListener {
  const options = {
    public: directory,
    directoryListing: false,
    rewrites: [{ source: `${RUNTIMES_URL_PATH}:fileName`, destination: '/:fileName' }],
  };
  return (request, response) => void serveStaticFile(request, response, options);
}

/** Builds every runtime into `directory`, in a process of low priority. Returns a function that ends it. */
export function startRuntimeBuild(directory: string): () => void {
  const scriptPath = path.join(REPOSITORY_DIRECTORY, 'scripts/build-runtimes.ts');
  const child = spawn(process.execPath, ['--import', 'tsx', scriptPath, directory], {
    stdio: ['ignore', 'inherit', 'inherit'],
  });
  if (child.pid !== undefined) os.setPriority(child.pid, os.constants.priority.PRIORITY_LOW);
  return () => child.kill();
}
