<?php

declare(strict_types=1);

use Acme\Slug;

require __DIR__ . '/src/Slug.php';

// The test is in tests/slug-test.php.
echo Slug::fromTitle('Hello, World!'), "\n";
