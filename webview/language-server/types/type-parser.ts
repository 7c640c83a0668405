import { createArray, createShape, createUnion, INT, NULL, type PhpType, STRING, UNKNOWN } from './php-type';
import { resolveTypeKeyword } from './type-keywords';

/** Returns the type of a name that is no keyword: a class, a template or an alias. */
export type TypeNameResolver = (name: string, typeArguments: PhpType[]) => PhpType;

const TOKEN_PATTERN = /'[^']*'|"[^"]*"|::[\w*]*|\.\.\.|[$\\\w\u0080-\uffff-]+|\S/g;
const NAME_PATTERN = /^[$\\\w\u0080-\uffff]/;
const MAX_NESTING_DEPTH = 24;

/** Parses a native or PHPDoc type. A malformed part becomes the unknown type. */
export function parseType(text: string, resolveName: TypeNameResolver): PhpType {
  return new TypeParser(text.match(TOKEN_PATTERN) ?? [], resolveName).parseUnion();
}

class TypeParser {
  private tokenIndex = 0;
  private depth = 0;

  constructor(
    private readonly tokens: string[],
    private readonly resolveName: TypeNameResolver,
  ) {}

  parseUnion(): PhpType {
    const members = [this.parseIntersection()];
    while (this.acceptToken('|')) members.push(this.parseIntersection());
    return createUnion(members);
  }

  private parseIntersection(): PhpType {
    const firstMember = this.parseOperand();
    const members = [firstMember];
    while (this.acceptToken('&')) members.push(this.parseOperand());
    return members.length > 1 ? { kind: 'intersection', members } : firstMember;
  }

  private parseOperand(): PhpType {
    if (this.depth >= MAX_NESTING_DEPTH) return UNKNOWN;
    const isNullable = this.acceptToken('?');
    this.depth += 1;
    let type = this.parseAtom();
    this.depth -= 1;
    for (let depth = 0; depth < MAX_NESTING_DEPTH && this.acceptToken('['); depth += 1) {
      type = this.acceptToken(']') ? createArray(UNKNOWN, type) : UNKNOWN;
    }
    return isNullable ? createUnion([type, NULL]) : type;
  }

  private parseAtom(): PhpType {
    if (this.acceptToken('(')) return this.parseList(')', () => this.parseConditional())[0] ?? UNKNOWN;
    const token = this.takeToken();
    if (/^['"]/.test(token)) return STRING;
    if (/^-?\d/.test(token)) return INT;
    if (!NAME_PATTERN.test(token)) return UNKNOWN;

    if (this.peekToken().startsWith('::')) return this.takeToken() === '::class' ? STRING : UNKNOWN;
    if (this.acceptToken('{')) return this.parseShape(token);
    if (this.acceptToken('(')) return this.parseCallable();
    const typeArguments = this.acceptToken('<') ? this.parseList('>', () => this.parseTypeArgument()) : [];
    return resolveTypeKeyword(token, typeArguments) ?? this.resolveName(token, typeArguments);
  }

  /** Also parses a type that is only in parentheses. */
  private parseConditional(): PhpType {
    const firstToken = this.peekToken();
    const type = this.parseUnion();
    if (!this.acceptToken('is')) return type;

    const isNegated = this.acceptToken('not');
    const target = this.parseUnion();
    const firstBranch = this.acceptToken('?') ? this.parseUnion() : UNKNOWN;
    const secondBranch = this.acceptToken(':') ? this.parseUnion() : UNKNOWN;
    const [thenType, elseType] = isNegated ? [secondBranch, firstBranch] : [firstBranch, secondBranch];
    const subject = firstToken.startsWith('$') ? firstToken.slice(1) : type;
    return { kind: 'conditional', subject, target, thenType, elseType };
  }

  private parseTypeArgument(): PhpType {
    if (/^(covariant|contravariant)$/.test(this.peekToken())) this.takeToken();
    return this.parseUnion();
  }

  private parseShape(keyword: string): PhpType {
    const entries = this.parseList('}', (index): [string, PhpType] => {
      if (this.acceptToken('...')) return ['...', UNKNOWN];
      if (this.peekToken(1) !== ':' && this.peekToken(1) !== '?') return [String(index), this.parseUnion()];
      const key = this.takeToken().replace(/^['"]|['"]$/g, '');
      this.acceptToken('?');
      this.acceptToken(':');
      return [key, this.parseUnion()];
    });
    return keyword === 'object' ? UNKNOWN : createShape(new Map(entries.filter(([key]) => key !== '...')));
  }

  private parseCallable(): PhpType {
    const parameterTypes = this.parseList(')', () => this.parseUnion());
    return {
      kind: 'callable',
      parameterTypes,
      returnType: this.acceptToken(':') ? this.parseOperand() : UNKNOWN,
    };
  }

  /** Parses items up to `closer`, and skips what follows an item, such as the name of a parameter. */
  private parseList<Item>(closer: string, parseItem: (index: number) => Item): Item[] {
    const items: Item[] = [];
    while (this.peekToken() !== '' && !this.acceptToken(closer)) {
      items.push(parseItem(items.length));
      while (!['', ',', closer].includes(this.peekToken())) this.takeToken();
      this.acceptToken(',');
    }
    return items;
  }

  /** Returns '' after the last token. */
  private peekToken(distance: number = 0): string {
    return this.tokens[this.tokenIndex + distance] ?? '';
  }

  private takeToken(): string {
    this.tokenIndex += 1;
    return this.peekToken(-1);
  }

  private acceptToken(token: string): boolean {
    const isMatch = this.peekToken() === token;
    if (isMatch) this.takeToken();
    return isMatch;
  }
}
