import assert from 'node:assert/strict';
import { test } from 'node:test';
import { openProject, planRename, type ProjectSource } from '../../../../test/support/language-fixture';

const VENDOR_FILE = { 'vendor/a/Base.php': '<?php class Base { function boot() {} }' };
const cases: [string, ProjectSource, string, string][] = [
  ['a name that is no identifier', 'function f‸() {}', '1st', 'invalidName'],
  ['a keyword as a class name', 'class A‸ {}', 'List', 'reservedName'],
  ['$this as a variable name', 'function f($a‸) {}', '$this', 'reservedName'],
  ['a variable of the same function', 'function f($a‸) { $b = 1; }', 'b', 'collision'],
  ['a variable of a closure that captures it', 'function f($a‸) { fn ($b) => $a + $b; }', 'b', 'collision'],
  ['a variable that an arrow function captures', 'function f($b) { fn ($a‸) => $a + $b; }', 'b', 'collision'],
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
  ['the implicit parameter of a set hook', 'class A { public $p { set => $value‸; } }', 'fresh', 'builtIn'],
  ['the arguments of the script', 'echo $argv‸[1];', 'fresh', 'builtIn'],
  [
    'an import that would capture a qualified name',
    'namespace X { class A‸ {} } namespace Y { use X\\A; new B\\C; }',
    'B',
    'collision',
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
