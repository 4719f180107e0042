// One function for each thing that can be shared.
import { getTemplate } from '../../domain/games/templates';
import { getMatchRanks, getWinnerSeats } from '../../domain/match/results';
import type { Match } from '../../domain/records/match';
import type { RankingRow } from '../../domain/statistics/rankings';
import { countWinStreak } from '../../domain/statistics/winStreak';
import { computeYearInReview, type YearInReview } from '../../domain/statistics/yearInReview';
import { formatDate, formatNameList, formatNumber, joinDetails } from '../../formatters/format';
import { describeWinners, describeWinningScore } from '../../formatters/matchText';
import { getTranslatedProfiles } from '../../formatters/profileText';
import { describeTally } from '../../formatters/statsText';
import { describeMatchCount } from '../../formatters/usageText';
import type { StatisticsSource } from '../../store/stats/statsSelectors';
import { translate } from '../../translations/translate';
import { describeLeaders, type PictureContent, type PictureFact } from './pictureContent';

function getGameName({ gamesById }: StatisticsSource, gameId: string): string {
  return gamesById.get(gameId)?.name ?? translate('matches.unknownGame');
}

export function createMatchPicture(source: StatisticsSource, match: Match): PictureContent {
  const profiles = getTranslatedProfiles(source.roster, match);
  const [ranks, winnerSeats] = [getMatchRanks(match), getWinnerSeats(match)];
  const streak = countWinStreak(source.matches, source.roster, match);
  const rows = profiles.map(({ name, members }, seat) => {
    const total = match.participants[seat]?.finalTotal ?? null;
    const value = total === null ? '' : formatNumber(total);
    return {
      rank: ranks[seat] ?? 0,
      name,
      members,
      value,
      isHighlighted: winnerSeats.includes(seat),
    };
  });
  return {
    game: source.gamesById.get(match.gameId),
    heading: joinDetails(getGameName(source, match.gameId), formatDate(match.startedAt)),
    title: describeWinners(match, profiles),
    subtitle: joinDetails(
      describeWinningScore(match),
      streak > 1 && translate('share.streak', { total: formatNumber(streak) }),
    ),
    rows: rows.sort((first, second) => first.rank - second.rank),
  };
}

export function createRankingsPicture(
  source: StatisticsSource,
  {
    rows: rankings,
    gameId,
    filters,
  }: { rows: RankingRow[]; gameId: string | null; filters: string },
): PictureContent {
  const rows = rankings.map(({ rank, name, members, rating, winCount }) => ({
    rank,
    name,
    members,
    value: formatNumber(rating ?? winCount),
    isHighlighted: rank === 1,
  }));
  return {
    game: source.gamesById.get(gameId ?? getTemplate('card').id),
    heading: filters,
    title: describeLeaders(rows),
    subtitle: translate(rankings[0]?.rating === undefined ? 'share.byWins' : 'share.byRating'),
    rows,
  };
}

function listYearFacts(source: StatisticsSource, review: YearInReview): PictureFact[] {
  const { mostPlayed, bestPlayers, longestStreak, closestFinish } = review;
  const listNames = (players: readonly { name: string }[]): string =>
    formatNameList(players.map(({ name }) => name));
  const facts: PictureFact[] = [];
  if (mostPlayed) {
    facts.push({
      icon: 'cards-playing-outline',
      label: translate('share.year.mostPlayed'),
      value: getGameName(source, mostPlayed.gameId),
      detail: describeMatchCount(mostPlayed.matchCount),
    });
  }
  if (bestPlayers[0]) {
    facts.push({
      icon: 'crown',
      label: translate('share.year.bestPlayer', { count: bestPlayers.length }),
      value: listNames(bestPlayers),
      detail: describeTally(bestPlayers[0]),
    });
  }
  if (longestStreak) {
    facts.push({
      icon: 'fire',
      label: translate('share.year.longestStreak'),
      value: listNames(longestStreak.players),
      detail: translate('share.streak', { total: formatNumber(longestStreak.winCount) }),
    });
  }
  if (closestFinish) {
    const { match, margin } = closestFinish;
    const winners = getTranslatedProfiles(source.roster, match).filter((_, seat) =>
      getWinnerSeats(match).includes(seat),
    );
    facts.push({
      icon: 'flag-checkered',
      label: translate('share.year.closestFinish'),
      value: translate('share.year.margin', {
        count: margin,
        margin: formatNumber(margin),
        name: listNames(winners),
      }),
      detail: joinDetails(getGameName(source, match.gameId), formatDate(match.startedAt)),
    });
  }
  return facts;
}

export function createYearPicture(source: StatisticsSource, year: number): PictureContent {
  const review = computeYearInReview(source.matches, source.roster, year);
  return {
    game: source.gamesById.get(review.mostPlayed?.gameId ?? ''),
    heading: translate('stats.yearInReview', { year }),
    title: describeMatchCount(review.matchCount),
    subtitle: '',
    rows: [],
    facts: listYearFacts(source, review),
  };
}
