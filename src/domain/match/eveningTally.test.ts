import { RecordBuilder } from '../../../dev/sample/recordBuilder';
import { createRoster } from '../roster/roster';
import { getEveningTally } from './eveningTally';

const builder = new RecordBuilder();
const [ana, ben, carla] = builder.addPlayers('Ana', 'Ben', 'Carla');
const game = builder.addGame('dominoes');
const roster = createRoster([ana, ben, carla], []);
const getTime = (day, hour) => new Date(2026, 5, day, hour).getTime();

/** The first of `competitors` wins. */
function addWin(competitors, startedAt, options) {
  return builder.addMatch({ game, competitors, startedAt, winnerSeats: [0], ...options });
}

test('an evening runs past midnight', () => {
  const matches = [getTime(11, 1), getTime(10, 21), getTime(9, 21)].map((startedAt) =>
    addWin([ana, ben], startedAt),
  );
  expect(getEveningTally(matches[0], matches, roster, getTime(11, 2))).toEqual({
    winCounts: [2, 0],
    isDaytime: false,
  });
});

test('wins follow the players across seats', () => {
  const matches = [
    addWin([ana, ben], getTime(10, 23)),
    addWin([ben, ana], getTime(10, 22)),
    addWin([ana, ben], getTime(10, 21)),
  ];
  expect(getEveningTally(matches[0], matches, roster, getTime(11, 0)).winCounts).toEqual([2, 1]);
});

test('wins follow a player who was merged', () => {
  const matches = [addWin([ana, ben], getTime(10, 22)), addWin([carla, ben], getTime(10, 21))];
  const mergedRoster = createRoster([ana, ben, { ...carla, mergedIntoId: ana.id }], []);
  expect(getEveningTally(matches[0], matches, mergedRoster, getTime(10, 23)).winCounts).toEqual([
    2, 0,
  ]);
});

test.each([
  ['a draw', addWin([ana, ben], getTime(10, 20), { winnerSeats: [0, 1] })],
  ['another opponent', addWin([ana, carla], getTime(10, 20))],
  ['another game', addWin([ana, ben], getTime(10, 20), { game: builder.addGame('board') })],
  ['a forfeit', { ...addWin([ana, ben], getTime(10, 20)), isForfeit: true }],
])('a match with %s does not count', (_title, match) => {
  const nextMatch = addWin([ana, ben], getTime(10, 21));
  expect(getEveningTally(nextMatch, [match], roster, getTime(10, 21))).toBeNull();
});
