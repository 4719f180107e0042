import { listRankedParticipants } from '../../domain/match/results';
import type { Match } from '../../domain/records/match';
import { countWinStreak } from '../../domain/statistics/winStreak';
import { formatDate, formatNumber, joinDetails } from '../../formatters/format';
import { getGameTitle } from '../../formatters/gameTitle';
import { describeWinners, describeWinningScore } from '../../formatters/matchText';
import { getTranslatedProfiles } from '../../formatters/profileText';
import type { StatisticsSource } from '../../store/stats/statsSelectors';
import { translate } from '../../translations/translate';
import { type PictureContent } from './pictureContent';

export function createMatchPicture(source: StatisticsSource, match: Match): PictureContent {
  const profiles = getTranslatedProfiles(source.roster, match);
  const game = source.gamesById.get(match.gameId);
  const streak = countWinStreak(source.matches, source.roster, match);
  const rows = listRankedParticipants(match).map(({ id, seat, rank, finalTotal }) => ({
    rank,
    name: profiles[seat]?.name ?? '',
    members: profiles[seat]?.members ?? [],
    value: finalTotal === null ? '' : formatNumber(finalTotal),
    isHighlighted: match.winnerParticipantIds.includes(id),
  }));
  return {
    game,
    heading: joinDetails(getGameTitle(game), formatDate(match.startedAt)),
    title: describeWinners(match, profiles),
    subtitle: joinDetails(
      describeWinningScore(match),
      streak > 1 && translate('share.streak', { total: formatNumber(streak) }),
    ),
    rows,
  };
}
