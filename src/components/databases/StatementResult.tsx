import { memo, type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import type { StatementOutcome } from '../../lib/databases/sql-console';
import { changesRows } from '../../lib/databases/sql/statement-effects';
import { formatCount, formatDuration } from '../../lib/text/format';
import type { QueryResult } from '../../protocol/databases';
import { MAX_FONT_SCALES } from '../../theme';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { CellSheet } from './CellSheet';
import { type CellSelection, DataGrid } from './DataGrid';

export function summarizeOutcome({ statement, result, durationMs }: StatementOutcome): string {
  const duration = formatDuration(durationMs);
  if (result.columnNames.length > 0) return `${formatCount(result.rows.length, 'row')} · ${duration}`;
  return `${changesRows(statement) ? `${formatCount(result.affectedRowCount, 'row')} changed` : 'Done'} · ${duration}`;
}

/** Memoised, because the console renders at each keystroke. */
export const StatementResult = memo(function StatementResult({
  result,
}: {
  result: QueryResult;
}): ReactElement {
  const [selection, setSelection] = useState<CellSelection>();
  return (
    <>
      {result.isTruncated && (
        <Text variant="secondary" color="warning" maxFontSizeMultiplier={MAX_FONT_SCALES.bar}>
          The result was cut after {formatCount(result.rows.length, 'row')}.
        </Text>
      )}
      <Card style={styles.grid}>
        <DataGrid
          columnNames={result.columnNames}
          rows={result.rows}
          emptyMessage="No rows match."
          onSelectCell={setSelection}
        />
      </Card>
      {selection && <CellSheet selection={selection} onClose={() => setSelection(undefined)} />}
    </>
  );
});

const styles = StyleSheet.create({ grid: { flex: 1 } });
