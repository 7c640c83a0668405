import { Text } from '@codemirror/state';
import { LINE_BREAK_PATTERN } from '../../protocol/editor';
import type { Base64 } from '../../protocol/files';
import { diffLines } from './line-diff';
import { decodeContent, encodeContent, type Encoding } from './text-encoding';

/** A file as the editor's text, with everything else that is needed to write the same bytes again. */
export interface TextFile {
  /** Without the byte order mark. Each line break counts as one character. */
  text: Text;
  encoding: Encoding;
  hasByteOrderMark: boolean;
  /** The most frequent line ending. A new line gets it. */
  lineEnding: string;
  /** The ending of each line, by index. Present only when they differ. */
  mixedLineEndings?: (string | undefined)[];
}

const BYTE_ORDER_MARK = '\ufeff';

export async function decodeTextFile(data: Base64, encoding: Encoding): Promise<TextFile> {
  return parseTextFile(await decodeContent(data, encoding), encoding);
}

export function parseTextFile(content: string, encoding: Encoding): TextFile {
  const hasByteOrderMark = content.startsWith(BYTE_ORDER_MARK);
  const text = createText(hasByteOrderMark ? content.slice(BYTE_ORDER_MARK.length) : content);
  const lineEndings: string[] = content.includes('\r') ? (content.match(LINE_BREAK_PATTERN) ?? []) : [];
  const lineEnding = findMostFrequentEnding(lineEndings);
  const isMixed = lineEndings.some((ending) => ending !== lineEnding);
  return {
    text,
    encoding,
    hasByteOrderMark,
    lineEnding,
    mixedLineEndings: isMixed ? lineEndings : undefined,
  };
}

export function encodeTextFile(file: TextFile): Base64 {
  const { text, encoding, hasByteOrderMark, lineEnding, mixedLineEndings } = file;
  const getEnding = (index: number): string => mixedLineEndings?.[index] ?? lineEnding;
  const lines = text.toJSON().map((line, index) => {
    const endedLine = index === text.lines - 1 ? line : line + getEnding(index);
    // After a CR, the LF of an empty line would read as the second half of one CRLF.
    return endedLine === '\n' && index > 0 && getEnding(index - 1) === '\r' ? '\r\n' : endedLine;
  });
  return encodeContent((hasByteOrderMark ? BYTE_ORDER_MARK : '') + lines.join(''), encoding);
}

export function createText(content: string): Text {
  // Hermes splits many times faster at a string than at a pattern.
  return Text.of(content.split(content.includes('\r') ? LINE_BREAK_PATTERN : '\n'));
}

/** Each line that `text` keeps or edits keeps its ending. */
export function replaceFileText(file: TextFile, text: Text): TextFile {
  const oldEndings = file.mixedLineEndings;
  if (!oldEndings) return { ...file, text };

  const endingGroups: (string | undefined)[][] = [];
  let copiedCount = 0;
  for (const { oldIndex, oldCount, newCount } of diffLines(file.text.toJSON(), text.toJSON())) {
    const editedEndings = oldEndings.slice(oldIndex, oldIndex + oldCount);
    endingGroups.push(
      oldEndings.slice(copiedCount, oldIndex),
      Array.from({ length: newCount }, (_, index) => editedEndings[index]),
    );
    copiedCount = oldIndex + oldCount;
  }
  return { ...file, text, mixedLineEndings: [...endingGroups, oldEndings.slice(copiedCount)].flat() };
}

function findMostFrequentEnding(lineEndings: string[]): string {
  const countEnding = (ending: string): number => lineEndings.filter((other) => other === ending).length;
  return ['\n', '\r\n', '\r'].reduce((best, ending) =>
    countEnding(ending) > countEnding(best) ? ending : best,
  );
}
