const splitWords = (text: string): string[] => text.trim().split(/\s+/);

export const STATEMENT_KEYWORDS = splitWords(`
  abstract and array as break case catch class clone const continue declare default die do echo else elseif
  empty enddeclare endfor endforeach endif endswitch endwhile enum eval exit extends false final finally fn for
  foreach function global goto if implements include include_once instanceof insteadof interface isset list
  match namespace new null or parent print readonly require require_once return self static switch throw trait
  true try unset use while xor yield
  __CLASS__ __DIR__ __FILE__ __FUNCTION__ __LINE__ __METHOD__ __NAMESPACE__ __PROPERTY__ __TRAIT__
`);

export const MEMBER_KEYWORDS = splitWords(`
  abstract case const final function private protected public readonly static use var
`);

export const TYPE_KEYWORDS = splitWords(`
  array bool callable false float int iterable mixed never null object parent self static string true void
`);

export const SUPERGLOBAL_NAMES = splitWords(`
  GLOBALS _COOKIE _ENV _FILES _GET _POST _REQUEST _SERVER _SESSION
`);
