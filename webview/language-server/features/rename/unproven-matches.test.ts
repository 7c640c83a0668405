import assert from 'node:assert/strict';
import { test } from 'node:test';
import { planRename, type ProjectSource } from '../../../../test/support/language-fixture';

const CLASS_FILE = { 'A.php': '<?php namespace App; class A { function total‸() {} }' };
const cases: [string, ProjectSource, string[]][] = [
  ['an unknown receiver', 'class A { function m‸() {} } $row->m();', ['unknownType']],
  [
    'a union with an unrelated class',
    'class A { function m‸() {} } class B { function m() {} } function f(A|B $x) { $x->m(); }',
    ['ambiguousType'],
  ],
  ['string callables', 'class A { function m‸() {} } [new A, "m"]; \'A::m\'; "a m b";', ['string', 'string']],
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
  ['a configuration file', { ...CLASS_FILE, 'routes.yaml': 'controller: App\\A::total' }, ['configuration']],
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

  [
    'an unknown receiver of a property that is renamed from its parameter',
    'class A { function __construct(public $p) { $p‸; } } $row->p;',
    ['unknownType'],
  ],
  [
    'a named argument of an unknown class, for a promoted property',
    'class A { function __construct(public $p‸) {} } new $name(p: 1);',
    ['unknownType'],
  ],
  [
    'compact(), for a promoted property',
    'class A { function __construct(public $p‸) { compact("p"); } }',
    ['compact'],
  ],
  [
    'an unpacked array, but not an unpacked list',
    'function f($a‸) {} f(...$row); f(...[1]);',
    ['dynamicName'],
  ],
  [
    'a callable array with a computed name',
    'class A { function getX‸() {} function f($n) { return [$this, "get$n"]; } }',
    ['dynamicName'],
  ],
  [
    'an object that becomes an array or JSON',
    'class A { public $p‸; } json_encode(new A); (array) new A;',
    ['dynamicName', 'dynamicName'],
  ],
  ['a string in an annotation', 'class User‸ {} /** @ManyToOne(targetEntity="User") */', ['string']],
  [
    'a variable of a function that includes the script',
    { 'a.php': '<?= $title‸ ?>', 'b.php': '<?php function f() { $title = 1; include "a.php"; }' },
    ['otherScript'],
  ],
  [
    'the array key that gives a template its variable',
    { 'a.php': '<?= $title‸ ?>', 'b.php': '<?php render(["title" => 1]);' },
    ['convention'],
  ],
  [
    'the placeholder in the route of a method only',
    'class A { #[Route("/{id}")] function show($id‸) {} #[Route("/{id}")] function edit($id) {} }',
    ['convention'],
  ],
  ['the placeholder in the route of a closure', 'Route::get("/{id}", fn ($id‸) => 1);', ['convention']],
  [
    'an argument of a service',
    { 'a.php': '<?php class A { function __construct($key‸) {} }', 'services.yaml': '$key: 1' },
    ['convention'],
  ],
  [
    'the Twig attribute of a getter',
    { 'a.php': '<?php class A { function getCost‸() {} }', 'a.twig': 'cost {{ a.cost }}' },
    ['convention'],
  ],
  ['a magic property', '/** @property int $id‸ */ class A {}', ['hiddenUse']],
];

async function listUnprovenReasons(source: ProjectSource) {
  const { edits } = await planRename(source, 'fresh');
  return edits.flatMap(({ unprovenReason }) => unprovenReason ?? []);
}

for (const [subject, source, expectedReasons] of cases) {
  test(`lists ${subject}`, async () => {
    assert.deepEqual(await listUnprovenReasons(source), expectedReasons);
  });
}

/** After each, `$x` may be an `A` or a `B`. */
const uncertainAssignments = {
  'a short-circuit operator': '$x = new A; g() && $x = new B;',
  'a caught exception': '$x = new B; try { $x = new A; g(); $x = new B; } catch (Error) {}',
  'a finally block': '$x = new B; try {} finally { if (g()) $x = new A; }',
  'a capture by reference': '$x = new B; g(function () use (&$x) { $x = new A; });',
  'an argument by reference': '$all = [new B]; array_push($all, new A); $x = $all[1];',
  'a global statement': 'global $x; if (g()) $x = new B;',
  'an untyped public property': '$x = $factory->product;',
  'a condition on an earlier object': 'assert($a->p instanceof B); $a = g(); $x = $a->p;',
  'an untyped method with an override': '$x = $factory->make();',
};
for (const [subject, code] of Object.entries(uncertainAssignments)) {
  test(`lists a receiver whose class depends on ${subject}`, async () => {
    const reasons = await listUnprovenReasons(`
      class A { function m‸() {} } class B { function m() {} }
      class Factory { public $product; function make() { return $this->product = new B; } }
      class OtherFactory extends Factory { function make() { return new A; } }
      function f(Factory $factory) { ${code} $x->m(); }`);
    assert.equal(reasons.length, 1);
  });
}
