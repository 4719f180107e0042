import isEqual from 'fast-deep-equal';
import { gameFieldsSchema, gameRulesSchema, type GameFields } from '../records/game';
import { findRuleErrors } from './ruleErrors';
import { findTemplate, type PlayableGame } from './templates';

type FieldName = keyof GameFields;

const FIELD_NAMES = gameFieldsSchema.keyof().options;
const RULE_NAMES: FieldName[] = [
  ...gameRulesSchema.keyof().options,
  'teamsAllowed',
  'defaultMode',
  'playerCount',
];

/** An absent field is `undefined` in the result, so that an edit removes it. */
function pickFields(game: GameFields, names: readonly FieldName[]): Partial<GameFields> {
  return Object.fromEntries(names.map((name) => [name, game[name]]));
}

/** Every field but the name, the kind and the cover. */
export function pickRuleFields(game: GameFields): Partial<GameFields> {
  return pickFields(game, RULE_NAMES);
}

/** Returns the rules of the game's template, if it has one and they differ from its own. */
export function findTemplateRules(game: PlayableGame): Partial<GameFields> | undefined {
  const template = findTemplate(game.id);
  const rules = template && pickRuleFields(template);
  return isEqual(rules, pickRuleFields(game)) ? undefined : rules;
}

/**
 * Returns what an edit from `initial` to `edited` changes in `current`, which another device may
 * have edited meanwhile. If the two edits contradict each other, all the rules of `edited` apply.
 */
export function getGameChanges(
  initial: GameFields,
  edited: GameFields,
  current: GameFields,
): Partial<GameFields> {
  const changedNames = FIELD_NAMES.filter((name) => !isEqual(initial[name], edited[name]));
  const changes = pickFields(edited, changedNames);
  const isConsistent = Object.keys(findRuleErrors({ ...current, ...changes })).length === 0;
  return isConsistent ? changes : { ...changes, ...pickRuleFields(edited) };
}
