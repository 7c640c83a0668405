import { SERVER_WORKER_COMMAND } from '../../protocol/server';
import type { Engine } from '../engine/engine';
import type { Launch } from '../engine/launch-hook';
import { EXIT_CODES } from '../engine/spawn';
import { isDebuggableCommand } from './debuggable-command';
import { ProjectDebugger } from './project-debugger';

const DEBUGGER_HOST_NAME = 'debugger.invalid';
/** Xdebug's own trigger. A debugged script passes it on to its children. */
const TRIGGER_VARIABLE = 'XDEBUG_SESSION';
const XDEBUG_INI_LINES = [
  'zend_extension=xdebug',
  'xdebug.mode=debug',
  'xdebug.start_with_request=yes',
  `xdebug.client_host=${DEBUGGER_HOST_NAME}`,
  'xdebug.connect_timeout_ms=30000',
  // The optimiser removes statements and variables.
  'opcache.optimization_level=0',
];

/** Loads Xdebug into the runs that are to be debugged, and leads its connections to their project's debugger. */
export class DebugService {
  /** A debugger outlives its workspace, because a script stays paused while another project is open. */
  private readonly debuggersByRootPath = new Map<string, ProjectDebugger>();

  constructor(
    private readonly createUuid: () => string,
    private readonly reportError: (error: unknown) => void,
  ) {}

  attachToEngine(engine: Engine): void {
    engine.registerLaunchHook(async (launch, volume) => this.adjustLaunch(launch, volume.rootPath));
    engine.network.registerVirtualHost(DEBUGGER_HOST_NAME, (socket, process) => {
      const { project, command } = process.request;
      const target = command[0] === SERVER_WORKER_COMMAND ? 'request' : 'script';
      this.getDebugger(project.rootPath).startSession(socket, target, () =>
        process.stop({ exitCode: EXIT_CODES.killed }),
      );
    });
  }

  getDebugger(rootPath: string): ProjectDebugger {
    const projectDebugger =
      this.debuggersByRootPath.get(rootPath) ?? new ProjectDebugger(this.createUuid, this.reportError);
    this.debuggersByRootPath.set(rootPath, projectDebugger);
    return projectDebugger;
  }

  /** Returns the ini lines for a web request that is to be debugged, and undefined for any other. */
  takeRequestIniLines(rootPath: string): string[] | undefined {
    return this.getDebugger(rootPath).takeNextRun() ? XDEBUG_INI_LINES : undefined;
  }

  private adjustLaunch(launch: Launch, rootPath: string): Launch {
    const { command, env } = launch;
    const isDebugged =
      isDebuggableCommand(command) && (this.getDebugger(rootPath).takeNextRun() || TRIGGER_VARIABLE in env);
    if (!isDebugged) return launch;
    return {
      ...launch,
      command: [...command.slice(0, 1), ...XDEBUG_INI_LINES.map((line) => `-d${line}`), ...command.slice(1)],
      env: { ...env, [TRIGGER_VARIABLE]: '1' },
    };
  }
}
