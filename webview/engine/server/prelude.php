<?php

// Runs before every request, and adds what PHP's own `cli-server` SAPI has and the @php-wasm 3.1.56 SAPI lacks.

namespace Howdah {
    final class Request
    {
        /** @var array{headers: array<string, string>, relinkedPaths: list<string>, routerPath?: string, scriptPath?: string} */
        public static array $context;

        public static function prepare(): void
        {
            self::$context = json_decode($_SERVER['HOWDAH_CONTEXT'], true);
            unset($_SERVER['HOWDAH_CONTEXT'], $_SERVER['argv']);
            if (self::$context['relinkedPaths'] !== []) {
                clearstatcache(true);
                array_map(self::class . '::invalidatePath', self::$context['relinkedPaths']);
            }
        }

        private static function invalidatePath(string $path): void
        {
            $cachedPaths = is_dir($path) ? array_keys(opcache_get_status()['scripts'] ?? []) : [$path];
            foreach ($cachedPaths as $cachedPath) {
                if (str_starts_with("$cachedPath/", "$path/")) {
                    opcache_invalidate($cachedPath, true);
                }
            }
        }
    }
}

namespace {
    function getallheaders(): array
    {
        return Howdah\Request::$context['headers'];
    }

    function apache_request_headers(): array
    {
        return getallheaders();
    }

    // The SAPI does not report a flush, which response-capture.ts needs to know of.
    function flush(): void
    {
        file_put_contents('php://stderr', 'Howdah-Flush');
    }

    function ob_implicit_flush(bool $enable = true): void
    {
        if ($enable) {
            flush();
        }
    }

    Howdah\Request::prepare();

    // The router is required here, so that its variables are global.
    if (isset(Howdah\Request::$context['routerPath']) && (require Howdah\Request::$context['routerPath']) !== false) {
        exit;
    }
    if (!isset(Howdah\Request::$context['scriptPath'])) {
        header('Howdah-Declined: 1');
        exit;
    }
    chdir(dirname(Howdah\Request::$context['scriptPath']));
}
