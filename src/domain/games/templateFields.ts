import type { GameFields } from '../records/game';
import { listIntegers } from './integerLists';
import {
  createCategorySheet,
  createCounterSheet,
  createLabelledSheet,
  YAHTZEE_SHEET,
} from './templateSheets';

const ALLOWS_NEGATIVE = { allowNegative: true };
const TEAMS = { teamsAllowed: true };
const PAIRS = { teamsAllowed: true, defaultMode: 'teams' } as const;
const LOWEST_AT_END = { winRule: 'lowest_at_end' } as const;
/** Ended by the user, or by the sheet: its last hand or its last empty cell. */
const OPEN_ENDED = { winRule: 'highest_open_ended' } as const;
const BOARD = { kind: 'board' } as const;
const DOMINOES = { kind: 'dominoes' } as const;

function suggestPlayerCount(minimum: number, maximum: number): Pick<GameFields, 'playerCount'> {
  return { playerCount: { minimum, maximum } };
}

// A key determines the id of the template's copy on every device, so it must never change.
// `name` is what a copy stores; the displayed name is a message under `templates.names`.
// prettier-ignore
export const TEMPLATE_FIELDS = {
  card: { name: 'Card game', targetScore: 100, ...ALLOWS_NEGATIVE, ...TEAMS },
  board: { name: 'Board game', targetScore: 100, ...BOARD, ...ALLOWS_NEGATIVE, ...TEAMS },
  dominoes: { name: 'Dominoes', targetScore: 100, ...DOMINOES, ...TEAMS },

  hearts: {
    name: 'Hearts', targetScore: 100, ...LOWEST_AT_END, ...ALLOWS_NEGATIVE, ...suggestPlayerCount(3, 6),
    scoreSheet: { kind: 'rounds', moonPoints: 26 },
  },
  spades: {
    name: 'Spades', targetScore: 500, lossThreshold: -200, requiresSingleWinner: true,
    ...ALLOWS_NEGATIVE, ...PAIRS,
    scoreSheet: {
      kind: 'bids',
      formula: { kind: 'contract', nilValue: 100, bagPenalty: 100 },
      hands: { sequence: 'fixed', maxHandSize: 13 },
    },
  },
  yahtzee: { name: 'Yahtzee', kind: 'custom', ...OPEN_ENDED, scoreSheet: YAHTZEE_SHEET },
  scrabble: {
    name: 'Scrabble', ...BOARD, ...OPEN_ENDED, ...ALLOWS_NEGATIVE, ...TEAMS, ...suggestPlayerCount(2, 4),
    scoreSheet: { kind: 'turns', ending: 'immediate', hasClosingAdjustment: true },
    tieBreakHint: { key: 'scoreBeforeTiles' },
  },
  wizard: {
    name: 'Wizard', ...OPEN_ENDED, ...ALLOWS_NEGATIVE, ...suggestPlayerCount(3, 6),
    scoreSheet: {
      kind: 'bids',
      formula: { kind: 'exactOrPenalty' },
      hands: { sequence: 'rising', maxHandSize: 20, deckSize: 60 },
    },
  },
  wingspan: {
    name: 'Wingspan', ...BOARD, ...OPEN_ENDED, ...suggestPlayerCount(2, 5),
    scoreSheet: createCategorySheet('birds', 'bonusCards', 'roundGoals', 'eggs', 'cachedFood', 'tuckedCards'),
    tieBreakHint: { key: 'mostUnusedFood' },
  },
  truco: { name: 'Truco', targetScore: 12, ...PAIRS, scoreSheet: createCounterSheet([1, 3, 6, 9]) },
  partnerDominoes: { name: 'Partner dominoes', targetScore: 200, ...DOMINOES, ...PAIRS },
  uno: { name: 'Uno', targetScore: 500, ...TEAMS },
  catan: {
    name: 'Catan', targetScore: 10, ...BOARD, ...ALLOWS_NEGATIVE, ...suggestPlayerCount(3, 6),
    scoreSheet: createCounterSheet([1, 2], 2),
  },
  rummy500: { name: 'Rummy 500', targetScore: 500, ...ALLOWS_NEGATIVE, ...TEAMS },
  mexicanTrain: {
    name: 'Mexican Train', roundLimit: 13, ...DOMINOES, ...LOWEST_AT_END,
    scoreSheet: createLabelledSheet(listIntegers(0, 12).reverse().map((pipCount) => `double${pipCount}`)),
  },
  skullKing: {
    name: 'Skull King', winRule: 'highest_after_rounds', roundLimit: 10, ...ALLOWS_NEGATIVE, ...suggestPlayerCount(2, 8),
    scoreSheet: {
      kind: 'bids',
      formula: { kind: 'exactWithZeroBid' },
      hands: { sequence: 'rising', maxHandSize: 10, deckSize: 70 },
    },
  },
  ticketToRide: {
    name: 'Ticket to Ride', ...BOARD, ...OPEN_ENDED, ...ALLOWS_NEGATIVE, ...suggestPlayerCount(2, 5),
    scoreSheet: createCategorySheet(
      'routes', 'completedTickets', { key: 'failedTickets', operation: 'subtract' },
      { key: 'longestPath', values: [0, 10] },
    ),
    tieBreakHint: { key: 'mostTickets' },
  },
  cribbage: {
    name: 'Cribbage', targetScore: 121, ...TEAMS, ...suggestPlayerCount(2, 4),
    scoreSheet: createCounterSheet([1, 2, 3, 4]),
  },
  farkle: {
    name: 'Farkle', kind: 'custom', targetScore: 10_000,
    scoreSheet: { kind: 'turns', ending: 'lastTurnEach', openingMinimum: 500, hasClosingAdjustment: false },
  },
  phase10: {
    name: 'Phase 10', winRule: 'lowest_open_ended', ...suggestPlayerCount(2, 6),
    scoreSheet: { kind: 'rounds', phaseCount: 10 },
  },
  carcassonne: {
    name: 'Carcassonne', ...BOARD, ...OPEN_ENDED, ...suggestPlayerCount(2, 5),
    scoreSheet: createCounterSheet([1, 2, 5, 10]),
  },
  euchre: { name: 'Euchre', targetScore: 10, ...PAIRS, scoreSheet: createCounterSheet([1, 2, 4]) },
  ohHell: {
    name: 'Oh Hell', ...OPEN_ENDED, ...suggestPlayerCount(3, 7),
    scoreSheet: {
      kind: 'bids',
      formula: { kind: 'tricksAndBonus' },
      hands: { sequence: 'downAndUp', maxHandSize: 10, deckSize: 52 },
    },
  },
  sevenWonders: {
    name: '7 Wonders', ...BOARD, ...OPEN_ENDED, ...ALLOWS_NEGATIVE, ...suggestPlayerCount(3, 7),
    scoreSheet: createCategorySheet(
      { key: 'military', allowsNegative: true },
      'treasury', 'wonder', 'civilian', 'science', 'commerce', 'guilds',
    ),
    tieBreakHint: { key: 'mostCoins' },
  },
  allFives: {
    name: 'All Fives', targetScore: 150, ...DOMINOES, ...TEAMS, ...suggestPlayerCount(2, 4),
    scoreSheet: createCounterSheet([5, 10, 15, 20]),
  },
  ginRummy: { name: 'Gin Rummy', targetScore: 100 },
  fiveCrowns: {
    name: 'Five Crowns', roundLimit: 11, ...LOWEST_AT_END, ...suggestPlayerCount(2, 7),
    scoreSheet: createLabelledSheet([...listIntegers(3, 10), 'Jack', 'Queen', 'King'].map((rank) => `wild${rank}`)),
  },
  canasta: { name: 'Canasta', targetScore: 5_000, ...ALLOWS_NEGATIVE, ...PAIRS },
  cascadia: {
    name: 'Cascadia', ...BOARD, ...OPEN_ENDED, ...suggestPlayerCount(2, 4),
    scoreSheet: createCategorySheet('bear', 'elk', 'salmon', 'hawk', 'fox', 'habitats', 'majorities', 'natureTokens'),
    tieBreakHint: { key: 'mostNatureTokens' },
  },
  buraco: { name: 'Buraco', targetScore: 3_000, ...ALLOWS_NEGATIVE, ...PAIRS },
  terraformingMars: {
    name: 'Terraforming Mars', ...BOARD, ...OPEN_ENDED, ...ALLOWS_NEGATIVE, ...suggestPlayerCount(2, 5),
    scoreSheet: createCategorySheet(
      'rating', 'awards', 'milestones', 'greenery', 'cities', { key: 'cards', allowsNegative: true },
    ),
    tieBreakHint: { key: 'mostMegacredits' },
  },
  belote: { name: 'Belote', targetScore: 1_000, ...PAIRS },
  qwirkle: {
    name: 'Qwirkle', ...BOARD, ...OPEN_ENDED, ...suggestPlayerCount(2, 4),
    scoreSheet: { kind: 'turns', ending: 'immediate', hasClosingAdjustment: false },
  },
  skyjo: { name: 'Skyjo', targetScore: 100, ...LOWEST_AT_END, ...ALLOWS_NEGATIVE },
  flip7: { name: 'Flip 7', targetScore: 200, requiresSingleWinner: true },
  golf: { name: 'Golf', roundLimit: 9, ...LOWEST_AT_END, ...ALLOWS_NEGATIVE },
} satisfies Record<string, Partial<GameFields> & { name: string }>;
