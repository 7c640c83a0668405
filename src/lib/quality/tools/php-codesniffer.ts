import type { FileDiff } from '../../../protocol/diff';
import { type QualityTool, REPORT_DIRECTORY } from '../quality-tool';
import { type ToolReport, toProjectFile } from '../reports/tool-report';
import { parseHunks } from '../reports/unified-diff';
import { escapeXml } from './config-text';

interface CodeSnifferMessage {
  message: string;
  type: 'ERROR' | 'WARNING';
  line: number;
  column: number;
  fixable: boolean;
}

const REPORT_PATH = `${REPORT_DIRECTORY}/phpcs.json`;
const DIFF_PATH = `${REPORT_DIRECTORY}/phpcs.diff`;
const FILE_DIFF_START_PATTERN = /^--- (?=.+\n\+\+\+ PHP_CodeSniffer)/m;

export const PHP_CODESNIFFER: QualityTool = {
  id: 'phpcs',
  name: 'PHP_CodeSniffer',
  purpose: 'Checks code style',
  packageName: 'squizlabs/php_codesniffer',
  binaryName: 'phpcs',
  configFileNames: ['.phpcs.xml', 'phpcs.xml', '.phpcs.xml.dist', 'phpcs.xml.dist'],
  starterConfig: {
    fileName: 'phpcs.xml',
    createContent: (sourcePaths) => `<?xml version="1.0"?>
<ruleset name="Project">
${sourcePaths.map((path) => `    <file>${escapeXml(path)}</file>`).join('\n')}
    <exclude-pattern>*/vendor/*</exclude-pattern>
    <arg name="extensions" value="php"/>
    <rule ref="PSR12"/>
</ruleset>
`,
  },
  // The diff report runs phpcbf's fixer in memory, which takes several passes. It must follow the other reports,
  // or they would describe the fixed code.
  getArguments: ({ includesDiff }) => [
    '-p',
    '--report-summary',
    `--report-json=${REPORT_PATH}`,
    ...(includesDiff ? [`--report-diff=${DIFF_PATH}`] : []),
  ],
  reportSource: [REPORT_PATH, DIFF_PATH],
  completeExitCodes: [0, 1, 2, 3],
  parseReports,
  getFixCommand: (files) => ['phpcbf', ...files],
};

function parseReports([json = '', diff = '']: string[]): ToolReport {
  const { files } = JSON.parse(json) as { files: Record<string, { messages: CodeSnifferMessage[] }> };
  const messages = Object.entries(files).flatMap(([path, file]) =>
    file.messages.map((message) => ({ ...message, file: toProjectFile(path) })),
  );
  return {
    findings: messages.map(({ file, line, column, type, message }) => ({
      file,
      line,
      column,
      severity: type === 'ERROR' ? 'error' : 'warning',
      message,
    })),
    fixableCount: messages.filter(({ fixable }) => fixable).length,
    fixes: diff.split(FILE_DIFF_START_PATTERN).slice(1).map(parseFileDiff),
  };
}

function parseFileDiff(fileDiff: string): FileDiff {
  return { path: toProjectFile(fileDiff.slice(0, fileDiff.indexOf('\n'))), hunks: parseHunks(fileDiff) };
}
