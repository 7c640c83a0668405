import type { FileAnalysis } from '../../inference/file-analysis';
import { readMemberAccess } from '../../inference/member-access';
import { MEMBER_KEYWORDS, STATEMENT_KEYWORDS, TYPE_KEYWORDS } from '../../syntax/keywords';
import { CLASS_BODY_TYPES, FUNCTION_TYPES, NAME_TYPES, STRING_TEXT_TYPES } from '../../syntax/node-types';
import { containsOffset, type SyntaxNode } from '../../syntax/syntax-node';
import { type Candidate, listKeywordCandidates } from './candidate';
import type { Caret } from './caret';
import { type GlobalKind, listGlobalCandidates } from './global-candidates';
import { listMemberCandidates } from './member-candidates';
import {
  listArrayKeyCandidates,
  listNamedArgumentCandidates,
  listVariableCandidates,
} from './variable-candidates';

const TYPE_KINDS: GlobalKind[] = ['class', 'interface', 'enum'];
const KEYWORD_RELEVANCE = 3;

/** The text before the caret that admits only some kinds of symbol. The first match applies. */
const RESTRICTED_CONTEXTS: [pattern: RegExp, kinds: GlobalKind[], keywords: string[]][] = [
  [/\bnew\s+$/i, ['class'], ['class', 'self', 'static']],
  [/\binterface\s+\w+\s+extends[\s\w\\,]+$|\bimplements[\s\w\\,]+$/i, ['interface'], []],
  [/\bextends\s+$|#\[\s*$/i, ['class'], []],
  [/\binstanceof\s+$|\bcatch\s*\([\s\w\\|]*$/i, TYPE_KINDS, []],
  [/\buse\s+function\s+$/i, ['function'], []],
  [/\buse\s+const\s+$/i, ['constant'], []],
  [/(?<![$>:\w])(function|class|interface|trait|enum|const|namespace|as|goto) +$/i, [], []],
  [/(?<![$>:\w])(class|interface|enum) +\w+[ \w\\:]* $/i, [], ['extends', 'implements']],
];

const DOC_TAG_NAMES =
  'param return var throws deprecated see template extends implements mixin property property-read method'.split(
    ' ',
  );
const DOC_TYPE_CONTEXT = /@[\w-]+ +(\S*[<|&(?{]|\S*<.*, *)?$/;
const MEMBER_LEVEL_BOUNDARY_TYPES = new Set([
  ...CLASS_BODY_TYPES,
  ...FUNCTION_TYPES,
  'const_element',
  'property_element',
  'enum_case',
  'arguments',
]);

/** Decides what kind of name belongs at the caret, and lists the names of that kind. */
export function listCandidates(analysis: FileAnalysis, caret: Caret): Candidate[] {
  const { file, node, offset } = caret;
  const comment = file.comments.find((span) => containsOffset(span, offset));
  if (comment) return file.text.startsWith('/**', comment.start) ? listDocCandidates(analysis, caret) : [];
  if (STRING_TEXT_TYPES.has(node.type)) return listArrayKeyCandidates(analysis, caret);

  const access = readMemberAccess(node.parent);
  if (access?.nameNode === node && access.name !== undefined)
    return listMemberCandidates(analysis, caret, access);
  if (node.type === 'variable_name')
    return isDeclaredName(node) ? [] : listVariableCandidates(analysis, caret);
  const isName =
    NAME_TYPES.has(node.type) && !/^\d/.test(caret.prefix) && !/(->|::|<\?)\s*$/.test(caret.textBefore);
  return isName ? listNameCandidates(analysis, caret) : [];
}

function listNameCandidates(analysis: FileAnalysis, caret: Caret): Candidate[] {
  const { node, textBefore, qualifier } = caret;
  const listNames = (kinds: GlobalKind[], keywords: string[]): Candidate[] => [
    ...listKeywordCandidates(qualifier === '' ? keywords : [], KEYWORD_RELEVANCE),
    ...listGlobalCandidates(analysis, caret, kinds),
  ];
  const [, kinds, keywords] = RESTRICTED_CONTEXTS.find(([pattern]) => pattern.test(textBefore)) ?? [];
  if (kinds && keywords) return listNames(kinds, keywords);

  const isMemberLevel = CLASS_BODY_TYPES.has(node.findAncestor(MEMBER_LEVEL_BOUNDARY_TYPES)?.type ?? '');
  if (/\buse\s+([\w\\]+\{[^}]*)?$/i.test(textBefore))
    return listNames(isMemberLevel ? ['trait'] : [...TYPE_KINDS, 'trait'], []);
  if (isMemberLevel) return listNames(TYPE_KINDS, [...MEMBER_KEYWORDS, ...TYPE_KEYWORDS]);
  const isType =
    node.parent?.type === 'named_type' ||
    (node.parent?.parent?.type === 'formal_parameters' && node.field !== 'default_value');
  if (isType) return listNames(TYPE_KINDS, [...TYPE_KEYWORDS, 'public', 'protected', 'private', 'readonly']);
  return [
    ...listNamedArgumentCandidates(analysis, caret),
    ...listNames([...TYPE_KINDS, 'function', 'constant'], STATEMENT_KEYWORDS),
  ];
}

function listDocCandidates(analysis: FileAnalysis, caret: Caret): Candidate[] {
  if (/\s@$/.test(caret.textBefore)) return listKeywordCandidates(DOC_TAG_NAMES, KEYWORD_RELEVANCE);
  if (!DOC_TYPE_CONTEXT.test(caret.textBefore)) return [];
  return [
    ...listKeywordCandidates([...TYPE_KEYWORDS, 'list'], KEYWORD_RELEVANCE),
    ...listGlobalCandidates(analysis, caret, TYPE_KINDS),
  ];
}

/** The user invents the name of a new parameter or property. */
function isDeclaredName({ field, parent }: SyntaxNode): boolean {
  return field === 'name' && /_(parameter|element)$/.test(parent?.type ?? '');
}
