import type { ReactElement } from 'react';
import { FlatList } from 'react-native';
import { describeFunction, describeLocation } from '../../lib/debug/describe-debugger';
import { getTint } from '../../theme';
import { Text } from '../ui/Text';
import { createStylesHook } from '../ui/theme-context';
import { Touchable } from '../ui/Touchable';
import type { PauseProps } from './pause-props';

export function StackList({ session, pause: { frames, selectedFrame } }: PauseProps): ReactElement {
  const styles = useStyles();
  return (
    <FlatList
      data={frames}
      extraData={selectedFrame}
      keyExtractor={({ level }) => String(level)}
      renderItem={({ item: frame }) => {
        const isSelected = frame === selectedFrame;
        const isLibraryCode = frame.filePath?.includes('/vendor/') ?? true;
        return (
          <Touchable
            aria-label={`${describeFunction(frame)}, ${describeLocation(frame)}${isSelected ? ', selected' : ''}`}
            onPress={() => void session.selectFrame(frame)}
            style={[styles.row, isSelected && styles.selectedRow]}
          >
            <Text
              variant="code"
              color={isLibraryCode ? 'textSecondary' : 'function'}
              numberOfLines={1}
              style={styles.name}
            >
              {describeFunction(frame)}
            </Text>
            <Text
              variant="detail"
              color="textSecondary"
              numberOfLines={1}
              ellipsizeMode="head"
              style={styles.location}
            >
              {describeLocation(frame)}
            </Text>
          </Touchable>
        );
      }}
    />
  );
}

const useStyles = createStylesHook((theme) => ({
  row: { gap: 12, paddingLeft: 10, paddingRight: 16, borderLeftWidth: 2, borderLeftColor: 'transparent' },
  selectedRow: { borderLeftColor: theme.colors.accentFill, backgroundColor: getTint(theme, 'accentFill') },
  name: { flex: 1 },
  location: { maxWidth: '50%' },
}));
