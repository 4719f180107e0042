import { RecordBuilder } from '../../../dev/sample/recordBuilder';
import { addSheetMatch, buildSheetMatch } from '../../../tests/support/sheetMatches';
import { createRoster } from '../roster/roster';
import { computeInputStatistics } from './inputStatistics';

function computeCompetitorInputs({ records }, { id }) {
  return computeInputStatistics(records.matches, createRoster(records.players, records.teams), id);
}

describe('bids', () => {
  test('an exact bid is made', () => {
    const { builder } = buildSheetMatch('wizard', 2, {
      hands: ['1/1 | 0/0', '1/2 | 0/0', '0/1 | 2/2'],
    });

    expect(computeCompetitorInputs(builder, builder.records.players[0])).toMatchObject({
      bids: { bidCount: 3, madeCount: 1 },
      zeroBids: { bidCount: 1, madeCount: 0 },
    });
  });

  test('a bid without tricks is not counted', () => {
    const { builder } = buildSheetMatch('wizard', 2, { hands: ['1/1 | 0/0', '1 | 0'] });

    expect(computeCompetitorInputs(builder, builder.records.players[0]).bids.bidCount).toBe(1);
  });

  test.each([
    ['a bid is made together with the contract', '4/2 3/5 | 3/3 3/3', 1],
    ['a nil is lost although the contract is made', 'nil/1 4/6 | 3/3 3/3', 0],
  ])('in a pair, %s', (_title, hand, madeCount) => {
    const { builder } = buildSheetMatch('spades', 'pairs', { hands: [hand] });

    expect(computeCompetitorInputs(builder, builder.records.players[0]).bids).toEqual({
      bidCount: 1,
      madeCount,
    });
  });

  test('a team has the bids of both its players', () => {
    const { builder } = buildSheetMatch('spades', 'pairs', {
      hands: ['4/2 3/5 | 3/3 3/3', 'nil/1 4/6 | 3/3 3/3'],
    });

    expect(computeCompetitorInputs(builder, builder.records.teams[0]).bids).toEqual({
      bidCount: 4,
      madeCount: 3,
    });
  });
});

describe('categories', () => {
  function listAverages(gameKey, ...columns) {
    const builder = new RecordBuilder();
    const game = builder.addGame(gameKey);
    const competitors = builder.addPlayers('Ana', 'Ben');
    for (const values of columns) addSheetMatch(builder, { game, competitors, columns: [values] });
    return computeCompetitorInputs(builder, competitors[0]).categories.map(({ row, average }) => [
      row.key,
      average,
    ]);
  }

  test('each is averaged in points, over the matches that filled it', () => {
    expect(listAverages('ticketToRide', [60, 30, 9], [45, null, 0])).toEqual([
      ['routes', 52.5],
      ['completedTickets', 30],
      ['failedTickets', -4.5],
    ]);
  });

  test('an empty optional row counts as 0', () => {
    const values = [...Array(11).fill(null), 50, null];

    expect(listAverages('yahtzee', [...values, 1], values).at(-1)).toEqual(['extraYahtzees', 50]);
  });
});

describe('turns', () => {
  function computeTurns(gameKey) {
    const builder = new RecordBuilder();
    const game = builder.addGame(gameKey);
    const competitors = builder.addPlayers('Ana', 'Ben');
    builder.addMatch({
      game,
      competitors,
      rounds: [
        [12, 90],
        [0, 8],
      ],
    });
    const match = builder.addMatch({
      game,
      competitors,
      rounds: [
        [74, 5],
        [null, 9],
      ],
    });
    return { match, turns: computeCompetitorInputs(builder, competitors[0]).turns };
  }

  test('the best turn is the highest of the competitor’s own', () => {
    const { match, turns } = computeTurns('qwirkle');

    expect(turns).toEqual({ best: { points: 74, match }, average: 86 / 3, turnCount: 3 });
  });

  test('a game that is scored in rounds has none', () => {
    expect(computeTurns('dominoes').turns).toBeNull();
  });
});
