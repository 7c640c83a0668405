import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { describeSymbol, openProject } from '../../../test/support/language-fixture';

describe('documentation', () => {
  test('a method is described by its signature, text and tags', async () => {
    const { definition, ...description } = await describeSymbol(`namespace App; class Item {
      /**
       * Unit price
       * times quantity.
       * @throws Overflow if too large.
       */
      public function getCost(): int {} } (new Item)->get‸Cost();`);
    assert.equal(definition.range.start.line, 6);
    assert.deepEqual(description, {
      kind: 'method',
      name: 'getCost',
      containerName: 'App\\Item',
      signature: 'public function getCost(): int',
      description: 'Unit price times quantity.',
      tags: [{ name: 'throws', subject: 'Overflow', description: 'if too large.' }],
    });
  });

  test('an override inherits the description', async () => {
    const source =
      'interface I { /** Runs. */ function run(); } class A implements I { /** {@inheritDoc} */ function run‸() {} }';
    assert.equal((await describeSymbol(source))?.description, 'Runs.');
  });

  test('markup in PHPDoc is returned as plain text', async () => {
    const { request } = await openProject('/** <img src=x onerror=alert(1)> */ function f‸() {}');
    const hover = await request('textDocument/hover');
    assert.deepEqual(hover?.contents, {
      kind: 'plaintext',
      value: 'function f()\n\n<img src=x onerror=alert(1)>',
    });
  });

  test('a built-in function has a signature and no definition', async () => {
    const { signature, definition } = await describeSymbol('strrev‸("");');
    assert.deepEqual([signature, definition], ['function strrev(string $string): string', undefined]);
  });
});

describe('signature help', () => {
  const cases: [string, string, number][] = [
    ['the first parameter in an open call', 'pad(‸', 0],
    ['the parameter after a comma', 'pad("a,b", ‸)', 1],
    ['the parameter of a named argument', 'pad(width: 1‸)', 1],
    ['a variadic parameter for every later argument', 'pad("", 1, 2, [3, ‸])', 2],
  ];
  for (const [subject, call, expectedIndex] of cases) {
    test(`marks ${subject}`, async () => {
      const { request } = await openProject(
        `function pad(string $text, int $width = 0, ...$rest) {} ${call}`,
      );
      const { signatures, activeParameter } = await request('textDocument/signatureHelp');
      assert.deepEqual(
        [signatures[0].label, activeParameter],
        ['pad(string $text, int $width = 0, ...$rest)', expectedIndex],
      );
    });
  }
});

describe('navigation', () => {
  test('a definition counts UTF-16 code units after emoji and CRLF', async () => {
    const { request } = await openProject({
      'a b.php': '<?php\r\n/* 😀 */ class Cart {}',
      'b.php': '<?php "😀"; new Ca‸rt;',
    });
    assert.deepEqual(await request('textDocument/definition'), [
      {
        uri: 'file:///project/a%20b.php',
        range: { start: { line: 1, character: 15 }, end: { line: 1, character: 19 } },
      },
    ]);
  });

  test('the definition of a magic method is its tag', async () => {
    const { definition } = await describeSymbol('\n/** @method int size() */ class A {} (new A)->size‸();');
    assert.deepEqual(definition.range.start, { line: 1, character: 16 });
  });

  test('usages include those through an alias', async () => {
    const { request } = await openProject({
      'a.php': '<?php class Cart‸ {}',
      'b.php': '<?php use Cart as Basket;\n  new Basket();',
    });
    const usages = await request('howdah/findUsages');
    assert.deepEqual(usages.at(-1)?.excerpt, { before: 'new ', match: 'Basket', after: '();' });
  });

  test('the outline nests members under their class', async () => {
    const { request } = await openProject(
      'class A { const X = 1; public int $p; function m() { if ( } } function f() {}',
    );
    const outline = await request('howdah/getOutline');
    assert.deepEqual(
      outline.map(({ name, children }) => [name, ...children.map((child) => child.name)]),
      [['A', 'X', '$p', 'm'], ['f']],
    );
  });

  test("symbol search lists the user's symbols before a package's", async () => {
    const { request } = await openProject({
      'vendor/a/a.php': '<?php class Total {}',
      'b.php': '<?php class Cart { function totalCost() {} }',
    });
    const matches = await request('howdah/searchSymbols', { query: 'Total' });
    assert.deepEqual(
      matches.map(({ name }) => name),
      ['totalCost', 'Total'],
    );
  });
});
