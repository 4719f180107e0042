import { RecordBuilder } from '../../../dev/sample/recordBuilder';
import { playTurns } from '../../../dev/sample/scoreSheetMatches';
import { addParticipant, editParticipant } from '../match/participantEdits';
import { getFinalTotals } from '../match/results';
import { listRoundEdits, undoRoundEdits } from '../match/roundUndo';
import { mergeRecords } from '../merge';
import { getPlayedRounds, getRoundPoints, matchSchema } from '../records/match';
import { saveClosingAdjustment, saveTurn, saveTurns } from './turnEdits';
import { getNextTurn, turnsModule } from './turns';

const builder = new RecordBuilder();
const competitors = builder.addPlayers('Ana', 'Ben', 'Carla');
const { now } = builder.context;

function playMatch(gameSource, turns) {
  const game = builder.addGame(gameSource);
  return playTurns(builder, builder.addMatch({ game, competitors, status: 'active' }), turns);
}

function createRaceFields(ending, rules = {}) {
  return {
    name: 'Race',
    ...rules,
    scoreSheet: { kind: 'turns', ending, hasClosingAdjustment: false },
  };
}

const listRows = (match) => getPlayedRounds(match).map((row) => getRoundPoints(match, row));

describe('turn order', () => {
  test('the fourth turn of three players starts the second row', () => {
    expect(listRows(playMatch('scrabble', [12, 8, null, 30]))).toEqual([
      [12, 8, 0],
      [30, null, null],
    ]);
  });

  test('saving the first turn of a row twice fills one cell', () => {
    const saveFirstTurn = (match) => saveTurn(match, { rowIndex: 0, key: 'a' }, { points: 9 }, now);

    expect(listRows(saveFirstTurn(saveFirstTurn(playMatch('scrabble', []))))).toEqual([
      [9, null, null],
    ]);
  });

  test('a participant who left is skipped', () => {
    const match = editParticipant(playMatch('scrabble', [12]), 'b', { leftAt: now }, now);

    expect(getNextTurn(match)).toEqual({ rowIndex: 0, key: 'c' });
  });

  test('a participant who joins plays last in the current row', () => {
    const match = addParticipant(
      playMatch('scrabble', [1, 2, 3]),
      { id: 'diego' },
      builder.context,
    );

    expect(getNextTurn(match)).toEqual({ rowIndex: 0, key: match.participants[3].key });
  });

  test('clearing the only turn of a row returns to that turn', () => {
    const match = saveTurns(playMatch('scrabble', [1, 2, 3, 4]), 'turn-2', { a: undefined }, now);

    expect(listRows(match)).toEqual([[1, 2, 3]]);
    expect(getNextTurn(match)).toEqual({ rowIndex: 1, key: 'a' });
  });
});

describe('endings', () => {
  // Ben reaches the target of 100 on his first turn.
  const turns = [10, 100, 10, 10, 10];

  test.each([
    ['immediate', 2],
    ['completeRound', 3],
    ['lastTurnEach', 4],
  ])('%s ends after %i turns', (ending, expectedTurnCount) => {
    const hasEnded = (turnCount) =>
      turnsModule.isEndRuleMet(playMatch(createRaceFields(ending), turns.slice(0, turnCount)));

    expect([1, 2, 3, 4, 5].find(hasEnded)).toBe(expectedTurnCount);
  });

  test('overtaking during the last turns grants no further ones', () => {
    const match = playMatch(createRaceFields('lastTurnEach'), [10, 100, 150, 10]);

    expect(turnsModule.isEndRuleMet(match)).toBe(true);
  });

  test('a round limit counts completed rows', () => {
    const game = createRaceFields('immediate', { roundLimit: 2 });

    expect(turnsModule.isEndRuleMet(playMatch(game, [1, 2, 3, 4, 5]))).toBe(false);
    expect(turnsModule.isEndRuleMet(playMatch(game, [1, 2, 3, 4, 5, 6]))).toBe(true);
  });
});

describe('opening minimum', () => {
  const turns = [450, 500, null, 300, 300, null];

  test('small turns count only after the player has opened', () => {
    expect(getFinalTotals(playMatch('farkle', turns))).toEqual([0, 800, 0]);
  });

  test('correcting the opening turn changes what later turns count', () => {
    const corrections = { a: { points: 550 }, b: { points: 50 } };
    const match = saveTurns(playMatch('farkle', turns), 'turn-1', corrections, now);

    expect(getFinalTotals(match)).toEqual([850, 0, 0]);
  });
});

describe('closing adjustment', () => {
  function closeMatch(...leftovers) {
    const values = Object.fromEntries(leftovers.map((value, seat) => ['abc'[seat], { value }]));
    return saveClosingAdjustment(playMatch('scrabble', [100, 100, 100]), values, now);
  }

  test('whoever went out adds what the others subtract', () => {
    expect(getFinalTotals(closeMatch(7, 0, 4))).toEqual([93, 111, 96]);
  });

  test('nobody adds anything if nobody went out', () => {
    expect(getFinalTotals(closeMatch(7, 1, 4))).toEqual([93, 99, 96]);
  });

  test('correcting one leftover changes the gain too', () => {
    const match = saveClosingAdjustment(closeMatch(7, 0, 4), { a: { value: 10 } }, now);

    expect(getFinalTotals(matchSchema.parse(match))).toEqual([90, 114, 96]);
  });
});

describe('two devices', () => {
  const match = playMatch('scrabble', [1, 2, 3]);
  const local = saveTurns(match, null, { a: { points: 10 } }, now + 1);
  const remote = saveTurns(match, null, { b: { points: 20 } }, now + 2);

  test('turns of one new row merge into that row', () => {
    expect(listRows(mergeRecords(local, remote))[1]).toEqual([10, 20, null]);
  });

  test('undoing a turn keeps the other device’s turn in its row', () => {
    const undone = undoRoundEdits(mergeRecords(local, remote), listRoundEdits(match, local), now);

    expect(listRows(undone)[1]).toEqual([null, 20, null]);
  });

  test('an undo leaves a score that the other device has corrected since', () => {
    const corrected = saveTurns(local, 'turn-2', { a: { points: 15 } }, now + 3);
    const undone = undoRoundEdits(corrected, listRoundEdits(match, local), now);

    expect(listRows(undone)[1]).toEqual([15, null, null]);
  });

  test('a row entered again after an undo still merges', () => {
    const undone = undoRoundEdits(local, listRoundEdits(match, local), now + 3);
    const entered = saveTurns(undone, null, { a: { points: 11 } }, now + 4);

    expect(listRows(mergeRecords(entered, remote)).slice(1)).toEqual([[11, 20, null]]);
  });
});
