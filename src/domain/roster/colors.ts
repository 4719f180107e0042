/** Each has a contrast of at least 4.8:1 under white text. */
export const PLAYER_COLORS = [
  '#1D4ED8',
  '#DC2626',
  '#15803D',
  '#B45309',
  '#7E22CE',
  '#0E7490',
  '#BE185D',
  '#475569',
  '#4D7C0F',
  '#C2410C',
  '#4338CA',
  '#0F766E',
] as const;

export function getLeastUsedColor(usedColors: readonly string[]): string {
  const counts = PLAYER_COLORS.map((color) => usedColors.filter((used) => used === color).length);
  return PLAYER_COLORS[counts.indexOf(Math.min(...counts))] ?? PLAYER_COLORS[0];
}

/** Keeps the first use of each color and replaces repeats with colors that are still unused. */
export function assignDistinctColors(colors: readonly string[]): string[] {
  const assignedColors: string[] = [];
  for (const color of colors) {
    const isRepeat = assignedColors.includes(color);
    assignedColors.push(isRepeat ? getLeastUsedColor([...colors, ...assignedColors]) : color);
  }
  return assignedColors;
}
