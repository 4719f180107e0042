// Plays matches through the edits that the score sheets make, so that they hold real inputs.
import { createMatch, type MatchSetup } from '../../src/domain/match/create';
import { finishMatch } from '../../src/domain/match/edits';
import type { Game } from '../../src/domain/records/game';
import type { Match } from '../../src/domain/records/match';
import { getScoreSheetModule } from '../../src/domain/scoreSheets';
import { saveHandInputs } from '../../src/domain/scoreSheets/bidsEdits';
import { getHandHistory } from '../../src/domain/scoreSheets/bidsHands';
import { listHandPlayers } from '../../src/domain/scoreSheets/bidsPlayers';
import { findNextEmptyCell, saveCategoryInput } from '../../src/domain/scoreSheets/categoriesEdits';
import { getCounterSettings } from '../../src/domain/scoreSheets/counter';
import { addCounterEntry } from '../../src/domain/scoreSheets/counterEdits';
import { saveTurn } from '../../src/domain/scoreSheets/turnEdits';
import { getNextTurn } from '../../src/domain/scoreSheets/turns';
import type { SeededRandom } from './random';
import type { RecordBuilder } from './recordBuilder';

const MAX_ENTRY_COUNT = 200;
/** Most players bid what they go on to take. */
const BID_ERRORS = [0, 0, 0, 0, -1, -1, 1];

type EntryGenerator = (match: Match, random: SeededRandom, now: number) => Match;

const playHand: EntryGenerator = (match, random, now) => {
  const hand = getHandHistory(match).currentHand;
  const players = listHandPlayers(match, hand);
  const takerIndexes = Array.from({ length: hand.size }, () =>
    random.getInteger(0, players.length - 1),
  );
  const entries = players.map(({ memberKey }, index) => {
    const tricks = takerIndexes.filter((takerIndex) => takerIndex === index).length;
    const bid = Math.min(hand.size, Math.max(0, tricks + random.pickItem(BID_ERRORS)));
    return { memberKey, bid, tricks };
  });
  const bids = Object.fromEntries(entries.map(({ memberKey, bid }) => [memberKey, { bid }]));
  const tricks = Object.fromEntries(
    entries.map(({ memberKey, tricks }) => [memberKey, { tricks }]),
  );
  return saveHandInputs(match, hand.index, { bids, tricks }, now);
};

const fillCell: EntryGenerator = (match, random, now) => {
  const cell = findNextEmptyCell(match);
  if (!cell) return match;
  const { values } = cell.row;
  // The better of two draws, because players choose where to score.
  const value = values
    ? Math.max(...random.pickItems(values, Math.min(2, values.length - 1)))
    : random.getInteger(3, 24);
  return saveCategoryInput(match, cell, { value }, now);
};

const playTurn: EntryGenerator = (match, random, now) => {
  const turn = getNextTurn(match);
  if (!turn) return match;
  const score =
    random.getInteger(1, 4) === 1
      ? { points: 0, isPass: true }
      : { points: 50 * random.getInteger(10, 34) };
  return saveTurn(match, turn, score, now);
};

const tapCounter: EntryGenerator = (match, random, now) => {
  const key = random.pickItem(match.participants).key;
  const points = random.pickItem(getCounterSettings(match).steps.slice(0, 2));
  return addCounterEntry(match, key, { points }, { now, createId: random.createId });
};

const ENTRY_GENERATORS = {
  bids: { addEntry: playHand, entryDurationMs: 240_000 },
  categories: { addEntry: fillCell, entryDurationMs: 50_000 },
  turns: { addEntry: playTurn, entryDurationMs: 45_000 },
  counter: { addEntry: tapCounter, entryDurationMs: 150_000 },
};

interface SheetMatchOptions extends Pick<MatchSetup, 'competitors'> {
  game: Game;
  startedAt: number;
}

/** Adds a match of random inputs, finished by its end rule. */
export function addSheetMatch(builder: RecordBuilder, { game, ...setup }: SheetMatchOptions): void {
  const { kind } = game.scoreSheet;
  if (kind === 'rounds') throw new Error('Use RecordBuilder.addMatch for scoreSheet.kind "rounds"');
  const { addEntry, entryDurationMs } = ENTRY_GENERATORS[kind];
  let now = setup.startedAt;
  let match = createMatch({ ...setup, gameId: game.id, rules: game }, { ...builder.context, now });
  for (let entryCount = 0; !getScoreSheetModule(match).isEndRuleMet(match); entryCount++) {
    if (entryCount === MAX_ENTRY_COUNT)
      throw new Error(`"${game.name}" did not end within ${MAX_ENTRY_COUNT} entries`);
    now += entryDurationMs;
    match = addEntry(match, builder.random, now);
  }
  builder.records.matches.push(finishMatch(match, {}, now));
}
