/** Prints what a script can see of its request, without what differs between two machines. */
const REPORT_SCRIPT = `<?php
$names = ['REQUEST_METHOD', 'REQUEST_URI', 'SCRIPT_NAME', 'PHP_SELF', 'PATH_INFO', 'QUERY_STRING', 'SERVER_PROTOCOL',
    'REMOTE_ADDR', 'CONTENT_TYPE', 'CONTENT_LENGTH', 'HTTP_CONTENT_TYPE', 'HTTP_X_NAME', 'PHP_AUTH_USER', 'PHP_AUTH_PW'];
echo json_encode([
    'server' => array_map(fn ($name) => $_SERVER[$name] ?? null, array_combine($names, $names)),
    'script' => substr($_SERVER['SCRIPT_FILENAME'], strlen($_SERVER['DOCUMENT_ROOT'])),
    'cwd' => substr(getcwd(), strlen($_SERVER['DOCUMENT_ROOT'])),
    'sapi' => PHP_SAPI,
    'headers' => array_keys(getallheaders()),
    'input' => [$_GET, $_POST, $_COOKIE, file_get_contents('php://input')],
    'files' => array_map(fn ($file) => [$file['name'], $file['size'], is_uploaded_file($file['tmp_name']), md5_file($file['tmp_name'])], $_FILES),
]);`;

export const SITE_FILES = {
  'router.php': `<?php
    if (str_starts_with($_SERVER['REQUEST_URI'], '/route')) { echo 'routed ', $_SERVER['SCRIPT_NAME']; return; }
    file_put_contents('php://stdout', "to the console\\n");
    return false;`,
  'public/index.php': REPORT_SCRIPT,
  'public/report.php': REPORT_SCRIPT,
  'public/é #1.php': REPORT_SCRIPT,
  'public/admin/index.php': REPORT_SCRIPT,
  'public/docs/index.html': '<h1>Docs</h1>',
  'public/assets/app.css': 'p { color: red }',
  'public/assets/data.json': '{}',
  'public/assets/logo.svg': '<svg/>',
  'public/assets/logo.png': 'PNG',
  'public/assets/empty.txt': '',
  'public/assets/large.txt': '0123456789'.repeat(1_000_000),
  'public/cookies.php': '<?php setcookie("a", "1"); setcookie("b", "é 2", ["httponly" => true]);',
  'public/redirect.php': '<?php header("Location: /next?a=\\"b\\"");',
  'public/moved.php': '<?php header("Location: /new", true, 301);',
  'public/teapot.php': '<?php http_response_code(418); echo "tea";',
  'public/empty.php': '<?php http_response_code(204);',
  'public/json.php': '<?php header("Content-Type: application/json"); header("X-Name: é\\t\\\\"); echo "[]";',
  'public/large.php': '<?php echo str_repeat("0123456789", 300000);',
  'public/exit.php': '<?php register_shutdown_function(fn () => print " and after"); echo "before"; exit(3);',
  'public/session.php':
    '<?php session_start(["save_path" => dirname(__DIR__), "use_strict_mode" => 0]); echo $_SESSION["n"] = ($_SESSION["n"] ?? 0) + 1;',
};

const FORM = { 'Content-Type': 'application/x-www-form-urlencoded' };
const UPLOAD = {
  method: 'POST',
  headers: { 'Content-Type': 'multipart/form-data; boundary=B' },
  body: [
    '--B',
    'Content-Disposition: form-data; name="title"',
    '',
    'Notes',
    '--B',
    'Content-Disposition: form-data; name="file"; filename="é.txt"',
    '',
    'x'.repeat(300_000),
    '--B--',
    '',
  ].join('\r\n'),
};
const SESSION = { headers: { Cookie: 'PHPSESSID=abcdefghijklmnopqrstuv0123' } };

export const REQUESTS = [
  ['/'],
  ['/?a=1&b[]=2&b[]=%C3%A9'],
  ['/index.php'],
  ['/index.php/'],
  ['/index.php/a/b?c=d'],
  ['/products/42'],
  ['/products/42/'],
  ['/products/a%20b'],
  ['/products/4.2'],
  ['/report.php?'],
  ['/report.php/file.txt'],
  ['//report.php'],
  ['/admin/../report.php'],
  ['/../report.php'],
  ['/%C3%A9%20%231.php'],
  ['/admin'],
  ['/admin/'],
  ['/admin/users/7'],
  ['/docs'],
  ['/docs/'],
  ['/docs/missing'],
  ['/assets/'],
  ['/assets/missing'],
  ['/assets/missing.css'],
  ['/missing.php'],
  ['/assets/app.css?v=2'],
  ['/assets/data.json'],
  ['/assets/logo.svg'],
  ['/assets/logo.png'],
  ['/assets/empty.txt'],
  ['/assets/large.txt'],
  ['/assets/app.css', { method: 'HEAD' }],
  ['/assets/app.css', { method: 'POST' }],
  ['/assets/app.css', { method: 'DELETE' }],
  ['/report.php', { method: 'HEAD' }],
  ['/report.php', { method: 'OPTIONS' }],
  ['/report.php', { method: 'DELETE' }],
  ['/report.php?form', { method: 'POST', headers: FORM, body: 'a=1&b[c]=%C3%A9' }],
  ['/report.php', { method: 'PATCH', headers: FORM, body: 'a=1' }],
  ['/report.php', { method: 'PUT', headers: { 'Content-Type': 'application/json' }, body: '{"é":1}' }],
  ['/report.php?upload', UPLOAD],
  [
    '/report.php?chunked',
    {
      method: 'POST',
      headers: { ...FORM, 'Transfer-Encoding': 'chunked' },
      body: '2\r\na=\r\n1\r\n1\r\n0\r\n\r\n',
    },
  ],
  ['/report.php?cookies', { headers: { Cookie: 'a=1; b=%C3%A9', 'X-Name': 'é' } }],
  ['/report.php?login', { headers: { Authorization: `Basic ${btoa('ana:pass:word')}` } }],
  ['/cookies.php'],
  ['/redirect.php'],
  ['/redirect.php', { method: 'POST' }],
  ['/moved.php'],
  ['/teapot.php'],
  ['/empty.php'],
  ['/json.php'],
  ['/large.php'],
  ['/exit.php'],
  ['/session.php?first', SESSION],
  ['/session.php?second', SESSION],
];

export const ROUTER_REQUESTS = [
  ['/route/a'],
  ['/route.json'],
  ['/assets/app.css'],
  ['/assets/missing.css'],
  ['/admin/users?a=1'],
];
