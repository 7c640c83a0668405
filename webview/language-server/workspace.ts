import { LRUCache } from 'lru-cache';
import { MAX_WHOLE_FILE_BYTES } from '../../src/protocol/files';
import { isPhpPath } from '../../src/protocol/language';
import { createSourceFile, type SourceFile } from './declarations/source-file';
import { splitIntoBatches } from './index/file-scan';
import { createIndexEntry } from './index/index-entry';
import { type IndexObserver, ProjectIndexer } from './index/project-indexer';
import { isParsedAsPhp, isTrackedFile } from './index/project-paths';
import { SymbolIndex } from './index/symbol-index';
import { Analysis } from './inference/analysis';
import type { FileAnalysis } from './inference/file-analysis';
import type { ServerHost } from './server-host';
import { createTextTree, type PhpParser } from './syntax/php-parser';

const MAX_CACHED_TEXT_LENGTH = 12_000_000;
/** A syntax tree takes about 25 bytes for each character of its source. */
const MAX_PARSED_TEXT_LENGTH = 600_000;
/** Each round loads one more level of supertypes or return types. */
const MAX_LOADING_ROUND_COUNT = 24;

/** The state of one project: its open documents, its index and its recently used files. */
export class Workspace {
  readonly index = new SymbolIndex();
  readonly indexer: ProjectIndexer;
  private readonly documentTexts = new Map<string, string>();
  /** The open documents that have changed since they were indexed. */
  private readonly changedDocumentPaths = new Set<string>();
  private readonly savedTexts = new LRUCache<string, string>({
    maxSize: MAX_CACHED_TEXT_LENGTH,
    sizeCalculation: (text) => text.length + 1,
  });
  private readonly sourceFiles = new LRUCache<string, SourceFile>({
    maxSize: MAX_PARSED_TEXT_LENGTH,
    sizeCalculation: ({ text }) => text.length + 1,
  });
  private refreshCount = 0;

  private constructor(
    readonly host: ServerHost,
    readonly parser: PhpParser,
    observer: IndexObserver,
  ) {
    this.indexer = new ProjectIndexer(host, parser, this.index, observer);
  }

  static async open(host: ServerHost, observer: IndexObserver): Promise<Workspace> {
    const workspace = new Workspace(host, await host.loadParser(), observer);
    const [builtInEntries] = await Promise.all([host.loadBuiltIns(), workspace.indexer.start()]);
    for (const entry of builtInEntries) workspace.index.setOverlayEntry(entry.path, entry);
    return workspace;
  }

  /** An undefined `text` closes the document, after which its saved file counts again. */
  setDocumentText(path: string, text: string | undefined): void {
    if (text === undefined) this.documentTexts.delete(path);
    else this.documentTexts.set(path, text);
    this.changedDocumentPaths.add(path);
  }

  refreshPaths(paths: string[]): void {
    this.refreshCount += 1;
    const areKnownFiles = paths.every((path) => this.indexer.getFiles().has(path));
    if (areKnownFiles) paths.forEach((path) => this.savedTexts.delete(path));
    else this.savedTexts.clear();
    this.indexer.refreshPaths(paths);
  }

  async indexImportsFirst(path: string): Promise<void> {
    const blocks = this.indexDocument(path)?.blocks ?? [];
    await this.indexer.indexNamesFirst(blocks.flatMap(({ scope }) => scope.imports));
  }

  /** Brings the index up to date with the open documents. */
  indexDocuments(): void {
    for (const path of this.changedDocumentPaths) this.indexDocument(path);
  }

  /** Returns the paths of the tracked files, also of those that exist only as open documents. */
  listPaths(): string[] {
    return [...new Set([...this.indexer.getFiles().keys(), ...this.documentTexts.keys()])]
      .filter(isTrackedFile)
      .sort();
  }

  isTooLarge(path: string): boolean {
    const size = this.documentTexts.get(path)?.length ?? this.indexer.getFiles().get(path)?.size ?? 0;
    return size > MAX_WHOLE_FILE_BYTES;
  }

  /** Returns the text of the open document, or else of the file. A missing or too large file counts as empty. */
  async readText(path: string): Promise<string> {
    return (await this.readTexts([path])).get(path) ?? '';
  }

  /** Yields the text of each of `paths`, and holds only one batch of them at a time. */
  async *streamTexts(paths: string[]): AsyncGenerator<[path: string, text: string]> {
    const files = paths.map((path) => this.indexer.getFiles().get(path) ?? { path, size: 0, stamp: '' });
    for (const batch of splitIntoBatches(files)) yield* await this.readTexts(batch.map(({ path }) => path));
  }

  parseFile(path: string, text: string): SourceFile {
    const cachedFile = this.sourceFiles.get(path);
    if (cachedFile?.text === text) return cachedFile;
    const file = createSourceFile(
      path,
      isParsedAsPhp(path) ? this.parser.parseFile(text) : createTextTree(text),
    );
    this.sourceFiles.set(path, file);
    return file;
  }

  parseDeclarations(path: string, text: string): SourceFile {
    return createSourceFile(path, this.parser.parseDeclarations(text));
  }

  /** Runs `compute`, and runs it again for as long as it lacked files that can be loaded. */
  analyze<Result>(file: SourceFile, compute: (analysis: FileAnalysis) => Result): Promise<Result> {
    return this.indexer.pauseDuring(this.runRounds(file, compute));
  }

  private async runRounds<Result>(
    file: SourceFile,
    compute: (analysis: FileAnalysis) => Result,
  ): Promise<Result> {
    for (let round = 1; ; round += 1) {
      this.indexDocuments();
      const analysis = new Analysis(this.index, file, (path) => {
        const text = this.findText(path);
        return text === undefined ? undefined : this.parseFile(path, text);
      });
      const result = compute(analysis.analyzeFile(file));
      if (round >= MAX_LOADING_ROUND_COUNT || !(await this.loadMissingFiles(analysis))) return result;
    }
  }

  /** Returns whether another round can know more than `analysis` did. */
  private async loadMissingFiles({ hierarchy, missingPaths }: Analysis): Promise<boolean> {
    const { missingNames } = hierarchy.symbols;
    await Promise.all([this.indexer.indexNamesFirst(missingNames), this.readTexts([...missingPaths])]);
    return (
      missingPaths.size > 0 || missingNames.some(({ group, name }) => this.index.findDeclaration(group, name))
    );
  }

  private indexDocument(path: string): SourceFile | undefined {
    const text = isPhpPath(path) && this.documentTexts.has(path) ? this.findText(path) : undefined;
    const file = text === undefined ? undefined : this.parseDeclarations(path, text);
    this.index.setOverlayEntry(path, file && createIndexEntry(file, ''));
    this.changedDocumentPaths.delete(path);
    return file;
  }

  private findText(path: string): string | undefined {
    return this.isTooLarge(path) ? '' : (this.documentTexts.get(path) ?? this.savedTexts.get(path));
  }

  private async readTexts(paths: string[]): Promise<Map<string, string>> {
    const knownTexts = new Map(paths.map((path) => [path, this.findText(path)]));
    const unreadPaths = paths.filter((path) => knownTexts.get(path) === undefined);
    const { refreshCount } = this;
    const readTexts = await this.host.readFiles(unreadPaths);
    // A file that changed during the read may have been read in its old state.
    if (refreshCount === this.refreshCount) {
      for (const path of unreadPaths) this.savedTexts.set(path, readTexts.get(path) ?? '');
    }
    return new Map(paths.map((path) => [path, knownTexts.get(path) ?? readTexts.get(path) ?? '']));
  }
}
