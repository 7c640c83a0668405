// The `ssh-keys` program. It answers the app's calls until its standard input ends.
import { STDIN_HANDLE } from '../../../../src/protocol/engine';
import { AsyncStreams } from '../../process/async-streams';
import { serveCalls } from '../../process/serve-calls';
import { serveProgram } from '../../process/serve-program';
import { KEY_FUNCTIONS } from './key-functions';

serveProgram(async () => async (context) => {
  serveCalls(context, KEY_FUNCTIONS);
  await new AsyncStreams(context.streams).readBytes(STDIN_HANDLE);
  return 0;
});
