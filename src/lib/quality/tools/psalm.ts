import { type QualityTool, REPORT_DIRECTORY } from '../quality-tool';
import { type ToolReport, toProjectFile } from '../reports/tool-report';
import { escapeXml } from './config-text';

interface PsalmIssue {
  severity: 'error' | 'info';
  file_path: string;
  line_from: number;
  column_from: number;
  type: string;
  message: string;
}

const REPORT_PATH = `${REPORT_DIRECTORY}/psalm.json`;

export const PSALM: QualityTool = {
  id: 'psalm',
  name: 'Psalm',
  purpose: 'Checks types',
  packageName: 'vimeo/psalm',
  binaryName: 'psalm',
  configFileNames: ['psalm.xml', 'psalm.xml.dist', 'psalm.dist.xml'],
  starterConfig: {
    fileName: 'psalm.xml',
    createContent: (sourcePaths) => `<?xml version="1.0"?>
<psalm xmlns="https://getpsalm.org/schema/config" errorLevel="4" findUnusedCode="false">
    <projectFiles>
${sourcePaths.map((path) => `        <directory name="${escapeXml(path)}"/>`).join('\n')}
        <ignoreFiles>
            <directory name="vendor"/>
        </ignoreFiles>
    </projectFiles>
</psalm>
`,
  },
  // Without the second option, the report would hold the issues that the config's error level hides.
  getArguments: () => [`--report=${REPORT_PATH}`, '--report-show-info=false'],
  reportSource: [REPORT_PATH],
  completeExitCodes: [0, 2],
  parseReports,
};

function parseReports([json = '']: string[]): ToolReport {
  return {
    findings: (JSON.parse(json) as PsalmIssue[]).map((issue) => ({
      file: toProjectFile(issue.file_path),
      line: Math.max(issue.line_from, 1),
      column: Math.max(issue.column_from, 1),
      severity: issue.severity,
      message: `${issue.type}: ${issue.message}`,
    })),
  };
}
