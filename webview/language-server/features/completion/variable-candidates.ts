import { resolveCallees } from '../../inference/calls';
import { ExpressionFlow } from '../../inference/expression-flow';
import type { FileAnalysis } from '../../inference/file-analysis';
import { getSummary } from '../../phpdoc/doc-text';
import { listArguments } from '../../syntax/expressions';
import { SUPERGLOBAL_NAMES } from '../../syntax/keywords';
import { CLASS_BODY_TYPES, CLOSURE_TYPES, FUNCTION_TYPES } from '../../syntax/node-types';
import type { SyntaxNode } from '../../syntax/syntax-node';
import { getDeclaration, getParameterType } from '../../types/declared-types';
import { listAlternatives } from '../../types/php-type';
import { getParameterDescription } from '../documentation';
import { formatKnownType } from '../signatures';
import type { Candidate } from './candidate';
import type { Caret } from './caret';

const SCOPE_BOUNDARY_TYPES = new Set([...FUNCTION_TYPES, ...CLASS_BODY_TYPES]);
const NAMED_ARGUMENT_RELEVANCE = 10;

/** The variable that was used last comes first, and the superglobals last. */
export function listVariableCandidates(analysis: FileAnalysis, { node }: Caret): Candidate[] {
  const labels = [...(hasThis(node) ? ['$this'] : []), ...listEarlierVariableNames(node, node.start)];
  return [
    ...[...new Set(labels.reverse())].map((label, index): Candidate => {
      const flow = new ExpressionFlow(
        analysis,
        label,
        label === '$this' ? analysis.getThisType(node) : undefined,
      );
      return {
        kind: 'variable',
        label,
        relevance: 1 / (index + 1),
        getDetails: () => ({ detail: formatKnownType(flow.getTypeAt(node)) }),
      };
    }),
    ...SUPERGLOBAL_NAMES.map((name): Candidate => ({
      kind: 'variable',
      label: `$${name}`,
      relevance: 0,
      getDetails: () => ({ detail: 'array' }),
    })),
  ];
}

export function hasThis(node: SyntaxNode): boolean {
  const functionNode = node.findAncestor(FUNCTION_TYPES);
  if (!functionNode || functionNode.findChild('static_modifier')) return false;
  return CLOSURE_TYPES.has(functionNode.type)
    ? hasThis(functionNode)
    : functionNode.type !== 'function_definition';
}

/** Lists the parameters that the call has not received yet, when the caret is at the start of an argument. */
export function listNamedArgumentCandidates(analysis: FileAnalysis, { node }: Caret): Candidate[] {
  const { hierarchy } = analysis;
  const call =
    node.parent?.type === 'argument' && node.parent.start === node.start && node.parent.parent?.parent;
  const [callable] = call ? resolveCallees(analysis, call).callables : [];
  if (!call || !callable) return [];

  const callArguments = listArguments(call);
  const positionalCount = callArguments.filter(
    (argument) => !argument.name && argument.node.end < node.start,
  ).length;
  return (getDeclaration(callable).parameters ?? []).flatMap(({ name, isVariadic }, index): Candidate[] => {
    if (index < positionalCount || isVariadic || callArguments.some((argument) => argument.name === name))
      return [];
    const getDetails: Candidate['getDetails'] = () => ({
      detail: formatKnownType(getParameterType(hierarchy, callable, index)),
      summary: getSummary(getParameterDescription(hierarchy, callable, name)),
      insertText: `${name}: `,
    });
    return [
      {
        kind: 'parameter',
        label: `${name}:`,
        relevance: NAMED_ARGUMENT_RELEVANCE + 1 / (index + 1),
        getDetails,
      },
    ];
  });
}

/** Lists the keys of an array shape, when the caret is in the string of `$array['…']`. */
export function listArrayKeyCandidates(analysis: FileAnalysis, { node }: Caret): Candidate[] {
  const subscript = (node.type === 'string' ? node : node.parent)?.parent;
  if (subscript?.type !== 'subscript_expression') return [];
  return listAlternatives(analysis.inferType(subscript.children[0]))
    .flatMap((type) => (type.kind === 'array' ? [...(type.shape ?? [])] : []))
    .map(([label, type]) => ({
      kind: 'property',
      label,
      relevance: 0,
      getDetails: () => ({ detail: formatKnownType(type) }),
    }));
}

/** Returns the variables that the scope of `node` mentions before `offset`, in source order. */
function listEarlierVariableNames(node: SyntaxNode, offset: number): string[] {
  let scope = node;
  do scope = scope.parent ?? scope;
  while (scope.parent && !FUNCTION_TYPES.has(scope.type));

  const earlierNodes = scope.listDescendants(SCOPE_BOUNDARY_TYPES).filter(({ start }) => start <= offset);
  const annotatedNames = earlierNodes
    .flatMap(({ leadingComments = [] }) => leadingComments)
    .flatMap(({ start, end }) => /@var\s.*?(\$\w+)/.exec(node.source.slice(start, end))?.[1] ?? []);
  const usedNames = earlierNodes
    .filter(
      ({ type, end, parent }) =>
        type === 'variable_name' && end <= offset && parent?.type !== 'scoped_property_access_expression',
    )
    .map(({ text }) => text);
  const capturedNames = scope.type === 'arrow_function' ? listEarlierVariableNames(scope, offset) : [];
  return [...capturedNames, ...annotatedNames, ...usedNames];
}
