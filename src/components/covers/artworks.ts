import { ARTWORK_COLORS } from '../../theme/covers';
import type { IconName } from '../Icon';
import { drawPips, drawRoundedRectangle, SYMBOLS, type PipCount } from './shapes';

/** A card, domino, die or tile on a canvas of 100 by 100. */
export interface Piece {
  transform: string;
  outline: string;
  fill: string;
  /** The color of `marks` and `label`. Defaults to the cover's dark color. */
  ink?: string;
  /** Path data. */
  marks?: string;
  label?: { text: string; x: number; y: number; size: number };
}

/** Pieces from back to front, or a large icon. */
export type Artwork = readonly Piece[] | IconName;

const { face, backFace, tileFace, redSuit } = ARTWORK_COLORS;
const CARD = drawRoundedRectangle(52, 72, 6.5);
const DOMINO = drawRoundedRectangle(37, 72, 7);
const DIE = drawRoundedRectangle(48, 48, 10);
const TILE = drawRoundedRectangle(47, 47, 7);

const createTransform = (x: number, y: number, angle: number): string =>
  `translate(${x} ${y}) rotate(${angle})`;

/** Without `symbol`, the front card shows its rank large. */
function drawCards(backRank: string, frontRank: string, symbol?: keyof typeof SYMBOLS): Piece[] {
  const ink = symbol === 'heart' || symbol === 'diamond' ? redSuit : undefined;
  const corner = { x: -16, y: -21, size: 13 };
  return [
    {
      transform: createTransform(35, 52, -14),
      outline: CARD,
      fill: backFace,
      ink,
      label: { ...corner, text: backRank },
    },
    {
      transform: createTransform(65, 49, 9),
      outline: CARD,
      fill: face,
      ink,
      marks: symbol && SYMBOLS[symbol],
      label: { ...(symbol ? corner : { x: 0, y: 12, size: 34 }), text: frontRank },
    },
  ];
}

function drawDominoes(
  ...[first, second, third, fourth]: [PipCount, PipCount, PipCount, PipCount]
): Piece[] {
  const drawHalves = (top: PipCount, bottom: PipCount): string =>
    `${drawPips(top, 9, -18)}M-13-.7h26v1.4h-26z${drawPips(bottom, 9, 18)}`;
  return [
    {
      transform: createTransform(30, 51, -15),
      outline: DOMINO,
      fill: backFace,
      marks: drawHalves(first, second),
    },
    {
      transform: createTransform(69, 50, 11),
      outline: DOMINO,
      fill: face,
      marks: drawHalves(third, fourth),
    },
  ];
}

function drawDice(first: PipCount, second: PipCount): Piece[] {
  return [
    {
      transform: createTransform(33, 35, -14),
      outline: DIE,
      fill: backFace,
      marks: drawPips(first, 12),
    },
    {
      transform: createTransform(67, 64, 13),
      outline: DIE,
      fill: face,
      marks: drawPips(second, 12),
    },
  ];
}

const BACK_TILE = { transform: createTransform(30, 39, -10), outline: TILE, fill: tileFace };
const FRONT_TILE = { transform: createTransform(70, 61, 9), outline: TILE, fill: tileFace };
const LETTER = { x: 0, y: 10.5, size: 29 };

// A key is stored in `game.cover.artwork`, so it must never change.
export const ARTWORKS = {
  hearts: drawCards('K', 'Q', 'heart'),
  spades: drawCards('K', 'A', 'spade'),
  clubs: drawCards('K', '4', 'club'),
  diamonds: drawCards('10', 'J', 'diamond'),
  hat: drawCards('7', 'W', 'hat'),
  crown: drawCards('3', 'K', 'crown'),
  skull: drawCards('9', '14', 'skull'),
  star: drawCards('12', '0', 'star'),
  bolt: drawCards('5', '1', 'bolt'),
  seven: drawCards('12', '7'),
  ten: drawCards('1', '10'),
  dominoes: drawDominoes(3, 5, 6, 4),
  doubles: drawDominoes(5, 5, 2, 3),
  dice: drawDice(6, 5),
  lowDice: drawDice(3, 4),
  letters: [
    { ...BACK_TILE, label: { ...LETTER, text: 'Q' } },
    { ...FRONT_TILE, label: { ...LETTER, text: 'I' } },
  ],
  shapes: [
    { ...BACK_TILE, marks: SYMBOLS.star },
    { ...FRONT_TILE, marks: SYMBOLS.diamond },
  ],
  pawn: 'chess-pawn',
  bird: 'bird',
  train: 'train',
  hexagons: 'hexagon-multiple',
  castle: 'castle',
  pillar: 'pillar',
  forest: 'forest',
  rocket: 'rocket-launch',
  golf: 'golf',
  target: 'bullseye-arrow',
  puzzle: 'puzzle',
} satisfies Record<string, Artwork>;
