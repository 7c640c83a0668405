// The worker that serves the PHP requests of one web server, one after another.
import type { PhpRequest } from '../../../src/protocol/server';
import { connectProcess } from '../php/connect-process';
import { createPhpInstance } from '../php/php-instance';
import { createSystemFiles } from '../php/system-files';
import { serveProgram } from '../process/serve-program';
import { ResponseCapture } from './response-capture';
import serverIni from './server.ini';
import { createSapiFiles, handleRequest, startSapi } from './web-sapi';

serveProgram(async (getRuntime) => {
  const runtime = await getRuntime();
  const php = await createPhpInstance(runtime);
  createSystemFiles(php.fs, runtime, serverIni);

  return (context) => {
    const { command, cwd } = context.description;
    const capture = new ResponseCapture(context);
    createSapiFiles(php.fs, command.slice(1));
    connectProcess(php, context);
    capture.replaceDevices(php.fs);
    startSapi(php);

    // The process runs until the app kills it. A trap leaves PHP unusable, so it ends the process too.
    return new Promise((_, reject) => {
      context.onMessage = (request): void => {
        handleRequest(php, cwd, request as PhpRequest)
          .then((exitCode) => capture.endResponse(exitCode, php.exports.memory.buffer.byteLength))
          .catch(reject);
      };
    });
  };
});
