import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { ProblemFilter } from '../../lib/problems/problem-filter';
import { type ColorToken, SCREEN_PADDING } from '../../theme';
import { Chip } from '../ui/Chip';

const FILTERS: { filter: ProblemFilter; label: string; dotColor?: ColorToken }[] = [
  { filter: 'all', label: 'All' },
  { filter: 'error', label: 'Errors', dotColor: 'error' },
  { filter: 'warning', label: 'Warnings', dotColor: 'warning' },
  { filter: 'activeFile', label: 'This file' },
  { filter: 'info', label: 'Info', dotColor: 'info' },
];

interface ProblemFiltersProps {
  selectedFilter: ProblemFilter;
  countMatches: (filter: ProblemFilter) => number;
  onSelect: (filter: ProblemFilter) => void;
}

export function ProblemFilters({
  selectedFilter,
  countMatches,
  onSelect,
}: ProblemFiltersProps): ReactElement {
  return (
    <View>
      <ScrollView
        horizontal
        role="tablist"
        aria-label="Filter problems"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.chips}
      >
        {FILTERS.map(({ filter, label, dotColor }) => (
          <Chip
            key={filter}
            label={`${label} ${countMatches(filter)}`}
            dotColor={dotColor}
            isSelected={filter === selectedFilter}
            onPress={() => onSelect(filter)}
          />
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({ chips: { gap: 8, paddingHorizontal: SCREEN_PADDING, paddingTop: 4 } });
