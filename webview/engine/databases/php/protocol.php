<?php
// The requests and responses of src/protocol/databases.ts.

const JSON_FLAGS = JSON_THROW_ON_ERROR | JSON_UNESCAPED_UNICODE | JSON_INVALID_UTF8_SUBSTITUTE;
const EMPTY_RESULT = ['columnNames' => [], 'rows' => [], 'isTruncated' => false, 'affectedRowCount' => 0];

interface Driver
{
    /** Returns a QueryResult. */
    public function runQuery(string $sql, array $parameters): array;

    /** Returns the ConnectionState that $sql, which may have failed, has left. */
    public function getStateAfter(string $sql, ?Throwable $error = null): string;
}

/** Returns null at the end of the input. */
function readRequest(): ?object
{
    $line = fgets(STDIN);

    return $line === false ? null : json_decode($line, flags: JSON_THROW_ON_ERROR);
}

function sendResponse(array $response): void
{
    fwrite(STDOUT, json_encode($response, JSON_FLAGS) . "\n");
}

function getErrorMessage(Throwable $error): string
{
    // The outer errors of a failed TLS handshake are generic.
    while ($error->getPrevious()) {
        $error = $error->getPrevious();
    }

    // PDO puts error codes before the database's text, and a warning starts with the name of a function.
    return $error->errorInfo[2] ?? preg_replace('/^[\w:]+\(\): /', '', $error->getMessage());
}

function decodeParameter(?object $cell): int|string|null
{
    return match ($cell?->type) {
        null => null,
        'text' => $cell->text,
        'blob' => hex2bin($cell->text),
        // SQLite reads PHP's name for infinity as 0.
        'number' => filter_var($cell->text, FILTER_VALIDATE_INT, FILTER_NULL_ON_FAILURE)
            ?? str_replace('INF', '9e999', $cell->text),
    };
}

function encodeCell(int|float|string|null $value, string $type, int $maxValueBytes): ?array
{
    if ($value === null) {
        return null;
    }
    // A cast would round a float to 14 digits.
    $bytes = is_float($value) ? var_export($value, true) : (string) $value;
    $cell = $type === 'blob' || !mb_check_encoding($bytes, 'UTF-8')
        ? ['type' => 'blob', 'text' => bin2hex(substr($bytes, 0, $maxValueBytes))]
        : ['type' => $type, 'text' => mb_strcut($bytes, 0, $maxValueBytes, 'UTF-8')];

    return strlen($bytes) > $maxValueBytes ? [...$cell, 'fullByteCount' => strlen($bytes)] : $cell;
}

/**
 * Returns a QueryResult with as many rows as $limits allow. $fetchRow returns the next list of values, and
 * $getValueType the type of the current row's value at a column index.
 */
function collectRows(array $columnNames, callable $fetchRow, callable $getValueType, object $limits): array
{
    $result = [...EMPTY_RESULT, 'columnNames' => $columnNames];
    $byteCount = 0;
    while ($values = $fetchRow()) {
        if (count($result['rows']) >= $limits->maxRowCount || $byteCount >= $limits->maxResultBytes) {
            return [...$result, 'isTruncated' => true];
        }
        $row = [];
        foreach ($values as $columnIndex => $value) {
            $row[] = encodeCell($value, $getValueType($columnIndex), $limits->maxValueBytes);
        }
        $result['rows'][] = $row;
        $byteCount += strlen(json_encode($row, JSON_FLAGS));
    }

    return $result;
}
