import { type ReactElement, useContext } from 'react';
import {
  StyleSheet,
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';
import { type ColorToken, FONTS } from '../../theme';
import { MaxFontScaleContext } from './font-scale';
import { useTheme } from './theme-context';

export const MONO_FONT: TextStyle = { fontFamily: FONTS.mono };

export const TEXT_STYLES = StyleSheet.create({
  heading: { fontFamily: FONTS.semibold, fontSize: 20, lineHeight: 28 },
  title: { fontFamily: FONTS.semibold, fontSize: 17, lineHeight: 22 },
  strong: { fontFamily: FONTS.semibold, fontSize: 14, lineHeight: 20 },
  rowTitle: { fontFamily: FONTS.medium, fontSize: 14, lineHeight: 20 },
  body: { fontFamily: FONTS.regular, fontSize: 14, lineHeight: 20 },
  secondary: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 20 },
  code: { ...MONO_FONT, fontSize: 13, lineHeight: 20 },
  detail: { ...MONO_FONT, fontSize: 12, lineHeight: 16 },
  label: { ...MONO_FONT, fontSize: 11, lineHeight: 16, letterSpacing: 1.2, textTransform: 'uppercase' },
});

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof TEXT_STYLES;
  color?: ColorToken;
}

export function Text({
  variant = 'body',
  color = 'textPrimary',
  style,
  ...textProps
}: TextProps): ReactElement {
  const { colors } = useTheme();
  const maxFontScale = useContext(MaxFontScaleContext);
  return (
    <NativeText
      maxFontSizeMultiplier={maxFontScale}
      {...textProps}
      style={[TEXT_STYLES[variant], { color: colors[color] }, style]}
    />
  );
}
