import type { ReactElement, ReactNode } from 'react';
import { Text as NativeText } from 'react-native';
import SyntaxHighlighter, { type SyntaxHighlighterProps } from 'react-syntax-highlighter';
import { markTokens, type TextRange } from '../../lib/diff/changed-words';
import { getExtension } from '../../protocol/paths';
import type { ColorToken } from '../../theme';
import { TOKEN_BY_CLASS_NAME } from '../ui/CodeBlock';
import { useTheme } from '../ui/theme-context';

type SyntaxNode = Parameters<NonNullable<SyntaxHighlighterProps['renderer']>>[0]['rows'][number];

interface SyntaxToken {
  text: string;
  color: ColorToken;
}

const LANGUAGE_BY_EXTENSION = new Map(
  Object.entries({
    css: 'css',
    html: 'xml',
    js: 'javascript',
    json: 'json',
    lock: 'json',
    php: 'php',
    sh: 'bash',
    sql: 'sql',
    ts: 'typescript',
    xml: 'xml',
    yaml: 'yaml',
    yml: 'yaml',
  }),
);

/** A line is highlighted on its own, so the inside of a doc comment is recognised by its asterisk. */
const COMMENT_CONTINUATION_PATTERN = /^\*(\s|\/|$)/;

interface HighlightedLineProps {
  path: string;
  text: string;
  markedRanges: TextRange[];
  markColor: ColorToken;
}

export function getMarkColor(color: string): string {
  return `${color}47`;
}

/** The spans of one line of code. Its parent is a `Text`. */
export function HighlightedLine({ path, text, markedRanges, markColor }: HighlightedLineProps): ReactElement {
  const { colors } = useTheme();
  const language = LANGUAGE_BY_EXTENSION.get(getExtension(path));
  // The syntax colours lack contrast on a mark.
  const markStyle = { color: colors.textPrimary, backgroundColor: getMarkColor(colors[markColor]) };

  const renderTokens = (tokens: SyntaxToken[]): ReactElement => (
    <>
      {markTokens(tokens, markedRanges).map((token, index) => (
        <NativeText key={index} style={token.isMarked ? markStyle : { color: colors[token.color] }}>
          {token.text}
        </NativeText>
      ))}
    </>
  );

  if (!language) return renderTokens([{ text, color: 'textPrimary' }]);
  if (COMMENT_CONTINUATION_PATTERN.test(text)) return renderTokens([{ text, color: 'comment' }]);
  return (
    <SyntaxHighlighter
      language={language}
      useInlineStyles={false}
      PreTag={Unwrapped}
      CodeTag={Unwrapped}
      renderer={({ rows }) => renderTokens(flattenNodes(rows, 'textPrimary'))}
    >
      {text}
    </SyntaxHighlighter>
  );
}

function Unwrapped({ children }: { children: ReactNode }): ReactNode {
  return children;
}

function flattenNodes(nodes: SyntaxNode[], inheritedColor: ColorToken): SyntaxToken[] {
  return nodes.flatMap(({ value, properties, children }) => {
    if (!children) return [{ text: String(value ?? ''), color: inheritedColor }];
    const ownColors = (properties?.className ?? []).flatMap(
      (name) => TOKEN_BY_CLASS_NAME[String(name)] ?? [],
    );
    return flattenNodes(children, ownColors.at(-1) ?? inheritedColor);
  });
}
