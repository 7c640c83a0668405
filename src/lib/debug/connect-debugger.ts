import type { AppDatabase } from '../database/app-database';
import type { EditorService } from '../editor/editor-service';
import { selectDebugSettings, storeDebugSettings } from './debug-tables';
import { findFramePath } from './describe-debugger';
import type { ProjectDebugger } from './project-debugger';

interface Dependencies {
  projectId: string;
  database: AppDatabase;
  editor: EditorService;
  reportError: (error: unknown) => void;
}

/** Joins a project's debugger to its stored settings and its editor. Returns a function that ends that. */
export async function connectDebugger(
  debug: ProjectDebugger,
  { projectId, database, editor, reportError }: Dependencies,
): Promise<() => void> {
  const { settings } = debug;
  settings.store.setState(await selectDebugSettings(database, projectId));

  const sendCommand = editor.page.connectFeature('debug', {
    onMessage: ({ path, line }) => settings.toggleBreakpoint(path, line),
    onDocumentOpen: (path) => sendMarks(path),
  });

  function sendMarks(path: string): void {
    const breakpoints = settings.store
      .getState()
      .breakpoints.filter((breakpoint) => breakpoint.path === path);
    const frame = debug.store.getState().pause?.selectedFrame;
    sendCommand({
      path,
      breakpoints: breakpoints.map(({ line, isEnabled, condition }) => ({
        line,
        isEnabled,
        hasCondition: condition !== '',
      })),
      pausedLine:
        frame && findFramePath(frame) === path
          ? { line: frame.line, isTopFrame: frame.level === 0 }
          : undefined,
    });
  }

  function sendAllMarks(): void {
    for (const { path } of editor.store.getState().tabs) sendMarks(path);
  }

  function showSelectedFrame(): void {
    const frame = debug.store.getState().pause?.selectedFrame;
    const path = frame && findFramePath(frame);
    if (frame && path !== undefined)
      void editor.openFile(path, { line: frame.line, column: 1 }, { shouldFocus: false });
    sendAllMarks();
  }

  showSelectedFrame();
  const subscriptions = [
    editor.subscribeToBuffers({
      onChange: (change) => settings.followEdit(change),
      onRename: (previousPath, path) => settings.followRename(previousPath, path),
    }),
    settings.store.subscribe((state) => {
      sendAllMarks();
      storeDebugSettings(database, projectId, state).catch(reportError);
    }),
    debug.store.subscribe(({ pause }, previous) => {
      if (pause?.selectedFrame !== previous.pause?.selectedFrame) showSelectedFrame();
    }),
  ];
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
