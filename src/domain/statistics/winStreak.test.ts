import { RecordBuilder } from '../../../dev/sample/recordBuilder';
import { createRoster } from '../roster/roster';
import { countWinStreak } from './winStreak';

const builder = new RecordBuilder();
const [ana, ben, carla] = builder.addPlayers('Ana', 'Ben', 'Carla');
const game = builder.addGame('dominoes');
const roster = createRoster(builder.records.players, []);

function createResult(winnerSeats, competitors = [ana, ben]) {
  return builder.addMatch({ game, competitors, winnerSeats });
}

const createWin = () => createResult([0]);

function countLatestStreak(...matchesNewestFirst) {
  return countWinStreak(matchesNewestFirst, roster, matchesNewestFirst[0]);
}

test('a loss ends the streak', () => {
  expect(countLatestStreak(createWin(), createWin(), createResult([1]), createWin())).toBe(2);
});

test('a match that nobody won ends the streak', () => {
  expect(countLatestStreak(createWin(), createResult([]), createWin())).toBe(1);
});

test('a match without the winner is skipped', () => {
  expect(countLatestStreak(createWin(), createResult([0], [ben, carla]), createWin())).toBe(2);
});

test('an earlier shared win continues the streak', () => {
  expect(countLatestStreak(createWin(), createResult([0, 1]), createWin())).toBe(3);
});

test('a match with several winners has no streak', () => {
  expect(countLatestStreak(createResult([0, 1]), createWin())).toBe(0);
});

test('later wins do not count for an earlier match', () => {
  const matches = [createWin(), createWin(), createWin()];
  expect(countWinStreak(matches, roster, matches[1])).toBe(2);
});

test('a match outside countedMatches has no streak', () => {
  expect(countWinStreak([createWin(), createWin()], roster, createWin())).toBe(0);
});
