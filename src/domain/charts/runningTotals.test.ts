import { buildSheetMatch } from '../../../tests/support/sheetMatches';
import { createStatisticsHistory } from '../../../tests/support/statisticsHistory';
import { saveClosingAdjustment, saveTurns } from '../scoreSheets/turnEdits';
import { computeRunningTotals } from './runningTotals';

function listRunningTotals(match) {
  return computeRunningTotals(match).map((series) => series.map(({ value }) => value));
}

test('running totals start at 0', () => {
  const { ana, ben, addResult } = createStatisticsHistory();
  expect(listRunningTotals(addResult([ana, ben], [10, -5]))).toEqual([
    [0, 10],
    [0, -5],
  ]);
});

test('running totals skip a deleted round', () => {
  const { ana, ben, addResult } = createStatisticsHistory();
  const match = addResult([ana, ben], [], {
    rounds: [
      [10, -5],
      [99, 99],
      [20, null],
    ],
  });
  match.rounds[1].deleted = true;
  expect(listRunningTotals(match)).toEqual([
    [0, 10, 30],
    [0, -5, -5],
  ]);
});

test('running totals have no point for a hand with bids alone', () => {
  const { match } = buildSheetMatch('wizard', 2, { hands: ['1/1 | 0/0', '2 | 1'] });

  expect(listRunningTotals(match)).toEqual([
    [0, 30],
    [0, 20],
  ]);
});

test('running totals end with the closing adjustment', () => {
  const { match } = buildSheetMatch('scrabble', 2);
  const played = saveTurns(match, null, { a: { points: 30 }, b: { points: 25 } }, match.updatedAt);
  const closed = saveClosingAdjustment(
    played,
    { a: { value: 4 }, b: { value: 0 } },
    match.updatedAt,
  );

  expect(listRunningTotals(closed)).toEqual([
    [0, 30, 26],
    [0, 25, 29],
  ]);
});
