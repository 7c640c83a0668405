import type { SourceFile } from '../declarations/source-file';
import type { SymbolIndex } from '../index/symbol-index';
import { ClassHierarchy } from '../types/class-hierarchy';
import { type PhpType, UNKNOWN } from '../types/php-type';
import { SymbolTable } from '../types/symbol-table';
import { FileAnalysis } from './file-analysis';

/** Returns undefined when the text of `path` is not in memory. */
export type SourceFileFinder = (path: string) => SourceFile | undefined;

/** Bounds a recursion. Past the bound, a type is unknown. */
class DepthLimit {
  private depth = 0;

  constructor(private readonly maxDepth: number) {}

  inferNested(inferType: () => PhpType): PhpType {
    if (this.depth >= this.maxDepth) return UNKNOWN;
    this.depth += 1;
    const type = inferType();
    this.depth -= 1;
    return type;
  }
}

/**
 * The caches of one synchronous computation. It never waits for a file: it notes what it lacked, and the workspace
 * loads that and computes again.
 */
export class Analysis {
  readonly hierarchy: ClassHierarchy;
  readonly missingPaths = new Set<string>();
  readonly expressionLimit = new DepthLimit(150);
  /** How many functions without a declared type are followed into each other. */
  readonly bodyLimit = new DepthLimit(3);
  private readonly analysesByFile = new Map<SourceFile, FileAnalysis>();
  private readonly analysesByPath = new Map<string, FileAnalysis>();

  constructor(
    index: SymbolIndex,
    mainFile: SourceFile,
    private readonly findSourceFile: SourceFileFinder,
  ) {
    this.hierarchy = new ClassHierarchy(new SymbolTable(index, mainFile));
  }

  analyzeFile(file: SourceFile): FileAnalysis {
    const fileAnalysis =
      this.analysesByFile.get(file) ?? new FileAnalysis(this, file, new FileAnalysis(this, file));
    this.analysesByFile.set(file, fileAnalysis);
    return fileAnalysis;
  }

  analyzePath(path: string): FileAnalysis | undefined {
    const file = this.analysesByPath.get(path)?.file ?? this.findSourceFile(path);
    if (file) this.analysesByPath.set(path, this.analyzeFile(file));
    else this.missingPaths.add(path);
    return this.analysesByPath.get(path);
  }
}
