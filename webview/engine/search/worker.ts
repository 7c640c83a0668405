// Project search. It stays alive between searches, because its cache of decoded files makes the next one fast.
import fuzzysort from 'fuzzysort';
import type { SearchListener, SearchProgram } from '../../../src/protocol/search';
import { serveCalls } from '../process/serve-calls';
import { serveProgram } from '../process/serve-program';
import { ProjectFiles } from './project-files';
import { searchText } from './search-text';

const MAX_FOUND_FILE_COUNT = 50;

serveProgram(async () => (context) => {
  const projectFiles = new ProjectFiles(context.files);
  const program: SearchProgram = {
    searchText: (request) =>
      searchText(projectFiles, request, (files) => app.receiveMatches(request.id, files)),
    findFiles: (pattern) => {
      const paths = Array.from(projectFiles.listFiles('ignoredDirectories'), ({ path }) => path);
      const results = fuzzysort.go(pattern, paths, { limit: MAX_FOUND_FILE_COUNT, threshold: 0 });
      return results.map(({ target }) => target);
    },
  };
  const app = serveCalls<SearchListener>(context, program);
  // The app ends this process.
  return new Promise<number>(() => undefined);
});
