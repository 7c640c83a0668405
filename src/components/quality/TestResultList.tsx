import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { RunOptions } from '../../lib/quality/quality-tool';
import type { TestResults } from '../../lib/quality/reports/tool-report';
import { type ColorToken, MAX_FONT_SCALES } from '../../theme';
import { Card } from '../ui/Card';
import { CONTENT_COLUMN_STYLE } from '../ui/ScrollBody';
import { Text } from '../ui/Text';
import { TestFailureCard } from './TestFailureCard';

export function TestResultList({
  tests,
  options,
}: {
  tests: TestResults;
  options: RunOptions;
}): ReactElement {
  const { passedCount, skippedCount, failures } = tests;
  return (
    <FlashList
      data={failures}
      ListHeaderComponent={
        <View style={[CONTENT_COLUMN_STYLE, styles.header]}>
          <View style={styles.counts}>
            <CountCard label="Passed" count={passedCount} color="success" />
            <CountCard label="Failed" count={failures.length} color="error" />
            <CountCard label="Skipped" count={skippedCount} color="warning" />
          </View>
          <Text variant="secondary" color="textSecondary">
            {describeScope(options)}
          </Text>
        </View>
      }
      renderItem={({ item }) => (
        <View style={[CONTENT_COLUMN_STYLE, styles.failure]}>
          <TestFailureCard failure={item} />
        </View>
      )}
    />
  );
}

function describeScope({ failedTests, testFile }: RunOptions): string {
  if (failedTests) return 'The tests that failed before';
  return testFile === undefined ? 'All tests of the project' : `The tests of ${testFile}`;
}

function CountCard({
  label,
  count,
  color,
}: {
  label: string;
  count: number;
  color: ColorToken;
}): ReactElement {
  return (
    <Card style={styles.countCard}>
      <View accessible role="group" aria-label={`${label}: ${count}`} style={styles.count}>
        <Text variant="heading" color={count > 0 ? color : 'textTertiary'}>
          {count}
        </Text>
        <Text variant="label" color="textTertiary" maxFontSizeMultiplier={MAX_FONT_SCALES.bar}>
          {label}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { gap: 12, paddingBottom: 12 },
  counts: { flexDirection: 'row', gap: 8 },
  countCard: { flex: 1 },
  count: { alignItems: 'center', paddingVertical: 12 },
  failure: { paddingTop: 0, paddingBottom: 12 },
});
