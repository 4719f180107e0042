import type { EveningTally } from '../domain/match/eveningTally';
import { getFinalTotals, getMatchRanks, getWinnerSeats } from '../domain/match/results';
import { getPlayedRounds, type Match } from '../domain/records/match';
import type { Profile } from '../domain/roster/profiles';
import { getLeaderSeats } from '../domain/scoring';
import { formatDate, formatNameList, formatNumber, joinDetails } from './format';
import { translate } from '../translations/translate';

function listNames(profiles: readonly Profile[], seats: readonly number[]): string {
  return formatNameList(profiles.filter((_, seat) => seats.includes(seat)).map(({ name }) => name));
}

/** Returns the winners' total if they share one. */
function getWinningTotal(match: Match): number | null {
  const totals = new Set(getWinnerSeats(match).map((seat) => getFinalTotals(match)[seat]));
  return totals.size === 1 ? ([...totals][0] ?? null) : null;
}

function describeLead(match: Match, profiles: readonly Profile[]): string {
  const totals = getFinalTotals(match);
  const leaderSeats = getLeaderSeats(match.ruleSnapshot, totals);
  const [leaderSeat] = leaderSeats;
  const names = listNames(profiles, leaderSeats);
  if (leaderSeat === undefined) return translate('matches.result.noRounds');
  if (leaderSeats.length === totals.length) return translate('matches.result.allLevel');
  if (leaderSeats.length > 1) return translate('matches.result.leadTied', { names });

  const margins = totals
    .filter((_, seat) => seat !== leaderSeat)
    .map((total) => Math.abs((totals[leaderSeat] ?? 0) - (total ?? 0)));
  const key = match.mode === 'teams' ? 'teamLeads' : 'playerLeads';
  return translate(`matches.result.${key}`, {
    name: names,
    margin: formatNumber(Math.min(...margins)),
  });
}

/** For example "Carla won with 41" or "Ana & Ben lead by 24". */
export function describeMatch(match: Match, profiles: readonly Profile[]): string {
  if (match.status === 'active') return describeLead(match, profiles);
  if (match.status === 'abandoned') return translate('matches.result.abandoned');

  const winnerSeats = getWinnerSeats(match);
  const name = listNames(profiles, winnerSeats);
  const total = getWinningTotal(match);
  if (winnerSeats.length === 0) return translate('matches.result.noWinner');
  if (match.isForfeit) return translate('matches.result.wonByForfeit', { name });
  if (winnerSeats.length > 2 && winnerSeats.length === profiles.length)
    return translate('matches.result.everyoneWon');
  if (total === null) return translate('matches.result.won', { name });
  if (winnerSeats.length > 1) return translate('matches.result.tied', { names: name });
  return translate('matches.result.wonWith', { name, total: formatNumber(total) });
}

/** The present-tense outcome, such as "Carla wins", "A draw" or "No winner". */
export function describeOutcome(
  profiles: readonly Profile[],
  winnerSeats: readonly number[],
  isTeams: boolean,
): string {
  if (winnerSeats.length === 0) return translate('matches.result.noWinner');
  if (winnerSeats.length === profiles.length)
    return translate(`matches.finish.${profiles.length > 2 ? 'everyoneWins' : 'draw'}`);
  const isPlural = isTeams || winnerSeats.length > 1;
  return translate(`matches.finish.${isPlural ? 'teamWins' : 'playerWins'}`, {
    name: listNames(profiles, winnerSeats),
  });
}

/** The headline of a match that has ended. */
export function describeWinners(match: Match, profiles: readonly Profile[]): string {
  if (match.status !== 'finished') return describeMatch(match, profiles);
  return describeOutcome(profiles, getWinnerSeats(match), match.mode === 'teams');
}

/** "Tonight 2–1" for two seats, in seat order, and "Tonight Ana 2, Ben 1" for more. */
export function describeEveningTally(
  { winCounts, isDaytime }: EveningTally,
  profiles: readonly Pick<Profile, 'name'>[],
): string {
  const entries = profiles
    .map(({ name }, seat) => ({ name, winCount: winCounts[seat] ?? 0 }))
    .filter(({ winCount }) => winCount > 0)
    .sort((first, second) => second.winCount - first.winCount)
    .map(({ name, winCount }) =>
      translate('matches.tally.entry', { name, wins: formatNumber(winCount) }),
    );
  const score = winCounts.length === 2 ? winCounts.map(formatNumber).join('–') : entries.join(', ');
  return translate(`matches.tally.${isDaytime ? 'today' : 'tonight'}`, { score });
}

/** For example "520 points after 6 rounds". Empty for a match without rounds. */
export function describeWinningScore(match: Match): string {
  const roundCount = getPlayedRounds(match).length;
  const total = getWinningTotal(match);
  const rounds = translate('matches.finish.rounds', { count: roundCount });
  if (total === null) return roundCount > 1 ? rounds : '';
  const points = translate('matches.finish.points', { count: total, total: formatNumber(total) });
  return roundCount > 1 ? translate('matches.finish.pointsAfter', { points, rounds }) : points;
}

export function createShareText(
  match: Match,
  profiles: readonly Profile[],
  gameName: string,
): string {
  const ranks = getMatchRanks(match);
  const lines = match.participants
    .map(({ seat, finalTotal }) => ({
      rank: ranks[seat] ?? 0,
      name: profiles[seat]?.name ?? '',
      finalTotal,
    }))
    .sort((first, second) => first.rank - second.rank)
    .map(
      ({ rank, name, finalTotal }) =>
        `${rank}. ${name}${finalTotal === null ? '' : `: ${formatNumber(finalTotal)}`}`,
    );
  const heading = joinDetails(gameName, formatDate(match.startedAt));
  return [
    heading,
    describeMatch(match, profiles),
    '',
    ...lines,
    '',
    translate('matches.detail.shareFooter'),
  ].join('\n');
}
