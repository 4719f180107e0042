import { getBaseline, type Drawing } from '../../components/charts/drawing';
import { createScoreChart, drawScoreChart } from '../../components/charts/scoreDrawing';
import { drawWinsChart } from '../../components/charts/winsDrawing';
import { renderSection, renderTable } from '../reportParts';
import { html, type Html, type HtmlValue } from '../html';
import { listScoredGames, type GameMetrics } from '../../domain/statistics/overview';
import { lightTheme } from '../../theme/themes';
import { SCORE_METRICS, shortenGameName } from '../../formatters/statsText';
import { translate } from '../../translations/translate';
import type { StatsReportData } from './reportData';
import { createMetricColumns } from './tableSections';

const CHART_SIZE = { width: 650, fontSize: 12 };
const CHART_HEIGHT = 220;
const SMALL_CHART_HEIGHT = 130;
const MAX_CHART_COUNT = 3;
const BAR_ROW_HEIGHT = 26;
/** An image cannot break across pages. The table below it lists every game. */
const MAX_BAR_COUNT = 20;

function renderDrawing(
  { width, height, fontSize, paths, texts }: Drawing,
  overlay?: HtmlValue,
): Html {
  return html`<svg viewBox="0 0 ${width} ${height}" font-size="${fontSize}" stroke-linejoin="round">
    ${paths.map(
      ({ data, fill = 'none', stroke = 'none', strokeWidth = 1, opacity = 1 }) =>
        html`<path
          d="${data}"
          fill="${fill}"
          stroke="${stroke}"
          stroke-width="${strokeWidth}"
          opacity="${opacity}"
        />`,
    )}
    ${texts.map(
      (shape) =>
        html`<text
          x="${shape.x}"
          y="${getBaseline(shape.y, fontSize)}"
          text-anchor="${shape.anchor}"
          fill="${shape.fill}"
          font-weight="${shape.isBold ? 700 : 400}"
          >${shape.text}</text
        >`,
    )}
    ${overlay}
  </svg>`;
}

/** One chart for each of the most played games, each on its own scale. */
export function renderScoreCharts({ overview, getGameName }: StatsReportData): Html {
  const title = translate('stats.scores.title');
  const games = listScoredGames(overview);
  if (games.length === 0) return renderSection(title, translate('stats.scores.none'));

  const size = { ...CHART_SIZE, height: games.length > 1 ? SMALL_CHART_HEIGHT : CHART_HEIGHT };
  const charts = games.slice(0, MAX_CHART_COUNT).map(({ gameId }) => {
    const chart = createScoreChart(overview, gameId, size);
    const caption = translate(`stats.report.${chart.hasMarkers ? 'marker' : 'average'}Caption`);
    return html`<div class="card">
      <div class="chart-title">
        <strong>${getGameName(gameId)}</strong> <span class="note">${caption}</span>
      </div>
      ${renderDrawing(drawScoreChart(chart, lightTheme))}
    </div>`;
  });
  return renderSection(
    title,
    charts,
    games.length > MAX_CHART_COUNT
      ? translate('stats.report.chartCaption', { chartCount: MAX_CHART_COUNT })
      : undefined,
  );
}

function renderBars(
  games: readonly GameMetrics[],
  getGameName: StatsReportData['getGameName'],
): Html {
  const drawing = drawWinsChart(games, { ...CHART_SIZE, rowHeight: BAR_ROW_HEIGHT }, lightTheme);
  const names = games.map(({ gameId }, index) => {
    const baseline = getBaseline((index + 0.5) * BAR_ROW_HEIGHT, drawing.fontSize);
    const name = shortenGameName(getGameName(gameId));
    return html`<text y="${baseline}" fill="currentColor">${name}</text>`;
  });
  // The nested element clips a name of unusually wide letters before it reaches the bars.
  const nameColumn = html`<svg width="${drawing.nameWidth}">${names}</svg>`;
  return html`<div class="card">${renderDrawing(drawing, nameColumn)}</div>`;
}

export function renderWinsChart({ overview: { games }, getGameName }: StatsReportData): Html {
  const table = renderTable(
    [
      { title: translate('stats.filters.game'), renderCell: ({ gameId }) => getGameName(gameId) },
      ...createMetricColumns<GameMetrics>(SCORE_METRICS),
    ],
    games,
  );
  return renderSection(
    translate('stats.winsByGame.title'),
    [renderBars(games.slice(0, MAX_BAR_COUNT), getGameName), table],
    games.length > MAX_BAR_COUNT
      ? translate('stats.report.barCaption', { barCount: MAX_BAR_COUNT })
      : undefined,
  );
}
