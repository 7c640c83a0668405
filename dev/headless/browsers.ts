import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, mkdtempSync, rmSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { findChromium } from './find-executable';

export const BROWSER_NAMES = ['chromium', 'webkit'] as const;
export type BrowserName = (typeof BROWSER_NAMES)[number];

export interface Browser {
  /** Every process of the browser is in this process group. */
  processGroupId: number;
  exited: Promise<void>;
  close(): Promise<void>;
}

/** Keeps Chromium from contacting any service of its own. */
export const CHROMIUM_OFFLINE_FLAGS = [
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-quic',
  '--disable-sync',
  '--no-first-run',
  '--no-proxy-server',
  '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost',
];

/** Ends the process group when this process does, even by SIGKILL: its end of the standard input pipe closes. */
const SUPERVISOR_SCRIPT = 'exec 3<&0; (read -r line <&3; kill -9 0) & "$@"; kill -9 0';

function getChromiumCommand(url: string, profileDirectory: string): string[] {
  const sandboxFlags = process.getuid?.() === 0 ? ['--no-sandbox'] : [];
  const profileFlag = `--user-data-dir=${profileDirectory}`;
  return [
    findChromium(),
    '--headless',
    '--disable-gpu',
    ...CHROMIUM_OFFLINE_FLAGS,
    ...sandboxFlags,
    profileFlag,
    url,
  ];
}

/** WebKitGTK has no headless mode, so it gets a virtual display. `-displayfd` makes Xvfb choose a free one. */
function getWebKitCommand(url: string): string[] {
  const candidatePaths = [`/usr/lib/${os.machine()}-linux-gnu`, '/usr/libexec'].flatMap((directory) =>
    ['webkit2gtk-4.1', 'webkit2gtk-4.0'].map((name) => path.join(directory, name, 'MiniBrowser')),
  );
  const browserPath = process.env.WEBKIT_PATH ?? candidatePaths.find(existsSync);
  if (!browserPath) throw new Error("WebKitGTK's MiniBrowser was not found. Install it or set WEBKIT_PATH.");
  const script =
    'Xvfb -displayfd 1 -nolisten tcp | { read -r display; DISPLAY=":$display" "$@"; kill -9 0; }';
  return ['sh', '-c', script, 'sh', browserPath, url];
}

/** Opens `url` in a new browser with an empty profile. */
export function launchBrowser(browserName: BrowserName, url: string): Browser {
  const profileDirectory = mkdtempSync(path.join(os.tmpdir(), 'howdah-browser-'));
  const command =
    browserName === 'chromium' ? getChromiumCommand(url, profileDirectory) : getWebKitCommand(url);
  const child = spawn('sh', ['-c', SUPERVISOR_SCRIPT, 'sh', ...command], {
    detached: true,
    stdio: ['pipe', 'ignore', 'ignore'],
    env: { ...process.env, HOME: profileDirectory, TMPDIR: profileDirectory, NO_AT_BRIDGE: '1' },
  });
  if (child.pid === undefined) throw new Error(`Could not start ${browserName}`);

  const exited = once(child, 'exit').then(() => rmSync(profileDirectory, { recursive: true, maxRetries: 5 }));
  return {
    processGroupId: child.pid,
    exited,
    close: () => {
      child.stdin.destroy();
      return exited;
    },
  };
}
