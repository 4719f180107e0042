import { createParticipant, type Competitor } from '../domain/match/create';
import type { EveningTally } from '../domain/match/eveningTally';
import { getFinalTotals, getWinnerSeats } from '../domain/match/results';
import type { Match } from '../domain/records/match';
import type { Profile } from '../domain/roster/profiles';
import type { Roster } from '../domain/roster/roster';
import { getMatchLeaderSeats, getScoreSheetModule } from '../domain/scoreSheets';
import { isLowestWins } from '../domain/scoring';
import { formatNameList, formatNumber } from './format';
import { getSubjectValues, getTranslatedProfiles } from './profileText';
import { translate } from '../translations/translate';

/** The profiles that `competitors` will have in a match. */
export function getCompetitorProfiles(
  roster: Roster,
  competitors: readonly Competitor[],
): Profile[] {
  const participants = competitors.map((competitor, seat) =>
    createParticipant(competitor.label?.key ?? String(competitor.memberIds), competitor, seat),
  );
  return getTranslatedProfiles(roster, { participants });
}

function isPlural(profiles: readonly Profile[], seats: readonly number[]): boolean {
  const subjects = profiles.filter((_, seat) => seats.includes(seat));
  return subjects.length > 1 || subjects.some((profile) => getSubjectValues(profile).count > 1);
}

function formatSeatNames(profiles: readonly Profile[], seats: readonly number[]): string {
  return formatNameList(profiles.filter((_, seat) => seats.includes(seat)).map(({ name }) => name));
}

/** Returns the winners' total if they share one. */
function getWinningTotal(match: Match): number | null {
  const totals = new Set(getWinnerSeats(match).map((seat) => getFinalTotals(match)[seat]));
  return totals.size === 1 ? ([...totals][0] ?? null) : null;
}

/** Ignores the participants who left. */
function describeLead(match: Match, profiles: readonly Profile[]): string {
  const leaderSeats = getMatchLeaderSeats(match);
  const remainingParticipants = match.participants.filter(({ leftAt }) => leftAt === undefined);
  const leader = remainingParticipants.find(({ seat }) => leaderSeats.includes(seat));
  const name = formatSeatNames(profiles, leaderSeats);
  if (!leader) return translate('matches.result.noRounds');
  if (leaderSeats.length > 1)
    return leaderSeats.length === remainingParticipants.length
      ? translate('matches.result.allTied')
      : translate('matches.result.leadTied', { names: name });

  const direction = isLowestWins(match.ruleSnapshot) ? -1 : 1;
  const margins = remainingParticipants
    .filter((participant) => participant !== leader)
    .map(({ finalTotal }) => direction * ((leader.finalTotal ?? 0) - (finalTotal ?? 0)));
  const margin = Math.min(...margins);
  const subject = isPlural(profiles, leaderSeats) ? 'team' : 'player';
  // A lead in phases, or over nobody, has no margin in points.
  return margin > 0 && margins.length > 0
    ? translate(`matches.result.${subject}Leads`, { name, margin: formatNumber(margin) })
    : translate(`matches.result.${subject}IsAhead`, { name });
}

/** For example "Carla won with 41" or "Ana & Ben lead by 24". */
export function describeMatch(match: Match, profiles: readonly Profile[]): string {
  if (match.status === 'active') return describeLead(match, profiles);
  if (match.status === 'abandoned') return translate('matches.result.abandoned');

  const winnerSeats = getWinnerSeats(match);
  const name = formatSeatNames(profiles, winnerSeats);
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
): string {
  if (winnerSeats.length === 0) return translate('matches.result.noWinner');
  if (winnerSeats.length === profiles.length)
    return translate(`matches.finish.${profiles.length > 2 ? 'everyoneWins' : 'draw'}`);
  const key = isPlural(profiles, winnerSeats) ? 'teamWins' : 'playerWins';
  return translate(`matches.finish.${key}`, { name: formatSeatNames(profiles, winnerSeats) });
}

/** The headline of a match that has ended. */
export function describeWinners(match: Match, profiles: readonly Profile[]): string {
  if (match.status !== 'finished') return describeMatch(match, profiles);
  return describeOutcome(profiles, getWinnerSeats(match));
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

/** The completed rounds; 0 for a counter's entries and a category sheet's rows, which are none. */
export function countNamedRounds(match: Match): number {
  const { kind } = match.ruleSnapshot.scoreSheet;
  if (kind === 'counter' || kind === 'categories') return 0;
  return getScoreSheetModule(match).countCompletedRounds(match);
}

/** For example "520 points after 6 rounds". Empty for a match without scores. */
export function describeWinningScore(match: Match): string {
  if (match.isForfeit) return translate('matches.result.forfeit');
  const roundCount = countNamedRounds(match);
  const total = getWinningTotal(match);
  const rounds = translate('matches.finish.rounds', { count: roundCount });
  if (total === null) return roundCount > 1 ? rounds : '';
  const points = translate('matches.finish.points', { count: total, total: formatNumber(total) });
  return roundCount > 1 ? translate('matches.finish.pointsAfter', { points, rounds }) : points;
}
