import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SourceLocation, TestFailure } from '../../lib/quality/reports/tool-report';
import { useShowLocation } from '../tools/use-show-location';
import { Card } from '../ui/Card';
import { useIsLargeText } from '../ui/font-scale';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

/** The whole text is under Output. */
const MAX_SHOWN_LINE_COUNT = 30;

export function TestFailureCard({ failure }: { failure: TestFailure }): ReactElement {
  const { name, message, comparison, location, origin } = failure;
  return (
    <Card>
      <View style={styles.summary}>
        <Icon name="x-circle" color="error" />
        <View style={styles.texts}>
          <Text variant="rowTitle" role="heading">
            {name}
          </Text>
          <Text variant="secondary" color="textSecondary" numberOfLines={MAX_SHOWN_LINE_COUNT}>
            {message}
          </Text>
        </View>
      </View>
      {comparison && (
        <View style={styles.comparison}>
          <ComparedValue label="Expected" color="success" value={comparison.expected} />
          <ComparedValue label="Actual" color="error" value={comparison.actual} />
        </View>
      )}
      {origin && <LocationLink location={origin} />}
      <LocationLink location={location} />
    </Card>
  );
}

interface ComparedValueProps {
  label: string;
  color: 'success' | 'error';
  value: string;
}

function ComparedValue({ label, color, value }: ComparedValueProps): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <View accessible role="group" aria-label={`${label}: ${value}`} style={!isLargeText && styles.value}>
      <Text variant="label" color="textTertiary" style={styles.valueLabel}>
        {label}
      </Text>
      <Text
        variant="detail"
        color={color}
        numberOfLines={MAX_SHOWN_LINE_COUNT}
        style={!isLargeText && styles.texts}
      >
        {value}
      </Text>
    </View>
  );
}

function LocationLink({ location }: { location: SourceLocation }): ReactElement {
  const showLocation = useShowLocation();
  const { file, line } = location;
  return (
    <Touchable
      aria-label={`Open ${file}, line ${line}`}
      onPress={() => showLocation(location)}
      style={styles.link}
    >
      <Text
        variant="detail"
        color="textSecondary"
        numberOfLines={1}
        ellipsizeMode="head"
        style={styles.texts}
      >
        {file}:{line}
      </Text>
      <Icon name="chevron-right" color="textTertiary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', gap: 12, padding: 12 },
  texts: { flex: 1, gap: 2 },
  comparison: { gap: 8, padding: 12 },
  value: { flexDirection: 'row', gap: 12 },
  valueLabel: { minWidth: 64 },
  link: { gap: 8, paddingHorizontal: 12 },
});
