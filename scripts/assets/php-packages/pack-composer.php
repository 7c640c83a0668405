<?php

// Usage: php -d phar.readonly=0 pack-composer.php <vendor directory> <output path>

declare(strict_types=1);

const STUB = <<<'PHP'
    #!/usr/bin/env php
    <?php
    Phar::mapPhar('composer.phar');
    require 'phar://composer.phar/composer/composer/bin/composer';
    __HALT_COMPILER();
    PHP;
const UNUSED_PATH_PATTERN = '~^bin/|/(\.|docs?/|tests/|composer\.(json|lock)$|installed\.json$)|\.(md|exe)$~';

[, $vendorDirectory, $outputPath] = $argv;
$installed = json_decode(file_get_contents("$vendorDirectory/composer/installed.json"), true, flags: JSON_THROW_ON_ERROR);

$filePathsByEntryName = [];
$files = new RecursiveIteratorIterator(new RecursiveDirectoryIterator($vendorDirectory, FilesystemIterator::SKIP_DOTS));
foreach ($files as $filePath => $file) {
    $entryName = strtr($files->getSubPathname(), DIRECTORY_SEPARATOR, '/');
    $packageName = implode('/', array_slice(explode('/', $entryName), 0, 2));
    if (!in_array($packageName, $installed['dev-package-names'], true) && !preg_match(UNUSED_PATH_PATTERN, $entryName)) {
        $filePathsByEntryName[$entryName] = $filePath;
    }
}
ksort($filePathsByEntryName);

$phar = new Phar($outputPath);
$phar->startBuffering();
$phar->buildFromIterator(new ArrayIterator($filePathsByEntryName));
$phar->setStub(STUB);
// PHP verifies this checksum at every start, and MD5 is the fastest that it offers.
$phar->setSignatureAlgorithm(Phar::MD5);
$phar->stopBuffering();
