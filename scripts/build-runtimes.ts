// `npm run build:runtimes -- [directory]`: writes the downloadable runtimes and their manifest, for any static host.
import path from 'node:path';
import { REPOSITORY_DIRECTORY } from './assets/locations';
import { buildRuntimeArchives, DOWNLOADABLE_VERSIONS } from './assets/runtime-archives';

const [directoryArgument = path.join(REPOSITORY_DIRECTORY, 'dist/runtimes')] = process.argv.slice(2);
// npm runs a script in the package's directory, and passes the caller's as INIT_CWD.
const outputDirectory = path.resolve(process.env.INIT_CWD ?? '', directoryArgument);

void buildRuntimeArchives(outputDirectory, DOWNLOADABLE_VERSIONS).then(() =>
  console.log(`The runtimes ${DOWNLOADABLE_VERSIONS.join(', ')} are in ${outputDirectory}`),
);
