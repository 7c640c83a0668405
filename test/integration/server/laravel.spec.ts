import { expect, test } from '../../support/app-fixture';
import { createLaravelProject } from '../../support/composer-projects';
import { getPreviewFrame, startServerByTouch } from '../../support/preview-driver';
import { writeFiles } from '../../support/temporary-files';

const GUEST_BOOK_FILES = {
  'routes/web.php': `<?php
    Route::get('/', fn () => view('guests', ['count' => DB::table('users')->count()]));
    Route::post('/guests', function () {
        DB::table('users')->insert(['name' => request('name'), 'email' => uniqid(), 'password' => '']);
        return redirect('/')->with('name', request('name'));
    });`,
  'resources/views/guests.blade.php': `<!doctype html>
    <h1>{{ $count }} signed, last {{ session('name', 'nobody') }}</h1>
    <form method="post" action="{{ url('/guests') }}">@csrf <input name="name"> <button>Sign</button></form>`,
};

test('a Laravel form with a CSRF token, a session and SQLite works in the preview', async ({ app }) => {
  const directory = await app.seedProject('guests', {});
  writeFiles(createLaravelProject(directory), GUEST_BOOK_FILES);
  await app.launch();
  await startServerByTouch(app);
  await app.tapButton('Open preview');
  const preview = getPreviewFrame(app);

  await preview.getByRole('textbox').fill('Zoë');
  await preview.getByRole('button', { name: 'Sign' }).tap();

  await expect(preview.getByRole('heading')).toHaveText('1 signed, last Zoë');
});
