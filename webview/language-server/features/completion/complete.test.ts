import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import {
  applyEdits,
  completeLabels,
  openProject,
  type ProjectSource,
} from '../../../../test/support/language-fixture';

const ACCOUNT = `class Account {
  const LIMIT = 1; public static $count; public $owner; protected $balance; private $pin;
  static function open() {} function close() {}
}`;
const MONEY_FILE = {
  'Money.php': '<?php namespace Shop\\Pricing; /** An amount. In cents. */ class MoneyBag {}',
};

async function completeSorted(source: ProjectSource) {
  return (await completeLabels(source)).sort();
}

async function getFirstItem(source: ProjectSource) {
  const { request, text } = await openProject(source);
  const [item] = (await request('textDocument/completion')).items;
  return { ...item, acceptedText: applyEdits(text, [item.textEdit, ...(item.additionalTextEdits ?? [])]) };
}

describe('members', () => {
  test('outside a class, only public members are offered', async () => {
    assert.deepEqual(await completeSorted(`${ACCOUNT} (new Account)->‸`), ['close', 'open', 'owner']);
  });

  test('a subclass also sees protected members', async () => {
    const labels = await completeSorted(`${ACCOUNT} class B extends Account { function f() { $this->‸ } }`);
    assert.deepEqual(labels, ['balance', 'close', 'f', 'open', 'owner']);
  });

  test('a class sees its own private members', async () => {
    assert.deepEqual(await completeLabels('class A { private $pin; function f() { $this->p‸ } }'), ['pin']);
  });

  test('a class name offers only static members', async () => {
    assert.deepEqual(await completeSorted(`${ACCOUNT} Account::‸`), ['$count', 'LIMIT', 'class', 'open']);
  });

  test('after parent::, the overridden method comes first', async () => {
    const [label] = await completeLabels(
      `${ACCOUNT} class B extends Account { function close() { parent::‸ } }`,
    );
    assert.equal(label, 'close');
  });

  test('a member that is named like the assigned variable comes first', async () => {
    const [label] = await completeLabels('$line = (new Exception)->get‸');
    assert.equal(label, 'getLine');
  });

  test('initials match a member', async () => {
    assert.deepEqual(await completeLabels('(new Exception)->gtas‸'), ['getTraceAsString']);
  });

  test('an item has its type and the first sentence of its PHPDoc', async () => {
    const item = await getFirstItem(
      'class A { /** The cost. Before tax. */ function cost(): int {} } (new A)->c‸',
    );
    assert.deepEqual([item.detail, item.documentation], ['int', 'The cost.']);
  });

  test('a method with parameters leaves the caret between its parentheses', async () => {
    const { textEdit } = await getFirstItem('(new DateTime)->forma‸');
    assert.equal(textEdit?.newText, 'format($0)');
  });

  test('existing parentheses are not repeated', async () => {
    const { textEdit } = await getFirstItem('(new DateTime)->forma‸("Y");');
    assert.equal(textEdit?.newText, 'format');
  });

  test('an unknown receiver offers the members that the file uses', async () => {
    assert.deepEqual(await completeLabels('$row->title; $row->t‸'), ['title']);
  });
});

describe('half-typed code', () => {
  const statements = [
    '$a->ow‸\n $b = 1;',
    'if ($a->ow‸\n',
    'if ($a->ow‸)\n',
    'foreach ($a->ow‸)\n',
    'f(g([1, $a->ow‸\n',
    '$b = $c ? $a->ow‸\n',
    'return match ($b) { $a->ow‸ \n};',
    '$b = [\n"x" => $a->ow‸\n"y" => 2];',
    'echo "Hello {$a->ow‸}";',
    'f(function () use ($a) { $a?->ow‸\n',
  ];
  for (const statement of statements) {
    test(`completes in ${JSON.stringify(statement)}`, async () => {
      const source = `${ACCOUNT} class B { function f(Account $a) {\n${statement}\n} function g() {} }`;
      assert.deepEqual(await completeLabels(source), ['owner']);
    });
  }

  test('completes in a class that is not closed yet', async () => {
    assert.deepEqual(await completeLabels('class A { public $name; function f() { if (1) { $this->n‸'), [
      'name',
    ]);
  });

  test('a syntax error in another method hides no member', async () => {
    const source = 'class A { function f() { $this->la‸ } function g() { if ( = } function last() {} }';
    assert.deepEqual(await completeLabels(source), ['last']);
  });
});

