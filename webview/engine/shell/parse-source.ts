import { forEachChild, parse, type Statement, type SyntaxNode, type Word } from 'unbash';
import { FatalError, USAGE_EXIT_CODE } from './errors';

/** The parser recovers from errors, so this checks the whole tree before any of it runs. */
export function parseSource(source: string): readonly Statement[] {
  const script = parse(source);
  assertValidSyntax(script);
  return script.commands;
}

/** Parses `text` as the arguments of a command. */
export function parseWords(text: string): Word[] {
  const command = parseSource(`: ${text.replace(/^#/, '\\#')}`)[0]?.command;
  return command?.type === 'Command' ? command.args.filter((argument) => argument.type === 'Word') : [];
}

/** Returns the source text of a word that expands to `text`. */
export function quoteWord(text: string): string {
  return `'${text.replaceAll("'", "'\\''")}'`;
}

function assertValidSyntax(node: SyntaxNode): void {
  const error = node.type === 'Script' ? node.errors?.[0] : undefined;
  if (error) throw new FatalError(`syntax error: ${error.message}`, USAGE_EXIT_CODE);
  forEachChild(node, assertValidSyntax);
}
