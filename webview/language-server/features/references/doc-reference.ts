import { GROUP_BY_KIND, type MemberGroup } from '../../declarations/declaration';
import { findEnclosingClass } from '../../declarations/source-file';
import type { FileAnalysis } from '../../inference/file-analysis';
import { resolveMember } from '../../inference/member-access';
import { type DocTag, parseDocComment } from '../../phpdoc/doc-comment';
import { readMagicMembers } from '../../phpdoc/magic-members';
import {
  getQualifiedNameSpan,
  getTextAfter,
  getTextBefore,
  QUALIFIED_NAME_CHARACTER,
} from '../../syntax/identifiers';
import { CLASS_TYPES, FUNCTION_TYPES } from '../../syntax/node-types';
import { SyntaxNode, type TextSpan } from '../../syntax/syntax-node';
import { createReference, type Reference } from './php-symbol';
import { resolveVariable } from './code-reference';

/** Ends where the operand of a tag that names a symbol starts. */
const LINK_TAG_PATTERN = /@(see|link|uses|covers\w*|dataProvider|depends|testWith)\s+(?:\w+\s+(?=test))?$/;
const MEMBER_PREFIX_PATTERN = new RegExp(String.raw`(\$this->|(${QUALIFIED_NAME_CHARACTER}*)::)\$?$`);
/** The whole first line of these tags consists of types. */
const SIGNATURE_TAG_PATTERN = /^(method|template.*|type|import-type|require-.*|this-out|self-out|sealed)$/;

/** Resolves `word` in the PHPDoc `comment`. Returns undefined when it is prose. */
export function resolveDocReference(
  analysis: FileAnalysis,
  word: TextSpan,
  comment: TextSpan,
): Reference | undefined {
  const { text } = analysis.file;
  if (!text.startsWith('/*', comment.start)) return undefined;
  const context = createContextNode(analysis, comment);
  const name = text.slice(word.start, word.end);
  const qualifiedSpan = getQualifiedNameSpan(text, word.start);
  const textBefore = getTextBefore(text, qualifiedSpan.start);
  const textAfter = getTextAfter(text, word.end);

  const owner = findEnclosingClass(analysis.file, context);
  const magicMember =
    owner?.docStart === comment.start &&
    readMagicMembers(owner).find(({ nameStart }) => nameStart === word.start);
  const resolveMemberOf = (classText: string, groups: MemberGroup[]): Reference | undefined =>
    groups
      .map((group): Reference => {
        const { members } = resolveMember(analysis, analysis.resolveTypeAt(context, classText), group, name);
        return createReference(group, members[0], Boolean(magicMember));
      })
      .find(({ symbols }) => symbols.length > 0);
  if (magicMember) return resolveMemberOf('self', [GROUP_BY_KIND[magicMember.kind]]);

  const isCall = textAfter.startsWith('(');
  const memberGroups: MemberGroup[] = isCall
    ? ['method']
    : textBefore.endsWith('$')
      ? ['property']
      : ['classConstant', 'method', 'property'];
  const [memberPrefix, , classText] = MEMBER_PREFIX_PATTERN.exec(textBefore) ?? [];
  if (memberPrefix) {
    const defaultClassText = /@coversDefaultClass\s+(\S+)/.exec(owner?.doc ?? '')?.[1];
    return resolveMemberOf(
      classText || defaultClassText || 'self',
      memberPrefix.endsWith('>') && !isCall ? ['property'] : memberGroups,
    );
  }
  if (textBefore.endsWith('$')) {
    const isAboutProperty = owner && !context.findAncestor(FUNCTION_TYPES);
    return isAboutProperty ? resolveMemberOf('self', ['property']) : resolveVariable(analysis, context, name);
  }
  if (qualifiedSpan.end !== word.end) return undefined;

  const qualifiedName = text.slice(qualifiedSpan.start, word.end);
  const isLink = LINK_TAG_PATTERN.test(textBefore);
  const linkedMember = isLink && qualifiedName === name && resolveMemberOf('self', memberGroups);
  if (linkedMember && linkedMember.symbols[0]?.name === name) return linkedMember;
  if (isLink && isCall) {
    return createReference(
      'function',
      analysis.symbols.resolveName(analysis.getNameScope(word.start), 'function', qualifiedName),
    );
  }

  const isAnnotation = textBefore.endsWith('@') && /^\\?[A-Z]/.test(qualifiedName);
  const isShapeKey = /^\??:(?!:)/.test(textAfter);
  const tags = parseDocComment(text.slice(comment.start, comment.end)).tags;
  const isInType = !isShapeKey && tags.some((tag) => isInTypeOfTag(tag, word.start - comment.start));
  if (!isLink && !isAnnotation && !isInType && !textAfter.startsWith('::')) return undefined;
  const type = analysis.resolveTypeAt(context, qualifiedName);
  return type.kind === 'object'
    ? createReference('class', analysis.symbols.findClass(type.className))
    : undefined;
}

function isInTypeOfTag({ name, body, bodyStart, type }: DocTag, offset: number): boolean {
  const signatureLength = name === 'method' ? body.lastIndexOf(')') : body.length;
  const length = SIGNATURE_TAG_PATTERN.test(name) ? signatureLength : type.length;
  return offset >= bodyStart && offset < bodyStart + length;
}

/** Returns a node that sees the names that `comment` sees: those inside the class or function that it documents. */
function createContextNode({ file }: FileAnalysis, comment: TextSpan): SyntaxNode {
  const container = file.root.getNodeAt(comment.start);
  const documented = container.children.find(({ leadingComments }) => leadingComments?.includes(comment));
  const type = documented?.type ?? '';
  const parent = CLASS_TYPES.has(type)
    ? documented?.getField('body')
    : FUNCTION_TYPES.has(type)
      ? documented
      : container;
  return new SyntaxNode(file.text, 'comment', null, comment.start, comment.end, parent);
}
