<?php

declare(strict_types=1);

use Acme\Slug;

require dirname(__DIR__) . '/src/Slug.php';

$cases = [
    'joins words' => ['Hello World', 'hello-world'],
    'drops punctuation' => ['PHP 8: why?', 'php-8-why'],
    'keeps accents' => ['Crème Brûlée', 'crème-brûlée'],
    'accepts no words' => ['…', ''],
];

$failureCount = 0;
foreach ($cases as $name => [$title, $expected]) {
    $actual = Slug::fromTitle($title);
    if ($actual === $expected) {
        echo "PASS $name\n";
    } else {
        echo "FAIL $name: '$actual' is not '$expected'\n";
        $failureCount++;
    }
}

echo count($cases), " tests, $failureCount failed\n";
exit($failureCount === 0 ? 0 : 1);
