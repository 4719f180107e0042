import { readImportFile } from '.';
import type { Match } from '../records/match';
import type { Task } from '../task';
import { isDeletedByUser } from './importEdits';
import type { ImportAnswers, ImportFile, ImportOptions } from './types';

/** Lists the ways to answer the open questions that change the ids of the file's matches. */
function listReadings({ questions: { dateOrder, decimalSeparator } }: ImportFile): ImportAnswers[] {
  const orders = dateOrder?.answer === null ? dateOrder.choices : [];
  const separators = decimalSeparator?.answer === null ? decimalSeparator.choices : [];
  const orderAnswers = orders.map(({ answer }) => ({ dateOrder: answer }));
  const separatorAnswers = separators.map(({ answer }) => ({ decimalSeparator: answer }));
  if (orders.length === 0 || separators.length === 0) return [...orderAnswers, ...separatorAnswers];
  return orderAnswers.flatMap((order) =>
    separatorAnswers.map((separator) => ({ ...order, ...separator })),
  );
}

/**
 * Reads the file as the user had it read before: if one reading of its ambiguous dates and numbers
 * gives more of `storedMatches` than any other, that reading answers the questions.
 */
export function* readWithEarlierAnswers(
  text: string,
  options: ImportOptions,
  storedMatches: readonly Match[],
): Task<ImportFile> {
  const file = yield* readImportFile(text, options);
  const readings = listReadings(file);
  if (readings.length === 0 || storedMatches.length === 0) return file;

  // An import that was undone may have had the wrong answer.
  const storedIds = new Set(
    storedMatches.filter((match) => !match.deleted || isDeletedByUser(match)).map(({ id }) => id),
  );
  let bestFile = file;
  let maxStoredCount = 0;
  for (const answers of readings) {
    const candidate = yield* readImportFile(text, { ...options, ...answers });
    const storedCount = candidate.matches.filter(
      ({ id, formerId = id }) => storedIds.has(id) || storedIds.has(formerId),
    ).length;
    if (storedCount > maxStoredCount) bestFile = candidate;
    // A tie leaves the questions open.
    if (storedCount === maxStoredCount) bestFile = file;
    maxStoredCount = Math.max(maxStoredCount, storedCount);
  }
  return bestFile;
}
