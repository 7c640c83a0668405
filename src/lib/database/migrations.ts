/**
 * Migration N is element N - 1, and `PRAGMA user_version` holds the number of the last one applied. A migration
 * that has been released is never edited: append another.
 */
export const MIGRATIONS: readonly string[] = [
  // 1: the data model. Times are milliseconds since the Unix epoch.
  `
  CREATE TABLE projects (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL UNIQUE,
    rootPath TEXT NOT NULL,
    source TEXT NOT NULL CHECK (source IN ('new', 'folder', 'zip', 'clone', 'demo')),
    runtimeVersion TEXT NOT NULL,
    createdAt INTEGER NOT NULL,
    lastOpenedAt INTEGER NOT NULL,
    isDemo INTEGER NOT NULL
  );

  CREATE TABLE openFiles (
    id TEXT PRIMARY KEY,
    projectId TEXT NOT NULL REFERENCES projects ON DELETE CASCADE,
    path TEXT NOT NULL,
    cursorLine INTEGER NOT NULL,
    cursorCol INTEGER NOT NULL,
    isDirty INTEGER NOT NULL,
    "order" INTEGER NOT NULL,
    UNIQUE (projectId, path)
  );

  CREATE TABLE runtimes (
    version TEXT PRIMARY KEY,
    state TEXT NOT NULL CHECK (state IN ('bundled', 'available', 'downloading', 'installed', 'failed')),
    sizeBytes INTEGER NOT NULL,
    installPath TEXT
  );
  INSERT INTO runtimes (version, state, sizeBytes) VALUES ('8.3', 'bundled', 0);

  CREATE TABLE runSessions (
    id TEXT PRIMARY KEY,
    projectId TEXT NOT NULL REFERENCES projects ON DELETE CASCADE,
    kind TEXT NOT NULL CHECK (kind IN ('script', 'server', 'tool', 'composer')),
    command TEXT NOT NULL,
    state TEXT NOT NULL CHECK (state IN ('idle', 'starting', 'running', 'exited', 'failed', 'stopped')),
    exitCode INTEGER,
    startedAt INTEGER NOT NULL,
    port INTEGER
  );

  CREATE TABLE problems (
    id TEXT PRIMARY KEY,
    projectId TEXT NOT NULL REFERENCES projects ON DELETE CASCADE,
    file TEXT NOT NULL,
    line INTEGER NOT NULL,
    "column" INTEGER NOT NULL,
    severity TEXT NOT NULL CHECK (severity IN ('error', 'warning', 'info')),
    source TEXT NOT NULL,
    message TEXT NOT NULL
  );
  CREATE INDEX problemsByProject ON problems (projectId, source, file);

  CREATE TABLE toolStatuses (
    projectId TEXT NOT NULL REFERENCES projects ON DELETE CASCADE,
    tool TEXT NOT NULL
      CHECK (tool IN ('phpunit', 'pest', 'phpstan', 'psalm', 'csfixer', 'phpcs', 'rector', 'xdebug')),
    available INTEGER NOT NULL,
    binPath TEXT,
    PRIMARY KEY (projectId, tool)
  );

  CREATE TABLE credentials (
    id TEXT PRIMARY KEY,
    kind TEXT NOT NULL CHECK (kind IN ('httpsToken', 'sshKey')),
    label TEXT NOT NULL,
    username TEXT,
    secretRef TEXT NOT NULL
  );

  CREATE TABLE gitRemotes (
    projectId TEXT NOT NULL REFERENCES projects ON DELETE CASCADE,
    name TEXT NOT NULL,
    url TEXT NOT NULL,
    credentialId TEXT REFERENCES credentials ON DELETE SET NULL,
    PRIMARY KEY (projectId, name)
  );

  CREATE TABLE dbConnections (
    id TEXT PRIMARY KEY,
    projectId TEXT NOT NULL REFERENCES projects ON DELETE CASCADE,
    driver TEXT NOT NULL CHECK (driver IN ('sqlite', 'mysql', 'pgsql')),
    host TEXT,
    port INTEGER,
    "database" TEXT NOT NULL,
    username TEXT,
    passwordRef TEXT,
    sshTunnel INTEGER NOT NULL,
    sshHost TEXT,
    sshPort INTEGER,
    sshCredentialId TEXT REFERENCES credentials ON DELETE SET NULL
  );

  CREATE TABLE settings (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    theme TEXT NOT NULL CHECK (theme IN ('system', 'light', 'dark')),
    fontSize INTEGER NOT NULL CHECK (fontSize BETWEEN 10 AND 28),
    tabWidth INTEGER NOT NULL CHECK (tabWidth IN (2, 4, 8)),
    defaultRuntime TEXT NOT NULL
  );
  INSERT INTO settings VALUES (1, 'system', 13, 4, '8.3');
  `,

  // 2: what the phone's file API cannot store.
  `
  CREATE TABLE fileMetadata (
    rootPath TEXT NOT NULL,
    path TEXT NOT NULL,
    mode INTEGER,
    modifiedAtMs INTEGER,
    linkTarget TEXT,
    PRIMARY KEY (rootPath, path)
  ) WITHOUT ROWID;
  `,

  // 3: each project's PHP settings, Restore demo, and the volumes that are unfinished or deleted.
  `
  ALTER TABLE projects ADD COLUMN isIntlEnabled INTEGER NOT NULL DEFAULT 0;
  ALTER TABLE projects ADD COLUMN iniOverrides TEXT NOT NULL DEFAULT '';
  ALTER TABLE settings ADD COLUMN wasDemoDeleted INTEGER NOT NULL DEFAULT 0;

  CREATE TABLE disposableVolumes (rootPath TEXT PRIMARY KEY);
  `,

  // 4: the host of a token, the public half of an SSH key, and accepted host keys.
  `
  ALTER TABLE credentials ADD COLUMN host TEXT;
  ALTER TABLE credentials ADD COLUMN publicKey TEXT;
  ALTER TABLE credentials ADD COLUMN fingerprint TEXT;

  CREATE TABLE knownHosts (
    host TEXT NOT NULL,
    port INTEGER NOT NULL,
    publicKey TEXT NOT NULL,
    fingerprint TEXT NOT NULL,
    PRIMARY KEY (host, port)
  );
  `,

  // 5: what each project's server was last started with.
  `
  CREATE TABLE serverSettings (
    projectId TEXT PRIMARY KEY REFERENCES projects ON DELETE CASCADE,
    port INTEGER NOT NULL,
    documentRoot TEXT NOT NULL,
    routerScript TEXT NOT NULL
  );
  `,

  // 6: the editor's state. A draft is JSON, which can hold any character of a buffer.
  `
  CREATE TABLE drafts (
    tabId TEXT PRIMARY KEY,
    projectId TEXT NOT NULL REFERENCES projects ON DELETE CASCADE,
    json TEXT NOT NULL
  );

  CREATE TABLE recentFiles (
    projectId TEXT NOT NULL REFERENCES projects ON DELETE CASCADE,
    path TEXT NOT NULL,
    "order" INTEGER NOT NULL,
    PRIMARY KEY (projectId, path)
  );

  ALTER TABLE openFiles ADD COLUMN encoding TEXT;
  ALTER TABLE settings ADD COLUMN wrapsLines INTEGER NOT NULL DEFAULT 0;
  `,

  // 7: TLS and tunnel settings, the SQL history, and the passwords that secure storage must still erase.
  `
  ALTER TABLE dbConnections ADD COLUMN tlsMode TEXT NOT NULL DEFAULT 'automatic'
    CHECK (tlsMode IN ('automatic', 'on', 'off'));
  ALTER TABLE dbConnections ADD COLUMN caCertificate TEXT NOT NULL DEFAULT '';
  ALTER TABLE dbConnections ADD COLUMN sshUsername TEXT NOT NULL DEFAULT '';

  CREATE TABLE queryHistory (
    projectId TEXT NOT NULL REFERENCES projects ON DELETE CASCADE,
    script TEXT NOT NULL,
    ranAt INTEGER NOT NULL,
    UNIQUE (projectId, script)
  );

  CREATE TABLE deletedPasswords (passwordRef TEXT NOT NULL PRIMARY KEY);
  CREATE TRIGGER recordDeletedPassword AFTER DELETE ON dbConnections BEGIN
    INSERT OR IGNORE INTO deletedPasswords VALUES (OLD.passwordRef);
  END;
  `,

  // 8: the command lines of each project's terminal.
  `
  CREATE TABLE commandHistory (
    id INTEGER PRIMARY KEY,
    projectId TEXT NOT NULL REFERENCES projects ON DELETE CASCADE,
    line TEXT NOT NULL,
    UNIQUE (projectId, line)
  );
  `,

  // 9: the name and email in the user's commits.
  `
  CREATE TABLE gitAuthor (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    name TEXT NOT NULL,
    email TEXT NOT NULL
  );
  `,

  // 10: the files that each program last read, and the debugger's settings. `paths` and `watches` are JSON.
  `
  CREATE TABLE readHistory (
    rootPath TEXT NOT NULL,
    firstPath TEXT NOT NULL,
    paths TEXT NOT NULL,
    PRIMARY KEY (rootPath, firstPath)
  );

  CREATE TABLE breakpoints (
    id TEXT PRIMARY KEY,
    projectId TEXT NOT NULL REFERENCES projects ON DELETE CASCADE,
    path TEXT NOT NULL,
    line INTEGER NOT NULL,
    isEnabled INTEGER NOT NULL,
    condition TEXT NOT NULL
  );

  CREATE TABLE debugSettings (
    projectId TEXT PRIMARY KEY REFERENCES projects ON DELETE CASCADE,
    breaksOnExceptions INTEGER NOT NULL,
    watches TEXT NOT NULL
  );
  `,

  // 11: the engine that each downloaded runtime was built for.
  'ALTER TABLE runtimes ADD COLUMN abiVersion INTEGER NOT NULL DEFAULT 1',
];
