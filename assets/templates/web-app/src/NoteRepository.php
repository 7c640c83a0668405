<?php

declare(strict_types=1);

namespace App;

use PDO;

final class NoteRepository
{
    public function __construct(private PDO $database)
    {
        $database->exec(
            'CREATE TABLE IF NOT EXISTS notes (
                id INTEGER PRIMARY KEY,
                text TEXT NOT NULL
            )',
        );
    }

    /**
     * Returns the newest note first.
     *
     * @return list<array{id: int, text: string}>
     */
    public function listNotes(): array
    {
        return $this->database
            ->query('SELECT * FROM notes ORDER BY id DESC')
            ->fetchAll(PDO::FETCH_ASSOC);
    }

    public function addNote(string $text): void
    {
        $this->database
            ->prepare('INSERT INTO notes (text) VALUES (?)')
            ->execute([$text]);
    }

    public function deleteNote(int $id): void
    {
        $this->database
            ->prepare('DELETE FROM notes WHERE id = ?')
            ->execute([$id]);
    }
}
