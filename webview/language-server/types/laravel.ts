// Laravel provides these members through `__call` and `__get`, and declares them nowhere.
import type { ClassDeclaration, MemberDeclaration } from '../declarations/declaration';
import { memoize } from '../memoize';
import { findTags, getDocComment } from '../phpdoc/doc-comment';

export const MODEL_CLASS = 'Illuminate\\Database\\Eloquent\\Model';
export const BUILDER_CLASS = 'Illuminate\\Database\\Eloquent\\Builder';
export const RELATION_CLASS = 'Illuminate\\Database\\Eloquent\\Relations\\Relation';

/** The `@mixin` tag that each of these classes lacks. */
export const IMPLICIT_MIXINS = new Map([
  [MODEL_CLASS, [`\\${BUILDER_CLASS}<static>`]],
  ['Illuminate\\Contracts\\Auth\\Factory', ['\\Illuminate\\Contracts\\Auth\\StatefulGuard']],
]);

/** Each returns itself where a method of its mixin returns `$this`. */
export const DECORATOR_CLASSES = [
  BUILDER_CLASS,
  RELATION_CLASS,
  'Illuminate\\Contracts\\Database\\Query\\Builder',
];

const RELATION_TYPE_PATTERN = /\b(Has(One|Many)(Through)?|BelongsTo(Many)?|Morph(One|Many|To(Many)?))\b/;

/** Returns a class that has only the query methods that the scopes of `model` define. */
export const getScopeMixin = memoize((model: ClassDeclaration) => createMixin(model, 'method'));

/** Returns a class that has only the properties that the relations and accessors of `model` define. */
export const getAttributeMixin = memoize((model: ClassDeclaration) => createMixin(model, 'property'));

/** Returns the member that Eloquent derives from a scope, relation or accessor of a model. */
export function deriveModelMember(method: MemberDeclaration): MemberDeclaration | undefined {
  const { kind, name, parameters } = method;
  if (kind !== 'method') return undefined;
  const derived = { ...method, modifiers: ['public'], isMagic: true, sourceMethodName: name };
  const [, initial, rest] = /^scope([A-Z])(.*)/.exec(name) ?? [];
  if (initial)
    return {
      ...derived,
      name: initial.toLowerCase() + rest,
      type: 'static',
      doc: getDocComment(method).description,
      parameters: parameters?.slice(1),
    };

  const property = { ...derived, kind: 'property', parameters: undefined } as const;
  const returnType = method.type ?? findTags(getDocComment(method), 'return')[0]?.type ?? 'mixed';
  const [, attributeName] = /^get(.+)Attribute$/.exec(name) ?? [];
  if (attributeName) return { ...property, name: toSnakeCase(attributeName), type: returnType };
  if (/\bAttribute\b/.test(returnType)) return { ...property, name: toSnakeCase(name), type: 'mixed' };
  return RELATION_TYPE_PATTERN.test(returnType)
    ? { ...property, type: undefined, doc: getDocComment(method).description }
    : undefined;
}

function createMixin(model: ClassDeclaration, kind: 'method' | 'property'): ClassDeclaration {
  const members = model.members.flatMap((method) => deriveModelMember(method) ?? []);
  return {
    ...model,
    doc: undefined,
    traitRules: [],
    members: members.filter((member) => member.kind === kind),
  };
}

function toSnakeCase(name: string): string {
  return name.replace(/(?<=.)[A-Z]/g, '_$&').toLowerCase();
}
