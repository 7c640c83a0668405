import type { QualityTool } from '../quality-tool';
import { parseJsonOutput, type ToolReport, toProjectFile } from '../reports/tool-report';
import { createFixFinding, parseHunks } from '../reports/unified-diff';
import { formatPhpPaths } from './config-text';

interface CsFixerReport {
  files: { name: string; appliedFixers: string[]; diff?: string }[];
}

export const PHP_CS_FIXER: QualityTool = {
  id: 'csfixer',
  name: 'PHP-CS-Fixer',
  purpose: 'Fixes code style',
  packageName: 'friendsofphp/php-cs-fixer',
  binaryName: 'php-cs-fixer',
  configFileNames: ['.php-cs-fixer.php', '.php-cs-fixer.dist.php'],
  starterConfig: {
    fileName: '.php-cs-fixer.dist.php',
    createContent: (sourcePaths) => `<?php

return (new PhpCsFixer\\Config())
    ->setRules(['@PSR12' => true])
    ->setFinder(PhpCsFixer\\Finder::create()->in(${formatPhpPaths(sourcePaths)}));
`,
  },
  // Only a verbose report names the rules.
  getArguments: () => ['fix', '--dry-run', '--diff', '--format=json', '--verbose', '--no-interaction'],
  reportSource: 'stdout',
  completeExitCodes: [0, 8],
  parseReports,
  getFixCommand: (files, configFile) => [
    'php-cs-fixer',
    'fix',
    '--no-interaction',
    `--config=${configFile}`,
    ...files,
  ],
};

function parseReports([output = '']: string[]): ToolReport {
  const { files } = parseJsonOutput<CsFixerReport>(output, 'about|files');
  const fixes = files.map(({ name, appliedFixers, diff = '' }) => ({
    path: toProjectFile(name),
    hunks: parseHunks(diff),
    note: `Rules: ${appliedFixers.join(', ')}`,
  }));
  return {
    fixes,
    findings: fixes.map((fix) => createFixFinding(fix, `The code style can be fixed. ${fix.note}`)),
  };
}
