import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from './Text';
import { createStylesHook } from './theme-context';
import { Touchable } from './Touchable';

interface SwitchRowProps {
  title: string;
  detail?: string;
  isOn: boolean;
  isDisabled?: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the control. */
export function SwitchRow({ title, detail, isOn, isDisabled, onChange }: SwitchRowProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-label={detail ? `${title}, ${detail}` : title}
      aria-checked={isOn}
      disabled={isDisabled}
      onPress={() => onChange(!isOn)}
      style={styles.row}
    >
      <View style={styles.texts}>
        <Text variant="rowTitle">{title}</Text>
        {detail ? (
          <Text variant="secondary" color="textSecondary">
            {detail}
          </Text>
        ) : null}
      </View>
      <View style={[styles.track, isOn && styles.trackOn]}>
        <View style={[styles.thumb, isOn && styles.thumbOn]} />
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  row: { gap: 12, minHeight: 52, padding: 12 },
  texts: { flex: 1 },
  track: {
    width: 44,
    padding: 3,
    borderWidth: 1,
    borderColor: colors.textTertiary,
    borderRadius: 13,
    backgroundColor: colors.surfaceRaised,
  },
  trackOn: { borderColor: colors.accentFill, backgroundColor: colors.accentFill },
  thumb: { width: 18, height: 18, borderRadius: 9, backgroundColor: colors.textTertiary },
  thumbOn: { alignSelf: 'flex-end', backgroundColor: colors.textOnAccent },
}));
