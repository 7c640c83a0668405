import { type ReactElement, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { Bar } from '../ui/Bar';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { ExpressionDialog } from './ExpressionDialog';
import type { PauseProps } from './pause-props';
import { VariableRowView } from './VariableRowView';

export function WatchList({ session, settings, pause: { resultRows, watchRows } }: PauseProps): ReactElement {
  const [dialog, setDialog] = useState<'watch' | 'evaluate'>();
  const closeDialog = (): void => setDialog(undefined);
  return (
    <>
      <FlatList
        data={[...resultRows, ...watchRows]}
        ListHeaderComponent={
          <Bar style={styles.actions}>
            <Button variant="link" icon="plus" label="Add watch" onPress={() => setDialog('watch')} />
            <Button variant="link" icon="terminal" label="Evaluate" onPress={() => setDialog('evaluate')} />
          </Bar>
        }
        ListEmptyComponent={
          <Text variant="secondary" color="textSecondary" style={styles.hint}>
            A watch shows an expression’s value at every pause. Evaluate runs one once.
          </Text>
        }
        renderItem={({ item: row }) => {
          const removeButton = row.depth === 0 && watchRows.includes(row) && (
            <IconButton
              icon="x"
              accessibilityLabel={`Remove watch ${row.name}`}
              onPress={() => settings.removeWatch(row.name)}
            />
          );
          return <VariableRowView row={row} session={session} action={removeButton} />;
        }}
      />
      {dialog === 'watch' && (
        <ExpressionDialog
          title="Add a watch"
          submitLabel="Watch"
          onSubmit={(expression) => settings.addWatch(expression)}
          onClose={closeDialog}
        />
      )}
      {dialog === 'evaluate' && (
        <ExpressionDialog
          title="Evaluate"
          message="It runs in the paused script, and can change its variables."
          submitLabel="Run once"
          initialExpression={resultRows[0]?.name}
          onSubmit={(expression) => void session.evaluateExpression(expression)}
          onClose={closeDialog}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: 24, paddingHorizontal: 12 },
  hint: { paddingHorizontal: 12, paddingBottom: 12 },
});
