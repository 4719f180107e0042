import type { Bracket, BracketNode } from '../domain/championship/bracket';
import { isSoleWinner } from '../domain/championship/fixtures';
import { html, type Html } from './html';
import type { Roster } from '../domain/roster/roster';
import { lightTheme } from '../theme/themes';
import { describeStage, getEntrantName, getSideProfile } from '../formatters/championshipText';
import { formatNumber } from '../formatters/format';
import { translate } from '../translations/translate';

const { colors } = lightTheme;
const MAX_REGULAR_COLUMN_COUNT = 4;
// In pixels. A node has room for two names of two lines each.
const REGULAR_SIZES = { nodeHeight: 70, fontSize: 11 };
const COMPACT_SIZES = { nodeHeight: 56, fontSize: 9 };

const STYLE = html`<style>
  .bracket {
    display: flex;
    line-height: 1.15;
  }
  .bracket > div {
    flex: 1;
    min-width: 0;
  }
  .bracket h3 {
    margin: 0 0 4px;
    color: ${colors.textSecondary};
    font-size: 11px;
    text-align: center;
  }
  .node {
    display: flex;
    align-items: center;
  }
  .node .fork {
    flex: none;
    width: 7px;
    height: 50%;
    border: 1px solid ${colors.borderStrong};
    border-left: 0;
  }
  .node .stem {
    flex: none;
    width: 6px;
    border-top: 1px solid ${colors.borderStrong};
  }
  .sides {
    flex: 1;
    min-width: 0;
    overflow: hidden;
    border: 1px solid ${colors.borderStrong};
    border-radius: 6px;
  }
  .sides p {
    display: flex;
    align-items: center;
    gap: 0.35em;
    min-height: 2.7em;
    margin: 0;
    padding: 0.2em 0.45em;
    white-space: nowrap;
  }
  .sides p + p {
    border-top: 1px solid ${colors.border};
  }
  .sides .name {
    display: -webkit-box;
    flex: 1;
    overflow: hidden;
    white-space: normal;
    -webkit-box-orient: vertical;
    -webkit-line-clamp: 2;
  }
</style>`;

function renderSide(name: string, total: number | null, isWinner: boolean): Html {
  return html`<p class="${isWinner && 'highlighted'}">
    <span class="name">${name}</span> ${total !== null && formatNumber(total)}
  </p>`;
}

function renderSides(node: BracketNode, roster: Roster): Html[] {
  if (node.kind === 'bye') {
    const names = [getEntrantName(roster, node.entrantId), translate('championships.bye')];
    return names.map((name) => renderSide(name, null, false));
  }
  const { fixture } = node;
  return ([0, 1] as const).map((index) =>
    renderSide(
      getSideProfile(roster, fixture, index).name,
      fixture.totals[index],
      isSoleWinner(fixture, index),
    ),
  );
}

/** True for a bracket of 32, which fills an A4 page. */
export function isFullPageBracket({ columns }: Bracket): boolean {
  return columns.length > MAX_REGULAR_COLUMN_COUNT;
}

export function renderBracket(bracket: Bracket, roster: Roster): Html {
  const { nodeHeight, fontSize } = isFullPageBracket(bracket) ? COMPACT_SIZES : REGULAR_SIZES;
  const renderNode = (node: BracketNode, columnIndex: number): Html =>
    html`<div class="node" style="height: ${nodeHeight * 2 ** columnIndex}px">
      ${columnIndex > 0 && html`<i class="fork"></i><i class="stem"></i>`}
      <div class="sides">${renderSides(node, roster)}</div>
    </div>`;
  return html`${STYLE}
    <div class="bracket" style="font-size: ${fontSize}px">
      ${bracket.columns.map(
        ({ stage, nodes }, columnIndex) =>
          html`<div>
            <h3>${describeStage(stage)}</h3>
            ${nodes.map((node) => renderNode(node, columnIndex))}
          </div>`,
      )}
    </div>`;
}
