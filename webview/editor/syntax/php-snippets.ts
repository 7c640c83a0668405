import {
  type CompletionContext,
  type CompletionResult,
  ifNotIn,
  snippetCompletion,
} from '@codemirror/autocomplete';
import { phpLanguage } from '@codemirror/lang-php';
import type { Extension } from '@codemirror/state';

/** Tab moves from one `#{field}` to the next. */
const TEMPLATES = {
  class: 'class #{Name}\n{\n\t#{}\n}',
  construct: 'public function __construct(#{})\n{\n\t#{}\n}',
  enum: 'enum #{Name}: #{string}\n{\n\tcase #{}\n}',
  fn: 'fn ($#{value}) => #{}',
  for: 'for ($#{i} = 0; $#{i} < #{$count}; $#{i}++) {\n\t#{}\n}',
  foreach: 'foreach ($#{items} as $#{item}) {\n\t#{}\n}',
  function: 'function #{name}(#{}): #{void}\n{\n\t#{}\n}',
  if: 'if (#{}) {\n\t#{}\n}',
  ifelse: 'if (#{}) {\n\t#{}\n} else {\n\t#{}\n}',
  interface: 'interface #{Name}\n{\n\t#{}\n}',
  match: 'match ($#{value}) {\n\t#{} => #{},\n}',
  prif: 'private function #{name}(#{}): #{void}\n{\n\t#{}\n}',
  pubf: 'public function #{name}(#{}): #{void}\n{\n\t#{}\n}',
  strict: 'declare(strict_types=1);',
  switch: 'switch ($#{value}) {\n\tcase #{}:\n\t\t#{}\n\t\tbreak;\n}',
  try: 'try {\n\t#{}\n} catch (\\#{Throwable} $exception) {\n\t#{}\n}',
  while: 'while (#{}) {\n\t#{}\n}',
};

const SNIPPETS = Object.entries(TEMPLATES).map(([label, template]) =>
  snippetCompletion(template, { label, type: 'snippet', detail: 'snippet' }),
);

function completeSnippet(context: CompletionContext): CompletionResult | null {
  const word = context.matchBefore(/\w{2,}/);
  const isName = context.matchBefore(/(\$|->|::|\\|\bnew |\bfunction )\w+/);
  if (!word || isName) return null;
  return { from: word.from, options: SNIPPETS.filter(({ label }) => label.startsWith(word.text)) };
}

export const phpSnippets: Extension = phpLanguage.data.of({
  autocomplete: ifNotIn(['String', 'HeredocString', 'LineComment', 'BlockComment'], completeSnippet),
});
