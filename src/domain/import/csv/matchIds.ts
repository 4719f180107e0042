// A match of a sheet has no id, so one is derived from its content. Changing what is hashed makes
// earlier imports look new.
import { getNameKey } from '../../names';
import { forEachInSteps, type Task } from '../../task';
import { deriveId, listOccurrenceIndexes } from '../ids';
import type { SheetMatch } from './sheetMatch';
import type { CsvDraft } from './assignGames';

/** Notes, winners and the order of columns are left out: editing them does not make a new match. */
function describeContent({ date, cells, resultKeys }: SheetMatch): string {
  return [date.dayKey, date.timeKey, getNameKey(cells.game), ...resultKeys].join('\n');
}

/** Matches with the same content are told apart by how many precede them in the file. */
function* deriveMatchIds(matches: readonly SheetMatch[]): Task<string[]> {
  const contents: string[] = [];
  yield* forEachInSteps(matches, (match) => contents.push(describeContent(match)));
  const ids: string[] = [];
  yield* forEachInSteps(listOccurrenceIndexes(contents), (occurrence, index) =>
    ids.push(deriveId(contents[index], occurrence)),
  );
  return ids;
}

/** `formerMatches` are `matches` as version 1 read them, or none if it read them alike. */
export function* identifyMatches(
  matches: readonly SheetMatch[],
  formerMatches: readonly SheetMatch[],
): Task<CsvDraft[]> {
  const ids = yield* deriveMatchIds(matches);
  const formerIds = yield* deriveMatchIds(formerMatches);
  // Matches of the same time are a millisecond apart, which keeps them in the file's order.
  const offsetsMs = listOccurrenceIndexes(matches.map(({ date }) => date.time));
  return matches.map(({ cells, date, notes, participants, hasStatedWinners }, index) => {
    const startedAt = date.time + (offsetsMs[index] ?? 0);
    return {
      gameName: cells.game,
      draft: {
        id: ids[index] ?? '',
        formerId: formerIds[index],
        startedAt,
        endedAt: startedAt,
        status: 'finished',
        notes,
        participants,
        hasStatedWinners,
      },
    };
  });
}
