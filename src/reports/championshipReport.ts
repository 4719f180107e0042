import { isSoleWinner, type Fixture, type FixtureRound } from '../domain/championship/fixtures';
import { getChampionIds, type ChampionshipView } from '../domain/championship/progress';
import { listRankedParticipants } from '../domain/match/results';
import type { Match } from '../domain/records/match';
import { html, type Html, type HtmlValue } from './html';
import { getProfile } from '../domain/roster/profiles';
import type { Roster } from '../domain/roster/roster';
import {
  describeByes,
  describeChampionTitle,
  describeConflict,
  describeFormat,
  describeGroup,
  describePlayedCount,
  describeQualifierChange,
  describeSeriesEnding,
  describeStage,
  formatScore,
  getEntrantName,
  getFixtureNote,
  getSideProfile,
  listEntrantNames,
} from '../formatters/championshipText';
import { formatDate, formatNumber, formatOrdinal, joinDetails } from '../formatters/format';
import {
  listStandingsSections,
  type SectionRow,
  type StandingsSection,
} from '../formatters/standingsSections';
import { formatCell } from '../formatters/standingsText';
import { getTranslatedProfiles } from '../formatters/profileText';
import { translate } from '../translations/translate';
import { isFullPageBracket, renderBracket } from './bracketReport';
import { renderReportPage } from './reportPage';
import {
  renderDetails,
  renderName,
  renderNote,
  renderSection,
  renderTable,
  type TableColumn,
} from './reportParts';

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
      ${renderDetails(runnersUp)}
    </div>`,
  );
}

function renderNotices(view: ChampionshipView): HtmlValue {
  const { progress, roster } = view;
  const notices = [
    describeQualifierChange(progress),
    ...progress.conflicts.map((conflict) => describeConflict(roster, conflict)),
    describeSeriesEnding(view),
  ].filter(Boolean);
  if (notices.length === 0) return null;
  const title = translate('championships.status.needsDecision');
  return renderSection(
    title,
    notices.map((notice) => html`<p>${notice}</p>`),
  );
}

function renderStandings(
  { championship, roster }: ChampionshipView,
  { title, columns, rows, notes }: StandingsSection,
): Html {
  const table = renderTable<SectionRow>(
    [
      {
        title: translate('championships.table.rank'),
        kind: 'numeric',
        renderCell: (row) => row.rankText,
      },
      {
        title: translate(`championships.entrant.${championship.mode}`),
        renderCell: ({ entrantId, statusText }) =>
          renderName(getProfile(roster, entrantId), statusText),
      },
      ...columns.map((column): TableColumn<SectionRow> => ({
        title: translate(`championships.table.short.${column}`),
        kind: 'numeric',
        renderCell: (row) => formatCell(row, column),
      })),
    ],
    rows,
    (row) => row.isHighlighted,
  );
  return renderSection(title || translate('championships.views.standings'), [
    table,
    notes.map(renderNote),
  ]);
}

function renderFixtures({ championship, progress, roster }: ChampionshipView): Html {
  const mode = progress.rotationRows ? 'teams' : championship.mode;
  const entrantTitle = translate(`championships.entrant.${mode}`);
  const renderEntrant = (fixture: Fixture, index: 0 | 1): HtmlValue => {
    const { name } = getSideProfile(roster, fixture, index);
    return isSoleWinner(fixture, index) ? html`<b>${name}</b>` : name;
  };
  return renderTable<Fixture>(
    [
      {
        title: translate('championships.report.stage'),
        kind: 'label',
        renderCell: ({ stage, groupIndex }) =>
          joinDetails(describeStage(stage), describeGroup(groupIndex)),
      },
      {
        title: translate('championships.report.table'),
        kind: 'numeric',
        renderCell: ({ tableNumber }) => formatNumber(tableNumber),
      },
      { title: entrantTitle, renderCell: (fixture) => renderEntrant(fixture, 0) },
      { title: entrantTitle, renderCell: (fixture) => renderEntrant(fixture, 1) },
      {
        title: translate('championships.report.score'),
        kind: 'numeric',
        renderCell: (fixture) => [formatScore(fixture.totals), renderNote(getFixtureNote(fixture))],
      },
    ],
    progress.fixtures,
  );
}

/** A bracket shows its own byes, and a round robin's follow from its fixtures. */
function renderByes({ championship, progress, roster }: ChampionshipView): HtmlValue {
  const rounds = progress.draw ? progress.rounds.filter(({ byeIds }) => byeIds.length > 0) : [];
  const [firstRound] = rounds;
  if (!firstRound) return null;
  const table = renderTable<FixtureRound>(
    [
      {
        title: translate('championships.report.stage'),
        kind: 'label',
        renderCell: ({ stage }) => describeStage(stage),
      },
      {
        title: translate(`championships.entrant.${championship.mode}`),
        renderCell: ({ byeIds }) => listEntrantNames(roster, byeIds),
      },
    ],
    rounds,
  );
  return renderSection(describeByes(championship, firstRound), table);
}

function renderFinishingOrder(match: Match, roster: Roster): Html[] {
  const profiles = getTranslatedProfiles(roster, match);
  return renderDetails(
    listRankedParticipants(match).map(
      ({ rank, seat, finalTotal }) =>
        `${rank}. ${profiles[seat]?.name ?? ''} (${formatNumber(finalTotal)})`,
    ),
  );
}

function renderSeriesMatches(matches: readonly Match[], roster: Roster): Html {
  return renderTable<Match>(
    [
      {
        title: translate('championships.report.date'),
        kind: 'label',
        renderCell: ({ startedAt }) => formatDate(startedAt),
      },
      {
        title: translate('championships.report.ranking'),
        renderCell: (match) => renderFinishingOrder(match, roster),
      },
    ],
    matches.filter(({ status }) => status === 'finished').reverse(),
  );
}

function renderResults(view: ChampionshipView): HtmlValue {
  const { bracket, series } = view.progress;
  const table = series ? renderSeriesMatches(series.matches, view.roster) : renderFixtures(view);
  const resultSection = renderSection(translate('championships.report.results'), table);
  if (!bracket) return resultSection;
  const bracketSection = renderSection(
    translate('championships.views.bracket'),
    renderBracket(bracket, view.roster),
  );
  if (!isFullPageBracket(bracket)) return [bracketSection, resultSection];
  // The bracket needs a page of its own, so the results fill the first one.
  return [html`<div class="breakable">${resultSection}</div>`, bracketSection];
}

/** The champion, the standings, the bracket and every result, as one printable document. */
export function renderChampionshipReport(view: ChampionshipView, createdAt: number): string {
  const { championship, progress, gameName } = view;
  return renderReportPage({
    title: championship.name,
    subtitle: renderDetails([
      gameName,
      describeFormat(championship.format),
      describePlayedCount(progress),
    ]),
    createdAt,
    body: [
      renderNotices(view),
      renderPodium(view),
      listStandingsSections(view).map((section) => renderStandings(view, section)),
      renderResults(view),
      renderByes(view),
    ],
  });
}
