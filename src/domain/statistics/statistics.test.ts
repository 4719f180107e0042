import { createStatisticsHistory } from '../../../tests/support/statisticsHistory';
import { summarizeRecentResults } from './recentResults';
import { computeHeadToHead } from './headToHead';
import { summarizeYears } from './overview';
import { getWinPercent } from './tallies';
import { computeTeamPlay } from './teamPlay';

describe('overview', () => {
  describe('where the lowest wins', () => {
    const { ana, ben, hearts, addResult, getStatistics } = createStatisticsHistory();
    addResult([ana, ben], [36, 109], { game: hearts });
    addResult([ana, ben], [101, 70], { game: hearts });
    const { overview } = getStatistics(ana);

    test('the lower total is a win', () => {
      expect(overview.results).toMatchObject([{ isWin: true }, { isWin: false }]);
    });

    test('the lowest total is the best score', () => {
      expect(overview.best.total).toBe(36);
    });
  });

  test('a match that no one won counts as played without a win', () => {
    const { ana, ben, addResult, getStatistics } = createStatisticsHistory();
    addResult([ana, ben], [40, 10], { winnerSeats: [] });
    expect(getStatistics(ana).overview).toMatchObject({ playedCount: 1, winCount: 0 });
  });

  describe('a match without scores', () => {
    const { ana, ben, addResult, getStatistics } = createStatisticsHistory();
    addResult([ana, ben], [], { winnerSeats: [0] });
    addResult([ana, ben], [80, 90]);
    const { overview } = getStatistics(ana);

    test('counts as played', () => {
      expect(overview.playedCount).toBe(2);
    });

    test('is excluded from the average', () => {
      expect(overview.averageScore).toBe(80);
    });
  });

  test('the best score follows the latest win rule of an edited game', () => {
    const { ana, ben, rummy, addResult, getStatistics } = createStatisticsHistory();
    const editedGame = { ...rummy, winRule: 'lowest_at_end' };
    addResult([ana, ben], [5, 1]);
    addResult([ana, ben], [30, 90], { game: editedGame });
    addResult([ana, ben], [60, 90], { game: editedGame });
    expect(getStatistics(ana).overview.best.total).toBe(30);
  });

  test('the matches of a merged player count for the canonical one', () => {
    const { ana, ben, carla, addResult, getStatistics } = createStatisticsHistory();
    addResult([carla, ben], [50, 10]);
    carla.mergedIntoId = ana.id;
    expect(getStatistics(ana).overview).toMatchObject({ playedCount: 1, winCount: 1 });
  });

  test('a match counts once for a player whom a merge left with two seats', () => {
    const { ana, ben, carla, addResult, getStatistics } = createStatisticsHistory();
    addResult([ana, ben, carla], [10, 20, 50]);
    carla.mergedIntoId = ana.id;
    const { overview, rankings } = getStatistics(ana);
    expect(overview).toMatchObject({ playedCount: 1, winCount: 1, averageScore: 50 });
    expect(rankings[0]).toMatchObject({ name: 'Ana', playedCount: 1, winCount: 1 });
  });
});

test('the metrics by year have one row per year and game', () => {
  const { ana, ben, hearts, rummy, addResult, getStatistics } = createStatisticsHistory();
  const lastEvening = new Date(2024, 11, 31, 23);
  const firstMorning = new Date(2025, 0, 1, 1);
  addResult([ana, ben], [500, 90], { startedAt: lastEvening.getTime() });
  addResult([ana, ben], [520, 90], { startedAt: firstMorning.getTime() });
  addResult([ana, ben], [104, 90], { startedAt: firstMorning.getTime(), game: hearts });
  expect(summarizeYears(getStatistics(ana).overview.results)).toMatchObject([
    { year: 2024, gameId: rummy.id, averageScore: 500 },
    { year: 2025, gameId: rummy.id, averageScore: 520 },
    { year: 2025, gameId: hearts.id, averageScore: 104 },
  ]);
});

test.each([
  [1, 8, 13],
  [1, 3, 33],
  [0, 0, null],
])('%i wins in %i matches give a win rate of %s', (winCount, playedCount, expected) => {
  expect(getWinPercent({ winCount, playedCount })).toBe(expected);
});

