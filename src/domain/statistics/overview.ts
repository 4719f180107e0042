import { groupByKey } from '../groupByKey';
import type { Match } from '../records/match';
import { isLowestWins } from '../scoring';
import { compareByWins, type WinTally } from './tallies';

/** One match, from the point of view of one player or team. */
export interface CompetitorResult {
  match: Match;
  seat: number;
  /** `null` if the match was recorded without this competitor's score. */
  total: number | null;
  isWin: boolean;
}

export type ScoredResult = CompetitorResult & { total: number };

export interface ResultMetrics extends WinTally {
  averageScore: number | null;
  best: ScoredResult | null;
}

export type GameMetrics = ResultMetrics & { gameId: string };

export type YearMetrics = GameMetrics & { year: number };

export interface Overview extends ResultMetrics {
  /** Oldest first. */
  results: CompetitorResult[];
  /** Ordered by wins, then by win rate. */
  games: GameMetrics[];
}

export function hasScore(result: CompetitorResult): result is ScoredResult {
  return result.total !== null;
}

/** Compares only the results whose match has the given direction. The first of equal ones is kept. */
function findBestResult(
  results: readonly ScoredResult[],
  isLowestBest: boolean,
): ScoredResult | null {
  const direction = isLowestBest ? -1 : 1;
  let best: ScoredResult | null = null;
  for (const result of results) {
    const isBetter = best === null || direction * result.total > direction * best.total;
    if (isBetter && isLowestWins(result.match.ruleSnapshot) === isLowestBest) best = result;
  }
  return best;
}

function summarizeResults(results: readonly CompetitorResult[]): Omit<ResultMetrics, 'best'> {
  let winCount = 0;
  let scoreCount = 0;
  let scoreSum = 0;
  for (const { isWin, total } of results) {
    if (isWin) winCount++;
    if (total === null) continue;
    scoreCount++;
    scoreSum += total;
  }
  const averageScore = scoreCount === 0 ? null : scoreSum / scoreCount;
  return { playedCount: results.length, winCount, averageScore };
}

function summarizeGames(results: readonly CompetitorResult[]): GameMetrics[] {
  const resultsByGameId = groupByKey(results, ({ match }) => match.gameId);
  return Array.from(resultsByGameId, ([gameId, gameResults]) => {
    const scores = gameResults.filter(hasScore);
    // A game's win rule can be edited between matches. The latest one decides what "best" means.
    const latestResult = scores.at(-1);
    const best = latestResult
      ? findBestResult(scores, isLowestWins(latestResult.match.ruleSnapshot))
      : null;
    return { gameId, best, ...summarizeResults(gameResults) };
  }).sort(compareByWins);
}

/**
 * `results` must be ordered oldest first. Across games, `best` is the highest score of a game
 * in which the highest wins, or the lowest score if there is no such game.
 */
export function computeOverview(results: CompetitorResult[]): Overview {
  const games = summarizeGames(results);
  const bestResults = games.flatMap(({ best }) => best ?? []);
  const best = findBestResult(bestResults, false) ?? findBestResult(bestResults, true);
  return { ...summarizeResults(results), best, results, games };
}

/** Returns the metrics of each game in each local year. `results` must be ordered oldest first. */
export function summarizeYears(results: readonly CompetitorResult[]): YearMetrics[] {
  const resultsByYear = groupByKey(results, ({ match }) => new Date(match.startedAt).getFullYear());
  return [...resultsByYear].flatMap(([year, yearResults]) =>
    summarizeGames(yearResults).map((metrics) => ({ ...metrics, year })),
  );
}

/** A match that nobody won is a draw, as it is in head to head. */
export function getOutcome({ match, isWin }: CompetitorResult): 'won' | 'drawn' | 'lost' {
  if (isWin) return 'won';
  return match.winnerParticipantIds.length === 0 ? 'drawn' : 'lost';
}

/** Returns the games that have a score, the most played first. */
export function listScoredGames({ games }: Overview): GameMetrics[] {
  return games
    .filter(({ best }) => best !== null)
    .sort((first, second) => second.playedCount - first.playedCount);
}

/** Scores of different games do not compare, so average and best are those of the most played one. */
export function getSummaryMetrics(overview: Overview): ResultMetrics {
  const [mainGame] = listScoredGames(overview);
  return {
    playedCount: overview.playedCount,
    winCount: overview.winCount,
    averageScore: mainGame?.averageScore ?? null,
    best: mainGame?.best ?? null,
  };
}
