import { RecordBuilder } from '../../../dev/sample/recordBuilder';
import { hasOwnSheet } from '../match/plainSheet';
import { getWinnerSeats } from '../match/results';
import { validatePoints } from '../match/roundValidation';
import { mergeRecords } from '../merge';
import { gameFieldsSchema } from '../records/game';
import { editRecord } from '../records/parts';
import { getMatchOutcome } from '../scoring';
import { copyTemplate, GAME_TEMPLATES, getTemplate } from './templates';

const repeatRound = (count, points) => Array.from({ length: count }, () => points);

// In each match, the last round is the first to meet the end rule.
// prettier-ignore
const MATCHES = {
  card: { rounds: [[99, -5], [1, 60]], winnerSeat: 0 },
  board: { rounds: [[-5, 99], [60, 1]], winnerSeat: 1 },
  dominoes: { rounds: [[99, 0], [1, 0]], winnerSeat: 0 },
  partnerDominoes: { rounds: [[0, 199], [0, 1]], winnerSeat: 1 },
  mexicanTrain: { rounds: repeatRound(13, [20, 3]), winnerSeat: 1 },
  spades: { rounds: [[120, -110], [60, -100]], winnerSeat: 0 },
  hearts: { rounds: [[13, 99], [25, 1]], winnerSeat: 0 },
  rummy500: { rounds: [[-20, 499], [80, 1]], winnerSeat: 1 },
  ginRummy: { rounds: [[99, 0], [1, 0]], winnerSeat: 0 },
  canasta: { rounds: [[-300, 4_999], [900, 1]], winnerSeat: 1 },
  buraco: { rounds: [[2_999, -100], [1, 700]], winnerSeat: 0 },
  belote: { rounds: [[999, 800], [1, 161]], winnerSeat: 0 },
  uno: { rounds: [[0, 499], [0, 1]], winnerSeat: 1 },
  skyjo: { rounds: [[99, -2], [1, 30]], winnerSeat: 1 },
  flip7: { rounds: [[200, 200], [15, 0]], winnerSeat: 0 },
  fiveCrowns: { rounds: repeatRound(11, [9, 4]), winnerSeat: 1 },
  truco: { rounds: [[9, 11], [0, 1]], winnerSeat: 1 },
  cribbage: { rounds: [[120, 90], [1, 0]], winnerSeat: 0 },
  euchre: { rounds: [[8, 9], [2, 0]], winnerSeat: 0 },
  allFives: { rounds: [[100, 145], [0, 5]], winnerSeat: 1 },
  golf: { rounds: repeatRound(9, [-2, 12]), winnerSeat: 0 },
};

function playMatch(key, rounds) {
  const builder = new RecordBuilder();
  const competitors = builder.addPlayers('Ana', 'Ben');
  return builder.addMatch({ game: builder.addGame(key), competitors, rounds });
}

const isEndRuleMet = (key, rounds) => getMatchOutcome(getTemplate(key), rounds, 2).isEndRuleMet;

describe.each(GAME_TEMPLATES.filter(({ key }) => key in MATCHES))('$name', (template) => {
  const { rounds, winnerSeat } = MATCHES[template.key];

  test('accepts the points of its match', () => {
    expect(rounds.flat().filter((points) => validatePoints(template, points))).toEqual([]);
  });

  test('first meets its end rule in the last round', () => {
    expect(isEndRuleMet(template.key, rounds.slice(0, -1))).toBe(false);
    expect(isEndRuleMet(template.key, rounds)).toBe(true);
  });

  test('names the winner by its rule', () => {
    expect(getWinnerSeats(playMatch(template.key, rounds))).toEqual([winnerSeat]);
  });
});

test('MATCHES covers every template that points alone end on the rounds sheet', () => {
  const keys = GAME_TEMPLATES.filter((template) => !hasOwnSheet(template)).map(({ key }) => key);

  expect(Object.keys(MATCHES)).toEqual(expect.arrayContaining(keys));
});

test('every template passes the schema of a game', () => {
  expect(
    GAME_TEMPLATES.filter((template) => !gameFieldsSchema.safeParse(template).success),
  ).toEqual([]);
});

test('the partnership games open in team mode', () => {
  const keys = GAME_TEMPLATES.filter(({ defaultMode }) => defaultMode === 'teams').map(
    ({ key }) => key,
  );

  expect(keys.sort()).toEqual([
    'belote',
    'buraco',
    'canasta',
    'euchre',
    'partnerDominoes',
    'spades',
    'truco',
  ]);
});

describe('Scrabble', () => {
  const rounds = repeatRound(40, [20, 35]);

  test('never ends by itself', () => {
    expect(isEndRuleMet('scrabble', rounds)).toBe(false);
  });

  test('names the highest total when finished by hand', () => {
    expect(getWinnerSeats(playMatch('scrabble', rounds))).toEqual([1]);
  });
});

describe('the first use of a template on two devices', () => {
  const copyAt = (now, deletedCopy?) =>
    copyTemplate(getTemplate('hearts'), deletedCopy, new RecordBuilder({ now, seed: now }).context);

  test('creates the same game', () => {
    expect(copyAt(1_000)).toEqual(copyAt(2_000));
  });

  test('keeps an earlier edit over a later untouched copy, whichever device syncs first', () => {
    const editedCopy = editRecord(copyAt(1_000), { targetScore: 50 }, 1_000);
    const untouchedCopy = copyAt(2_000);

    expect(mergeRecords(editedCopy, untouchedCopy)).toEqual(editedCopy);
    expect(mergeRecords(untouchedCopy, editedCopy)).toEqual(editedCopy);
  });

  test('revives a deleted copy with the rules of the template', () => {
    const deletedCopy = editRecord(copyAt(1_000), { targetScore: 50, deleted: true }, 3_000);

    expect(mergeRecords(copyAt(2_000, deletedCopy), deletedCopy)).toMatchObject({
      deleted: false,
      targetScore: 100,
    });
  });
});
