import type { ParameterCaseOperation, ParameterRemoveOperation, ParameterReplaceOperation } from 'unbash';
import { compilePattern, translatePattern } from './patterns';

/** `#` removes the shortest matching prefix and `%` the shortest suffix. Doubled, they remove the longest. */
export function removeAffix(
  value: string,
  operator: ParameterRemoveOperation['operator'],
  pattern: string,
): string {
  const matcher = compilePattern(pattern);
  const isPrefix = operator.startsWith('#');
  const searchesForwards = operator === '#' || operator === '%%';
  for (let step = 0; step <= value.length; step++) {
    const index = searchesForwards ? step : value.length - step;
    const [prefix, suffix] = [value.slice(0, index), value.slice(index)];
    if (matcher.test(isPrefix ? prefix : suffix)) return isPrefix ? suffix : prefix;
  }
  return value;
}

export function replacePattern(
  value: string,
  operator: ParameterReplaceOperation['operator'],
  pattern: string,
  replacement: string,
): string {
  const source = `${operator === '/#' ? '^' : ''}${translatePattern(pattern)}${operator === '/%' ? '$' : ''}`;
  if (source === '') return value;
  if (operator === '//') return value.replace(new RegExp(source, 'gsu'), (match) => match && replacement);
  return value.replace(new RegExp(source, 'su'), () => replacement);
}

export function changeCase(value: string, operator: ParameterCaseOperation['operator']): string {
  return value.replace(operator.length === 1 ? /^./su : /.+/su, (text) =>
    operator.startsWith('^') ? text.toUpperCase() : text.toLowerCase(),
  );
}
