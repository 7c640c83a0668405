import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { applyEdits, openProject, type ProjectSource } from '../../../../test/support/language-fixture';

async function planRename(source: ProjectSource, newName = 'NEW') {
  const { request } = await openProject(source);
  return request('howdah/planRename', { newName });
}

describe('proven edits', () => {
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
    const { edits } = await planRename(
      { 'index.php': text, 'src/Cart.php': '<?php class Cart‸ {}' },
      'Basket',
    );
    assert.deepEqual(
      [applyEdits(text, [edits[1]]), edits[1].unprovenReason],
      ['<?php require "src/Basket.php";', undefined],
    );
  });

  test('a namespace that was reached through the import keeps its name', async () => {
    const text = '<?php use A\\Node; new Node\\Leaf;';
    const { edits } = await planRename(
      { 'a.php': text, 'b.php': '<?php namespace A; class Node‸ {}' },
      'Tree',
    );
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
});

describe('unproven matches', () => {
  const CLASS_FILE = { 'A.php': '<?php namespace App; class A { function total‸() {} }' };
  const cases: [string, ProjectSource, string[]][] = [
    ['an unknown receiver', 'class A { function m‸() {} } $row->m();', ['unknownType']],
    [
      'a union with an unrelated class',
      'class A { function m‸() {} } class B { function m() {} } function f(A|B $x) { $x->m(); }',
      ['ambiguousType'],
    ],
    [
      'string callables',
      'class A { function m‸() {} } [new A, "m"]; \'A::m\'; "a m b";',
      ['string', 'string'],
    ],
    [
      'compact()',
      'function f() { $a‸ = 1; return compact("a"); } function g($a) { compact("a"); }',
      ['compact'],
    ],
    [
      'a name that is computed',
      'class A { function m‸() {} function f($name) { $this->$name(); } }',
      ['dynamicName'],
    ],
    [
      'the method of a facade',
      'class A { function m‸() {} } /** @method static int m() */ class F {} F::m();',
      ['ambiguousType', 'ambiguousType'],
    ],
    ['extract()', 'function f($data) { extract($data); echo $a‸; }', ['dynamicName']],
    ['a Blade template', { ...CLASS_FILE, 'a.blade.php': '<p>total {{ $a->total() }}</p>' }, ['template']],
    [
      'an XML file',
      { ...CLASS_FILE, 'a.xml': '<?xml version="1.0"?><call method="total"/>' },
      ['configuration'],
    ],
    [
      'a supertype that derives a text from the class name',
      'class Model { function getTable() { return class_basename($this); } } class User‸ extends Model {}',
      ['classNameRead'],
    ],
    ['a Twig template', { ...CLASS_FILE, 'a.twig': '<p>total {{ a.total }}</p>' }, ['template']],
    [
      'a configuration file',
      { ...CLASS_FILE, 'routes.yaml': 'controller: App\\A::total' },
      ['configuration'],
    ],
    [
      'a global variable of another script',
      { 'a.php': '<?php $db‸ = 1;', 'b.php': '<?php echo $db;' },
      ['otherScript'],
    ],
    [
      'a file that is too large to search',
      { ...CLASS_FILE, 'big.php': ' '.repeat(2 ** 20 + 1) },
      ['fileTooLarge'],
    ],
  ];
  for (const [subject, source, expectedReasons] of cases) {
    test(`lists ${subject}`, async () => {
      const { edits } = await planRename(source, 'fresh');
      assert.deepEqual(
        edits.flatMap(({ unprovenReason }) => unprovenReason ?? []),
        expectedReasons,
      );
    });
  }
});

describe('refusals', () => {
  const VENDOR_FILE = { 'vendor/a/Base.php': '<?php class Base { function boot() {} }' };
  const cases: [string, ProjectSource, string, string][] = [
    ['a name that is no identifier', 'function f‸() {}', '1st', 'invalidName'],
    ['a keyword as a class name', 'class A‸ {}', 'List', 'reservedName'],
    ['$this as a variable name', 'function f($a‸) {}', '$this', 'reservedName'],
    ['a variable of the same function', 'function f($a‸) { $b = 1; }', 'b', 'collision'],
    ['a variable of a closure that captures it', 'function f($a‸) { fn ($b) => $a + $b; }', 'b', 'collision'],
    [
      'a variable that an arrow function captures',
      'function f($b) { fn ($a‸) => $a + $b; }',
      'b',
      'collision',
    ],
    [
      'a method of a subclass',
      'class A { function m‸() {} } class B extends A { function n() {} }',
      'N',
      'collision',
    ],
    [
      'a property that is only assigned',
      'class A { public $a‸; function f() { $this->b = 1; } }',
      'b',
      'collision',
    ],
    ['a class of the same namespace', 'class A‸ {} interface B {}', 'b', 'collision'],
    [
      'a name that a user of the class imports',
      'namespace X { class A‸ {} } namespace Y { use X\\A; use Z\\B; }',
      'B',
      'collision',
    ],
    ['a function that would hide a built-in one', 'namespace X; function f‸() {}', 'strlen', 'collision'],
    ['the name of an existing file', { 'A.php': '<?php class A‸ {}', 'B.php': '<?php' }, 'B', 'collision'],
    ['a class of a package', { ...VENDOR_FILE, 'a.php': '<?php new Base‸;' }, 'Fresh', 'vendor'],
    [
      'a method that overrides one of a package',
      { ...VENDOR_FILE, 'a.php': '<?php class A extends Base { function boot‸() {} }' },
      'fresh',
      'vendor',
    ],
    [
      'a method that implements one of PHP',
      'class A implements Countable { function count‸(): int {} }',
      'fresh',
      'builtIn',
    ],
    [
      'a method whose parent class is not installed',
      'class A extends Base { function boot‸() {} }',
      'fresh',
      'missingSupertype',
    ],
    ['a magic method', 'class A { function __get‸($name) {} }', 'fresh', 'builtIn'],
    [
      'an affected file that does not parse',
      { 'a.php': '<?php function f‸() {}', 'b.php': '<?php f(); if (' },
      'g',
      'syntaxError',
    ],
    ['a position without a symbol', 'ec‸ho 1;', 'fresh', 'noSymbol'],
  ];
  for (const [subject, source, newName, expectedReason] of cases) {
    test(`refuses ${subject}`, async () => {
      assert.equal((await planRename(source, newName)).reason, expectedReason);
    });
  }

  test('accepts the name of a global variable for a property', async () => {
    assert.equal((await planRename('class A { public $a‸; } $b = 1;', 'b')).edits.length, 1);
  });

  test('accepts a change of letter case', async () => {
    assert.equal((await planRename('class html‸ {} new html;', 'Html')).edits.length, 2);
  });

  test('accepts a file that the grammar rejects and PHP accepts', async () => {
    const { request, host } = await openProject(
      'function f‸() {} class A { function __construct(final public int $a) {} }',
    );
    host.isValidPhp = async () => true;
    assert.equal((await request('howdah/planRename', { newName: 'g' })).edits.length, 1);
  });
});
