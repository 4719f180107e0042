import { RecordBuilder } from '../../../dev/sample/recordBuilder';
import { createRecordedMatch } from '../match/create';
import { reopenMatch } from '../match/edits';
import { getFinalTotals } from '../match/results';
import { mergeRecords } from '../merge';
import { counterModule, listLogEntries } from './counter';
import { addCounterTap } from './counterEdits';

const builder = new RecordBuilder();
const competitors = builder.addPlayers('Ana', 'Ben');

function createActiveMatch(gameSource) {
  return builder.addMatch({ game: builder.addGame(gameSource), competitors, status: 'active' });
}

/** Each tap is `[participantKey, points, delayMs]`. */
function applyTaps(initialMatch, taps) {
  let { now } = builder.context;
  let state = { match: initialMatch, tap: null };
  for (const [key, points, delayMs = 100] of taps) {
    now += delayMs;
    state = addCounterTap(state.match, { key, points }, state.tap, { ...builder.context, now });
  }
  return state.match;
}

const listPoints = (match) =>
  listLogEntries(match)
    .map(({ points }) => points)
    .reverse();

test.each([
  [
    'quick taps on one panel join',
    [
      ['a', 1],
      ['a', 3],
      ['a', 1],
    ],
    [5],
  ],
  [
    'a tap after a pause is a new entry',
    [
      ['a', 1],
      ['a', 3, 2_001],
    ],
    [1, 3],
  ],
  [
    'a tap on another panel ends the entry',
    [
      ['a', 1],
      ['b', 3],
      ['a', 1],
    ],
    [1, 3, 1],
  ],
  [
    'taps that cancel out leave no entry',
    [
      ['a', 1],
      ['a', -1],
    ],
    [],
  ],
  [
    'a tap after a cancelled entry is a new one',
    [
      ['a', 1],
      ['a', -1],
      ['a', 3],
    ],
    [3],
  ],
])('%s', (_title, taps, expected) => {
  expect(listPoints(applyTaps(createActiveMatch('truco'), taps))).toEqual(expected);
});

test('joined taps stay within the highest allowed points', () => {
  const scoreSheet = { kind: 'counter', steps: [3], startingScore: 0 };
  const match = createActiveMatch({ name: 'Darts', roundMax: 6, scoreSheet });

  expect(listPoints(applyTaps(match, Array(3).fill(['a', 3])))).toEqual([6, 3]);
});

test('the match ends with the entry that reaches the target', () => {
  const match = applyTaps(createActiveMatch('truco'), [
    ['a', 9],
    ['b', 9],
  ]);

  expect(counterModule.isEndRuleMet(match)).toBe(false);
  expect(counterModule.isEndRuleMet(applyTaps(match, [['b', 3]]))).toBe(true);
});

test('everyone gets the starting score once', () => {
  const match = applyTaps(createActiveMatch('catan'), [
    ['a', 1],
    ['b', 2],
  ]);

  expect(getFinalTotals(match)).toEqual([3, 4]);
});

test('a reopened totals-only result gains no starting score', () => {
  const game = builder.addGame('catan');
  const setup = { gameId: game.id, rules: game, competitors };
  const match = reopenMatch(createRecordedMatch(setup, { totals: [9, 7] }, builder.context), 0);

  expect(getFinalTotals(applyTaps(match, [['a', 1]]))).toEqual([10, 7]);
});

describe('two devices that tap one counter', () => {
  function listMergedTotals(gameKey) {
    const match = createActiveMatch(gameKey);
    const local = applyTaps(match, [
      ['a', 1],
      ['a', 2],
    ]);
    const remote = applyTaps(match, [
      ['a', 1],
      ['a', 1],
      ['b', 2],
    ]);
    return [mergeRecords(local, remote), mergeRecords(remote, local)].map(getFinalTotals);
  }

  test('lose no tap', () => {
    expect(listMergedTotals('carcassonne')).toEqual([
      [5, 2],
      [5, 2],
    ]);
  });

  test('add the starting score once', () => {
    expect(listMergedTotals('catan')).toEqual([
      [7, 4],
      [7, 4],
    ]);
  });
});