describe('recent results', () => {
  const createResults = (letters) => [...letters].map((letter) => ({ isWin: letter === 'W' }));

  test.each([
    ['', 0, 0],
    ['WWWLWW', 2, 3],
    ['WWL', 0, 2],
  ])(
    '"%s" has a current streak of %i and a longest of %i',
    (letters, currentStreak, longestStreak) => {
      expect(summarizeRecentResults(createResults(letters))).toMatchObject({
        currentStreak,
        longestStreak,
      });
    },
  );

  test('keeps the last five results, oldest first', () => {
    expect(summarizeRecentResults(createResults('WWLLWLW')).lastResults).toEqual(
      createResults('LLWLW'),
    );
  });
});

describe('head to head', () => {
  function listRecords({ ana, getStatistics, getRoster }) {
    return computeHeadToHead(getStatistics(ana).overview.results, getRoster()).map(
      ({ name, aheadCount, behindCount, tieCount }) => [name, aheadCount, behindCount, tieCount],
    );
  }

  test('compares the ranks with each opponent, also in a match that a third player won', () => {
    const history = createStatisticsHistory();
    const { ana, ben, carla, diego } = history;
    history.addResult([ana, ben, carla, diego], [30, 50, 30, 10]);
    expect(listRecords(history)).toEqual([
      ['Ben', 0, 1, 0],
      ['Carla', 0, 0, 1],
      ['Diego', 1, 0, 0],
    ]);
  });

  test('counts a match that no one won as tied', () => {
    const history = createStatisticsHistory();
    history.addResult([history.ana, history.ben], [40, 10], { winnerSeats: [] });
    expect(listRecords(history)).toEqual([['Ben', 0, 0, 1]]);
  });
});

describe('in teams', () => {
  function createTeamHistory() {
    const history = createStatisticsHistory();
    const { builder, ana, ben, carla, diego } = history;
    return {
      ...history,
      addTeamResult: (members, totals) =>
        history.addResult(
          [
            builder.addTeam(members),
            builder.addTeam([ana, ben, carla, diego].filter((player) => !members.includes(player))),
          ],
          totals,
        ),
      getTeamPlay: (player) =>
        computeTeamPlay(history.records.matches, history.getRoster(), player.id),
    };
  }

  test('a team win counts for each member', () => {
    const { ana, ben, carla, addTeamResult, getTeamPlay } = createTeamHistory();
    addTeamResult([ana, ben], [500, 90]);
    expect([ana, ben, carla].map((player) => getTeamPlay(player).winCount)).toEqual([1, 1, 0]);
  });

  test('a team match is excluded from the individual metrics', () => {
    const { ana, ben, addTeamResult, getStatistics } = createTeamHistory();
    addTeamResult([ana, ben], [500, 90]);
    expect(getStatistics(ana).overview.playedCount).toBe(0);
  });

  test('a player who joins a team later gets none of its earlier matches', () => {
    const { builder, records, ana, ben, addTeamResult, getTeamPlay } = createTeamHistory();
    addTeamResult([ana, ben], [500, 90]);
    const eva = builder.addPlayer('Eva');
    records.teams[0] = { ...records.teams[0], memberIds: [ana.id, eva.id] };
    expect([ben, eva].map((player) => getTeamPlay(player).playedCount)).toEqual([1, 0]);
  });

  test('of two partners with equal wins, the one with the higher win rate is the best', () => {
    const { ana, ben, carla, addTeamResult, getTeamPlay } = createTeamHistory();
    addTeamResult([ana, ben], [500, 90]);
    addTeamResult([ana, ben], [90, 500]);
    addTeamResult([ana, carla], [500, 90]);
    expect(getTeamPlay(ana).bestPartners).toMatchObject([{ name: 'Carla' }]);
  });

  test('there is no best partner without a win', () => {
    const { ana, ben, addTeamResult, getTeamPlay } = createTeamHistory();
    addTeamResult([ana, ben], [90, 500]);
    expect(getTeamPlay(ana).bestPartners).toEqual([]);
  });
});
