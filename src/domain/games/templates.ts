import { v5 as createNameBasedUuid } from 'uuid';
import type { EditContext } from '../records/base';
import { createGame, DEFAULT_RULES, type Game, type GameFields } from '../records/game';
import { editRecord } from '../records/parts';
import { TEMPLATE_FIELDS } from './templateFields';

const TEMPLATE_NAMESPACE = '7c0f6a52-3d0b-4b8e-9a41-5e2f8c1d7b63';

export type TemplateKey = keyof typeof TEMPLATE_FIELDS;

/** A game record, or a template that has not been copied yet. */
export interface PlayableGame extends GameFields {
  id: string;
}

export interface GameTemplate extends PlayableGame {
  key: TemplateKey;
}

export function getTemplate(key: TemplateKey): GameTemplate {
  return {
    ...DEFAULT_RULES,
    kind: 'card',
    teamsAllowed: false,
    ...TEMPLATE_FIELDS[key],
    key,
    id: createNameBasedUuid(key, TEMPLATE_NAMESPACE),
  };
}

/** The three general templates, then the particular games. */
export const GAME_TEMPLATES = (Object.keys(TEMPLATE_FIELDS) as TemplateKey[]).map(getTemplate);

export type ListedGame = Game | GameTemplate;

export function isTemplate(game: ListedGame): game is GameTemplate {
  return 'key' in game;
}

const TEMPLATES_BY_ID = new Map(GAME_TEMPLATES.map((template) => [template.id, template]));

export function findTemplate(gameId: string): GameTemplate | undefined {
  return TEMPLATES_BY_ID.get(gameId);
}

/**
 * Returns the record for a template's first use. `updatedAt: 0` keeps an untouched copy from
 * overwriting an edit made on another device. A deleted copy is revived as an ordinary edit.
 */
export function copyTemplate(
  template: GameTemplate,
  deletedCopy: Game | undefined,
  context: EditContext,
): Game {
  const copy = createGame(template, { ...context, now: 0, createId: () => template.id });
  return deletedCopy ? editRecord(deletedCopy, copy, context.now) : copy;
}
