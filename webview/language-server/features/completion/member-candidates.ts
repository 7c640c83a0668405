import { type ClassDeclaration, CONSTRUCTOR_NAME } from '../../declarations/declaration';
import { findEnclosingClass } from '../../declarations/source-file';
import type { FileAnalysis } from '../../inference/file-analysis';
import { canBeObject, getReceiverType, type MemberAccess } from '../../inference/member-access';
import { hasModifier, isAccessible, listMembers, listObjectTypes, type Member } from '../../types/members';
import { listAlternatives } from '../../types/php-type';
import { createNameMatcher } from '../name-matcher';
import { type Candidate, getSymbolDetails, listKeywordCandidates } from './candidate';
import type { Caret } from './caret';
import { createMemberRanker, measureUseProximities } from './member-ranking';
import { hasThis } from './variable-candidates';

const CLASS_KEYWORD_RELEVANCE = 4;

export function listMemberCandidates(
  analysis: FileAnalysis,
  caret: Caret,
  access: MemberAccess,
): Candidate[] {
  const { hierarchy, file } = analysis;
  const receiverType = getReceiverType(analysis, access);
  const members = listObjectTypes(receiverType).flatMap((type) => listMembers(hierarchy, type));
  const offersClassKeyword = access.isStatic && access.nameNode.type === 'name';
  const keywords = listKeywordCandidates(
    offersClassKeyword ? ['class'] : [],
    caret.prefix ? CLASS_KEYWORD_RELEVANCE : 0,
  );
  if (members.length === 0) {
    const isUnknownObject = !access.isStatic && listAlternatives(receiverType).some(canBeObject);
    return isUnknownObject ? listNamesUsedInFile(file.text, access) : keywords;
  }

  const currentClass = findEnclosingClass(file, access.node);
  const forwardsStaticCalls = members.some(({ name }) => name === '__callStatic');
  const matchName = createNameMatcher(caret.prefix);
  const rankMember = createMemberRanker(analysis, caret, access);
  const memberCandidates = members
    .filter((member) => matchName(member.name) > 0 && isAccessible(hierarchy, member, currentClass))
    .filter(
      (member) =>
        fitsOperator(member, access, currentClass) ||
        (forwardsStaticCalls && member.isMixin && member.kind === 'method'),
    )
    .map((member) => ({
      kind: member.kind,
      label: access.isStatic && member.kind === 'property' ? `$${member.name}` : member.name,
      relevance: rankMember(member),
      getDetails: () => getSymbolDetails(hierarchy, member),
    }));
  return [...memberCandidates, ...keywords];
}

function fitsOperator(
  member: Member,
  { node, receiver, isStatic }: MemberAccess,
  currentClass?: ClassDeclaration,
): boolean {
  if (member.kind === 'property') return hasModifier(member, 'static') === isStatic;
  if (member.kind !== 'method') return isStatic;
  if (!isStatic) return member.name !== CONSTRUCTOR_NAME;
  // `parent::` and `self::` also call instance methods, on `$this`.
  return (
    hasModifier(member, 'static') ||
    (currentClass !== undefined && /^(parent|self)$/i.test(receiver.text) && hasThis(node))
  );
}

/** For a receiver of unknown type, the best guesses are the members that the file uses elsewhere. */
function listNamesUsedInFile(text: string, access: MemberAccess): Candidate[] {
  return [...measureUseProximities(text, access)]
    .filter(([name]) => text.includes(`->${name}`))
    .map(([label, relevance]) => ({
      kind: text.includes(`->${label}(`) ? 'method' : 'property',
      label,
      relevance,
    }));
}
