import assert from 'node:assert/strict';
import { test } from 'node:test';
import { applyEdits, openProject, planRename } from '../../../../test/support/language-fixture';

/** The rename must change each name that is followed by °, and no other. */
const cases = [
  [
    'a variable, in its function only',
    'function f() { $a°‸ = 1; echo "$a° {$a°} ${a°}"; } function g() { $a = 2; }',
  ],
  [
    'a variable, through closures that capture it',
    'function f() { $a°‸ = 1; fn () => $a°; function () use (&$a°) { $a°; }; fn ($a) => $a; }',
  ],
  [
    'a global variable, also where a function declares it global',
    '$a°‸ = 1; function f() { global $a°; echo $a°; } function g($a) {}',
  ],
  [
    'a parameter, with its PHPDoc and named arguments',
    '/** @param int $a° */ function f($a°‸) { return $a°; } f(a°: 1); function g($a) {} g(a: 1);',
  ],
  [
    'a parameter, across overrides',
    'interface I { function f($a°); } class A implements I { function f($a°‸) {} } function g(I $i) { $i->f(a°: 1); }',
  ],
  [
    'a property, by the type of its receiver',
    'class A { public $p°‸; } class B { public $p; } (new A)->p°; (new B)->p; $p;',
  ],
  ['a static property', 'class A { static $p°; function f($p) { self::$p°‸; } } A::$p°;'],
  [
    'a promoted property, with its parameter',
    'class A { /** @param int $p° */ function __construct(public $p°) { $p°; } } (new A(p°: 1))->p°‸;',
  ],
  [
    'a method, across the hierarchy',
    'interface I { function m°(); } class A implements I { function m°‸() {} } class B implements I { function m°() {} } class C { function m() {} }',
  ],
  [
    'a method that a subclass ties to an interface',
    'interface I { function m°(); } class A { function m°‸() {} } class B extends A implements I {}',
  ],
  [
    'a method, in an anonymous class',
    'interface I { function m°‸(); } function f() { return new class implements I { function m°() {} }; }',
  ],
  [
    'a trait method, with its rules',
    'trait T { function m°‸() {} } class A { use T { m° as n; T::m° as protected o; } } (new A)->m°(); (new A)->n();',
  ],
  ['a method, in any letter case', 'class A { function run°‸() {} } (new A)->RUN°(...);'],
  [
    'a method, in PHPDoc links but not in prose',
    'class A { /** Calls run. {@see A::run°()} */ function run°‸() {} }',
  ],
  [
    'a function, with its import',
    'namespace A { function f°‸() {} } namespace B { use function A\\f°; f°(); \\A\\f°(); }',
  ],
  ['a constant', 'const MAX°‸ = 1; echo MAX°, "$a[MAX]"; class A { const MAX = 2; }'],
  ['a constant from define()', 'define("MAX°", 1); echo MAX°‸;'],
  ['a class constant', 'class A { const X°‸ = 1; } class B extends A { const X° = 2; } B::X°;'],
  ['an enum case', 'enum Suit { case Hearts°; function f() { return self::Hearts°; } } Suit::Hearts°‸;'],
  [
    'a class, in every position',
    '#[K°] class K°‸ { function f(?K° $k): self { try { new K°; K°::class; } catch (K°) { $k instanceof K°; } } } class L extends K° {}',
  ],
  [
    'a class, in PHPDoc types but not in prose',
    'class Cart°‸ {} /** A Cart. \n * @param list<Cart°>|array{Cart: Cart°} $a The Cart */ function f($a) {}',
  ],
  [
    'a class, but not its alias',
    'namespace A { class K°‸ {} } namespace B { use A\\{K° as L}; new L; class K {} }',
  ],
  ['a name after emoji and CRLF', 'function f() {\r\n"😀😀"; $a°‸ = 1;\r\n"😀"; $a°; }'],
];
for (const [subject, source] of cases) {
  test(`renames ${subject}`, async () => {
    const { request, text } = await openProject(source.replaceAll('°', ''));
    const plan = await request('howdah/planRename', { newName: 'Fresh' });
    const provenEdits = plan.edits.filter(({ unprovenReason }) => !unprovenReason);
    assert.equal(applyEdits(text, provenEdits), `<?php ${source.replace(/\w+°‸?/g, 'Fresh')}`);
  });
}

test('the file of a class follows its name', async () => {
  const { fileMove } = await planRename({ 'src/Cart.php': '<?php class Cart‸ {}' }, 'Basket');
  assert.deepEqual(fileMove, { path: 'src/Cart.php', targetPath: 'src/Basket.php' });
});

test('a require of the moved file follows it', async () => {
  const text = '<?php require "src/Cart.php";';
  const { edits } = await planRename({ 'index.php': text, 'src/Cart.php': '<?php class Cart‸ {}' }, 'Basket');
  assert.deepEqual(
    [applyEdits(text, [edits[1]]), edits[1].unprovenReason],
    ['<?php require "src/Basket.php";', undefined],
  );
});

test('a namespace that was reached through the import keeps its name', async () => {
  const text = '<?php use A\\Node; new Node\\Leaf;';
  const { edits } = await planRename({ 'a.php': text, 'b.php': '<?php namespace A; class Node‸ {}' }, 'Tree');
  const fileEdits = edits.filter(({ path }) => path === 'a.php');
  assert.equal(applyEdits(text, fileEdits), '<?php use A\\Tree; new \\A\\Node\\Leaf;');
});

test('an unsaved buffer counts instead of its file', async () => {
  const { request, workspace } = await openProject({ 'a.php': '<?php function f‸() {}', 'b.php': '<?php' });
  workspace.setDocumentText('b.php', '<?php f();');
  const { edits } = await request('howdah/planRename', { newName: 'g' });
  assert.deepEqual(
    edits.map(({ path }) => path),
    ['a.php', 'b.php'],
  );
});
