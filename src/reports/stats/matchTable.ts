import { compareNewestFirst } from '../../domain/match/results';
import { getProfile } from '../../domain/roster/profiles';
import { getOutcome, type CompetitorResult } from '../../domain/statistics/overview';
import { formatDate, formatNameList, formatNumber } from '../../formatters/format';
import { translate } from '../../translations/translate';
import type { Html, HtmlValue } from '../html';
import { renderNote, renderSection, renderTable, type TableColumn } from '../reportParts';
import type { StatsReportData } from './reportData';

/** About six pages. */
export const MAX_LISTED_MATCH_COUNT = 200;

function renderGameCell(
  { match, seat }: CompetitorResult,
  { source, profile, getGameName }: StatsReportData,
): HtmlValue {
  const members = (match.participants[seat]?.memberIds ?? []).map((id) =>
    getProfile(source.roster, id),
  );
  const partnerNames = members.filter(({ id }) => id !== profile.id).map(({ name }) => name);
  const isMember = partnerNames.length < members.length;
  const partnerNote = isMember
    ? translate('stats.report.playedWith', { names: formatNameList(partnerNames) })
    : '';
  return [getGameName(match.gameId), renderNote(partnerNote), renderNote(match.notes)];
}

/** Lists a player's own matches and those in teams together, oldest first. */
export function renderMatchTable(stats: StatsReportData): Html {
  const columns: TableColumn<CompetitorResult>[] = [
    {
      title: translate('stats.report.date'),
      kind: 'label',
      renderCell: ({ match }) => formatDate(match.startedAt),
    },
    {
      title: translate('stats.filters.game'),
      renderCell: (result) => renderGameCell(result, stats),
    },
    {
      title: translate('stats.report.score'),
      kind: 'numeric',
      renderCell: ({ total }) => formatNumber(total),
    },
    {
      title: translate('stats.report.result'),
      kind: 'numeric',
      renderCell: (result) => translate(`stats.outcomes.${getOutcome(result)}`),
    },
  ];
  const results = [...stats.overview.results, ...stats.teamPlay.results].sort((first, second) =>
    compareNewestFirst(second.match, first.match),
  );
  const latestResults = results.slice(-MAX_LISTED_MATCH_COUNT);
  return renderSection(
    translate('stats.report.scoreTable'),
    renderTable(columns, latestResults, ({ isWin }) => isWin),
    latestResults.length < results.length
      ? translate('stats.report.scoreTableCaption', {
          listedCount: latestResults.length,
          playedCount: formatNumber(results.length),
        })
      : undefined,
  );
}
