/** Returns 0 for a name that does not match, and a higher number for a better kind of match. */
export type NameMatcher = (name: string) => number;

const MATCH_QUALITY = { exactPrefix: 4, prefix: 3, initials: 2, innerWord: 1, none: 0 };

/** Splits an identifier in camel case or snake case into its lower-case words. */
export function splitIdentifier(name: string): string[] {
  return (name.match(/[A-Z]+(?![a-z])|[A-Z]?[a-z\u0080-\uffff]+|\d+/g) ?? []).map((word) =>
    word.toLowerCase(),
  );
}

/** `get`, `GET`, `gUN` and `name` all match `getUserName`, in falling order. */
export function createNameMatcher(query: string): NameMatcher {
  const lowerCaseQuery = query.toLowerCase();
  const queryLetters = lowerCaseQuery.replaceAll('_', '');
  return (name) => {
    if (name.startsWith(query)) return MATCH_QUALITY.exactPrefix;
    const lowerCaseName = name.toLowerCase();
    if (lowerCaseName.startsWith(lowerCaseQuery)) return MATCH_QUALITY.prefix;
    if (queryLetters.length < 2) return MATCH_QUALITY.none;
    if (lowerCaseName[0] === queryLetters[0] && matchesWordStarts(queryLetters, splitIdentifier(name))) {
      return MATCH_QUALITY.initials;
    }
    const startsInnerWord =
      lowerCaseName.includes(lowerCaseQuery) &&
      splitIdentifier(name).some((_, index, words) => words.slice(index).join('').startsWith(queryLetters));
    return startsInnerWord ? MATCH_QUALITY.innerWord : MATCH_QUALITY.none;
  };
}

/** Whether `letters` consists of the beginnings of `words`, in order. Words may be skipped. */
function matchesWordStarts(letters: string, words: string[]): boolean {
  const matchedLengths = new Set([0]);
  for (const word of words) {
    for (const start of [...matchedLengths]) {
      for (
        let length = 1;
        length <= word.length && word[length - 1] === letters[start + length - 1];
        length += 1
      ) {
        matchedLengths.add(start + length);
      }
    }
  }
  return matchedLengths.has(letters.length);
}
