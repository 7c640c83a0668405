import type { Invocation } from '../command';
import { CommandError } from '../errors';
import { compilePattern } from '../expansion/patterns';
import { expandEscapes } from '../io/escapes';
import { decodeByte, encodeText } from '../io/text-codec';
import { parseArguments } from '../options';

const ALL_BYTES = Array.from({ length: 256 }, (_, byte) => byte);
/** A character class, or a character with an optional end of its range. */
const SET_MEMBER = /\[:\w+:\]|(\\[0-7]{1,3}|\\?.)(?:-(\\[0-7]{1,3}|\\?.))?/gsu;

/** `tr`. As in coreutils, it works on bytes. */
export async function translateBytes({ shell, args }: Invocation): Promise<number> {
  const { options, operands } = parseArguments(args, 'c|C|complement d|delete s|squeeze-repeats', {
    stopsAtOperand: true,
  });
  const [listedBytes, targetBytes, extraBytes] = operands.map(parseSet);
  const translates = !options.has('d') && (targetBytes !== undefined || !options.has('s'));
  if (!listedBytes || extraBytes || (translates && !targetBytes?.length))
    throw new CommandError('usage: tr [-cds] set1 [set2]');

  const sourceBytes = options.has('c')
    ? ALL_BYTES.filter((byte) => !listedBytes.includes(byte))
    : listedBytes;
  const deletedBytes = new Set(options.has('d') ? sourceBytes : []);
  const squeezedBytes = new Set(options.has('s') ? (targetBytes ?? sourceBytes) : []);
  const translations = new Map(
    translates ? sourceBytes.map((byte, index) => [byte, targetBytes?.[index] ?? targetBytes?.at(-1)]) : [],
  );

  let previousByte: number | undefined;
  for await (const chunk of shell.stdin.readChunks(shell.signal)) {
    const output = new Uint8Array(chunk.length);
    let outputLength = 0;
    for (const inputByte of chunk) {
      const byte = translations.get(inputByte) ?? inputByte;
      if (deletedBytes.has(byte) || (byte === previousByte && squeezedBytes.has(byte))) continue;
      output[outputLength++] = byte;
      previousByte = byte;
    }
    await shell.writeOutput(output.slice(0, outputLength));
  }
  return 0;
}

function parseSet(source: string): number[] {
  if (/\[\\?.\*\d*\]|\[=.=\]/s.test(source)) throw new CommandError(`${source}: not supported`);
  return [...source.matchAll(SET_MEMBER)].flatMap(([member, first, last]) => {
    if (first === undefined) {
      const matcher = compilePattern(`[${member}]`);
      return ALL_BYTES.filter((byte) => matcher.test(decodeByte(byte)));
    }
    if (last === undefined) return encodeCharacter(first);
    const [[firstByte = 0], [lastByte = 0]] = [encodeCharacter(first), encodeCharacter(last)];
    if (lastByte < firstByte) throw new CommandError(`${member}: the range is reversed`);
    return ALL_BYTES.slice(firstByte, lastByte + 1);
  });
}

/** A backslash that starts no escape quotes the character after it. */
function encodeCharacter(source: string): number[] {
  return [...encodeText(expandEscapes(source, 'string').replace(/^\\(?=.)/s, ''))];
}
