<?php

/** Uses mysqli, because PDO in PHP 8.3 looks for placeholders inside quoted identifiers. */
final class MysqlDriver implements Driver
{
    private const BINARY_CHARACTER_SET = 63;
    private const FIRST_CLIENT_ERROR_CODE = 2000;
    private const LAST_CLIENT_ERROR_CODE = 2999;
    private const NUMBER_TYPES = [
        MYSQLI_TYPE_BIT, MYSQLI_TYPE_TINY, MYSQLI_TYPE_SHORT, MYSQLI_TYPE_INT24, MYSQLI_TYPE_LONG,
        MYSQLI_TYPE_LONGLONG, MYSQLI_TYPE_FLOAT, MYSQLI_TYPE_DOUBLE, MYSQLI_TYPE_NEWDECIMAL,
    ];
    private const STRING_TYPES = [
        MYSQLI_TYPE_STRING, MYSQLI_TYPE_VAR_STRING, MYSQLI_TYPE_TINY_BLOB, MYSQLI_TYPE_BLOB,
        MYSQLI_TYPE_MEDIUM_BLOB, MYSQLI_TYPE_LONG_BLOB, MYSQLI_TYPE_GEOMETRY,
    ];

    private mysqli $connection;
    private string $state = 'idle';

    public function __construct(private object $request)
    {
        $this->connection = new mysqli();
        $this->connection->options(MYSQLI_OPT_CONNECT_TIMEOUT, $request->timeoutSeconds);
        if ($request->isTlsEnabled) {
            $this->connection->options(MYSQLI_OPT_SSL_VERIFY_SERVER_CERT, 1);
            $this->connection->ssl_set(null, null, CaFile::createPath($request), null, null);
        }
        $this->connection->real_connect(
            // To mysqli, "localhost" means a Unix socket.
            strtolower($request->host) === 'localhost' ? '127.0.0.1' : $request->host,
            $request->username,
            $request->password,
            $request->database,
            $request->port,
            flags: MYSQLI_CLIENT_FOUND_ROWS | ($request->isTlsEnabled ? MYSQLI_CLIENT_SSL : 0),
        );
        $this->connection->set_charset('utf8mb4');
        // A client has to read every row that the server sends. One extra row shows that there are more.
        $this->connection->query('SET SESSION sql_select_limit = ' . ($request->limits->maxRowCount + 1));
    }

    public function runQuery(string $sql, array $parameters): array
    {
        if ($parameters !== []) {
            return $this->runPreparedQuery($sql, array_map(decodeParameter(...), $parameters));
        }
        $result = $this->readResult($this->connection->query($sql, MYSQLI_USE_RESULT));
        // A procedure may return further results, which would block the next statement.
        while ($this->connection->more_results()) {
            $this->connection->next_result();
            $this->connection->use_result();
        }

        return $result;
    }

    public function getStateAfter(string $sql, ?Throwable $error = null): string
    {
        if ($error && !self::isServerError($error)) {
            return 'disconnected';
        }
        // Outside a transaction, the probe would replace the warnings of the user's statement.
        if ($this->state === 'inTransaction' || preg_match('/^(BEGIN|START|SET|CALL)\b/i', $sql)) {
            $this->state = $this->probeState();
        }

        return $this->state;
    }

    /** mysqli hides the server's status flags. A savepoint outlives its statement only inside a transaction. */
    private function probeState(): string
    {
        try {
            $this->connection->query('SAVEPOINT howdah_probe');
            $this->connection->query('RELEASE SAVEPOINT howdah_probe');

            return 'inTransaction';
        } catch (Throwable $error) {
            return self::isServerError($error) ? 'idle' : 'disconnected';
        }
    }

    private static function isServerError(Throwable $error): bool
    {
        return $error instanceof mysqli_sql_exception
            && ($error->getCode() < self::FIRST_CLIENT_ERROR_CODE || $error->getCode() > self::LAST_CLIENT_ERROR_CODE);
    }

    private function runPreparedQuery(string $sql, array $values): array
    {
        $statement = $this->connection->prepare($sql);
        $statement->bind_param(implode(array_map(fn ($value) => is_int($value) ? 'i' : 's', $values)), ...$values);
        $statement->execute();

        return $this->readResult($statement->get_result());
    }

    private function readResult(mysqli_result|bool $rows): array
    {
        if (is_bool($rows)) {
            return [...EMPTY_RESULT, 'affectedRowCount' => $this->connection->affected_rows];
        }
        $fields = $rows->fetch_fields();
        $valueTypes = array_map(self::getValueType(...), $fields);

        return collectRows(
            array_column($fields, 'name'),
            $rows->fetch_row(...),
            fn (int $columnIndex) => $valueTypes[$columnIndex],
            $this->request->limits,
        );
    }

    private static function getValueType(object $field): string
    {
        return match (true) {
            in_array($field->type, self::NUMBER_TYPES, true) => 'number',
            in_array($field->type, self::STRING_TYPES, true) && $field->charsetnr === self::BINARY_CHARACTER_SET => 'blob',
            default => 'text',
        };
    }
}
