import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { expect, type Page } from '@playwright/test';
import type { ExportedPreview } from '../../dev/host/exported-preview';
import { type FileMap, writeFiles } from './temporary-files';
import { waitUntil } from './wait-until';

/** Operates the app in the browser preview as a user would: by touch, through roles and labels. */
export class AppDriver {
  constructor(
    readonly page: Page,
    readonly preview: ExportedPreview,
  ) {}

  get editorFrame() {
    return this.page.frameLocator('iframe[title="Code editor"]');
  }

  get code() {
    return this.editorFrame.locator('.cm-content');
  }

  get terminalOutput() {
    return this.page.getByRole('log', { name: 'Output' });
  }

  /** Starts the app. Calling it again stands for a kill and a relaunch. */
  async launch() {
    await this.page.goto(this.preview.url);
    await expect(this.getTab('Projects')).toBeVisible();
  }

  getButton(name: string | RegExp) {
    return this.page.getByRole('button', { name, exact: true });
  }

  getTab(name: string | RegExp) {
    return this.page.getByRole('tab', { name, exact: true });
  }

  getField(name: string) {
    return this.page.getByRole('textbox', { name, exact: true });
  }

  /** Ignores the screens that stay mounted behind the visible one. */
  getText(text: string | RegExp) {
    const exposedElements = this.page.locator(':not([aria-hidden="true"] *)');
    return this.page.getByText(text, { exact: true }).and(exposedElements).filter({ visible: true });
  }

  async tapButton(name: string | RegExp) {
    await this.getButton(name).tap();
  }

  async openTab(name: 'Projects' | 'Editor' | 'Terminal' | 'Tools' | 'Settings') {
    await this.page.getByRole('tablist', { name: 'Main' }).getByRole('tab', { name }).tap();
  }

  async openDemo() {
    await this.tapButton('Open demo');
    await expect(this.code).toContainText('new Cart()');
  }

  async submitNewProject(name: string) {
    await this.openTab('Projects');
    await this.tapButton('New');
    await this.getField('Name').fill(name);
    await this.tapButton('Create project');
  }

  async createProject(name: string) {
    await this.submitNewProject(name);
    await expect(this.page.getByRole('heading', { name, exact: true }).first()).toBeVisible();
    await expect(this.code).toContainText('Hello, world');
  }

  /** Puts a project into storage while the app is closed, relaunches, and opens the Editor. Returns its directory. */
  async seedProject(name: string, files: FileMap) {
    await this.page.goto('about:blank');
    const id = this.preview.device.createUuid();
    const database = await this.preview.device.openDatabase();
    await database.query(
      `INSERT INTO projects (id, name, rootPath, source, runtimeVersion, createdAt, lastOpenedAt, isDemo)
       VALUES (?, ?, ?, 'folder', '8.3', ?, ?, 0)`,
      [id, name, `projects/${id}`, Date.now(), Date.now()],
    );
    const directory = await this.getProjectDirectory(name);
    writeFiles(directory, files);
    await this.launch();
    await this.openTab('Editor');
    return directory;
  }

  async getProjectDirectory(name: string) {
    const database = await this.preview.device.openDatabase();
    const [row] = (await database.query('SELECT rootPath FROM projects WHERE name = ?', [name])) as {
      rootPath: string;
    }[];
    if (!row) throw new Error(`No project is named ${name}`);
    return path.join(this.preview.device.filesDirectory, row.rootPath, 'project');
  }

  async readProjectFile(projectName: string, filePath: string) {
    const directory = await this.getProjectDirectory(projectName);
    // A file that is being replaced does not exist until its recorded move completes.
    await waitUntil(() => !existsSync(path.join(directory, '../staging/intent.json')));
    return readFileSync(path.join(directory, filePath), 'utf8');
  }

  /** Returns the file tree, after opening its drawer where it has one. */
  async showFiles() {
    const tree = this.page.getByRole('navigation', { name: 'Files' });
    await expect(this.getButton('Show files').or(tree).first()).toBeVisible();
    if (await this.getButton('Show files').isVisible()) await this.tapButton('Show files');
    return tree;
  }

  /** Expands the directories of `filePath` in the tree, and taps the file. */
  async tapFile(filePath: string) {
    const tree = await this.showFiles();
    const getRow = (name: string) => tree.getByRole('button', { name, exact: true }).first();
    for (const directoryName of filePath.split('/').slice(0, -1)) {
      const row = getRow(`${directoryName} folder`);
      if ((await row.getAttribute('aria-expanded')) !== 'true') await row.tap();
      await expect(row).toHaveAttribute('aria-expanded', 'true');
    }
    await getRow(path.basename(filePath)).tap();
  }

  async openFile(filePath: string) {
    await this.tapFile(filePath);
    await expect(this.code).toHaveAttribute('aria-label', filePath);
  }

  async replaceCode(text: string) {
    await this.code.tap({ position: { x: 8, y: 8 } });
    await this.code.press('ControlOrMeta+a');
    await this.page.keyboard.insertText(text);
    await expect(this.getButton(/, unsaved$/).first()).toBeVisible();
  }

  /** Ends a WebView's page, as the system does under memory pressure. */
  async terminateWebView(title: 'PHP engine' | 'Code editor') {
    const frameElement = await this.page.locator(`iframe[title="${title}"]`).elementHandle();
    await frameElement?.evaluate((frame) => frame.setAttribute('src', 'about:blank'));
    await this.page.waitForFunction((frame) => !frame?.isConnected, frameElement);
  }
}
