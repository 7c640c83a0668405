import { TEMPORARY_DIRECTORY } from '../../protocol/paths';
import type { TestFailure, ToolReport } from './reports/tool-report';

export type ToolId = 'phpunit' | 'pest' | 'phpstan' | 'psalm' | 'csfixer' | 'phpcs' | 'rector';

/** Emptied before each run, so that an old report is never taken for a new one. */
export const REPORT_DIRECTORY = `${TEMPORARY_DIRECTORY}/quality-reports`;

export const BIN_DIRECTORY = 'vendor/bin';
export const WRITER_ID = 'quality';

export interface RunOptions {
  /** Runs the tests of this file only. It is relative to the project root. */
  testFile?: string;
  /** Runs these tests only. */
  failedTests?: TestFailure[];
  /** Asks for the diff of a tool that does not always compute it. */
  includesDiff?: boolean;
}

/** Everything that is particular to one tool. A command's first element is a file name in vendor/bin. */
export interface QualityTool {
  id: ToolId;
  /** Also the source of its problems. */
  name: string;
  /** What the tool does, in the user's words. */
  purpose: string;
  packageName: string;
  /** A Composer plugin that is part of the tool, and is therefore trusted when the user adds the tool. */
  pluginName?: string;
  binaryName: string;
  /** In the tool's order of precedence. */
  configFileNames: string[];
  /** The config that the app offers to create. `sourcePaths` are relative to the project root. */
  starterConfig: { fileName: string; createContent: (sourcePaths: string[]) => string };
  /** Present for a test runner, which fails when its directory of tests does not exist. */
  exampleTest?: string;
  /** The arguments of a run that changes no source file. */
  getArguments(options: RunOptions): string[];
  /** The files to which that run writes its reports, or 'stdout'. */
  reportSource: string[] | 'stdout';
  /** The exit codes of a run that has examined every file, whether or not it found faults. */
  completeExitCodes: number[];
  /** Receives the text of each report, '' for a missing one. Throws when there is no valid report. */
  parseReports(reportTexts: string[], configFile: string): ToolReport;
  /** The command that writes the fixes of `files`, which are volume paths. */
  getFixCommand?(files: string[], configFile: string): string[];
}

export function getBinaryPath(binaryName: string): string {
  return `${BIN_DIRECTORY}/${binaryName}`;
}

export function isTestRunner(tool: QualityTool): boolean {
  return tool.exampleTest !== undefined;
}

/** The suffix by which PHPUnit and Pest find test files. */
export function isTestFile(path: string): boolean {
  return path.endsWith('Test.php');
}
