import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getTint, RADIUS } from '../../theme';
import { Button, type ButtonProps } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { useTheme } from './theme-context';

export const TONE_ICONS = { error: 'x-circle', warning: 'alert-triangle', info: 'info' } satisfies Record<
  string,
  IconName
>;

interface BannerProps {
  tone: keyof typeof TONE_ICONS;
  title: string;
  /** The cause and the next step. */
  message: string;
  action?: Pick<ButtonProps, 'label' | 'onPress'>;
}

export function Banner({ tone, title, message, action }: BannerProps): ReactElement {
  const theme = useTheme();
  const toneStyle = { borderColor: `${theme.colors[tone]}66`, backgroundColor: getTint(theme, tone) };
  return (
    <View role="alert" aria-live="polite" style={[styles.banner, toneStyle]}>
      <Icon name={TONE_ICONS[tone]} color={tone} />
      <View style={styles.texts}>
        <Text variant="strong">{title}</Text>
        <Text variant="secondary" color="textSecondary">
          {message}
        </Text>
        {action && <Button {...action} variant="link" style={styles.action} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', gap: 12, padding: 12, borderWidth: 1, borderRadius: RADIUS },
  texts: { flex: 1, gap: 2 },
  action: { alignSelf: 'flex-start', marginBottom: -8 },
});
