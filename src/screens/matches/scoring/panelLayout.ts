export const PANEL_GAP = 8;
export const PANEL_PADDING = 8;

// The advance of a bold tabular digit in Inter, in em. No other character of a total is wider.
const DIGIT_WIDTH_EM = 0.68;

const TILE_PADDING = 6;
const MIN_TILE_HEIGHT = 44;
/** The name, progress bar, footer and spacing of a full panel. */
const PANEL_DETAIL_HEIGHT = 88;
const COMPACT_PANEL_PADDING = 12;
const COMPACT_TILE_HEIGHTS = { minimum: 36, maximum: 60 };
const MIN_COMPACT_NAME_WIDTH = 44;
const RANK_MARK_WIDTH = 28;
const MIN_WIDTH_FOR_LARGE_NAME = 110;

export interface PanelLayout {
  isCompact: boolean;
  panelWidth: number;
  tileWidth: number;
  tileHeight: number;
  fontSize: number;
  nameWidth: number;
  nameFontSize: number;
}

interface PanelLayoutInput {
  participantCount: number;
  gridWidth: number;
  /** The grid stays within this height unless its panels would become too small. */
  maxGridHeight: number;
  /** What a score sheet adds to the height of each panel. */
  extraHeight: number;
  fontScale: number;
  /** The character count of the longest total. */
  totalLength: number;
}

export function divideLength(length: number, partCount: number): number {
  return Math.floor((length - PANEL_GAP * (partCount - 1)) / partCount);
}

function getNameLayout(nameWidth: number): Pick<PanelLayout, 'nameWidth' | 'nameFontSize'> {
  return { nameWidth, nameFontSize: nameWidth < MIN_WIDTH_FOR_LARGE_NAME ? 13 : 16 };
}

/** Height over width. Two panels have tall tiles, unless the score sheet needs that room. */
function getTileAspectRatio({ participantCount, extraHeight }: PanelLayoutInput): number {
  if (participantCount === 2) return extraHeight > 0 ? 0.5 : 0.88;
  return participantCount === 4 ? 0.47 : 0.6;
}

function getFullLayout(input: PanelLayoutInput): PanelLayout {
  const { participantCount, gridWidth, maxGridHeight, fontScale, totalLength } = input;
  const columnCount = participantCount === 2 || participantCount === 4 ? 2 : 3;
  const panelWidth = divideLength(gridWidth, columnCount);
  const tileWidth = panelWidth - 2 * PANEL_PADDING;
  const tileHeight = Math.min(
    Math.round(tileWidth * getTileAspectRatio(input)),
    divideLength(maxGridHeight, Math.ceil(participantCount / columnCount)) -
      PANEL_DETAIL_HEIGHT * fontScale -
      input.extraHeight,
  );
  const fontSize = fitTotalFontSize(tileWidth, tileHeight, totalLength);
  const nameLayout = getNameLayout(tileWidth - RANK_MARK_WIDTH);
  return { isCompact: false, panelWidth, tileWidth, tileHeight, fontSize, ...nameLayout };
}

function getCompactLayout(input: PanelLayoutInput): PanelLayout {
  const { participantCount, gridWidth, maxGridHeight, fontScale, totalLength } = input;
  const totalWidthEm = Math.max(2, totalLength) * DIGIT_WIDTH_EM;
  const reservedWidth = MIN_COMPACT_NAME_WIDTH * fontScale + 2 * PANEL_PADDING + 2 * TILE_PADDING;
  const minPanelWidth = totalWidthEm * 15 + reservedWidth;
  const columnCount =
    (participantCount > 8 ? [3, 2] : [2]).find(
      (count) => divideLength(gridWidth, count) >= Math.max(minPanelWidth, 140),
    ) ?? 1;

  const panelWidth = divideLength(gridWidth, columnCount);
  const rowHeight = divideLength(maxGridHeight, Math.ceil(participantCount / columnCount));
  const { minimum, maximum } = COMPACT_TILE_HEIGHTS;
  const tileHeight = Math.min(
    maximum,
    Math.max(minimum, rowHeight - COMPACT_PANEL_PADDING - input.extraHeight),
  );
  // The total takes at most half of the panel, so that the name stays readable.
  const fontSize = Math.max(
    15,
    Math.floor(Math.min(tileHeight * 0.6, (panelWidth / 2 - 2 * TILE_PADDING) / totalWidthEm)),
  );
  const tileWidth = Math.ceil(totalWidthEm * fontSize) + TILE_PADDING;
  const nameLayout = getNameLayout(panelWidth - tileWidth - 2 * PANEL_PADDING - TILE_PADDING);
  return { isCompact: true, panelWidth, tileWidth, tileHeight, fontSize, ...nameLayout };
}

/** Tall panels for 2 participants, a grid up to 6, and compact rows for more or where space is short. */
export function getPanelLayout(input: PanelLayoutInput): PanelLayout {
  const fullLayout = getFullLayout(input);
  const fitsFullPanels =
    input.participantCount <= 6 &&
    fullLayout.tileHeight >= MIN_TILE_HEIGHT &&
    fullLayout.fontSize >= 15;
  return fitsFullPanels ? fullLayout : getCompactLayout(input);
}

/** The largest font size at which a total of `totalLength` characters fits a tile. */
export function fitTotalFontSize(width: number, height: number, totalLength: number): number {
  const fittingSize = (width - 2 * TILE_PADDING) / (Math.max(2, totalLength) * DIGIT_WIDTH_EM);
  return Math.floor(Math.min(fittingSize, height * 0.72));
}

/** The width of a tile that holds a total of `totalLength` characters at `fontSize`. */
export function getTileWidth(fontSize: number, totalLength: number): number {
  return Math.ceil(Math.max(2, totalLength) * DIGIT_WIDTH_EM * fontSize) + 2 * TILE_PADDING;
}
