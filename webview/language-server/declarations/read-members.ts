import { getParameterVariable, listParameters } from '../syntax/expressions';
import type { SyntaxNode } from '../syntax/syntax-node';
import type { Declaration, MemberDeclaration, ParameterDeclaration } from './declaration';

const MAX_VALUE_LENGTH = 80;

/** Reads what every declaration has. `node` carries the PHPDoc and the type. */
export function readDeclaration(node: SyntaxNode, nameNode: SyntaxNode, valueNode?: SyntaxNode): Declaration {
  const { start, end } = node;
  const value = valueNode?.text;
  const name = nameNode.text.replace('$', '');
  return {
    name,
    nameStart: nameNode.end - name.length,
    start,
    end,
    ...readDoc(node),
    type: (node.getField('type') ?? node.getField('return_type'))?.text,
    value: value && value.length > MAX_VALUE_LENGTH ? `${value.slice(0, MAX_VALUE_LENGTH)}...` : value,
    parameters: node.getField('parameters') && listParameters(node).map(readParameter),
  };
}

export function readDoc({ source, leadingComments = [] }: SyntaxNode): Pick<Declaration, 'doc' | 'docStart'> {
  const span = leadingComments.filter(({ start }) => source.startsWith('/**', start)).at(-1);
  return { doc: span && source.slice(span.start, span.end), docStart: span?.start };
}

export function readParameter(node: SyntaxNode): ParameterDeclaration {
  const variable = getParameterVariable(node) ?? node;
  // JSON omits `undefined`, which keeps the index small.
  return {
    name: variable.text.slice(1),
    nameStart: variable.start + 1,
    type: node.getField('type')?.text,
    defaultValue: node.getField('default_value')?.text,
    isVariadic: node.type === 'variadic_parameter' || undefined,
    isByReference: node.getField('reference_modifier') && true,
    isPromoted: node.type === 'property_promotion_parameter' || undefined,
  };
}

export function readModifiers(node: SyntaxNode): string[] {
  return node.children
    .filter(({ type }) => type.endsWith('_modifier') && type !== 'reference_modifier')
    .map(({ text }) => text.toLowerCase());
}

/** `node` is a `const_declaration`. */
export function readConstants(node: SyntaxNode): Declaration[] {
  return node
    .filterChildren('const_element')
    .flatMap(({ children: [name, value] }) => (name ? [readDeclaration(node, name, value)] : []));
}

/** Returns the members that one statement of a class body declares. */
export function readMembers(node: SyntaxNode): MemberDeclaration[] {
  const modifiers = readModifiers(node);
  const readMember = (
    kind: MemberDeclaration['kind'],
    nameNode: SyntaxNode | undefined,
    valueNode?: SyntaxNode,
  ): MemberDeclaration[] =>
    nameNode ? [{ kind, modifiers, ...readDeclaration(node, nameNode, valueNode) }] : [];

  switch (node.type) {
    case 'method_declaration':
      return [...readMember('method', node.getField('name')), ...listParameters(node).flatMap(readMembers)];
    case 'property_promotion_parameter':
      return readMember('property', getParameterVariable(node));
    case 'property_declaration':
      return node
        .filterChildren('property_element')
        .flatMap((element) =>
          readMember('property', element.getField('name'), element.getField('default_value')),
        );
    case 'const_declaration':
      return readConstants(node).map((constant) => ({ kind: 'classConstant', modifiers, ...constant }));
    case 'enum_case':
      return readMember('enumCase', node.getField('name'), node.getField('value'));
    default:
      return [];
  }
}
