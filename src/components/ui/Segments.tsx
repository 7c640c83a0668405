import type { ReactElement } from 'react';
import { Bar } from './Bar';
import { Text } from './Text';
import { createStylesHook } from './theme-context';
import { Touchable } from './Touchable';

interface SegmentsProps<Value> {
  accessibilityLabel: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function Segments<Value extends string | number>(props: SegmentsProps<Value>): ReactElement {
  const { accessibilityLabel, options, value: selectedValue, onChange } = props;
  const styles = useStyles();
  return (
    <Bar role="tablist" aria-label={accessibilityLabel} style={styles.segments}>
      {options.map(({ value, label }) => (
        <Touchable
          key={value}
          role="tab"
          aria-label={label}
          aria-selected={value === selectedValue}
          onPress={() => onChange(value)}
          style={[styles.segment, value === selectedValue && styles.selected]}
        >
          <Text
            variant="label"
            color={value === selectedValue ? 'textPrimary' : 'textTertiary'}
            style={styles.label}
          >
            {label}
          </Text>
        </Touchable>
      ))}
    </Bar>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  segments: { flexDirection: 'row' },
  segment: {
    flex: 1,
    justifyContent: 'center',
    paddingTop: 2,
    borderBottomWidth: 2,
    borderBottomColor: 'transparent',
  },
  selected: { borderBottomColor: colors.accentFill },
  label: { letterSpacing: 0.4, textAlign: 'center' },
}));
