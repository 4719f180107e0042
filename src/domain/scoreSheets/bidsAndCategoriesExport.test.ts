import { RecordBuilder } from '../../../dev/sample/recordBuilder';
import { buildSheetMatch } from '../../../tests/support/sheetMatches';
import { exportHistory } from '../export/exportHistory';
import { parseImportFile } from '../import';
import { createMatchRecord } from '../import/importedRecord';
import { planImport } from '../import/importPlan';
import { getFinalTotals } from '../match/results';
import { runTask } from '../task';
import { saveHandInputs } from './bidsEdits';

function exportAndImport(builder, match) {
  const [text] = runTask(exportHistory({ ...builder.records, matches: [match] }));
  const { records, context } = new RecordBuilder();
  const plan = runTask(planImport(parseImportFile(text), records, { context }));
  return createMatchRecord(plan.matches[0], context.ownerId);
}

function describeInputs(match) {
  const rounds = match.rounds.map(({ id, kind, scores, bids, tricks }) => ({
    id,
    kind,
    scores,
    bids,
    tricks,
  }));
  return { rounds, totals: getFinalTotals(match) };
}

test.each([
  ['spades', 'pairs', { hands: ['nil/0 4/6 | 3/3 4/4', '1/6 1/5 | 1/1 1/1', '4 3 | 2'] }],
  [
    'yahtzee',
    2,
    {
      columns: [
        [3, 6, 9, 12, 15, 18, 20, 0, 25, 30, 40, 50, 22, 1],
        [null, 4],
      ],
    },
  ],
  [
    'ticketToRide',
    2,
    {
      columns: [
        [60, 31, 9, 10],
        [44, 12, 0, 0],
      ],
    },
  ],
])('the inputs of %s survive export and import', (game, players, inputs) => {
  const { builder, match } = buildSheetMatch(game, players, { ...inputs, isFinished: true });

  expect(describeInputs(exportAndImport(builder, match))).toEqual(describeInputs(match));
});

test('a blind bid and a bonus survive export and import', () => {
  const { builder, match } = buildSheetMatch('skullKing', 2, {
    hands: ['0/0 | 1/1'],
    isFinished: true,
  });
  const inputs = {
    bids: { 'a-0': { bid: 0, isBlind: true } },
    tricks: { 'b-0': { tricks: 1, bonus: 30 } },
  };
  const [round] = exportAndImport(builder, saveHandInputs(match, 0, inputs, Date.now())).rounds;

  expect(round).toMatchObject(inputs);
});
