import { buildSheetMatch, fillCell } from '../../../tests/support/sheetMatches';
import { getTemplate } from '../games/templates';
import { addParticipant, editParticipant } from '../match/participantEdits';
import { getFinalTotals } from '../match/results';
import { listRoundEdits, undoRoundEdits } from '../match/roundUndo';
import { mergeRecords } from '../merge';
import { matchSchema } from '../records/match';
import { categoriesModule, computeCategoryTotal } from './categories';
import { findNextEmptyCell, findNextTurn } from './categoriesEdits';
import { validateCategoryValue } from './categoriesRows';

const YAHTZEE_VALUES = [3, 6, 9, 12, 15, 18, 20, 0, 25, 30, 40, 50, 22, 1];

function replaceValue(index, value) {
  return YAHTZEE_VALUES.map((other, otherIndex) => (otherIndex === index ? value : other));
}

function getRow(game, rowKey) {
  return getTemplate(game).scoreSheet.rows.find(({ key }) => key === rowKey);
}

describe('computeCategoryTotal', () => {
  test.each([
    ['adds the bonus at 63', 'yahtzee', replaceValue(13, null), 285],
    ['adds 100 for an extra Yahtzee', 'yahtzee', YAHTZEE_VALUES, 385],
    ['adds no bonus at 62', 'yahtzee', replaceValue(0, 2), 349],
    ['ignores extra Yahtzees without the first', 'yahtzee', replaceValue(11, 0), 235],
    ['adds the bonus before every row is filled', 'yahtzee', [null, null, null, 20, 20, 24], 99],
    ['is 0 for an empty sheet', 'yahtzee', Array(14).fill(null), 0],
    ['subtracts a row', 'ticketToRide', [60, 31, 9, 10], 92],
    ['adds a negative value', 'sevenWonders', [-3, 4, 10, 12, 0, 3, 5], 31],
  ])('%s', (_, game, values, expectedTotal) => {
    expect(computeCategoryTotal(getTemplate(game), values)).toBe(expectedTotal);
  });
});

describe('the totals of a match', () => {
  const { match } = buildSheetMatch('yahtzee', 2, { columns: [YAHTZEE_VALUES, [1]] });

  test('include the derived points', () => {
    expect(getFinalTotals(matchSchema.parse(match))).toEqual([385, 1]);
  });

  test('lose the bonus with a correction', () => {
    expect(getFinalTotals(fillCell(match, 'ones', 0, 2))).toEqual([349, 1]);
  });

  test('lose the extra Yahtzees with the first one', () => {
    expect(getFinalTotals(fillCell(match, 'yahtzee', 0, 0))).toEqual([235, 1]);
  });

  test('subtract a row', () => {
    const { match: tickets } = buildSheetMatch('ticketToRide', 2, { columns: [[60, 31, 9, 10]] });

    expect(getFinalTotals(tickets)).toEqual([92, null]);
  });

  test('get the bonus again after it was undone', () => {
    const { match: before } = buildSheetMatch('yahtzee', 2, { columns: [[3, 6, 9, 12, 15]] });
    const after = fillCell(before, 'sixes', 0, 18);
    const undone = undoRoundEdits(after, listRoundEdits(before, after), after.updatedAt + 1);

    expect([undone, fillCell(undone, 'sixes', 0, 18)].map(getFinalTotals)).toEqual([
      [45, null],
      [98, null],
    ]);
  });
});

describe('two devices', () => {
  const { match } = buildSheetMatch('yahtzee', 2, { columns: [[3, 6, 9, 12]] });

  test('that fill different cells of a new row lose neither', () => {
    const merged = mergeRecords(fillCell(match, 'chance', 0, 20), fillCell(match, 'chance', 1, 7));

    expect(getFinalTotals(merged)).toEqual([50, 7]);
  });

  test('that reach the threshold only together get the bonus once', () => {
    const local = fillCell(match, 'fives', 0, 15);
    const remote = fillCell(match, 'sixes', 0, 18);
    const merged = mergeRecords(local, remote);

    expect(getFinalTotals(mergeRecords(merged, mergeRecords(remote, local)))).toEqual([98, null]);
  });

  test('that each reach the threshold get the bonus once', () => {
    const base = fillCell(match, 'fives', 0, 15);
    const merged = mergeRecords(fillCell(base, 'sixes', 0, 18), fillCell(base, 'sixes', 0, 18));

    expect(getFinalTotals(merged)).toEqual([98, null]);
  });
});

describe('invalid values', () => {
  test.each([
    ['yahtzee', 'twos', 7, 'notAllowed'],
    ['yahtzee', 'chance', 0, 'notAllowed'],
    ['wingspan', 'eggs', -1, 'negative'],
    ['wingspan', 'eggs', 10_000, 'tooLarge'],
  ])('%s rejects in %s the value %i as %s', (game, rowKey, value, kind) => {
    expect(validateCategoryValue(getRow(game, rowKey), value).kind).toBe(kind);
  });

  test('are never stored', () => {
    const { match } = buildSheetMatch('yahtzee', 2);

    expect(() => fillCell(match, 'twos', 0, 7)).toThrow(
      'value 7 is invalid for the row with key "twos"',
    );
  });
});

describe('progress', () => {
  const REQUIRED_VALUES = YAHTZEE_VALUES.slice(0, 13);
  const { builder, match } = buildSheetMatch('yahtzee', 2, {
    columns: [REQUIRED_VALUES, REQUIRED_VALUES],
  });

  test('the match ends without the optional row', () => {
    expect(categoriesModule.isEndRuleMet(match)).toBe(true);
  });

  test('an empty cell keeps the match open', () => {
    expect(categoriesModule.isEndRuleMet(fillCell(match, 'chance', 1, null))).toBe(false);
  });

  test('an empty cell of a player who left does not keep the match open', () => {
    const left = editParticipant(
      fillCell(match, 'chance', 1, null),
      'b',
      { leftAt: 1 },
      Date.now(),
    );

    expect(categoriesModule.isEndRuleMet(left)).toBe(true);
  });

  test('a player who joins has the next turn', () => {
    const joined = addParticipant(match, { id: 'late' }, builder.context);

    expect(findNextTurn(joined)).toEqual({ key: joined.participants[2].key, turnIndex: 0 });
  });

  test('the next empty cell wraps around from the last row to the first', () => {
    const { match: birds } = buildSheetMatch('wingspan', 2, {
      columns: [
        [null, 1, 1, 1, 1, 1],
        [1, 1, 1, 1, 1, null],
      ],
    });
    const cell = findNextEmptyCell(birds, { row: getRow('wingspan', 'eggs'), key: 'a' });

    expect([cell, findNextEmptyCell(birds, cell)]).toMatchObject([
      { row: { key: 'tuckedCards' }, key: 'b' },
      { row: { key: 'birds' }, key: 'a' },
    ]);
  });
});
