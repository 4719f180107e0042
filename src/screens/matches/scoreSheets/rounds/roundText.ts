import type { Match } from '../../../../domain/records/match';
import { getRoundsSettings } from '../../../../domain/scoreSheets/rounds';
import { getLabelText } from '../../../../formatters/gameText';

/** `number` starts at 1. */
export function getRoundLabel(match: Match, number: number): string | undefined {
  const label = getRoundsSettings(match).roundLabels?.[number - 1];
  return label && getLabelText(label);
}
