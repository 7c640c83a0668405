<?php

declare(strict_types=1);

use App\NoteRepository;

$root = dirname(__DIR__);
require "$root/src/NoteRepository.php";

$repository = new NoteRepository(
    new PDO("sqlite:$root/notes.sqlite"),
);

if ($_POST !== []) {
    $text = $_POST['text'] ?? null;
    if (is_string($text) && trim($text) !== '') {
        $repository->addNote(trim($text));
    }
    if (isset($_POST['delete'])) {
        $repository->deleteNote((int) $_POST['delete']);
    }

    // A reload then repeats the GET, not the POST.
    header('Location: ./', true, 303);
    exit;
}

$notes = $repository->listNotes();
require "$root/templates/notes.php";
