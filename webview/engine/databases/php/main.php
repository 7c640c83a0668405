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
    sendResponse(['errorMessage' => getErrorMessage($error), 'state' => 'disconnected']);
    exit(1);
}
sendResponse(['result' => EMPTY_RESULT, 'state' => 'idle']);

if ($connection instanceof PostgresTlsRelay) {
    $connection->relayData();
    exit;
}
while ($query = readRequest()) {
    try {
        $result = $connection->runQuery($query->sql, $query->parameters ?? []);
        sendResponse(['result' => $result, 'state' => $connection->getStateAfter($query->sql)]);
    } catch (Throwable $error) {
        $state = $connection->getStateAfter($query->sql, $error);
        sendResponse(['errorMessage' => getErrorMessage($error), 'state' => $state]);
    }
}
