import { escapePattern, escapeRegExp } from './patterns';

/** A piece of an expanded word. */
export interface Fragment {
  text: string;
  /** Wildcards apply unless it is `quoted`. Only the result of an unquoted `expansion` is split into fields. */
  origin: 'literal' | 'quoted' | 'expansion';
  /** True for each element of `$@` after the first. */
  startsField?: boolean;
}

export function joinFragments(fragments: Fragment[], escapeQuoted = (text: string): string => text): string {
  return fragments
    .map(
      ({ text, origin, startsField }) =>
        (startsField ? ' ' : '') + (origin === 'quoted' ? escapeQuoted(text) : text),
    )
    .join('');
}

export function toPattern(fragments: Fragment[]): string {
  return joinFragments(fragments, escapePattern);
}

/** Matches and captures one delimiter: a run of the white space in `separators`, or one of its other characters. */
export function createDelimiterRegExp(separators: string): RegExp {
  const space = `[${separators.replace(/\S/g, '')}]`;
  const other = `[${escapeRegExp(separators.replace(/\s/g, ''))}]`;
  return new RegExp(`(${space}*${other}${space}*|${space}+)`, 'u');
}

/** Splits at `separators`, which is the value of IFS. */
export function splitFields(fragments: Fragment[], separators: string): Fragment[][] {
  const fields: Fragment[][] = [];
  let field: Fragment[] = [];
  const endField = (keepsEmptyField: boolean): void => {
    if (field.length > 0 || keepsEmptyField) fields.push(field);
    field = [];
  };

  for (const { text, origin, startsField } of fragments) {
    if (startsField) endField(false);
    if (origin !== 'expansion') {
      field.push({ text, origin });
      continue;
    }
    for (const [index, piece] of text.split(createDelimiterRegExp(separators)).entries()) {
      const isDelimiter = index % 2 === 1;
      if (isDelimiter) endField(piece.trim() !== '');
      else if (piece !== '') field.push({ text: piece, origin });
    }
  }
  endField(false);
  return fields;
}
