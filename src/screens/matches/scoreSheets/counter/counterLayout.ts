import { divideLength, fitTotalFontSize, getTileWidth, PANEL_GAP } from '../../scoring/panelLayout';

export const STEP_GAP = 4;
const MIN_STEP_SIZE = 44;
const TALL_STEP_HEIGHT = 56;
const MIN_HEIGHT_FOR_TALL_STEPS = 240;

const MIN_PANEL_WIDTH = 300;
const NARROW_WIDTH = 360;
const MIN_TALL_TILE_HEIGHT = 72;
const COMPACT_TILE_WIDTH_SHARE = 0.42;
const COMPACT_TILE_HEIGHTS = { minimum: 44, maximum: 96 };
/** The name row, the progress bar and the spacing of a tall panel. */
const TALL_DETAIL_HEIGHT = 66;
const MAX_FONT_SIZE = 160;

export interface CounterLayout {
  /** A compact panel has its total beside the name. */
  isCompact: boolean;
  gutter: number;
  padding: number;
  panelWidth: number;
  stepWidth: number;
  stepHeight: number;
  tileWidth: number;
  tileHeight: number;
  fontSize: number;
}

interface CounterLayoutInput {
  width: number;
  height: number;
  participantCount: number;
  buttonCount: number;
  totalLength: number;
}

/** Fills the area with the panels, or overflows it once they would become too small. */
export function getCounterLayout(input: CounterLayoutInput): CounterLayout {
  const { width, height, participantCount, buttonCount, totalLength } = input;
  // Six buttons of 44 points fit 320 dp only with less spacing.
  const [gutter, padding] = width < NARROW_WIDTH ? [8, 8] : [16, 10];
  const maxColumnCount = participantCount === 2 && height > width ? 1 : participantCount;
  const fittingCount = Math.floor((width - 2 * gutter) / MIN_PANEL_WIDTH);
  const columnCount = Math.max(1, Math.min(maxColumnCount, fittingCount));
  const panelWidth = divideLength(width - 2 * gutter, columnCount);
  const innerWidth = panelWidth - 2 * padding;
  const innerHeight =
    divideLength(height - PANEL_GAP, Math.ceil(participantCount / columnCount)) - 2 * padding;

  const maxStepsPerRow = Math.floor((innerWidth + STEP_GAP) / (MIN_STEP_SIZE + STEP_GAP));
  const stepRowCount = Math.ceil(buttonCount / maxStepsPerRow);
  const stepsPerRow = Math.ceil(buttonCount / stepRowCount);
  const stepWidth = Math.floor((innerWidth + STEP_GAP) / stepsPerRow) - STEP_GAP;
  const stepHeight = innerHeight > MIN_HEIGHT_FOR_TALL_STEPS ? TALL_STEP_HEIGHT : MIN_STEP_SIZE;
  const freeHeight = innerHeight - stepRowCount * (stepHeight + STEP_GAP);
  const baseLayout = { gutter, padding, panelWidth, stepWidth, stepHeight };

  if (freeHeight - TALL_DETAIL_HEIGHT >= MIN_TALL_TILE_HEIGHT) {
    const tileHeight = freeHeight - TALL_DETAIL_HEIGHT;
    const fontSize = Math.min(MAX_FONT_SIZE, fitTotalFontSize(innerWidth, tileHeight, totalLength));
    return { ...baseLayout, isCompact: false, tileWidth: innerWidth, tileHeight, fontSize };
  }
  const { minimum, maximum } = COMPACT_TILE_HEIGHTS;
  const tileHeight = Math.max(minimum, Math.min(maximum, freeHeight - STEP_GAP));
  const fontSize = fitTotalFontSize(innerWidth * COMPACT_TILE_WIDTH_SHARE, tileHeight, totalLength);
  const tileWidth = Math.max(getTileWidth(fontSize, totalLength), 2 * stepWidth + STEP_GAP);
  return { ...baseLayout, isCompact: true, tileWidth, tileHeight, fontSize };
}
