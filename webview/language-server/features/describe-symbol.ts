import type { SymbolDescription } from '../../../src/protocol/language';
import { isClassDeclaration } from '../declarations/declaration';
import type { SourceFile } from '../declarations/source-file';
import { findBoundType } from '../inference/bindings';
import type { FileAnalysis } from '../inference/file-analysis';
import { containsOffset, type SyntaxNode } from '../syntax/syntax-node';
import { type PhpType, UNKNOWN } from '../types/php-type';
import type { Workspace } from '../workspace';
import { findDefinitions } from './definition';
import { getDocumentation, getParameterDescription } from './documentation';
import { getSymbolName, type PhpSymbol } from './references/php-symbol';
import { getNameSpanAtCaret, resolveReference } from './references/resolve-reference';
import { formatClassHeader, formatKnownType, formatSignature, joinWords } from './signatures';

const BINDING_TYPES = new Set([
  'assignment_expression',
  'reference_assignment_expression',
  'foreach_statement',
  'catch_clause',
]);

export async function describeSymbolAt(
  workspace: Workspace,
  file: SourceFile,
  offset: number,
): Promise<SymbolDescription | undefined> {
  const word = getNameSpanAtCaret(file.text, offset);
  const description = await workspace.analyze(file, (analysis) => {
    const symbol = resolveReference(analysis, word)?.symbols[0];
    return symbol && describeSymbol(analysis, symbol, file.root.getNodeAt(word.start));
  });
  return description && { ...description, definition: (await findDefinitions(workspace, file, offset))[0] };
}

function describeSymbol(analysis: FileAnalysis, symbol: PhpSymbol, node: SyntaxNode): SymbolDescription {
  const { hierarchy } = analysis;
  const name = getSymbolName(symbol);
  if (symbol.kind !== 'variable' && symbol.kind !== 'parameter') {
    const signature = isClassDeclaration(symbol)
      ? formatClassHeader(symbol)
      : formatSignature(hierarchy, symbol);
    return { ...name, signature, ...getDocumentation(hierarchy, symbol) };
  }
  const description =
    symbol.kind === 'parameter' ? getParameterDescription(hierarchy, symbol.callable, symbol.name) : '';
  return {
    ...name,
    signature: joinWords(formatKnownType(inferVariableType(analysis, node)), name.name),
    description,
    tags: [],
  };
}

/** A variable that is being assigned shows its new type. */
function inferVariableType(analysis: FileAnalysis, node: SyntaxNode): PhpType {
  if (node.type !== 'variable_name') return UNKNOWN;
  const binding = node.findAncestor(BINDING_TYPES);
  const target = binding?.getField('left') ?? binding?.children[1];
  const isTarget = binding && target && containsOffset(target, node.start);
  return (isTarget ? findBoundType(analysis, binding, node.text) : undefined) ?? analysis.inferType(node);
}
