import type { Match } from '../../src/domain/records/match';
import { addCounterEntry } from '../../src/domain/scoreSheets/counterEdits';
import { saveTurn } from '../../src/domain/scoreSheets/turnEdits';
import { getNextTurn } from '../../src/domain/scoreSheets/turns';
import type { RecordBuilder } from './recordBuilder';

function replaceMatch({ records }: RecordBuilder, match: Match): Match {
  records.matches = records.matches.map((other) => (other.id === match.id ? match : other));
  return match;
}

/** Plays one turn per item of `turns`, in seat order. `null` is a pass. */
export function playTurns(
  builder: RecordBuilder,
  match: Match,
  turns: readonly (number | null)[],
): Match {
  const playedMatch = turns.reduce((current, points) => {
    const turn = getNextTurn(current);
    if (!turn) throw new Error(`Match "${match.id}" has no participant left to play`);
    const score = points === null ? { points: 0, isPass: true } : { points };
    return saveTurn(current, turn, score, builder.context.now);
  }, match);
  return replaceMatch(builder, playedMatch);
}

/** Adds one counter entry per `[participantKey, points]`. */
export function addCounterEntries(
  builder: RecordBuilder,
  match: Match,
  entries: readonly (readonly [string, number])[],
): Match {
  const playedMatch = entries.reduce(
    (current, [key, points]) => addCounterEntry(current, key, { points }, builder.context),
    match,
  );
  return replaceMatch(builder, playedMatch);
}
