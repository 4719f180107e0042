import { html, type Html, type HtmlValue } from './html';
import type { PlayerProfile } from '../domain/roster/profiles';

export interface TableColumn<Row> {
  title: string;
  /** Right-aligned, and never wrapped. */
  isNumeric?: boolean;
  renderCell: (row: Row) => HtmlValue;
}

/** The table continues across pages, and no row is split. */
export function renderTable<Row>(
  columns: readonly TableColumn<Row>[],
  rows: readonly Row[],
  isHighlighted: (row: Row) => boolean = () => false,
): Html {
  const getClass = ({ isNumeric }: TableColumn<Row>): string => (isNumeric ? 'numeric' : 'text');
  const renderRow = (row: Row): Html =>
    html`<tr class="${isHighlighted(row) && 'highlighted'}">
      ${columns.map((column) => html`<td class="${getClass(column)}">${column.renderCell(row)}</td>`)}
    </tr>`;
  return html`<table>
    <thead>
      <tr>
        ${columns.map((column) => html`<th class="${getClass(column)}">${column.title}</th>`)}
      </tr>
    </thead>
    <tbody>
      ${rows.map(renderRow)}
    </tbody>
  </table>`;
}

/** A section that fits on one page is not split. A longer one starts a new page. */
export function renderSection(title: string, content: HtmlValue, caption?: string): Html {
  return html`<section>
    <h2>${title}</h2>
    ${!!caption && html`<p class="caption">${caption}</p>`} ${content}
  </section>`;
}

export function renderName({ name, color }: Pick<PlayerProfile, 'name' | 'color'>): Html {
  return html`<span class="dot" style="background: ${color}"></span>${name}`;
}

/** A row of large metrics, each above its label. */
export function renderMetrics(metrics: readonly { label: string; value: string }[]): Html {
  return html`<div class="card metrics">
    ${metrics.map(({ label, value }) => html`<div><strong>${value}</strong> ${label}</div>`)}
  </div>`;
}
