import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { describeSymbol } from '../../../test/support/language-fixture';

const CLASSES = `
  interface Pet {}
  class Animal { function copy(): static {} function original(): self {} /** @return $this */ function touch() {} }
  class Dog extends Animal { public ?Cat $friend; }
  class Cat extends Animal {}
  /** @template T */
  class Box {
    /** @param T $item */ function __construct(public $item) {}
    /** @return T */ function get() {}
    /** @template U
     * @param callable(T): U $callback
     * @return static<U> */ function map($callback) {}
  }
`;

/** Each case is a title, code with the caret on `$x`, and the type of `$x` there. */
function testTypes(cases: [title: string, code: string, expectedType: string][]) {
  for (const [title, code, expectedType] of cases) {
    test(title, async () => {
      const description = await describeSymbol({
        'classes.php': `<?php ${CLASSES}`,
        'main.php': `<?php ${code}`,
      });
      assert.equal(description?.signature, `${expectedType} $x`.trim());
    });
  }
}

describe('declarations', () => {
  testTypes([
    ['an alias stands for the imported class', 'namespace App; use Dog as Hound; $x‸ = new Hound();', 'Dog'],
    ['static is the class of the receiver', '$x‸ = (new Dog())->copy();', 'Dog'],
    ['self is the declaring class', '$x‸ = (new Dog())->original();', 'Animal'],
    ['$this in PHPDoc is the class of the receiver', '$x‸ = (new Dog())->touch();', 'Dog'],
    [
      'static through parent:: is the calling class',
      'class Pug extends Dog { function f() { $x‸ = parent::copy(); } }',
      'Pug',
    ],
    [
      'self in a trait is the class that uses it',
      'trait T { function f(): self {} } class A { use T; } $x‸ = (new A)->f();',
      'A',
    ],
    [
      'an alias of a trait method has its type',
      'trait T { function f(): Dog {} } class A { use T { f as g; } } $x‸ = (new A)->g();',
      'Dog',
    ],
    [
      'insteadof selects a trait method',
      'trait T { function f(): Dog {} } trait U { function f(): Cat {} } class A { use T, U { U::f insteadof T; } } $x‸ = (new A)->f();',
      'Cat',
    ],
    ['an enum lists its own cases', 'enum Suit { case Hearts; } $x‸ = Suit::cases()[0];', 'Suit'],
    ['a backed enum has tryFrom', 'enum Suit: int { case Hearts = 1; } $x‸ = Suit::tryFrom(1);', 'Suit|null'],
    [
      'a promoted property has the type of its parameter',
      'class A { function __construct(public readonly Dog $dog) {} } $x‸ = (new A)->dog;',
      'Dog',
    ],
    [
      'a set hook receives the type of its property',
      'class A { public Dog $dog { set { $x‸ = $value; } } }',
      'Dog',
    ],
    ['a nullsafe chain passes through null', '$x‸ = (new Dog())->friend?->copy();', 'Cat'],
    ['an anonymous class inherits members', '$x‸ = (new class extends Dog {})->friend;', 'Cat|null'],
    [
      'an untyped function returns what its body does',
      'function f() { return new Dog(); } $x‸ = f();',
      'Dog',
    ],
    [
      'an untyped property holds what is assigned to it',
      'class A { private $pet; function __construct(Cat $cat) { $this->pet = $cat; } function f() { $x‸ = $this->pet; } }',
      'Cat',
    ],
    [
      'a built-in method has its signature from Reflection',
      '$x‸ = (new DateTime())->diff(new DateTime());',
      'DateInterval',
    ],
  ]);
});

describe('control flow', () => {
  testTypes([
    ['the last assignment wins', '$x = new Dog(); $x = new Cat(); $x‸;', 'Cat'],
    ['branches join in a union', 'if (f()) { $x = new Dog(); } else { $x = new Cat(); } $x‸;', 'Dog|Cat'],
    ['foreach yields the elements', 'foreach ([new Dog()] as $x) { $x‸; }', 'Dog'],
    ['foreach yields the keys', 'foreach (["a" => 1] as $x => $value) { $x‸; }', 'string'],
    [
      'a later iteration sees an assignment at the end of the loop',
      '$x = null; while (f()) { $x‸; $x = new Dog(); }',
      'null|Dog',
    ],
    ['destructuring follows positions', '[, $x] = [new Dog(), new Cat()]; $x‸;', 'Cat'],
    ['destructuring follows nested keys', '["a" => [$x]] = ["a" => [new Dog()], "b" => 1]; $x‸;', 'Dog'],
    [
      'catch binds the caught types',
      'try {} catch (TypeError | ValueError $x) { $x‸; }',
      'TypeError|ValueError',
    ],
    ['a closure sees what it captures', '$x = new Dog(); function () use ($x) { $x‸; };', 'Dog'],
    ['a closure sees nothing else', '$x = new Dog(); function () { $x‸; };', ''],
    ['an arrow function sees the outer scope', '$x = new Dog(); fn () => $x‸;', 'Dog'],
    ['calling a closure gives its result', '$make = fn () => new Dog(); $x‸ = $make();', 'Dog'],
    [
      'appending gives an array its element type',
      '$all = []; foreach (f() as $_) { $all[] = new Dog(); } $x‸ = $all[0];',
      'Dog',
    ],
  ]);
});

