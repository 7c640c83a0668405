import { MEMBER_USE_PATTERN } from '../../index/index-entry';
import { getExpectedArgumentType } from '../../inference/calls';
import type { FileAnalysis } from '../../inference/file-analysis';
import type { MemberAccess } from '../../inference/member-access';
import { getOperator } from '../../syntax/expressions';
import { FUNCTION_TYPES, NAMED_FUNCTION_TYPES } from '../../syntax/node-types';
import type { SyntaxNode } from '../../syntax/syntax-node';
import { getDeclaredType } from '../../types/declared-types';
import type { Member } from '../../types/members';
import {
  BOOL,
  isPrimitive,
  listAlternatives,
  type PhpType,
  removePrimitives,
  UNKNOWN,
} from '../../types/php-type';
import { isAssignable } from '../../types/template-inference';
import { splitIdentifier } from '../name-matcher';
import { isDeprecated } from './candidate';
import type { Caret } from './caret';

/** How much each signal adds to a member's relevance when it is fully present. */
const WEIGHTS = {
  isOverriddenHere: 12,
  wordsOnLine: 5,
  wordsInFunction: 3,
  nearbyUse: 3,
  projectUse: 1,
  expectedType: 2,
  ownDeclaration: 1.5,
  deprecation: -3,
  misplacedValue: -2,
  magicMethod: -8,
};

/** A use this many characters away counts half as much as one at the caret. */
const HALF_WEIGHT_DISTANCE = 3000;
const FUNCTION_CONTEXT_LENGTH = 1500;

/** Returns a function that estimates how likely the user is to write a member at `access`. */
export function createMemberRanker(
  analysis: FileAnalysis,
  caret: Caret,
  access: MemberAccess,
): (member: Member) => number {
  const { hierarchy, symbols, file } = analysis;
  const functionNode = access.node.findAncestor(NAMED_FUNCTION_TYPES);
  const functionName = functionNode?.getField('name')?.text ?? '';
  const contextStart = Math.max(functionNode?.start ?? 0, caret.offset - FUNCTION_CONTEXT_LENGTH);
  const lineWords = new Set(splitIdentifier(caret.textBefore.split(/[;{}]/).at(-1) ?? ''));
  const functionWords = new Set(
    splitIdentifier(`${functionName} ${file.text.slice(contextStart, access.nameNode.start)}`),
  );
  const proximities = measureUseProximities(file.text, access);
  const expectedTypes = listAlternatives(removePrimitives(getExpectedType(analysis, access.node), 'null'));
  const isStatement = access.node.parent?.type === 'expression_statement';
  const isOwnReceiver = /^(\$this|self|static)$/.test(access.receiver.text);

  return (member) => {
    const { kind, name, declaration, selfClass, receiver } = member;
    const type = getDeclaredType(hierarchy, member);
    // The verb of `getName` says nothing once it is typed.
    const words = splitIdentifier(name).filter(
      (word, index, all) => index > 0 || all.length === 1 || !/^(get|set|is|has|add|with)$/.test(word),
    );
    const getShare = (context: Set<string>): number =>
      words.filter((word) => context.has(word)).length / (words.length + 0.5);
    const isCurrentMethod = kind === 'method' && name === functionName;

    const signals: Record<keyof typeof WEIGHTS, number | boolean> = {
      isOverriddenHere: isCurrentMethod && !isOwnReceiver,
      wordsOnLine: getShare(lineWords),
      wordsInFunction: isCurrentMethod ? 0 : getShare(functionWords),
      nearbyUse: proximities.get(name) ?? 0,
      projectUse: Math.log1p(symbols.index.countFilesUsing(name)),
      expectedType: listAlternatives(type).some((own) =>
        expectedTypes.some((expected) => expected !== UNKNOWN && isAssignable(hierarchy, own, expected)),
      ),
      ownDeclaration: selfClass.name === receiver.className && !member.isMixin,
      deprecation: isDeprecated(declaration),
      misplacedValue: isStatement ? kind === 'classConstant' : isPrimitive(type, 'void'),
      magicMethod: kind === 'method' && name.startsWith('__'),
    };
    return Object.entries(WEIGHTS).reduce(
      (sum, [signal, weight]) => sum + weight * Number(signals[signal as keyof typeof WEIGHTS]),
      0,
    );
  };
}

/** For each member name that `text` uses, returns how close its nearest use is, from 0 to 1. Another receiver halves it. */
export function measureUseProximities(
  text: string,
  { receiver, nameNode }: MemberAccess,
): Map<string, number> {
  const proximities = new Map<string, number>();
  for (const { index, 0: use, 1: name = '' } of text.matchAll(MEMBER_USE_PATTERN)) {
    if (index + use.length === nameNode.end) continue;
    const closeness = HALF_WEIGHT_DISTANCE / (HALF_WEIGHT_DISTANCE + Math.abs(index - nameNode.start));
    const proximity = (text.endsWith(receiver.text, index) ? 0.5 : 0.25) * (1 + closeness);
    proximities.set(name, Math.max(proximity, proximities.get(name) ?? 0));
  }
  return proximities;
}

/** Returns the type that the code around `node` needs from it. */
function getExpectedType(analysis: FileAnalysis, node: SyntaxNode): PhpType {
  const { parent } = node;
  if (!parent) return UNKNOWN;
  if (parent.type === 'argument') return getExpectedArgumentType(analysis, parent);
  if (parent.type === 'return_statement') {
    const callable = analysis.findCallable(node.findAncestor(FUNCTION_TYPES));
    return callable ? getDeclaredType(analysis.hierarchy, callable) : UNKNOWN;
  }
  const operator = getOperator(parent);
  if (
    ['!', '&&', '||'].includes(operator) ||
    (parent.field === 'condition' && parent.parent?.type === 'if_statement')
  )
    return BOOL;
  return /^[=!]==?$/.test(operator) && node.field === 'right'
    ? analysis.inferType(parent.getField('left'))
    : UNKNOWN;
}
