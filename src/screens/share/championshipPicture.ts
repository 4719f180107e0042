import { getChampionIds, type ChampionshipView } from '../../domain/championship/progress';
import { sortByRank } from '../../domain/ranks';
import { getProfile } from '../../domain/roster/profiles';
import {
  describeFormat,
  describePlayedCount,
  describeStatus,
} from '../../formatters/championshipText';
import { joinDetails } from '../../formatters/format';
import { listStandingsSections } from '../../formatters/standingsSections';
import { formatCell } from '../../formatters/standingsText';
import { translate } from '../../translations/translate';
import type { PictureContent, PictureRow } from './pictureContent';

type EntrantRow = Pick<PictureRow, 'rank' | 'value' | 'isHighlighted'> & {
  entrantId: string;
  group?: string;
};

/** A bracket's podium once it has one, and otherwise the tables, with the groups' leaders first. */
function listEntrantRows(view: ChampionshipView): EntrantRow[] {
  const { bracket, podium } = view.progress;
  if (bracket && podium.length > 0)
    return podium.map(({ entrantId, rank }) => ({
      entrantId,
      rank,
      value: '',
      isHighlighted: rank === 1,
    }));
  const sections = listStandingsSections(view);
  const playedRows = sections.flatMap(({ title, columns, rows }) =>
    rows
      .filter(({ isWithdrawn, playedCount }) => !isWithdrawn && playedCount > 0)
      .map((row) => ({
        ...row,
        group: sections.length > 1 ? title : undefined,
        value: formatCell(row, columns.at(-1) ?? 'standingPoints'),
      })),
  );
  return sortByRank(playedRows);
}

export function createChampionshipPicture(view: ChampionshipView): PictureContent {
  const { championship, progress, roster, game, gameName } = view;
  const isDecided = getChampionIds(progress).length > 0;
  return {
    game,
    heading: joinDetails(championship.name, gameName),
    title: describeStatus(championship, progress, roster) || translate('share.standings'),
    subtitle: joinDetails(
      describeFormat(championship.format),
      !isDecided && describePlayedCount(progress),
    ),
    rows: listEntrantRows(view).map(({ entrantId, group, rank, value, isHighlighted }) => {
      const { name, members } = getProfile(roster, entrantId);
      return { rank, name: joinDetails(name, group), members, value, isHighlighted };
    }),
  };
}
