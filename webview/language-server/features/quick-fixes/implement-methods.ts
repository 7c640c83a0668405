import { type ClassDeclaration, isClassDeclaration } from '../../declarations/declaration';
import { getShortName, resolveClassName } from '../../declarations/name-scope';
import type { FileAnalysis } from '../../inference/file-analysis';
import { QUALIFIED_NAME_CHARACTER } from '../../syntax/identifiers';
import { TYPE_KEYWORDS } from '../../syntax/keywords';
import { getIndentation, getLineBreak } from '../../syntax/lines';
import { containsOffset } from '../../syntax/syntax-node';
import { findMembers, hasModifier, listMembers, type Member } from '../../types/members';
import { findVisibleName } from '../imports';
import { formatParameter, joinWords } from '../signatures';
import type { CodeFix } from './code-fix';

const DEFAULT_INDENTATION = '    ';
const TYPE_NAME_PATTERN = new RegExp(`${QUALIFIED_NAME_CHARACTER}+`, 'g');
const VALUE_CLASS_NAME_PATTERN = new RegExp(
  `(?<=^new )${QUALIFIED_NAME_CHARACTER}+|${QUALIFIED_NAME_CHARACTER}+(?=::)`,
  'g',
);

/** Offers to add the abstract methods that the class around `offset` inherits and does not implement. */
export function listMissingMethodFixes(analysis: FileAnalysis, offset: number): CodeFix[] {
  const { text, declarations } = analysis.file;
  const declaration = declarations
    .filter(isClassDeclaration)
    .filter((other) => containsOffset(other, offset))
    .at(-1);
  const methods =
    declaration && text[declaration.end - 1] === '}' ? listMissingMethods(analysis, declaration) : [];
  if (!declaration || methods.length === 0) return [];

  const classIndentation = getIndentation(text, declaration.start);
  const memberIndentation = getIndentation(text, declaration.members[0]?.start ?? declaration.start);
  const unit = memberIndentation.slice(classIndentation.length) || DEFAULT_INDENTATION;
  const methodTexts = methods.map((method) =>
    [formatHeader(declaration, method), '{', `${unit}throw new \\LogicException('Not implemented');`, '}']
      .map((line) => `${classIndentation}${unit}${line}\n`)
      .join(''),
  );

  const end = declaration.end - 1;
  const start = text.slice(0, end).trimEnd().length;
  const newText = `${text[start - 1] === '{' ? '\n' : '\n\n'}${methodTexts.join('\n')}${classIndentation}`;
  const detail = methods.map(({ name }) => name).join(', ');
  return [
    {
      title: 'Implement missing methods',
      detail,
      replacements: [{ start, end, newText: newText.replace(/\r?\n/g, getLineBreak(text)) }],
    },
  ];
}

function listMissingMethods({ hierarchy }: FileAnalysis, declaration: ClassDeclaration): Member[] {
  const isConcrete =
    ['class', 'enum'].includes(declaration.kind) && !declaration.modifiers.includes('abstract');
  if (!isConcrete) return [];
  const type = hierarchy.getOwnType(declaration);
  const isAbstract = (method: Member): boolean =>
    method.owner.kind === 'interface' || hasModifier(method, 'abstract');
  return (
    listMembers(hierarchy, type)
      // PHP implements the methods of these two interfaces.
      .filter(({ kind, owner }) => kind === 'method' && !/^(Unit|Backed)Enum$/.test(owner.name))
      .map(({ name }) =>
        findMembers(hierarchy, type, 'method', name).filter(
          (other) => !other.isMixin && !other.declaration.isMagic,
        ),
      )
      .flatMap((methods) => (methods.every(isAbstract) ? methods.slice(0, 1) : []))
  );
}

/** Copies the header of `method`, with its class names spelled so that they mean the same in `target`. */
function formatHeader(target: ClassDeclaration, { name, declaration, owner, selfClass }: Member): string {
  const respellName = (text: string): string => {
    if (text !== 'self' && TYPE_KEYWORDS.includes(text.toLowerCase())) return text;
    const className = text === 'self' ? selfClass.name : resolveClassName(owner.scope, text);
    return getShortName(className).includes('@')
      ? text
      : (findVisibleName(target.scope, 'class', className) ?? `\\${className}`);
  };
  const parameters = (declaration.parameters ?? []).map((parameter) =>
    formatParameter({
      ...parameter,
      type: parameter.type?.replace(TYPE_NAME_PATTERN, respellName),
      defaultValue: parameter.defaultValue?.replace(VALUE_CLASS_NAME_PATTERN, respellName),
    }),
  );
  const returnType = declaration.type?.replace(TYPE_NAME_PATTERN, respellName);
  const { modifiers } = declaration;
  const head = joinWords(
    modifiers.includes('protected') ? 'protected' : 'public',
    modifiers.includes('static') && 'static',
    'function',
  );
  return `${head} ${name}(${parameters.join(', ')})${returnType ? `: ${returnType}` : ''}`;
}
