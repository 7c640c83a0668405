import { type ClassDeclaration, listSupertypeNames } from '../declarations/declaration';
import { findTags, getDocComment, parseDocComment } from '../phpdoc/doc-comment';
import {
  BUILDER_CLASS,
  DECORATOR_CLASSES,
  getAttributeMixin,
  getScopeMixin,
  IMPLICIT_MIXINS,
  MODEL_CLASS,
} from './laravel';
import { createObject, getTypeKey, type ObjectType, type PhpType } from './php-type';
import { substituteType, type TemplateBindings } from './substitution';
import type { SymbolTable } from './symbol-table';
import { createClassScope, listTemplateParameters, resolveType } from './type-scope';

/** A class, trait or interface that contributes members to a type. */
export interface Ancestor {
  owner: ClassDeclaration;
  /** The class that uses `owner` when that is a trait, and otherwise `owner`. */
  selfClass: ClassDeclaration;
  bindings: TemplateBindings;
  /** What `static` means in the members of `owner`. */
  receiver: ObjectType;
  /** Reached through `@mixin`, and so no real supertype. */
  isMixin: boolean;
}

const SUPERTYPE_TAGS = [
  'extends',
  'implements',
  'use',
  'template-extends',
  'template-implements',
  'template-use',
];
const MAX_ANCESTOR_COUNT = 500;

export class ClassHierarchy {
  private readonly ancestorsByType = new Map<string, Ancestor[]>();

  constructor(readonly symbols: SymbolTable) {}

  /** Returns the class of `type` and its supertypes, in the order in which PHP looks for a member, then its mixins. */
  listAncestors(type: ObjectType): Ancestor[] {
    const key = getTypeKey(type);
    const ancestors = this.ancestorsByType.get(key) ?? this.collectAncestors(type);
    this.ancestorsByType.set(key, ancestors);
    return ancestors;
  }

  /** Returns the type arguments that `type` passes to its supertype `className`, or undefined when it has no such one. */
  findTypeArguments(type: ObjectType, className: string): PhpType[] | undefined {
    const ancestor = this.listAncestors(type).find(
      ({ owner, isMixin }) => !isMixin && isSameName(owner.name, className),
    );
    return ancestor && [...ancestor.bindings.values()];
  }

  /** A class is a subtype of itself. */
  isSubtype(className: string, supertypeName: string): boolean {
    return (
      isSameName(className, supertypeName) ||
      Boolean(this.findTypeArguments(createObject(className), supertypeName))
    );
  }

  /** Returns `declaration` and every class that inherits from it. */
  listSubtypes(declaration: ClassDeclaration): ClassDeclaration[] {
    const subtypes = new Map([[declaration.name, declaration]]);
    for (const name of subtypes.keys()) {
      for (const subtype of this.symbols.index.findDirectSubtypes(name)) subtypes.set(subtype.name, subtype);
    }
    return [...subtypes.values()];
  }

  /** Returns the type of `$this` in `declaration`, in which its templates stand for themselves. */
  getOwnType(declaration: ClassDeclaration): ObjectType {
    const templates = listTemplateParameters(createClassScope(this.symbols, declaration), declaration);
    return createObject(
      declaration.name,
      templates.map(({ type }) => type),
    );
  }

  private collectAncestors(type: ObjectType): Ancestor[] {
    const ancestors: Ancestor[] = [];
    this.addSupertypes(ancestors, type, { receiver: type, isMixin: false });
    for (const ancestor of ancestors) {
      const { owner } = ancestor;
      const mixinTexts = IMPLICIT_MIXINS.get(owner.name) ?? listTagTypes(owner, ['mixin']);
      for (const mixinType of this.resolveObjectTypes(ancestor, mixinTexts)) {
        const receiver = DECORATOR_CLASSES.includes(owner.name) ? ancestor.receiver : mixinType;
        this.addSupertypes(ancestors, mixinType, { receiver, isMixin: true });
      }
    }
    return [...ancestors, ...this.listEloquentMixins(ancestors)];
  }

  /** Appends the class of `type` and its supertypes. Adding each class only once also ends an inheritance cycle. */
  private addSupertypes(
    ancestors: Ancestor[],
    type: ObjectType,
    subtype: Pick<Ancestor, 'receiver' | 'isMixin'> & { selfClass?: ClassDeclaration },
  ): void {
    const owner = this.symbols.findClass(type.className);
    if (!owner || ancestors.length >= MAX_ANCESTOR_COUNT) return;
    if (ancestors.some((other) => other.owner === owner)) return;
    const selfClass = owner.kind === 'trait' ? (subtype.selfClass ?? owner) : owner;
    const ancestor = {
      ...subtype,
      owner,
      selfClass,
      bindings: this.bindTemplates(owner, type.typeArguments),
    };
    ancestors.push(ancestor);

    const documentedTypes = this.resolveObjectTypes(ancestor, listTagTypes(owner, SUPERTYPE_TAGS));
    for (const name of listSupertypeNames(owner)) {
      const documentedType = documentedTypes.find(({ className }) => isSameName(className, name));
      this.addSupertypes(ancestors, documentedType ?? createObject(name), ancestor);
    }
  }

  /** A query builder has the scopes of its model. The model also has its relations and accessors as properties. */
  private listEloquentMixins(ancestors: Ancestor[]): Ancestor[] {
    const builder = ancestors.find(({ owner }) => owner.name === BUILDER_CLASS);
    const [modelType] = builder?.bindings.values() ?? [];
    if (!builder || modelType?.kind !== 'object') return [];

    const modelAncestors: Ancestor[] = [];
    this.addSupertypes(modelAncestors, modelType, { receiver: builder.receiver, isMixin: true });
    const isModel = ancestors.some(({ owner }) => owner.name === MODEL_CLASS);
    return modelAncestors
      .filter(({ owner }) => !owner.name.startsWith('Illuminate\\'))
      .flatMap((ancestor) => [
        { ...ancestor, owner: getScopeMixin(ancestor.owner) },
        ...(isModel ? [{ ...ancestor, owner: getAttributeMixin(ancestor.owner) }] : []),
      ]);
  }

  private bindTemplates(owner: ClassDeclaration, typeArguments: PhpType[]): TemplateBindings {
    const templates = listTemplateParameters(createClassScope(this.symbols, owner), owner);
    // `Collection<User>` and `Iterator<User>` leave out the key.
    const omitsKey =
      typeArguments.length === 1 && templates.length > 1 && /key/i.test(templates[0]?.type.name ?? '');
    const alignedArguments = omitsKey ? [undefined, ...typeArguments] : typeArguments;
    return new Map(
      templates.map(({ type, defaultType }, index) => [type.id, alignedArguments[index] ?? defaultType]),
    );
  }

  private resolveObjectTypes({ owner, bindings, receiver }: Ancestor, typeTexts: string[]): ObjectType[] {
    return typeTexts
      .map((text) =>
        substituteType(resolveType(createClassScope(this.symbols, owner), text), bindings, receiver),
      )
      .map((type) => (type.kind === 'template' ? type.bound : type))
      .filter((type) => type.kind === 'object');
  }
}

export function isSameName(firstName: string, secondName: string): boolean {
  return firstName.length === secondName.length && firstName.toLowerCase() === secondName.toLowerCase();
}

function listTagTypes(declaration: ClassDeclaration, tagNames: string[]): string[] {
  const docs = [getDocComment(declaration), parseDocComment(declaration.traitDoc ?? '')];
  return docs.flatMap((doc) => findTags(doc, ...tagNames)).map(({ type }) => type);
}
