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

/** The present-tense headline of a match with a result, such as "Carla wins". */
export function describeWinners(match: Match, profiles: readonly Profile[]): string {
  const winnerSeats = getWinnerSeats(match);
  if (winnerSeats.length === 0) return describeMatch(match, profiles);
  if (winnerSeats.length > 2 && winnerSeats.length === profiles.length)
    return translate('matches.finish.everyoneWins');
  const isPlural = match.mode === 'teams' || winnerSeats.length > 1;
  return translate(`matches.finish.${isPlural ? 'teamWins' : 'playerWins'}`, {
    name: listNames(profiles, winnerSeats),
  });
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
