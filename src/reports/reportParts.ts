import { html, type Html, type HtmlValue } from './html';
import type { PlayerProfile } from '../domain/roster/profiles';

export interface TableColumn<Row> {
  title: string;
  /** Only `text`, the default, wraps. `numeric` is right-aligned. */
  kind?: 'text' | 'label' | 'numeric';
  renderCell: (row: Row) => HtmlValue;
}

/** The table continues across pages, and no row is split. */
export function renderTable<Row>(
  columns: readonly TableColumn<Row>[],
  rows: readonly Row[],
  isHighlighted: (row: Row) => boolean = () => false,
): Html {
  const renderRow = (row: Row): Html =>
    html`<tr class="${isHighlighted(row) && 'highlighted'}">
      ${columns.map(({ kind, renderCell }) => html`<td class="${kind}">${renderCell(row)}</td>`)}
    </tr>`;
  return html`<table>
    <thead>
      <tr>
        ${columns.map(({ kind, title }) => html`<th class="${kind}">${title}</th>`)}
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
    ${title !== '' && html`<h2>${title}</h2>`}
    ${!!caption && html`<p class="caption">${caption}</p>`} ${content}
  </section>`;
}

/** A line of secondary text. An empty `text` renders nothing. */
export function renderNote(text: string): HtmlValue {
  return text !== '' && html`<div class="note">${text}</div>`;
}

/** Like `joinDetails`, but a line breaks between two `parts` rather than inside one. */
export function renderDetails(parts: readonly string[]): Html[] {
  return parts.map(
    (part, index) => html`<span class="detail">${part}${index < parts.length - 1 && ' ·'}</span> `,
  );
}

export function renderName(
  { name, color }: Pick<PlayerProfile, 'name' | 'color'>,
  note = '',
): Html {
  return html`<div class="named">
    <span class="dot" style="background: ${color}"></span>
    <div>${name}${renderNote(note)}</div>
  </div>`;
}

/** A row of large metrics, each above its label. */
export function renderMetrics(metrics: readonly { label: string; value: string }[]): Html {
  return html`<div class="card metrics">
    ${metrics.map(({ label, value }) => html`<div><strong>${value}</strong> ${label}</div>`)}
  </div>`;
}
