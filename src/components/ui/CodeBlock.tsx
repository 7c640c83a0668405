import { type ReactElement, useContext, useMemo } from 'react';
import { StyleSheet, Text as NativeText, useWindowDimensions, View } from 'react-native';
import CodeHighlighter from 'react-native-code-highlighter';
import { CODE_LINE_HEIGHT, type ColorToken } from '../../theme';
import { MaxFontScaleContext } from './font-scale';
import { MONO_FONT } from './Text';
import { useTheme } from './theme-context';

export const TOKEN_BY_CLASS_NAME: Record<string, ColorToken> = {
  hljs: 'textPrimary',
  'hljs-attr': 'function',
  'hljs-built_in': 'type',
  'hljs-class': 'type',
  'hljs-comment': 'comment',
  'hljs-keyword': 'keyword',
  'hljs-literal': 'number',
  'hljs-meta': 'keyword',
  'hljs-name': 'keyword',
  'hljs-number': 'number',
  'hljs-string': 'string',
  'hljs-subst': 'variable',
  'hljs-title': 'function',
  'hljs-variable': 'variable',
};

interface CodeBlockProps {
  code: string;
  /** A highlight.js language name. */
  language?: string;
  fontSize?: number;
  hasLineNumbers?: boolean;
}

/** Read-only code in the editor's colours. */
export function CodeBlock({
  code,
  language = 'php',
  fontSize = 13,
  hasLineNumbers,
}: CodeBlockProps): ReactElement {
  const { colors } = useTheme();
  const highlightStyle = useMemo(
    () =>
      Object.fromEntries(
        Object.entries(TOKEN_BY_CLASS_NAME).map(([name, token]) => [name, { color: colors[token] }]),
      ),
    [colors],
  );
  // react-native-code-highlighter 1.3 passes no maxFontSizeMultiplier to its text, so the limit is applied to the size.
  const { fontScale } = useWindowDimensions();
  const limitedSize = fontSize * Math.min(1, useContext(MaxFontScaleContext) / fontScale);
  const textStyle = {
    ...MONO_FONT,
    fontSize: limitedSize,
    lineHeight: Math.round(limitedSize * CODE_LINE_HEIGHT),
  };
  // The highlighter gives an empty line no height.
  const lines = code.split('\n').map((line) => line || ' ');

  return (
    <View style={styles.block}>
      {hasLineNumbers && (
        <NativeText style={[textStyle, styles.lineNumbers, { color: colors.textTertiary }]} aria-hidden>
          {lines.map((_, index) => index + 1).join('\n')}
        </NativeText>
      )}
      <View style={styles.code}>
        <CodeHighlighter
          language={language}
          hljsStyle={highlightStyle}
          textStyle={textStyle}
          customStyle={TRANSPARENT_STYLE}
        >
          {lines.join('\n')}
        </CodeHighlighter>
      </View>
    </View>
  );
}

const TRANSPARENT_STYLE = { backgroundColor: 'transparent' };

const styles = StyleSheet.create({
  block: { flexDirection: 'row', gap: 12, padding: 12 },
  lineNumbers: { paddingLeft: 4, textAlign: 'right' },
  code: { flex: 1 },
});
