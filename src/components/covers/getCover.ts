import { findTemplate, type PlayableGame, type TemplateKey } from '../../domain/games/templates';
import { getNameKey } from '../../domain/names';
import type { GameKind } from '../../domain/records/game';
import { COVER_GRADIENTS } from '../../theme/covers';
import { ARTWORKS } from './artworks';

export type ArtworkName = keyof typeof ARTWORKS;
export type GradientName = keyof typeof COVER_GRADIENTS;
export type CoveredGame = Pick<PlayableGame, 'id' | 'name' | 'kind' | 'cover'>;

export interface Cover {
  artwork: ArtworkName;
  gradient: GradientName;
}

export const ARTWORK_NAMES = Object.keys(ARTWORKS) as ArtworkName[];
export const GRADIENT_NAMES = Object.keys(COVER_GRADIENTS) as GradientName[];

const UNKNOWN_GAME_COVER: Cover = { artwork: 'puzzle', gradient: 'indigo' };

// prettier-ignore
const TEMPLATE_COVERS: Record<TemplateKey, [ArtworkName, GradientName]> = {
  card: ['diamonds', 'indigo'], board: ['pawn', 'amber'], dominoes: ['dominoes', 'teal'],
  hearts: ['hearts', 'rose'], spades: ['spades', 'indigo'], yahtzee: ['dice', 'orange'],
  scrabble: ['letters', 'green'], wizard: ['hat', 'purple'], wingspan: ['bird', 'cyan'],
  truco: ['clubs', 'amber'], partnerDominoes: ['dominoes', 'indigo'], uno: ['bolt', 'rose'],
  catan: ['hexagons', 'orange'], rummy500: ['diamonds', 'green'], mexicanTrain: ['doubles', 'purple'],
  skullKing: ['skull', 'teal'], ticketToRide: ['train', 'rose'], cribbage: ['spades', 'amber'],
  farkle: ['lowDice', 'cyan'], phase10: ['ten', 'indigo'], carcassonne: ['castle', 'green'],
  euchre: ['clubs', 'teal'], ohHell: ['diamonds', 'orange'], sevenWonders: ['pillar', 'amber'],
  allFives: ['doubles', 'cyan'], ginRummy: ['clubs', 'green'], fiveCrowns: ['crown', 'purple'],
  canasta: ['diamonds', 'rose'], cascadia: ['forest', 'teal'], buraco: ['spades', 'cyan'],
  terraformingMars: ['rocket', 'orange'], belote: ['hearts', 'purple'], qwirkle: ['shapes', 'indigo'],
  skyjo: ['star', 'cyan'], flip7: ['seven', 'amber'], golf: ['golf', 'green'],
};

const ARTWORKS_BY_KIND: Record<GameKind, ArtworkName[]> = {
  card: ['spades', 'hearts', 'clubs', 'diamonds'],
  board: ['pawn', 'dice', 'hexagons'],
  dominoes: ['dominoes', 'doubles'],
  custom: ['puzzle', 'target', 'lowDice'],
};

function hashText(text: string): number {
  return Array.from(text).reduce(
    (hash, character) => (hash * 31 + character.charCodeAt(0)) % 65_521,
    0,
  );
}

function getDefaultCover({ id, name, kind }: CoveredGame): Cover {
  const template = findTemplate(id);
  if (template?.kind === kind) {
    const [artwork, gradient] = TEMPLATE_COVERS[template.key];
    return { artwork, gradient };
  }
  const hash = hashText(getNameKey(name));
  const artworks = ARTWORKS_BY_KIND[kind];
  return {
    artwork: artworks[(hash >> 3) % artworks.length] ?? UNKNOWN_GAME_COVER.artwork,
    gradient: GRADIENT_NAMES[hash % GRADIENT_NAMES.length] ?? UNKNOWN_GAME_COVER.gradient,
  };
}

/** The chosen cover, or else the template's, or else one derived from the kind and the name. */
export function getCover(game: CoveredGame | undefined): Cover {
  if (!game) return UNKNOWN_GAME_COVER;
  const { artwork, gradient } = getDefaultCover(game);
  // A later version of the app can store names that this one lacks.
  return {
    artwork: ARTWORK_NAMES.find((name) => name === game.cover?.artwork) ?? artwork,
    gradient: GRADIENT_NAMES.find((name) => name === game.cover?.gradient) ?? gradient,
  };
}
