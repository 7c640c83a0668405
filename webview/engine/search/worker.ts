// Project search. It stays alive between searches, because its cache of decoded files makes the next one fast.
import type { SearchListener, SearchProgram } from '../../../src/protocol/search';
import { serveCalls } from '../process/serve-calls';
import { serveProgram } from '../process/serve-program';
import { ProjectFiles } from './project-files';
import { rankPaths } from './rank-paths';
import { searchText } from './search-text';

serveProgram(async () => (context) => {
  const projectFiles = new ProjectFiles(context.files);
  const program: SearchProgram = {
    searchText: (request) =>
      searchText(projectFiles, request, (files) => app.receiveMatches(request.id, files)),
    findFiles: (pattern) => {
      const paths = Array.from(projectFiles.listFiles('ignoredDirectories'), ({ path }) => path);
      return rankPaths(paths, pattern);
    },
  };
  const app = serveCalls<SearchListener>(context, program);
  // The app ends this process.
  return new Promise<number>(() => undefined);
});
