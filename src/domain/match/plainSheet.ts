import type { GameRules } from '../records/game';

/** False if the game already takes one number per participant and round, and nothing else. */
export function hasOwnSheet({ scoreSheet }: GameRules): boolean {
  return scoreSheet.kind !== 'rounds' || scoreSheet.phaseCount !== undefined;
}

/**
 * Returns `rules` on the plain `rounds` sheet. A round's points are then the sum of several entries
 * or the result of a formula, so the bounds of a single entry no longer apply.
 */
export function getPlainRules<Rules extends GameRules>(rules: Rules): Rules {
  if (rules.scoreSheet.kind === 'rounds') return { ...rules, scoreSheet: { kind: 'rounds' } };
  const bounds = { allowNegative: true, roundMin: null, roundMax: null };
  return { ...rules, ...bounds, scoreSheet: { kind: 'rounds' } };
}
