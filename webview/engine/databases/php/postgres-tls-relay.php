<?php

/** Carries the PostgreSQL protocol between the standard streams and a verified TLS connection. */
final class PostgresTlsRelay
{
    private const SSL_REQUEST_LENGTH = 8;
    private const SSL_REQUEST_CODE = 80877103;
    private const CHUNK_BYTES = 65536;

    /** @var resource */
    private $socket;

    public function __construct(object $request)
    {
        $context = stream_context_create(['ssl' => [
            'verify_peer' => true,
            'verify_peer_name' => true,
            'cafile' => CaFile::createPath($request),
        ]]);
        $address = "tcp://$request->host:$request->port";
        $this->socket = stream_socket_client($address, timeout: $request->timeoutSeconds, context: $context);
        // With a buffer, plaintext that follows the server's "S" would pass for data that arrived over TLS.
        stream_set_read_buffer($this->socket, 0);

        fwrite($this->socket, pack('NN', self::SSL_REQUEST_LENGTH, self::SSL_REQUEST_CODE));
        if (fread($this->socket, 1) !== 'S') {
            throw new RuntimeException("$request->host does not accept TLS connections");
        }
        $versions = STREAM_CRYPTO_METHOD_TLSv1_2_CLIENT | STREAM_CRYPTO_METHOD_TLSv1_3_CLIENT;
        if (stream_socket_enable_crypto($this->socket, true, $versions) !== true) {
            throw new RuntimeException("The TLS handshake with $request->host failed");
        }
    }

    /** Returns when either side has closed. */
    public function relayData(): void
    {
        while (!feof(STDIN) && !feof($this->socket)) {
            $readable = [STDIN, $this->socket];
            $writable = $exceptional = null;
            stream_select($readable, $writable, $exceptional, null);
            if (in_array(STDIN, $readable, true)) {
                stream_set_blocking($this->socket, true);
                fwrite($this->socket, fread(STDIN, self::CHUNK_BYTES));
            }
            if (in_array($this->socket, $readable, true)) {
                // What has arrived may be a TLS record without data, after which a blocking read would wait.
                stream_set_blocking($this->socket, false);
                fwrite(STDOUT, fread($this->socket, self::CHUNK_BYTES));
            }
        }
    }
}
