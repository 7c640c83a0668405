<?php /** @var list<array{id: int, text: string}> $notes */ ?>
<!doctype html>
<html lang="en">
<head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>Notes</title>
    <link rel="stylesheet" href="style.css">
</head>
<body>
    <h1>Notes</h1>

    <form method="post">
        <input name="text" aria-label="New note" placeholder="Write a note" required>
        <button>Add</button>
    </form>

    <?php foreach ($notes as $note): ?>
        <form method="post" class="note">
            <p><?= htmlspecialchars($note['text']) ?></p>
            <button name="delete" value="<?= $note['id'] ?>">Delete</button>
        </form>
    <?php endforeach ?>

    <?php if ($notes === []): ?>
        <p>No notes yet.</p>
    <?php endif ?>
</body>
</html>
