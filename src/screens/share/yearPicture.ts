import { getWinnerSeats } from '../../domain/match/results';
import { computeYearInReview, type YearInReview } from '../../domain/statistics/yearInReview';
import { formatDate, formatNameList, formatNumber, joinDetails } from '../../formatters/format';
import { getGameTitle } from '../../formatters/gameTitle';
import { getTranslatedProfiles } from '../../formatters/profileText';
import { describeTally } from '../../formatters/statsText';
import { describeMatchCount } from '../../formatters/usageText';
import type { StatisticsSource } from '../../store/stats/statsSelectors';
import { translate } from '../../translations/translate';
import { type PictureContent, type PictureFact } from './pictureContent';

function listYearFacts(source: StatisticsSource, review: YearInReview): PictureFact[] {
  const { mostPlayed, bestPlayers, longestStreak, closestFinish } = review;
  const formatNames = (players: readonly { name: string }[]): string =>
    formatNameList(players.map(({ name }) => name));
  const facts: PictureFact[] = [];
  if (mostPlayed) {
    facts.push({
      icon: 'cards-playing-outline',
      label: translate('share.year.mostPlayed'),
      value: getGameTitle(source.gamesById.get(mostPlayed.gameId)),
      detail: describeMatchCount(mostPlayed.matchCount),
    });
  }
  if (bestPlayers[0]) {
    facts.push({
      icon: 'crown',
      label: translate('share.year.bestPlayer', { count: bestPlayers.length }),
      value: formatNames(bestPlayers),
      detail: describeTally(bestPlayers[0]),
    });
  }
  if (longestStreak) {
    facts.push({
      icon: 'fire',
      label: translate('share.year.longestStreak'),
      value: formatNames(longestStreak.players),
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
        name: formatNames(winners),
      }),
      detail: joinDetails(
        getGameTitle(source.gamesById.get(match.gameId)),
        formatDate(match.startedAt),
      ),
    });
  }
  return facts;
}

export function createYearPicture(source: StatisticsSource, year: number): PictureContent {
  const review = computeYearInReview(source.matches, source.roster, year);
  return {
    game: review.mostPlayed ? source.gamesById.get(review.mostPlayed.gameId) : undefined,
    heading: translate('stats.yearInReview', { year }),
    title: describeMatchCount(review.matchCount),
    subtitle: '',
    rows: [],
    facts: listYearFacts(source, review),
  };
}
