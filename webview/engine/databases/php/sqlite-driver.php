<?php

final class SqliteDriver implements Driver
{
    private PDO $connection;

    public function __construct(private object $request)
    {
        $this->connection = new PDO("sqlite:$request->database", options: [
            // The default flags would create a missing file.
            PDO::SQLITE_ATTR_OPEN_FLAGS => PDO::SQLITE_OPEN_READWRITE,
            // How long a statement waits for another process's lock.
            PDO::ATTR_TIMEOUT => $request->timeoutSeconds,
        ]);
        $this->connection->exec('PRAGMA foreign_keys = ON');
        // SQLite notices only on the first read that a file is not a database.
        $this->connection->exec('PRAGMA schema_version');
    }

    /** The statement releases its read lock when it goes out of scope. */
    public function runQuery(string $sql, array $parameters): array
    {
        $statement = $this->connection->prepare($sql);
        foreach ($parameters as $index => $cell) {
            $value = decodeParameter($cell);
            $statement->bindValue($index + 1, $value, match (true) {
                is_int($value) => PDO::PARAM_INT,
                $cell?->type === 'blob' => PDO::PARAM_LOB,
                default => PDO::PARAM_STR,
            });
        }
        $statement->execute();
        if ($statement->columnCount() === 0) {
            return [...EMPTY_RESULT, 'affectedRowCount' => $statement->rowCount()];
        }

        $columns = array_map($statement->getColumnMeta(...), range(0, $statement->columnCount() - 1));

        return collectRows(
            array_column($columns, 'name'),
            fn () => $statement->fetch(PDO::FETCH_NUM),
            fn (int $columnIndex) => self::getValueType($statement->getColumnMeta($columnIndex)),
            $this->request->limits,
        );
    }

    /** PDO in PHP 8.3 knows only of the transactions that it began itself. BEGIN fails inside any. */
    public function getStateAfter(string $sql, ?Throwable $error = null): string
    {
        try {
            $this->connection->exec('BEGIN; COMMIT');

            return 'idle';
        } catch (PDOException) {
            return 'inTransaction';
        }
    }

    /** In SQLite each value has its own type, which the metadata gives for the current row. */
    private static function getValueType(array $metadata): string
    {
        return match (true) {
            in_array('blob', $metadata['flags'], true) => 'blob',
            $metadata['native_type'] === 'string' => 'text',
            default => 'number',
        };
    }
}
