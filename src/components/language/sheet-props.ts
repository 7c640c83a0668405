import type { CaretSnapshot } from '../../lib/language/code-intelligence';
import type { SlotProps } from '../editor/slots/slot-props';

export interface LanguageSheetProps extends SlotProps {
  caret: CaretSnapshot;
  onClose: () => void;
}
