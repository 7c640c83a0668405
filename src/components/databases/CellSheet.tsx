import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import {
  describeCellType,
  formatPreview,
  groupHexDigits,
  indentJson,
} from '../../lib/databases/value-format';
import { formatByteCount } from '../../lib/text/format';
import { type Cell, RESULT_LIMITS } from '../../protocol/databases';
import { useCopyText } from '../app/use-copy-text';
import { Button, type ButtonProps } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { Card } from '../ui/Card';
import { CodeBlock } from '../ui/CodeBlock';
import { IconButton } from '../ui/IconButton';
import { Section } from '../ui/Section';
import { Sheet } from '../ui/Sheet';
import { SheetBody } from '../ui/SheetBody';
import { Text } from '../ui/Text';
import type { CellSelection } from './DataGrid';

/** The highlighter runs on the app's own thread. */
const MAX_HIGHLIGHTED_LENGTH = 8000;

interface CellSheetProps {
  selection: CellSelection;
  /** Empty for a table's row that cannot be changed. Absent for a query's result. */
  rowActions?: ButtonProps[];
  onClose: () => void;
}

export function CellSheet({
  selection: { columnName, cell },
  rowActions,
  onClose,
}: CellSheetProps): ReactElement {
  const copyText = useCopyText();
  const json = cell?.type === 'text' ? indentJson(cell.text) : undefined;

  return (
    <Sheet
      title={columnName}
      headerAction={
        cell && <IconButton icon="copy" accessibilityLabel="Copy value" onPress={() => copyText(cell.text)} />
      }
      onClose={onClose}
    >
      <SheetBody>
        {rowActions?.length === 0 && (
          <Text variant="secondary" color="textSecondary">
            This row has no primary key, so you can change it only with SQL.
          </Text>
        )}
        {rowActions && rowActions.length > 0 && (
          <ButtonRow>
            {rowActions.map((action) => (
              <Button key={action.label} {...action} />
            ))}
          </ButtonRow>
        )}
        <Section title={json ? 'JSON' : describeCellType(cell)}>
          {cell?.fullByteCount !== undefined && (
            <Text variant="secondary" color="warning">
              This is the first {formatByteCount(RESULT_LIMITS.maxValueBytes)} of{' '}
              {formatByteCount(cell.fullByteCount)}.
            </Text>
          )}
          <Card isInset>
            {json && json.length <= MAX_HIGHLIGHTED_LENGTH ? (
              <CodeBlock code={json} language="json" />
            ) : (
              <Text variant="code" selectable style={styles.value}>
                {json ?? formatValue(cell)}
              </Text>
            )}
          </Card>
        </Section>
      </SheetBody>
    </Sheet>
  );
}

function formatValue(cell: Cell): string {
  if (!cell?.text) return formatPreview(cell);
  return cell.type === 'blob' ? groupHexDigits(cell.text) : cell.text;
}

const styles = StyleSheet.create({ value: { padding: 12 } });