describe('variables', () => {
  test('only the variables in scope are offered', async () => {
    assert.deepEqual(await completeLabels('$near = 1; function f($name) { $next = 1; $n‸; $never = 1; }'), [
      '$next',
      '$name',
    ]);
  });

  test('a static method has no $this', async () => {
    assert.deepEqual(await completeLabels('class A { static function f() { $th‸ } }'), []);
  });

  test('the keys of an array shape complete', async () => {
    assert.deepEqual(await completeLabels("$row = ['id' => 1, 'title' => '']; $row['t‸'];"), ['title']);
  });
});

describe('global names', () => {
  test('a class from another namespace is imported', async () => {
    const { acceptedText } = await getFirstItem({
      ...MONEY_FILE,
      'a.php': '<?php\nnamespace App;\n\nnew MoneyB‸',
    });
    assert.equal(acceptedText, '<?php\nnamespace App;\n\nuse Shop\\Pricing\\MoneyBag;\n\nnew MoneyBag');
  });

  test('an import is inserted in alphabetical order, with the line breaks of the file', async () => {
    const { acceptedText } = await getFirstItem({
      ...MONEY_FILE,
      'a.php': '<?php\r\nuse A\\B;\r\nuse Z\\Y;\r\nMoneyB‸',
    });
    assert.equal(acceptedText, '<?php\r\nuse A\\B;\r\nuse Shop\\Pricing\\MoneyBag;\r\nuse Z\\Y;\r\nMoneyBag');
  });

  test('a class whose short name is taken is written in full', async () => {
    const { acceptedText } = await getFirstItem({
      ...MONEY_FILE,
      'a.php': '<?php use Other\\MoneyBag; new MoneyB‸',
    });
    assert.equal(acceptedText, '<?php use Other\\MoneyBag; new \\Shop\\Pricing\\MoneyBag');
  });

  test('a use statement completes to the qualified name', async () => {
    const { acceptedText } = await getFirstItem({ ...MONEY_FILE, 'a.php': '<?php use MoneyB‸' });
    assert.equal(acceptedText, '<?php use Shop\\Pricing\\MoneyBag');
  });

  test('only interfaces follow implements', async () => {
    assert.deepEqual(await completeLabels('class Payslip {} interface Payable {} class B implements Pay‸'), [
      'Payable',
    ]);
  });

  const firstLabels = [
    ['a built-in function', 'str_starts‸', 'str_starts_with'],
    ['a built-in constant', 'echo PHP_EO‸', 'PHP_EOL'],
    ['a class of intl', 'new NumberFormatt‸', 'NumberFormatter'],
    ['a keyword', 'forea‸', 'foreach'],
    ['a modifier in a class body', 'class A { priv‸ }', 'private'],
    ['a parameter type', 'function f(stri‸) {}', 'string'],
    ['a named argument', 'str_pad("a", le‸)', 'length:'],
    ['a class in PHPDoc', '/** @param DateTimeZ‸ */', 'DateTimeZone'],
  ];
  for (const [subject, source, expectedLabel] of firstLabels) {
    test(`${subject} completes`, async () => {
      assert.equal((await completeLabels(source))[0], expectedLabel);
    });
  }

  for (const source of ['// str‸', 'echo "str‸";', '?> str‸', 'function str‸', 'echo 1‸']) {
    test(`nothing is offered in ${source}`, async () => {
      assert.deepEqual(await completeLabels(source), []);
    });
  }
});
