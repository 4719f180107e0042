import { truncateText } from '../names';
import { forEachInSteps, type Task } from '../task';

const MAX_VALUE_LENGTH = 60;

type SkipReason =
  | 'tooFewParticipants'
  | 'tooManyParticipants'
  | 'tooManyRounds'
  | 'summaryRow'
  | 'missingWinner'
  | 'missingDate'
  | 'invalidDate'
  | 'invalidScore'
  | 'scoreTooLarge'
  | 'invalidWinner'
  | 'missingPlayer'
  | 'repeatedPlayer'
  | 'missingGame'
  | 'extraCells'
  | 'repeatedId'
  | 'invalidData'
  | 'missingRows'
  | 'conflictingRows'
  | 'totalMismatch';

type AdjustmentKind =
  | 'scoreRounded'
  | 'scoreEvaluated'
  | 'scoreDropped'
  | 'teamScoresAdded'
  | 'teamsDropped'
  | 'notesShortened'
  | 'nameShortened'
  | 'nameNumbered'
  | 'rowsGrouped';

/** Where a match is in the file: a spreadsheet's row number, or a play's position from 1. */
export interface RowLocation {
  rowNumber: number;
  /** Identifies a play, whose position the user cannot see. */
  label?: string;
}

export interface SkippedRow extends RowLocation {
  reason: SkipReason;
  value: string;
}

export interface Adjustment {
  kind: AdjustmentKind;
  location: RowLocation | null;
  original: string;
  result: string;
}

function shortenValue(value: string): string {
  return truncateText(value, MAX_VALUE_LENGTH);
}

/** One match is unreadable, and the rest of the file is not affected. */
export class RowError extends Error {
  readonly reason: SkipReason;
  readonly value: string;

  constructor(reason: SkipReason, value = '') {
    super(`The row is skipped with reason "${reason}"`);
    this.reason = reason;
    this.value = shortenValue(value);
  }
}

/** Collects what was skipped or adjusted while a file is read. */
export class ImportReport {
  private readonly skippedRows: SkippedRow[] = [];
  private readonly adjustments: Adjustment[] = [];
  private location: RowLocation | null = null;
  private rowAdjustments: Adjustment[] = [];

  /** Returns the results of the rows for which `readRow` throws no `RowError`. */
  *readRows<Row extends RowLocation, Result>(
    rows: readonly Row[],
    readRow: (row: Row) => Result,
  ): Task<Result[]> {
    const results: Result[] = [];
    yield* forEachInSteps(rows, (row) => {
      this.location = { rowNumber: row.rowNumber, label: row.label };
      this.rowAdjustments = [];
      try {
        results.push(readRow(row));
        this.adjustments.push(...this.rowAdjustments);
      } catch (error) {
        if (!(error instanceof RowError)) throw error;
        this.skippedRows.push({ ...this.location, reason: error.reason, value: error.value });
      }
    });
    return results;
  }

  getEntries(): { skippedRows: SkippedRow[]; adjustments: Adjustment[] } {
    return { skippedRows: this.skippedRows, adjustments: this.adjustments };
  }

  /** For use inside `readRows`. The adjustment is discarded if its row is skipped. */
  addRowAdjustment(kind: AdjustmentKind, original = '', result = ''): void {
    this.rowAdjustments.push({
      kind,
      location: this.location,
      original: shortenValue(original),
      result,
    });
  }

  addFileAdjustment(kind: AdjustmentKind, original = '', result = ''): void {
    this.adjustments.push({ kind, location: null, original: shortenValue(original), result });
  }
}
