<?php
// The asset build puts the other files of this directory before this one, and the app runs the whole with `php -r`.

ini_set('display_errors', 'stderr');
// OpenSSL gives the reason for a failure only in a warning.
set_error_handler(fn (int $severity, string $message) => throw new ErrorException($message));

$request = readRequest();
try {
    $connection = match ($request->driver) {
        'sqlite' => new SqliteDriver($request),
        'mysql' => new MysqlDriver($request),
        'pgsql' => new PostgresTlsRelay($request),
    };
} catch (Throwable $error) {
    sendError($error, isConnected: false);
    exit(1);
}
sendResult(EMPTY_RESULT);

if ($connection instanceof PostgresTlsRelay) {
    $connection->relayData();
    exit;
}
while ($query = readRequest()) {
    try {
        sendResult($connection->runQuery($query->sql, $query->parameters ?? []));
    } catch (Throwable $error) {
        sendError($error, $connection->isConnectedAfter($error));
    }
}
