import assert from 'node:assert/strict';
import { test } from 'node:test';
import { applyEdits, openProject, type ProjectSource } from '../../../../test/support/language-fixture';

/** Returns the text after each offered fix, by the title and detail of the fix. */
async function applyEachFix(source: ProjectSource) {
  const { request, text } = await openProject(source);
  const fixes = await request('howdah/listQuickFixes');
  return Object.fromEntries(
    fixes.map(({ title, detail, edits }) => [`${title}: ${detail}`, applyEdits(text, edits)]),
  );
}

test('an unresolved class can be imported', async () => {
  assert.deepEqual(
    await applyEachFix({ 'a.php': '<?php\nnew Mon‸ey;', 'b.php': '<?php namespace Shop; class Money {}' }),
    {
      'Import class: Shop\\Money': '<?php\n\nuse Shop\\Money;\nnew Money;',
    },
  );
});

test('unused imports are removed, also from a group', async () => {
  assert.deepEqual(await applyEachFix('\nuse A\\B;\nuse A\\{C, D, E};\nnew C; new E; $a->B;‸'), {
    'Remove unused imports: B, D': '<?php \nuse A\\{C, E};\nnew C; new E; $a->B;',
  });
});

test('a function import keeps its keyword when its first name is removed', async () => {
  assert.deepEqual(await applyEachFix('use function A\\f, A\\g; g();‸'), {
    'Remove unused imports: f': '<?php use function A\\g; g();',
  });
});

test('an import that only PHPDoc or a qualified name uses is kept', async () => {
  assert.deepEqual(await applyEachFix('use A\\B; use A\\C; /** @var list<B> $b */ new C\\D;‸'), {});
});

test('a missing method is added with names that resolve in its new file', async () => {
  const fixes = await applyEachFix({
    'a.php': '<?php namespace Shop; interface Priced { function price(?Tax $tax = Tax::NONE): self; }',
    'b.php': '<?php use Shop\\Priced;\nclass A‸ implements Priced\n{\n}',
  });
  assert.deepEqual(fixes['Implement missing methods: price'].split('\n').slice(2), [
    '{',
    '    public function price(?\\Shop\\Tax $tax = \\Shop\\Tax::NONE): Priced',
    '    {',
    "        throw new \\LogicException('Not implemented');",
    '    }',
    '}',
  ]);
});

test('a method that a parent or trait implements is not missing', async () => {
  const source =
    'interface I { function a(); function b(); } trait T { function a() {} } class P { function b() {} } class A‸ extends P implements I { use T; }';
  assert.deepEqual(await applyEachFix(source), {});
});
