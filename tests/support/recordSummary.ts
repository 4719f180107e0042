import { computeProgress } from '../../src/domain/championship/progress';
import { compareNewestFirst, getMatchRanks } from '../../src/domain/match/results';
import { createRoster } from '../../src/domain/roster/roster';
import { NO_FILTER } from '../../src/domain/statistics/countedMatches';
import { computeRatings } from '../../src/domain/statistics/ratings';
import { computeStatistics } from '../../src/domain/statistics/statistics';

const mapById = (records, summarize) =>
  Object.fromEntries(records.map((record) => [record.id, summarize(record)]));

function summarizeMatch(match) {
  const { status, deleted, startedAt, endedAt, notes, winnerParticipantIds } = match;
  const totals = match.participants.map(({ finalTotal }) => finalTotal);
  const ranks = getMatchRanks(match);
  return { status, deleted, startedAt, endedAt, notes, winnerParticipantIds, totals, ranks };
}

function summarizeChampionship(championship, matches, roster) {
  const { podium, league, series, finishedCount } = computeProgress(championship, matches, roster);
  const rows = series?.rows ?? league?.tables.flatMap((table) => table.rows) ?? [];
  return {
    name: championship.name,
    finishedCount,
    podium: podium.map(({ entrantId, rank }) => [entrantId, rank]),
    standings: rows.map(({ entrantId, rank, standingPoints }) => [entrantId, rank, standingPoints]),
  };
}

/** What a user sees of `records`, in a shape that does not depend on the stored format. */
export function summarizeRecords({ players, teams, games, championships, matches }) {
  const roster = createRoster(players, teams);
  const sortedMatches = [...matches].sort(compareNewestFirst);
  const ratings = computeRatings(sortedMatches, roster);
  const summarizeCompetitor = ({ id, name, archived, deleted }, mode) => {
    const query = { ...NO_FILTER, competitorId: id, mode };
    const { playedCount, winCount, averageScore, best } = computeStatistics(
      sortedMatches,
      roster,
      query,
    ).overview;
    const statistics = [playedCount, winCount, averageScore, best?.total ?? null];
    return { name, archived, deleted, statistics, rating: Math.round(ratings.get(id) ?? 0) };
  };
  return {
    players: mapById(players, (player) => summarizeCompetitor(player, 'individual')),
    teams: mapById(teams, (team) => summarizeCompetitor(team, 'teams')),
    games: mapById(games, ({ name, winRule, targetScore }) => ({ name, winRule, targetScore })),
    championships: mapById(championships, (championship) =>
      summarizeChampionship(championship, matches, roster),
    ),
    matches: mapById(matches, summarizeMatch),
  };
}
