import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  describeCellType,
  formatPreview,
  groupHexDigits,
  indentJson,
} from '../../lib/databases/value-format';
import { formatByteCount } from '../../lib/text/format';
import { type Cell, RESULT_LIMITS } from '../../protocol/databases';
import { useServices } from '../app/app-context';
import { Button, type ButtonProps } from '../ui/Button';
import { Card } from '../ui/Card';
import { CodeBlock } from '../ui/CodeBlock';
import { IconButton } from '../ui/IconButton';
import { CONTENT_COLUMN_STYLE } from '../ui/ScrollBody';
import { Section } from '../ui/Section';
import { Sheet } from '../ui/Sheet';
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
  const { device, toasts } = useServices();
  const json = cell?.type === 'text' ? indentJson(cell.text) : undefined;
  const copyText = (text: string): void => {
    device.copyText(text).then(() => toasts.showSuccess('Copied'), toasts.showError);
  };
  return (
    <Sheet
      title={columnName}
      headerAction={
        cell && <IconButton icon="copy" accessibilityLabel="Copy value" onPress={() => copyText(cell.text)} />
      }
      onClose={onClose}
    >
      <BottomSheetScrollView contentContainerStyle={CONTENT_COLUMN_STYLE}>
        {rowActions && (
          <View style={styles.actions}>
            {rowActions.length === 0 && (
              <Text variant="secondary" color="textSecondary" style={styles.action}>
                This row has no primary key, so you can change it only with SQL.
              </Text>
            )}
            {rowActions.map((action) => (
              <Button key={action.label} {...action} style={styles.action} />
            ))}
          </View>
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
      </BottomSheetScrollView>
    </Sheet>
  );
}

function formatValue(cell: Cell): string {
  if (!cell?.text) return formatPreview(cell);
  return cell.type === 'blob' ? groupHexDigits(cell.text) : cell.text;
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: 8 },
  action: { flex: 1 },
  value: { padding: 12 },
});
