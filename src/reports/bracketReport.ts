import type { Bracket, BracketNode } from '../domain/championship/bracket';
import { isSoleWinner } from '../domain/championship/fixtures';
import { html, type Html } from './html';
import type { Roster } from '../domain/roster/roster';
import { lightTheme } from '../theme/themes';
import { describeStage, getEntrantName, getSideProfile } from '../formatters/championshipText';
import { formatNumber } from '../formatters/format';
import { translate } from '../translations/translate';

const { colors } = lightTheme;
const NODE_HEIGHT = 52;

const STYLE = html`<style>
  .bracket {
    display: flex;
    font-size: 11px;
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
    gap: 4px;
    margin: 0;
    padding: 3px 6px;
    white-space: nowrap;
  }
  .sides .name {
    flex: 1;
    overflow: hidden;
    text-overflow: ellipsis;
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

/** A bracket of 32 fits on one A4 page. */
export function renderBracket({ columns }: Bracket, roster: Roster): Html {
  const renderNode = (node: BracketNode, columnIndex: number): Html =>
    html`<div class="node" style="height: ${NODE_HEIGHT * 2 ** columnIndex}px">
      ${columnIndex > 0 && html`<i class="fork"></i><i class="stem"></i>`}
      <div class="sides">${renderSides(node, roster)}</div>
    </div>`;
  return html`${STYLE}
    <div class="bracket">
      ${columns.map(
        ({ stage, nodes }, columnIndex) =>
          html`<div>
            <h3>${describeStage(stage)}</h3>
            ${nodes.map((node) => renderNode(node, columnIndex))}
          </div>`,
      )}
    </div>`;
}
