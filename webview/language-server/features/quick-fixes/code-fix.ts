import type { QuickFix } from '../../../../src/protocol/language';
import type { TextReplacement } from '../../syntax/syntax-node';

export interface CodeFix extends Omit<QuickFix, 'edits'> {
  replacements: TextReplacement[];
}
