import type { Fixture } from '../domain/championship/fixtures';
import { getChampionIds, type ChampionshipView } from '../domain/championship/progress';
import { getMatchRanks } from '../domain/match/results';
import type { Match } from '../domain/records/match';
import { html, type Html, type HtmlValue } from './html';
import { getMatchProfiles, getProfile } from '../domain/roster/profiles';
import type { Roster } from '../domain/roster/roster';
import {
  describeChampionTitle,
  describeFormat,
  describeGroup,
  describePlayedCount,
  describeStage,
  formatScore,
  getEntrantName,
  getFixtureNote,
  listEntrantNames,
} from '../formatters/championshipText';
import { formatDate, formatNumber, formatOrdinal, joinDetails } from '../formatters/format';
import {
  describeSeriesPoints,
  describeTies,
  formatCell,
  LEAGUE_COLUMNS,
  SERIES_COLUMNS,
  type StandingsColumn,
  type TableRow,
} from '../formatters/standingsText';
import { translate } from '../translations/translate';
import { renderBracket } from './bracketReport';
import { renderReportPage } from './reportPage';
import { renderName, renderSection, renderTable } from './reportParts';

function renderPodium({ championship, progress, roster }: ChampionshipView): HtmlValue {
  const championIds = getChampionIds(progress);
  if (championIds.length === 0) return null;
  const runnersUp = progress.podium
    .filter(({ rank }) => rank > 1)
    .map(({ rank, entrantId }) => `${formatOrdinal(rank)} ${getEntrantName(roster, entrantId)}`);
  return renderSection(
    describeChampionTitle(championship, championIds.length),
    html`<div class="card">
      <h1 style="margin-top: 0">${listEntrantNames(roster, championIds)}</h1>
      ${joinDetails(...runnersUp)}
    </div>`,
  );
}

function renderStandings(
  { championship, roster }: ChampionshipView,
  title: string,
  columns: readonly StandingsColumn[],
  rows: readonly TableRow[],
  notes: readonly string[],
): Html {
  const table = renderTable<TableRow>(
    [
      {
        title: translate('championships.table.rank'),
        isNumeric: true,
        renderCell: (row) => row.rank,
      },
      {
        title: translate(`championships.entrant.${championship.mode}`),
        renderCell: (row) => renderName(getProfile(roster, row.entrantId)),
      },
      ...columns.map((column) => ({
        title: translate(`championships.table.short.${column}`),
        isNumeric: true,
        renderCell: (row: TableRow) => formatCell(row, column),
      })),
    ],
    rows,
    ({ rank, playedCount }) => rank === 1 && playedCount > 0,
  );
  return renderSection(title, [table, notes.length > 0 && html`<p>${notes.join(' ')}</p>`]);
}

function renderFixtures({ championship, progress, roster }: ChampionshipView): Html {
  const entrantTitle = translate(`championships.entrant.${championship.mode}`);
  const renderEntrant = ({ entrantIds, winnerIds }: Fixture, index: 0 | 1): HtmlValue => {
    const name = getEntrantName(roster, entrantIds[index]);
    const isWinner = winnerIds.length === 1 && winnerIds[0] === entrantIds[index];
    return isWinner ? html`<b>${name}</b>` : name;
  };
  return renderTable<Fixture>(
    [
      {
        title: translate('championships.report.stage'),
        renderCell: ({ stage, groupIndex }) =>
          joinDetails(describeStage(stage), describeGroup(groupIndex)),
      },
      { title: entrantTitle, renderCell: (fixture) => renderEntrant(fixture, 0) },
      { title: entrantTitle, renderCell: (fixture) => renderEntrant(fixture, 1) },
      {
        title: translate('championships.report.score'),
        isNumeric: true,
        renderCell: (fixture) => joinDetails(getFixtureNote(fixture), formatScore(fixture.totals)),
      },
    ],
    progress.fixtures,
  );
}

function describeFinishingOrder(match: Match, roster: Roster): string {
  const ranks = getMatchRanks(match);
  const entries = getMatchProfiles(roster, match)
    .map(({ name }, seat) => ({
      name,
      rank: ranks[seat] ?? 0,
      total: formatNumber(match.participants[seat]?.finalTotal ?? null),
    }))
    .sort((first, second) => first.rank - second.rank);
  return joinDetails(...entries.map(({ rank, name, total }) => `${rank}. ${name} (${total})`));
}

function renderSeriesMatches(matches: readonly Match[], roster: Roster): Html {
  return renderTable<Match>(
    [
      {
        title: translate('championships.report.date'),
        isNumeric: true,
        renderCell: ({ startedAt }) => formatDate(startedAt),
      },
      {
        title: translate('championships.report.ranking'),
        renderCell: (match) => describeFinishingOrder(match, roster),
      },
    ],
    matches.filter(({ status }) => status === 'finished').reverse(),
  );
}

/** The champion, the standings, the bracket and every result, as one printable document. */
export function renderChampionshipReport(view: ChampionshipView, createdAt: number): string {
  const { championship, progress, roster, gameName } = view;
  const { league, bracket, series } = progress;
  const standingsTitle = translate('championships.views.standings');
  return renderReportPage({
    title: championship.name,
    subtitle: joinDetails(
      gameName,
      describeFormat(championship.format),
      describePlayedCount(progress),
    ),
    createdAt,
    body: [
      renderPodium(view),
      league?.tables.map((table) =>
        renderStandings(
          view,
          describeGroup(table.groupIndex) || standingsTitle,
          LEAGUE_COLUMNS,
          table.rows,
          describeTies(championship, table, roster),
        ),
      ),
      series &&
        renderStandings(view, standingsTitle, SERIES_COLUMNS, series.rows, [
          describeSeriesPoints(championship),
        ]),
      bracket &&
        renderSection(translate('championships.views.bracket'), renderBracket(bracket, roster)),
      renderSection(
        translate('championships.report.results'),
        series ? renderSeriesMatches(series.matches, roster) : renderFixtures(view),
      ),
    ],
  });
}
