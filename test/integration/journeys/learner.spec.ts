import { execFileSync } from 'node:child_process';
import { expect, test } from '../../support/app-fixture';
import { saveCode } from '../../support/git/git-screens';
import { getPreviewFrame, startServerByTouch } from '../../support/preview-driver';
import { chooseMenuItem } from '../../support/project-steps';

const GUEST_BOOK = `<?php
session_start();
$database = new PDO('sqlite:guests.sqlite');
$database->exec('CREATE TABLE IF NOT EXISTS guests (id INTEGER PRIMARY KEY, name TEXT)');
if (isset($_POST['name'])) {
    $database->prepare('INSERT INTO guests (name) VALUES (?)')->execute([$_POST['name']]);
    $_SESSION['name'] = $_POST['name'];
    header('Location: /');
    exit;
}
?>
<h1>Hello, <?= htmlspecialchars($_SESSION['name'] ?? 'stranger') ?></h1>
<form method="post"><input name="name"> <button>Sign</button></form>
`;

/** Collects the host of each request from a page or worker, and of each socket that the app opens. */
function recordHosts(app) {
  const hosts = new Set();
  app.page.context().on('request', (request) => hosts.add(new URL(request.url()).hostname));
  const { sockets } = app.preview.device;
  const connect = sockets.connect.bind(sockets);
  sockets.connect = (host, ...otherArguments) => {
    hosts.add(host);
    return connect(host, ...otherArguments);
  };
  return hosts;
}

async function runCode(app, code) {
  await app.openTab('Editor');
  await app.replaceCode(code);
  await app.tapButton('Run');
}

test('a learner goes from a new project to an export, with no connection beyond loopback', async ({
  app,
  page,
}) => {
  const hosts = recordHosts(app);
  await app.launch();
  await app.createProject('lessons');

  await test.step('a script reads input', async () => {
    await runCode(app, '<?php $name = readline("Name? "); echo "Hello, $name";');
    await app.getField('Program input').fill('Ada');
    await app.tapButton('Enter');
    await expect(app.terminalOutput).toContainText('Hello, Ada');
  });

  await test.step('a syntax error is a problem', async () => {
    await app.openTab('Editor');
    await saveCode(app, '<?php echo "a"');
    await expect(app.getButton(/^Problems: 1 error/)).toBeVisible();
  });

  await test.step('an endless loop is stopped', async () => {
    await runCode(app, '<?php echo "looping"; while (true);');
    await expect(app.terminalOutput).toContainText('looping');
    await app.tapButton('Stop php index.php');
    await expect(app.getText('Stopped')).toBeVisible();
  });

  await test.step('a form uses a session and SQLite', async () => {
    await app.openTab('Editor');
    await saveCode(app, GUEST_BOOK);
    await startServerByTouch(app);
    await app.tapButton('Open preview');
    const preview = getPreviewFrame(app);
    await preview.getByRole('textbox').fill('Zoë');
    await preview.getByRole('button', { name: 'Sign' }).tap();
    await expect(preview.getByRole('heading')).toHaveText('Hello, Zoë');
  });

  await test.step('the table has the row', async () => {
    await app.openTab('Editor');
    await app.tapFile('guests.sqlite');
    await app.tapButton('guests, table');
    await expect(app.getButton('name: Zoë')).toBeVisible();
  });

  await test.step('the export has the code', async () => {
    await app.openTab('Projects');
    await chooseMenuItem(app, 'lessons', 'Export as ZIP');
    const [download] = await Promise.all([page.waitForEvent('download'), app.tapButton('Export')]);
    const unzipArguments = ['-p', await download.path(), '*index.php'];
    expect(execFileSync('unzip', unzipArguments, { encoding: 'utf8' })).toBe(GUEST_BOOK);
  });

  expect([...hosts].sort()).toEqual(['127.0.0.1', 'localhost']);
});