describe('narrowing', () => {
  testTypes([
    ['instanceof narrows its branch', 'function f(Animal $x) { if ($x instanceof Dog) { $x‸; } }', 'Dog'],
    [
      'instanceof narrows the else branch',
      'function f(Dog|Cat $x) { if ($x instanceof Dog) {} else { $x‸; } }',
      'Cat',
    ],
    ['narrowing ends with the branch', 'function f(Animal $x) { if ($x instanceof Dog) {} $x‸; }', 'Animal'],
    [
      'an unrelated interface gives an intersection',
      'function f(Dog $x) { $x instanceof Pet && $x‸; }',
      'Pet&Dog',
    ],
    [
      'an early return narrows the rest',
      'function f($x) { if (!$x instanceof Dog) { return; } $x‸; }',
      'Dog',
    ],
    [
      'a call that never returns narrows the rest',
      'function stop(): never {} function f(?Dog $x) { if (!$x) stop(); $x‸; }',
      'Dog',
    ],
    ['a null check removes null', 'function f(?Dog $x) { return $x === null ? 0 : $x‸; }', 'Dog'],
    ['assert narrows the rest', 'function f($x) { assert($x instanceof Cat); $x‸; }', 'Cat'],
    [
      'a match arm is narrowed by its condition',
      'function f($x) { match (true) { $x instanceof Dog => 1, $x instanceof Cat => $x‸ }; }',
      'Cat',
    ],
    [
      '@phpstan-assert narrows its argument',
      '/** @phpstan-assert Dog $value */ function check($value) {} check($x); $x‸;',
      'Dog',
    ],
  ]);
});

describe('PHPDoc', () => {
  testTypes([
    ['@var types an assignment', '/** @var Dog $x */ $x = f(); $x‸;', 'Dog'],
    ['@var types a variable of a template', '/** @var Dog $x */ ?> <p><?= $x‸ ?></p>', 'Dog'],
    [
      '@param refines a native array',
      '/** @param list<Dog> $dogs */ function f(array $dogs) { $x‸ = $dogs[0]; }',
      'Dog',
    ],
    [
      'an array shape types each key',
      '/** @return array{id: int, pet?: Cat} */ function f() {} $x‸ = f()["pet"];',
      'Cat',
    ],
    [
      '@property declares a property',
      '/** @property-read Dog[] $dogs */ class A {} $x‸ = (new A)->dogs;',
      'array<Dog>',
    ],
    [
      '@method declares the static methods of a facade',
      '/** @method static Box<Dog> find(int $id = 0) */ class Dogs {} $x‸ = Dogs::find()->get();',
      'Dog',
    ],
    [
      '@mixin adds the members of another class',
      '/** @mixin Dog */ class A {} $x‸ = (new A)->friend;',
      'Cat|null',
    ],
    ['a constructor argument binds a template', '$x‸ = new Box(new Dog());', 'Box<Dog>'],
    [
      '@extends passes a type argument',
      '/** @extends Box<Cat> */ class CatBox extends Box {} $x‸ = (new CatBox)->item;',
      'Cat',
    ],
    [
      '@implements types iteration',
      '/** @implements IteratorAggregate<int, Dog> */ class Pack implements IteratorAggregate {} foreach (new Pack as $x‸) {}',
      'Dog',
    ],
    [
      '@use passes a type argument to a trait',
      '/** @template T */ trait Has { /** @return T */ function get() {} } class A { /** @use Has<Dog> */ use Has; } $x‸ = (new A)->get();',
      'Dog',
    ],
    [
      'class-string binds a template',
      '/** @template T\n@param class-string<T> $name\n@return T */ function make($name) {} $x‸ = make(Cat::class);',
      'Cat',
    ],
    [
      'a conditional type follows the argument',
      '/** @return ($key is null ? Dog : Cat) */ function get($key = null) {} $x‸ = get();',
      'Dog',
    ],
    ['a callback receives the element type', '(new Box(new Dog()))->map(fn ($x) => $x‸);', 'Dog'],
    [
      'the result of a callback binds a template',
      '$x‸ = (new Box(new Dog()))->map(fn ($dog) => new Cat());',
      'Box<Cat>',
    ],
    ['array_map types its callback by a later argument', 'array_map(fn ($x) => $x‸, [new Cat()]);', 'Cat'],
    [
      'an override inherits PHPDoc',
      'interface I { /** @return Dog[] */ function all(): array; } class A implements I { function all(): array {} } $x‸ = (new A)->all()[0];',
      'Dog',
    ],
    [
      'inherited PHPDoc does not widen a native type',
      'interface I { /** @return Animal */ function get(); } class A implements I { function get(): Dog {} } $x‸ = (new A)->get();',
      'Dog',
    ],
    [
      '@phpstan-type names a type',
      '/** @phpstan-type Row array{pet: Dog} */ class A { /** @return Row */ function get() {} } $x‸ = (new A)->get()["pet"];',
      'Dog',
    ],
  ]);
});

describe('recursion', () => {
  testTypes([
    [
      'an inheritance cycle ends',
      'class A extends B { public Dog $dog; } class B extends A {} $x‸ = (new B)->dog;',
      'Dog',
    ],
    ['a mixin cycle ends', '/** @mixin B */ class A {} /** @mixin A */ class B {} $x‸ = (new B)->dog;', ''],
    [
      'a template that is its own bound ends',
      '/** @template T of Box<T> */ class A { /** @var T */ public $item; } $x‸ = (new A)->item;',
      'Box<T>',
    ],
    [
      'a template that doubles at each call ends',
      `/** @template T */ class A { public Dog $dog; /** @return A<array{T, T}> */ function f() {} } $x‸ = (new A)${'->f()'.repeat(60)}->dog;`,
      'Dog',
    ],
    [
      'functions that return each other end',
      'function f() { return g(); } function g() { return f(); } $x‸ = f();',
      '',
    ],
    ['very deep nesting ends', `$x‸ = ${'('.repeat(5000)}1${')'.repeat(5000)};`, ''],
  ]);
});
