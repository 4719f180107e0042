import { v5 as createNameBasedUuid } from 'uuid';
import { type EditContext } from '../records/base';
import { createGame, DEFAULT_RULES, type Game, type GameFields } from '../records/game';
import { editRecord } from '../records/parts';

const TEMPLATE_NAMESPACE = '7c0f6a52-3d0b-4b8e-9a41-5e2f8c1d7b63';

const SIGNED = { allowNegative: true };
const TEAMS = { teamsAllowed: true };
const LOWEST = { winRule: 'lowest_at_end' } as const;

// A key determines the id of the template's copy on every device, so it must never change.
const TEMPLATE_FIELDS = {
  card: { name: 'Card game', targetScore: 100, ...SIGNED, ...TEAMS },
  board: { name: 'Board game', kind: 'board', targetScore: 100, ...SIGNED, ...TEAMS },
  dominoes: { name: 'Dominoes', kind: 'dominoes', targetScore: 100, ...TEAMS },
  partnerDominoes: { name: 'Partner dominoes', kind: 'dominoes', targetScore: 200, ...TEAMS },
  mexicanTrain: { name: 'Mexican Train', kind: 'dominoes', roundLimit: 13, ...LOWEST },
  hearts: { name: 'Hearts', targetScore: 100, expectedRoundSums: [26, 78], ...LOWEST },
  spades: {
    name: 'Spades',
    targetScore: 500,
    lossThreshold: -200,
    requiresSingleWinner: true,
    ...SIGNED,
    ...TEAMS,
  },
  rummy500: { name: 'Rummy 500', targetScore: 500, ...SIGNED, ...TEAMS },
  ginRummy: { name: 'Gin Rummy', targetScore: 100 },
  canasta: { name: 'Canasta', targetScore: 5_000, ...SIGNED, ...TEAMS },
  buraco: { name: 'Buraco', targetScore: 3_000, ...SIGNED, ...TEAMS },
  truco: { name: 'Truco', targetScore: 12, ...TEAMS },
  belote: { name: 'Belote', targetScore: 1_000, ...TEAMS },
  uno: { name: 'Uno', targetScore: 500, ...TEAMS },
  skyjo: { name: 'Skyjo', targetScore: 100, ...LOWEST, ...SIGNED },
  flip7: { name: 'Flip 7', targetScore: 200, requiresSingleWinner: true },
  golf: { name: 'Golf', roundLimit: 9, ...LOWEST, ...SIGNED },
  scrabble: { name: 'Scrabble', kind: 'board', winRule: 'highest_open_ended', ...SIGNED, ...TEAMS },
} satisfies Record<string, Partial<GameFields> & { name: string }>;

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

/** The three general templates, then the presets. */
export const GAME_TEMPLATES = (Object.keys(TEMPLATE_FIELDS) as TemplateKey[]).map(getTemplate);

/** False for a preset, which describes one particular game. */
export function isGeneralTemplate({ key }: GameTemplate): boolean {
  return key === 'card' || key === 'board' || key === 'dominoes';
}

export function findTemplate(gameId: string): GameTemplate | undefined {
  return GAME_TEMPLATES.find((template) => template.id === gameId);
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
