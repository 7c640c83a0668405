import type { ToolId } from '../../lib/quality/quality-tool';
import type { IconName } from '../ui/Icon';

export const TOOL_ICONS: Record<ToolId, IconName> = {
  phpunit: 'check-square',
  pest: 'check-square',
  phpstan: 'search',
  psalm: 'shield',
  csfixer: 'align-left',
  phpcs: 'list',
  rector: 'trending-up',
};
