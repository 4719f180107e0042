import { RecordBuilder } from '../../../dev/sample/recordBuilder';
import { compareNewestFirst } from '../match/results';
import { createRoster } from '../roster/roster';
import { rankWithTeamMatches } from './rankings';
import { computeRatings } from './ratings';
import { computeYearInReview } from './yearInReview';

const builder = new RecordBuilder();
const [ana, ben, carla, diego] = builder.addPlayers('Ana', 'Ben', 'Carla', 'Diego');
const dominoes = builder.addGame('dominoes');
const rummy = builder.addGame('rummy500');
const sides = [builder.addTeam([ana, carla]), { memberIds: [ben.id, diego.id] }];
const addMatch = (year, month, game, competitors, totals) =>
  builder.addMatch({
    game,
    competitors,
    rounds: [totals],
    startedAt: new Date(year, month, 5).getTime(),
  });

addMatch(2025, 11, rummy, [ana, ben], [500, 501]);
addMatch(2026, 0, dominoes, [ana, ben], [104, 100]);
const teamMatch = addMatch(2026, 1, dominoes, sides, [120, 30]);
const closeMatch = addMatch(2026, 2, rummy, [ana, ben], [510, 500]);
addMatch(2026, 3, dominoes, [ana, ben], [20, 100]);

const roster = createRoster(builder.records.players, builder.records.teams);
const review = computeYearInReview(
  [...builder.records.matches].sort(compareNewestFirst),
  roster,
  2026,
);

describe('a year in review', () => {
  test('counts the matches of that year alone', () => {
    expect(review.matchCount).toBe(4);
  });

  test('names the most played game', () => {
    expect(review.mostPlayed).toEqual({ gameId: dominoes.id, matchCount: 3 });
  });

  test('counts team matches for the best player', () => {
    expect(review.bestPlayers).toMatchObject([{ name: 'Ana', winCount: 3 }]);
  });

  test('finds the longest streak', () => {
    expect(review.longestStreak).toMatchObject({ players: [{ name: 'Ana' }], winCount: 3 });
  });

  test('measures the closest finish against the size of the totals', () => {
    expect(review.closestFinish).toMatchObject({ match: closeMatch, margin: 10 });
  });
});

describe('with team matches included', () => {
  test('each member of a team or an ad hoc pair is ranked', () => {
    const rows = rankWithTeamMatches([teamMatch], roster).map(
      ({ name, rank }) => `${rank} ${name}`,
    );

    expect(rows).toEqual(['1 Ana', '1 Carla', '3 Ben', '3 Diego']);
  });

  test('members are rated only against their opponents', () => {
    const ratings = computeRatings([teamMatch], roster, { includesTeamMatches: true });

    expect([ana, carla, ben, diego].map(({ id }) => ratings.get(id))).toEqual([
      1_516, 1_516, 1_484, 1_484,
    ]);
  });
});
