import { type ReactElement, useContext } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import type { ColorToken } from '../../theme';
import { Button, type ButtonProps } from './Button';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { IsInSheetContext } from './sheet-context';
import { Text } from './Text';

const MAX_TEXT_WIDTH = 300;

interface EmptyStateProps {
  icon: IconName;
  color?: ColorToken;
  title: string;
  message: string;
  /** The one action that fills the screen. */
  action?: Pick<ButtonProps, 'label' | 'icon' | 'onPress'>;
}

export function EmptyState({
  icon,
  color = 'accentText',
  title,
  message,
  action,
}: EmptyStateProps): ReactElement {
  const isInSheet = useContext(IsInSheetContext);
  const textStyle = [styles.text, { maxWidth: MAX_TEXT_WIDTH * useWindowDimensions().fontScale }];
  return (
    <ScrollView
      contentContainerStyle={[styles.container, isInSheet && styles.topAligned]}
      alwaysBounceVertical={false}
    >
      <IconTile icon={icon} color={color} />
      <Text variant="title" role="heading" style={[textStyle, styles.title]}>
        {title}
      </Text>
      <Text color="textSecondary" style={textStyle}>
        {message}
      </Text>
      {action && <Button {...action} variant="primary" style={styles.action} />}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 8, padding: 24 },
  topAligned: { justifyContent: 'flex-start' },
  text: { width: '100%', textAlign: 'center' },
  title: { marginTop: 8 },
  action: { minWidth: 180, maxWidth: '100%', marginTop: 12 },
});
