import { createStatisticsHistory } from '../../../tests/support/statisticsHistory';
import { rankByRating } from './rankings';
import { computeExpectedScore, computeRatings } from './ratings';

function getRatings({ records, getRoster }, ...players) {
  const ratings = computeRatings(records.matches, getRoster());
  return players.map(({ id }) => ratings.get(id));
}

test('the expected scores of the worked example add up to 2.867', () => {
  const scores = [1609, 1477, 1388, 1586, 1720].map((rating) => computeExpectedScore(1613, rating));
  expect(scores.reduce((sum, score) => sum + score)).toBeCloseTo(2.867, 3);
});

test('a first win moves 16 points from the loser to the winner', () => {
  const history = createStatisticsHistory();
  const { ana, ben, hearts } = history;
  history.addResult([ana, ben], [36, 109], { game: hearts });
  expect(getRatings(history, ana, ben)).toEqual([1516, 1484]);
});

test('a match counts as all its pairs, with K divided by the number of opponents', () => {
  const history = createStatisticsHistory();
  const { ana, ben, carla } = history;
  history.addResult([ana, ben, carla], [50, 50, 40]);
  expect(getRatings(history, ana, ben, carla)).toEqual([1508, 1508, 1484]);
});

test('a winner chosen by hand outranks a higher total', () => {
  const history = createStatisticsHistory();
  const { ana, ben } = history;
  history.addResult([ana, ben], [90, 10], { winnerSeats: [1] });
  expect(getRatings(history, ana, ben)).toEqual([1484, 1516]);
});

test.each([
  ['everyone won', { winnerSeats: [0, 1] }],
  ['no one won', { winnerSeats: [] }],
  ['was abandoned', { status: 'abandoned' }],
])('a match that %s changes nothing', (_description, options) => {
  const history = createStatisticsHistory();
  const { ana, ben } = history;
  history.addResult([ana, ben], [90, 10]);
  history.addResult([ana, ben], [90, 10], options);
  expect(getRatings(history, ana, ben)).toEqual([1516, 1484]);
});

test('matches are applied in order of start time', () => {
  const history = createStatisticsHistory();
  const { ana, ben } = history;
  history.addResult([ana, ben], [10, 90], { startedAt: 20 });
  history.addResult([ana, ben], [90, 10], { startedAt: 10 });
  // 1516 - 32 / (1 + 10 ** (-32 / 400))
  expect(getRatings(history, ana)[0]).toBeCloseTo(1498.53, 2);
});

test('ratings that round to the same value share a rank', () => {
  const rows = ['Ana', 'Ben', 'Carla'].map((name) => ({ id: name, name }));
  const ratings = new Map(Object.entries({ Ben: 1520.4, Carla: 1519.6 }));
  expect(rankByRating(rows, ratings)).toMatchObject([
    { name: 'Ben', rank: 1, rating: 1520 },
    { name: 'Carla', rank: 1, rating: 1520 },
    { name: 'Ana', rank: 3, rating: 1500 },
  ]);
});
