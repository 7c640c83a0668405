import { type ReactElement, useEffect, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import { useStore } from 'zustand';
import { exportCsv } from '../../lib/databases/csv-export';
import type { SqlConsole } from '../../lib/databases/sql-console';
import { SCREEN_PADDING } from '../../theme';
import { useServices } from '../app/app-context';
import { CodeInput, type CodeInputHandle } from '../editor/CodeInput';
import { Bar } from '../ui/Bar';
import { Button } from '../ui/Button';
import { Chip } from '../ui/Chip';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { ScriptFailureBanner } from './ScriptFailureBanner';
import { StatementResult, summarizeOutcome } from './StatementResult';

export function SqlConsoleView({ sqlConsole }: { sqlConsole: SqlConsole }): ReactElement {
  const { device, prompts, toasts } = useServices();
  const { script, isRunning, outcomes, shownOutcome, failure } = useStore(sqlConsole.store);
  const inputRef = useRef<CodeInputHandle>(null);
  // The history replaces the script.
  useEffect(
    () => sqlConsole.store.subscribe((state) => inputRef.current?.setValue(state.script)),
    [sqlConsole],
  );

  const runScript = (): void => {
    void KeyboardController.dismiss();
    sqlConsole.runScript().catch(toasts.showError);
  };
  const shownRows = shownOutcome?.result.columnNames.length ? shownOutcome.result : undefined;

  return (
    <View style={styles.console}>
      <CodeInput
        ref={inputRef}
        language="sql"
        accessibilityLabel="SQL"
        placeholder="SELECT * FROM …"
        initialValue={script}
        onChange={sqlConsole.setScript}
        style={styles.input}
      />
      <Bar style={styles.actions}>
        <Text variant="detail" color="textTertiary" aria-live="polite" style={styles.summary}>
          {isRunning ? 'Running…' : shownOutcome && summarizeOutcome(shownOutcome)}
        </Text>
        {shownRows && (
          <IconButton
            icon="share"
            accessibilityLabel="Export CSV"
            onPress={() => void exportCsv(shownRows, device, prompts).catch(toasts.showError)}
          />
        )}
        {isRunning ? (
          <Button
            label="Stop"
            accessibilityLabel="Stop SQL"
            icon="square"
            onPress={() => void sqlConsole.stopScript().catch(toasts.showError)}
          />
        ) : (
          <Button
            label="Run"
            accessibilityLabel="Run SQL"
            icon="play"
            variant="primary"
            isDisabled={script.trim() === ''}
            onPress={runScript}
          />
        )}
      </Bar>
      {failure && <ScriptFailureBanner failure={failure} />}
      {outcomes.length > 1 && (
        <ScrollView
          horizontal
          role="tablist"
          aria-label="Statements"
          showsHorizontalScrollIndicator={false}
          style={styles.chipBar}
          contentContainerStyle={styles.chips}
        >
          {outcomes.map((outcome) => (
            <Chip
              key={outcome.statementNumber}
              label={`${outcome.statementNumber} ${outcome.statement.tokens[0]}`}
              isSelected={outcome === shownOutcome}
              onPress={() => sqlConsole.showOutcome(outcome)}
            />
          ))}
        </ScrollView>
      )}
      {shownRows && <StatementResult key={shownOutcome?.statement.sql} result={shownRows} />}
      {!shownOutcome && !failure && !isRunning && (
        <Text variant="secondary" color="textSecondary">
          Separate statements with semicolons. Howdah asks before it runs one that can change or delete data.
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  console: { flex: 1, gap: 12, padding: SCREEN_PADDING },
  input: { height: '24%', minHeight: 64, maxHeight: 220 },
  actions: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  summary: { flex: 1 },
  chipBar: { flexGrow: 0, flexShrink: 0, marginVertical: -4 },
  chips: { gap: 8 },
});
