import type { LanguageRequests } from '../../../src/protocol/language';
import { describeSymbolAt } from '../features/describe-symbol';
import { getOutline } from '../features/outline';
import { listQuickFixes } from '../features/quick-fixes/list-quick-fixes';
import { findUsages } from '../features/references/find-usages';
import { planRename } from '../features/rename/plan-rename';
import { searchSymbols } from '../features/search-symbols';
import type { Session } from './session';

type AppRequestHandlers = {
  [Method in keyof LanguageRequests]: (
    session: Session,
    parameters: LanguageRequests[Method]['parameters'],
  ) => Promise<LanguageRequests[Method]['result']>;
};

export const APP_REQUESTS: AppRequestHandlers = {
  'howdah/describeSymbol': async (session, parameters) =>
    (await session.runAt(parameters, describeSymbolAt)) ?? null,
  'howdah/findUsages': (session, parameters) => session.runAt(parameters, findUsages),
  'howdah/listQuickFixes': (session, parameters) => session.runAt(parameters, listQuickFixes),
  'howdah/planRename': (session, parameters) =>
    session.runAt(parameters, (workspace, file, offset) =>
      planRename(workspace, file, offset, parameters.newName),
    ),
  'howdah/getOutline': async (session, parameters) =>
    getOutline(session.workspace.parseDeclarations(...(await session.readDocument(parameters)))),
  'howdah/searchSymbols': ({ workspace }, { query }) => searchSymbols(workspace, query),
  'howdah/waitForIndex': async ({ workspace: { indexer } }) => {
    await indexer.updateIndex();
    await indexer.storeIndex();
    return indexer.getProgress();
  },
};
