import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import type { SearchQuery } from '../../protocol/search';
import { getTint, RADIUS } from '../../theme';
import { Text } from '../ui/Text';
import { createStylesHook } from '../ui/theme-context';
import { Touchable } from '../ui/Touchable';

const QUERY_OPTIONS = [
  { name: 'isCaseSensitive', label: 'Aa', accessibilityLabel: 'Match case' },
  { name: 'isWholeWord', label: 'Word', accessibilityLabel: 'Whole word' },
  { name: 'isRegex', label: '.*', accessibilityLabel: 'Regular expression' },
] as const;

interface QueryTogglesProps {
  query: SearchQuery;
  onChange: (changes: Partial<SearchQuery>) => void;
  /** More controls for the same row. */
  children: ReactNode;
}

export function QueryToggles({ query, onChange, children }: QueryTogglesProps): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="always"
      contentContainerStyle={styles.row}
    >
      {QUERY_OPTIONS.map(({ name, ...labels }) => (
        <Toggle key={name} {...labels} isOn={query[name]} onChange={(isOn) => onChange({ [name]: isOn })} />
      ))}
      {children}
    </ScrollView>
  );
}

interface ToggleProps {
  label: string;
  accessibilityLabel?: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function Toggle({ label, accessibilityLabel = label, isOn, onChange }: ToggleProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="checkbox"
      aria-label={accessibilityLabel}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
    >
      <View style={[styles.toggle, isOn && styles.toggleOn]}>
        <Text variant="detail" color={isOn ? 'textPrimary' : 'textSecondary'}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook((theme) => ({
  row: { flexGrow: 1, gap: 6 },
  toggle: {
    flexGrow: 1,
    alignItems: 'center',
    paddingHorizontal: 8,
    paddingVertical: 7,
    borderWidth: 1,
    borderColor: theme.colors.border,
    borderRadius: RADIUS,
  },
  toggleOn: { borderColor: theme.colors.accentFill, backgroundColor: getTint(theme, 'accentFill') },
}));
