// The advance of a bold tabular digit in Inter, in em. No other character of a total is wider.
export const DIGIT_WIDTH_EM = 0.68;

export const PANEL_GAP = 8;
export const PANEL_PADDING = 10;
const TILE_PADDING = 6;
const MIN_COMPACT_NAME_WIDTH = 52;

export interface PanelLayout {
  isCompact: boolean;
  panelWidth: number;
  tileHeight: number;
  /** The width of a compact panel's tile. A full panel's tile spans the panel. */
  compactTileWidth: number;
  fontSize: number;
}

interface PanelLayoutInput {
  participantCount: number;
  gridWidth: number;
  fontScale: number;
  /** The character count of the longest total. */
  totalLength: number;
}

function getPanelWidth(gridWidth: number, columnCount: number): number {
  return Math.floor((gridWidth - PANEL_GAP * (columnCount - 1)) / columnCount);
}

function getCompactLayout({ gridWidth, fontScale, totalLength }: PanelLayoutInput): PanelLayout {
  const fontSize = totalLength > 4 ? 15 : 20;
  const compactTileWidth =
    Math.ceil(Math.max(2, totalLength) * DIGIT_WIDTH_EM * fontSize) + TILE_PADDING;
  const minPanelWidth = compactTileWidth + MIN_COMPACT_NAME_WIDTH * fontScale + 2 * PANEL_PADDING;
  const maxColumnCount = gridWidth > 560 ? 3 : 2;
  const columnCount = Math.max(
    1,
    Math.min(maxColumnCount, Math.floor((gridWidth + PANEL_GAP) / (minPanelWidth + PANEL_GAP))),
  );
  return {
    isCompact: true,
    panelWidth: getPanelWidth(gridWidth, columnCount),
    tileHeight: 36,
    compactTileWidth,
    fontSize,
  };
}

/** Two tall panels for 2 participants, a grid up to 6, compact rows above. Every digit stays visible. */
export function getPanelLayout(input: PanelLayoutInput): PanelLayout {
  const { participantCount, gridWidth, fontScale, totalLength } = input;
  if (participantCount > 6) return getCompactLayout(input);

  const hasThreeColumns =
    participantCount !== 2 && participantCount !== 4 && gridWidth / fontScale >= 280;
  const panelWidth = getPanelWidth(gridWidth, hasThreeColumns ? 3 : 2);
  const tileWidth = panelWidth - 2 * PANEL_PADDING;
  const tileHeight =
    Math.round(tileWidth * (participantCount === 2 ? 0.9 : 0.48)) + (hasThreeColumns ? 12 : 0);
  const fittingFontSize =
    (tileWidth - 2 * TILE_PADDING) / (Math.max(2, totalLength) * DIGIT_WIDTH_EM);
  const fontSize = Math.floor(Math.min(fittingFontSize, tileHeight * 0.72));
  return { isCompact: false, panelWidth, tileHeight, compactTileWidth: 0, fontSize };
}
