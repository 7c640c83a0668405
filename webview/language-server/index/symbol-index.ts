import {
  type ClassDeclaration,
  getNameKey,
  type GlobalDeclaration,
  type GlobalGroup,
  isClassDeclaration,
  listSupertypeNames,
} from '../declarations/declaration';
import { memoize } from '../memoize';
import { getDeclarations, type IndexEntry } from './index-entry';
import { isBuiltInPath, isOwnPath } from './project-paths';

const getDeclarationsByKey = memoize(
  (entry: IndexEntry) =>
    new Map(getDeclarations(entry).map((item) => [getNameKey(item.kind, item.name), item])),
);

/** The global symbols of the project, its packages and PHP. */
export class SymbolIndex {
  private readonly savedEntries = new Map<string, IndexEntry>();
  private readonly overlayEntries = new Map<string, IndexEntry>();
  private readonly activeEntries = new Map<string, IndexEntry>();
  private readonly entriesByNameKey = new Map<string, IndexEntry[]>();
  private readonly entriesBySupertypeKey = new Map<string, Set<IndexEntry>>();
  private readonly fileCountsByMemberName = new Map<string, number>();

  getSavedEntries(): ReadonlyMap<string, IndexEntry> {
    return this.savedEntries;
  }

  /** An undefined `entry` removes that of `path`, here and below. */
  setSavedEntry(path: string, entry: IndexEntry | undefined): void {
    setOrDelete(this.savedEntries, path, entry);
    this.activateEntry(path);
  }

  /** An overlay is not stored, and hides the saved entry of its path. Open documents and PHP itself have one. */
  setOverlayEntry(path: string, entry: IndexEntry | undefined): void {
    setOrDelete(this.overlayEntries, path, entry);
    this.activateEntry(path);
  }

  listEntries(): IndexEntry[] {
    return [...this.activeEntries.values()];
  }

  /** Of several declarations, that of PHP wins over a polyfill, and that of the user over a package's. */
  findDeclaration(group: GlobalGroup, name: string): GlobalDeclaration | undefined {
    const nameKey = getNameKey(group, name);
    const entries = this.entriesByNameKey.get(nameKey) ?? [];
    const entry =
      entries.find(({ path }) => isBuiltInPath(path)) ??
      entries.find(({ path }) => isOwnPath(path)) ??
      entries[0];
    return entry && getDeclarationsByKey(entry).get(nameKey);
  }

  /** Returns the classes that name `className` after `extends`, `implements` or `use`. */
  findDirectSubtypes(className: string): ClassDeclaration[] {
    const key = getNameKey('class', className);
    return [...(this.entriesBySupertypeKey.get(key) ?? [])]
      .flatMap(getDeclarations)
      .filter(isClassDeclaration)
      .filter((subtype) => listSupertypeNames(subtype).some((name) => getNameKey('class', name) === key));
  }

  /** Returns how many of the user's files access a member named `memberName`. */
  countFilesUsing(memberName: string): number {
    return this.fileCountsByMemberName.get(memberName) ?? 0;
  }

  private activateEntry(path: string): void {
    const previousEntry = this.activeEntries.get(path);
    const entry = this.overlayEntries.get(path) ?? this.savedEntries.get(path);
    setOrDelete(this.activeEntries, path, entry);
    if (previousEntry) this.updateLookupTables(previousEntry, false);
    if (entry) this.updateLookupTables(entry, true);
  }

  private updateLookupTables(entry: IndexEntry, isActive: boolean): void {
    for (const { kind, name } of entry.symbols) {
      const key = getNameKey(kind, name);
      const entries = (this.entriesByNameKey.get(key) ?? []).filter((other) => other !== entry);
      if (isActive) entries.push(entry);
      setOrDelete(this.entriesByNameKey, key, entries.length > 0 ? entries : undefined);
    }
    for (const key of entry.supertypeKeys) {
      const entries = this.entriesBySupertypeKey.get(key) ?? new Set();
      if (isActive) this.entriesBySupertypeKey.set(key, entries.add(entry));
      else entries.delete(entry);
    }
    for (const name of entry.usedMemberNames) {
      const fileCount = this.countFilesUsing(name) + (isActive ? 1 : -1);
      setOrDelete(this.fileCountsByMemberName, name, fileCount > 0 ? fileCount : undefined);
    }
  }
}

function setOrDelete<Value>(map: Map<string, Value>, key: string, value: Value | undefined): void {
  if (value === undefined) map.delete(key);
  else map.set(key, value);
}
