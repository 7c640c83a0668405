import { toError } from '../errors/to-error';
import { readOptionalText } from '../files/read-optional-text';
import type { Volume } from '../files/volume';
import { type CommandResult, type CommandRun, MAX_CAPTURED_BYTES } from '../workspace/command-runner';
import type { QualityTool, RunOptions } from './quality-tool';
import type { ToolReport } from './reports/tool-report';

export type ToolOutcome =
  | { status: 'running' | 'fixing' | 'stopped' }
  /** `isComplete` is false when the exit code says that the tool also met an error that its report leaves out. */
  | { status: 'reported'; report: ToolReport; isComplete: boolean }
  /** `error` is present when the cause is not in the tool's output. */
  | { status: 'failed'; error?: Error };

export interface ToolRun extends CommandRun {
  options: RunOptions;
  configFile: string;
  /** The state of the volume that the tool has examined. */
  changeSequence: number;
  outcome: ToolOutcome;
}

/** A run counts as clean only when it exits with code 0 and writes a valid report. */
export async function readOutcome(
  volume: Volume,
  tool: QualityTool,
  configFile: string,
  { session, capturedText }: CommandResult,
): Promise<ToolOutcome> {
  const { state, error, exitCode = 0 } = session;
  if (state === 'stopped') return { status: 'stopped' };
  if (error) return { status: 'failed', error };

  let reportTexts = [capturedText];
  try {
    if (tool.reportSource !== 'stdout') reportTexts = await readReports(volume, tool.reportSource);
  } catch (readError) {
    return { status: 'failed', error: toError(readError) };
  }

  try {
    const report = tool.parseReports(reportTexts, configFile);
    if (exitCode !== 0 && report.findings.length === 0) return { status: 'failed' };
    return { status: 'reported', report, isComplete: tool.completeExitCodes.includes(exitCode) };
  } catch {
    return { status: 'failed' };
  }
}

function readReports(volume: Volume, paths: string[]): Promise<string[]> {
  return Promise.all(
    paths.map(async (path) => (await readOptionalText(volume, path, MAX_CAPTURED_BYTES)) ?? ''),
  );
}

export function getReport(run: ToolRun | undefined): ToolReport | undefined {
  return run?.outcome.status === 'reported' ? run.outcome.report : undefined;
}
