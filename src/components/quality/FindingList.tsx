import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import type { Finding } from '../../lib/problems/problem';
import type { QualityTool } from '../../lib/quality/quality-tool';
import { ProblemRow } from '../problems/ProblemRow';
import { useShowLocation } from '../tools/use-show-location';
import { EmptyState } from '../ui/EmptyState';

export function FindingList({ tool, findings }: { tool: QualityTool; findings: Finding[] }): ReactElement {
  const showLocation = useShowLocation();
  const sortedFindings = useMemo(() => [...findings].sort(compareLocations), [findings]);
  if (findings.length === 0) {
    return (
      <EmptyState
        icon="check-circle"
        color="success"
        title="No problems"
        message={`${tool.name} has nothing to report.`}
      />
    );
  }
  return (
    <FlashList
      data={sortedFindings}
      contentContainerStyle={styles.list}
      renderItem={({ item, index }) => (
        <ProblemRow
          problem={{ ...item, source: tool.name }}
          isFirstInFile={sortedFindings[index - 1]?.file !== item.file}
          isLastInFile={sortedFindings[index + 1]?.file !== item.file}
          onPress={() => showLocation(item)}
        />
      )}
    />
  );
}

function compareLocations(first: Finding, second: Finding): number {
  if (first.file === second.file) return first.line - second.line;
  return first.file < second.file ? -1 : 1;
}

const styles = StyleSheet.create({ list: { paddingVertical: 8 } });
