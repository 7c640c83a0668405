import type { QualityTool } from './quality-tool';
import { PHP_CODESNIFFER } from './tools/php-codesniffer';
import { PHP_CS_FIXER } from './tools/php-cs-fixer';
import { PHPSTAN } from './tools/phpstan';
import { PSALM } from './tools/psalm';
import { RECTOR } from './tools/rector';
import { PEST, PHPUNIT } from './tools/test-runners';

export const QUALITY_TOOLS: readonly QualityTool[] = [
  PHPUNIT,
  PEST,
  PHPSTAN,
  PSALM,
  PHP_CS_FIXER,
  PHP_CODESNIFFER,
  RECTOR,
];

export function describeAvailability(availableTools: QualityTool[]): string {
  return `${availableTools.length} of ${QUALITY_TOOLS.length} tools available`;
}

/** Pest installs PHPUnit too, which cannot run Pest's tests. */
export function findTestRunner(availableTools: QualityTool[]): QualityTool | undefined {
  return [PEST, PHPUNIT].find((tool) => availableTools.includes(tool));
}
