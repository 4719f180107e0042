import { getTemplate } from '../../domain/games/templates';
import type { RankingRow } from '../../domain/statistics/rankings';
import { sumBy } from '../../domain/sumBy';
import { formatNameList, formatNumber } from '../../formatters/format';
import { getSubjectValues } from '../../formatters/profileText';
import type { StatisticsSource } from '../../store/stats/statsSelectors';
import { translate } from '../../translations/translate';
import { type PictureContent, type PictureRow } from './pictureContent';

const MAX_LEADER_NAME_COUNT = 3;

interface SharedRankings {
  rows: readonly RankingRow[];
  gameId: string | null;
  /** The description of the filters. */
  filters: string;
}

/** For example "Ana leads". */
function describeLeaders(rows: readonly PictureRow[]): string {
  const leaders = rows.filter(({ rank }) => rank === 1);
  const names = leaders.map(({ name }) => name);
  const count = sumBy(leaders, (leader) => getSubjectValues(leader).count);
  return names.length > MAX_LEADER_NAME_COUNT
    ? translate('share.tiedLead', { total: formatNumber(names.length) })
    : translate('share.leads', { count, names: formatNameList(names) });
}

export function createRankingsPicture(
  source: StatisticsSource,
  rankings: SharedRankings,
): PictureContent {
  const rows = rankings.rows.map(({ rank, name, members, rating, winCount }) => ({
    rank,
    name,
    members,
    value: formatNumber(rating ?? winCount),
    isHighlighted: rank === 1,
  }));
  const isByRating = rankings.rows[0]?.rating !== undefined;
  return {
    game: source.gamesById.get(rankings.gameId ?? getTemplate('card').id),
    heading: rankings.filters,
    title: describeLeaders(rows),
    subtitle: translate(isByRating ? 'share.byRating' : 'share.byWins'),
    rows,
  };
}
