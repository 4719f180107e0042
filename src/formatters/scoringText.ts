import { findTemplateRules } from '../domain/games/gameChanges';
import { findTemplate, type PlayableGame } from '../domain/games/templates';
import type { ScoreSheet } from '../domain/games/templateSheets';
import type { GameFields } from '../domain/records/game';
import { translate } from '../translations/translate';
import { formatNameList, formatNumber, joinDetails } from './format';
import { getLabelText } from './gameText';
import { summarizeRules } from './ruleText';

/** Returns an empty string for a setting that the sheet does not use. */
function describePoints(
  setting: 'moon' | 'opening' | 'start',
  points: number | null | undefined,
): string {
  return points ? translate(`rules.sheet.${setting}`, { points: formatNumber(points) }) : '';
}

/** Falsy entries are settings that the sheet does not use. */
function listSheetSentences(sheet: ScoreSheet): (string | false | undefined)[] {
  switch (sheet.kind) {
    case 'rounds':
      return [
        translate('rules.sheet.rounds'),
        sheet.phaseCount !== undefined && translate('rules.sheet.phases'),
        describePoints('moon', sheet.moonPoints),
      ];
    case 'turns':
      return [
        translate('rules.sheet.turns'),
        describePoints('opening', sheet.openingMinimum),
        sheet.hasClosingAdjustment && translate('rules.sheet.closing'),
      ];
    case 'counter':
      return [
        translate('rules.sheet.counter', { steps: formatNameList(sheet.steps.map(formatNumber)) }),
        describePoints('start', sheet.startingScore),
      ];
    case 'bids':
      return [
        translate(`games.editor.formulaHints.${sheet.formula.kind}`),
        sheet.formula.kind === 'contract' &&
          translate('rules.sheet.contract', {
            nilValue: formatNumber(sheet.formula.nilValue),
            bagPenalty: formatNumber(sheet.formula.bagPenalty),
          }),
      ];
    case 'categories':
      return [
        translate('rules.sheet.categories', { rows: formatNameList(sheet.rows.map(getLabelText)) }),
        sheet.bonus &&
          translate('rules.sheet.bonus', {
            count: sheet.bonus.rowCount,
            threshold: formatNumber(sheet.bonus.threshold),
            points: formatNumber(sheet.bonus.points),
          }),
      ];
  }
}

/** "How it's scored": the template's own text while its rules are unchanged, or else the sheet's settings. */
export function describeScoring(game: PlayableGame): string {
  const template = findTemplate(game.id);
  if (template && !findTemplateRules(game)) return translate(`templates.scoring.${template.key}`);
  const hint =
    game.tieBreakHint &&
    translate('rules.sheet.tieBreak', { hint: getLabelText(game.tieBreakHint) });
  return [...listSheetSentences(game.scoreSheet), hint].filter(Boolean).join(' ');
}

export function describePlayerCount({ playerCount }: GameFields): string | undefined {
  if (!playerCount) return undefined;
  const { minimum, maximum } = playerCount;
  return translate(minimum === maximum ? 'rules.playerCount' : 'rules.playerRange', {
    minimum,
    maximum,
  });
}

/** For example "Bids · 3–6 players". Short enough for a card. */
export function summarizeGame(game: GameFields): string {
  const { scoreSheet } = game;
  if (scoreSheet.kind === 'categories') {
    const count = scoreSheet.rows.filter(({ isOptional }) => !isOptional).length;
    const bonus = scoreSheet.bonus && translate('rules.summary.bonus');
    return joinDetails(
      translate('rules.summary.boxes', { count }),
      describePlayerCount(game) ?? bonus,
    );
  }
  if (scoreSheet.kind === 'rounds') return summarizeRules(game);
  const sheetName = translate(`games.editor.sheets.${scoreSheet.kind}`);
  const playerCountText = game.targetScore === null ? describePlayerCount(game) : undefined;
  return joinDetails(sheetName, playerCountText ?? summarizeRules(game));
}
