// A match of a sheet has no id, so one is derived from its content. Changing what is hashed makes
// earlier imports look new.
import { getNameKey } from '../../names';
import { forEachInSteps, type Task } from '../../task';
import { createOccurrenceCounter, deriveId } from '../ids';
import type { Column } from './columns';
import type { SheetMatch } from './drafts';
import type { CsvDraft } from './games';
import { isNumbering } from './guessRoles';
import { isHeaderOf } from './headerWords';

/** Notes, winners and the order of columns are left out: editing them does not make a new match. */
function describeContent({ date, resultKeys }: SheetMatch, gameName: string): string {
  return [date.dayKey, date.timeKey, getNameKey(gameName), ...resultKeys].join('\n');
}

/** Version 1 read no game from a sheet whose "Game #" column comes before its "Game" column. */
function hidesGameFromVersion1(columns: readonly Column[]): boolean {
  const [firstColumn, secondColumn] = columns.filter(({ key }) => isHeaderOf('game', key));
  return firstColumn !== undefined && secondColumn !== undefined && isNumbering(firstColumn);
}

/** Matches with the same content are told apart by how many precede them. */
export function* identifyMatches(
  matches: readonly SheetMatch[],
  columns: readonly Column[],
): Task<CsvDraft[]> {
  const hasFormerIds = hidesGameFromVersion1(columns);
  const countContent = createOccurrenceCounter();
  const countFormerContent = createOccurrenceCounter();
  const countTime = createOccurrenceCounter();
  const drafts: CsvDraft[] = [];
  yield* forEachInSteps(matches, (match) => {
    const { cells, date, notes, participants, statesWinners } = match;
    const content = describeContent(match, cells.game);
    const formerContent = hasFormerIds ? describeContent(match, '') : undefined;
    // Matches of the same time are a millisecond apart, which keeps them in the file's order.
    const startedAt = date.time + countTime(String(date.time));
    drafts.push({
      gameName: cells.game,
      draft: {
        id: deriveId(content, countContent(content)),
        formerId: formerContent && deriveId(formerContent, countFormerContent(formerContent)),
        startedAt,
        endedAt: startedAt,
        status: 'finished',
        notes,
        participants,
        statesWinners,
      },
    });
  });
  return drafts;
}
