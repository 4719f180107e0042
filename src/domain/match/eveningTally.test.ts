import { RecordBuilder } from '../../../dev/sample/recordBuilder';
import { getEveningTally } from './eveningTally';

const builder = new RecordBuilder();
const [ana, ben, carla] = builder.addPlayers('Ana', 'Ben', 'Carla');
const game = builder.addGame('dominoes');
const getTime = (day, hour) => new Date(2026, 5, day, hour).getTime();

/** The first of `competitors` wins. */
function addWin(competitors, startedAt, options) {
  return builder.addMatch({ game, competitors, startedAt, winnerSeats: [0], ...options });
}

test('an evening runs past midnight, and wins follow the players across seats', () => {
  const matches = [
    addWin([ana, ben], getTime(11, 1)),
    addWin([ben, ana], getTime(10, 23)),
    addWin([ana, ben], getTime(10, 21)),
    addWin([ben, ana], getTime(9, 21)),
  ];
  expect(getEveningTally(matches[0], matches, getTime(11, 2))).toEqual({
    winCounts: [2, 1],
    isDaytime: false,
  });
});

test('other games, other opponents and draws do not count', () => {
  const startedAt = getTime(10, 20);
  const matches = [
    addWin([ana, ben], startedAt, { winnerSeats: [0, 1] }),
    addWin([ana, carla], startedAt),
    addWin([ana, ben], startedAt, { game: builder.addGame('board') }),
  ];
  expect(getEveningTally(matches[0], matches, getTime(10, 21))).toBeNull();
});
