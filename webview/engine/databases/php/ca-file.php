<?php

/**
 * PHP takes certificate authorities only by path, and project code could replace any file that this process can
 * write. This stream wrapper serves them from memory.
 */
final class CaFile
{
    private static string $pemText;

    /** @var resource|null Set by PHP. */
    public $context;
    private int $offset = 0;

    public static function createPath(object $request): string
    {
        if ($request->caCertificate === '') {
            return openssl_get_cert_locations()['default_cert_file'];
        }
        self::$pemText = "$request->caCertificate\n";
        stream_wrapper_register('ca', self::class);

        return 'ca://certificates.pem';
    }

    public function stream_open(): bool
    {
        return true;
    }

    public function stream_read(int $maxLength): string
    {
        $chunk = substr(self::$pemText, $this->offset, $maxLength);
        $this->offset += strlen($chunk);

        return $chunk;
    }

    public function stream_eof(): bool
    {
        return $this->offset >= strlen(self::$pemText);
    }
}
