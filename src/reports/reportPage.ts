import { html, type HtmlValue } from './html';
import { lightTheme } from '../theme/themes';
import { formatDate } from '../formatters/format';
import { getLanguageTag, translate } from '../translations/translate';

const { colors, gradients, radii } = lightTheme;

const MAX_SHORT_TITLE_LENGTH = 40;

// The print view cannot load the app's font assets, so text uses the system font.
const STYLE = html`<style>
  @page {
    size: A4;
    margin: 40pt;
  }
  * {
    box-sizing: border-box;
    -webkit-print-color-adjust: exact;
    print-color-adjust: exact;
  }
  body {
    /* The page's edge would clip a card's border. */
    margin: 0 1px;
    background: ${colors.surface};
    color: ${colors.textPrimary};
    font:
      13px/1.4 Inter,
      -apple-system,
      Roboto,
      sans-serif;
    overflow-wrap: anywhere;
    -webkit-text-size-adjust: none;
  }
  header {
    padding: 20px 24px;
    border-radius: ${radii.card}px;
    color: ${colors.onColor};
    background: linear-gradient(90deg, ${gradients.header.join(', ')});
  }
  header p {
    margin: 0;
    color: ${colors.onColorSecondary};
  }
  header .brand {
    display: flex;
    justify-content: space-between;
  }
  h1 {
    margin: 10px 0 2px;
    font-size: 28px;
    line-height: 1.2;
  }
  h1.long {
    margin-bottom: 6px;
    font-size: 22px;
  }
  h2 {
    margin: 0 0 8px;
    font-size: 17px;
    break-after: avoid;
  }
  section {
    padding-top: 20px;
    break-inside: avoid;
  }
  header + section,
  .breakable section {
    break-inside: auto;
  }
  .caption {
    margin: 0 0 8px;
    color: ${colors.textSecondary};
    break-after: avoid;
  }
  h2 + .caption {
    margin-top: -6px;
  }
  .card {
    margin-bottom: 8px;
    padding: 14px 16px;
    border: 1px solid ${colors.border};
    border-radius: ${radii.card}px;
    break-inside: avoid;
  }
  .note {
    color: ${colors.textSecondary};
    font-size: 12px;
    font-weight: 400;
    white-space: pre-line;
  }
  .detail {
    display: inline-block;
  }
  .chart-title {
    display: flex;
    align-items: baseline;
    justify-content: space-between;
    gap: 16px;
  }
  .chart-title .note {
    max-width: 50%;
    flex: none;
  }
  .card > svg {
    display: block;
    width: 100%;
    height: auto;
  }
  .metrics {
    display: flex;
    gap: 8px;
    color: ${colors.textSecondary};
    text-align: center;
  }
  .metrics div {
    flex: 1;
  }
  .metrics strong {
    display: block;
    color: ${colors.textPrimary};
    font-size: 24px;
    white-space: nowrap;
  }
  .named {
    display: flex;
    align-items: baseline;
  }
  .dot {
    flex: none;
    width: 9px;
    height: 9px;
    margin-right: 7px;
    border-radius: 50%;
  }
  table {
    width: 100%;
    border-collapse: collapse;
  }
  tr {
    break-inside: avoid;
  }
  th,
  td {
    padding: 5px 10px;
    text-align: left;
    vertical-align: top;
  }
  th {
    background: ${colors.surfaceMuted};
    color: ${colors.textSecondary};
    font-size: 12px;
    white-space: nowrap;
  }
  td {
    border-bottom: 1px solid ${colors.border};
  }
  .label,
  .numeric {
    width: 1%;
    white-space: nowrap;
  }
  .numeric {
    font-variant-numeric: tabular-nums;
    text-align: right;
  }
  table + .note {
    margin-top: 8px;
  }
  .highlighted {
    background: ${colors.accentTint};
    font-weight: 600;
  }
</style>`;

interface ReportPage {
  title: string;
  subtitle: HtmlValue;
  createdAt: number;
  body: HtmlValue;
}

/** Returns a complete document that loads nothing from the network. */
export function renderReportPage({ title, subtitle, createdAt, body }: ReportPage): string {
  return html`<!doctype html>
    <html lang="${getLanguageTag()}">
      <head>
        <meta charset="utf-8" />
        <title>${title}</title>
        ${STYLE}
      </head>
      <body>
        <header>
          <p class="brand">
            <b>${translate('common.appName')}</b> <span>${formatDate(createdAt)}</span>
          </p>
          <h1 class="${title.length > MAX_SHORT_TITLE_LENGTH && 'long'}">${title}</h1>
          <p>${subtitle}</p>
        </header>
        ${body}
      </body>
    </html>`.markup;
}
