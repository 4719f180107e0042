import { cleanName, createUniqueName, getNameKey } from '../names';
import { isWithinLength } from '../textLength';
import { deriveId } from './ids';
import type { ImportReport } from './importReport';

interface NamedEntry {
  id: string;
  name: string;
}

/** Gives each player or game of a file an id, and a name that is unique and within `maxLength`. */
export class NameRegistry {
  private readonly maxLength: number;
  private readonly report: ImportReport;
  private readonly entriesByKey = new Map<string, NamedEntry>();
  private readonly assignedKeys = new Set<string>();
  private readonly reservedKeys = new Set<string>();

  constructor(maxLength: number, report: ImportReport) {
    this.maxLength = maxLength;
    this.report = report;
  }

  /** Keeps a second "Ana" from being numbered "Ana 2" if the file has a real "Ana 2". */
  reserveName(name: string): void {
    this.reservedKeys.add(getNameKey(name));
  }

  /** `key` tells duplicate names apart, and must be the same in a later export of the same history. */
  registerName(key: string, originalName: string, id?: string): NamedEntry {
    const existingEntry = this.entriesByKey.get(key);
    if (existingEntry) return existingEntry;

    let name = cleanName(originalName);
    const isTooLong = !isWithinLength(name, this.maxLength);
    if (isTooLong || this.assignedKeys.has(getNameKey(name))) {
      name = createUniqueName(name, this.reservedKeys, this.maxLength);
      const kind = isTooLong ? 'nameShortened' : 'nameNumbered';
      this.report.addFileAdjustment(kind, originalName, name);
    }
    this.assignedKeys.add(getNameKey(name));
    this.reserveName(name);
    const entry = { id: id ?? deriveId(key), name };
    this.entriesByKey.set(key, entry);
    return entry;
  }
}

/** The key of a player or game that a file identifies by name alone. */
export function createNameKey(kind: 'player' | 'game', name: string, occurrence = 0): string {
  return `${kind}:${occurrence}:${getNameKey(name)}`;
}
