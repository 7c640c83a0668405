import type { ReactElement } from 'react';
import { Text as NativeText, type TextStyle } from 'react-native';
import type { FileLink } from '../../lib/terminal/file-links';
import type { SpanStyle, TerminalColor, TerminalSpan } from '../../lib/terminal/terminal-row';
import type { ColorToken, Theme } from '../../theme';
import { Text } from '../ui/Text';
import { useTheme } from '../ui/theme-context';

/** Black, red, green, yellow, blue, magenta, cyan and white. The bright colours repeat them. */
const ANSI_TOKENS: ColorToken[] = [
  'textTertiary',
  'error',
  'success',
  'warning',
  'info',
  'keyword',
  'type',
  'textPrimary',
];

const LINK_STYLE: Partial<SpanStyle> = { foreground: ANSI_TOKENS.indexOf('info'), isUnderlined: true };

interface TerminalRowProps {
  spans: TerminalSpan[];
  fontSize: number;
  lineHeight: number;
  onOpenLink: (link: FileLink) => void;
}

export function TerminalRow({ spans, fontSize, lineHeight, onOpenLink }: TerminalRowProps): ReactElement {
  const theme = useTheme();
  return (
    <Text
      variant="code"
      selectable
      allowFontScaling={false}
      style={{ fontSize, lineHeight, minHeight: lineHeight }}
    >
      {spans.map(({ text, link, ...style }, index) =>
        link ? (
          <NativeText
            key={index}
            role="link"
            onPress={() => onOpenLink(link)}
            style={getSpanStyle({ ...style, ...LINK_STYLE }, theme)}
          >
            {text}
          </NativeText>
        ) : (
          <NativeText key={index} style={getSpanStyle(style, theme)}>
            {text}
          </NativeText>
        ),
      )}
    </Text>
  );
}

function resolveColor(color: TerminalColor | undefined, { colors }: Theme): string | undefined {
  return typeof color === 'number' ? colors[ANSI_TOKENS[color % ANSI_TOKENS.length] ?? 'textPrimary'] : color;
}

function getSpanStyle(span: SpanStyle, theme: Theme): TextStyle {
  const { colors } = theme;
  const foreground =
    resolveColor(span.foreground, theme) ?? (span.isDim ? colors.textTertiary : colors.textPrimary);
  const backgroundColor = span.isInverse ? foreground : resolveColor(span.background, theme);
  // The ANSI tokens contrast with the screen's background, not with each other.
  const isOnThemeColor = span.isInverse || typeof span.background === 'number';
  return {
    color: isOnThemeColor ? colors.background : foreground,
    backgroundColor,
    textDecorationLine: span.isUnderlined ? 'underline' : 'none',
  };
}
