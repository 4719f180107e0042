// Path data for the drawings. Every shape is centered on the origin.

type Point = readonly [x: number, y: number];

export function drawRoundedRectangle(width: number, height: number, radius: number): string {
  const [innerWidth, innerHeight] = [width - 2 * radius, height - 2 * radius];
  const arc = `a${radius} ${radius} 0 0 1`;
  return (
    `M${-innerWidth / 2} ${-height / 2}h${innerWidth}${arc} ${radius} ${radius}v${innerHeight}` +
    `${arc} ${-radius} ${radius}h${-innerWidth}${arc} ${-radius} ${-radius}v${-innerHeight}` +
    `${arc} ${radius} ${-radius}z`
  );
}

function drawCircle([x, y]: Point, radius: number): string {
  const arc = `a${radius} ${radius} 0 1 0`;
  return `M${x - radius} ${y}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0z`;
}

// Cells of a 3 by 3 grid, numbered row by row.
const PIP_CELLS = {
  2: [2, 6],
  3: [2, 4, 6],
  4: [0, 2, 6, 8],
  5: [0, 2, 4, 6, 8],
  6: [0, 2, 3, 5, 6, 8],
};

export type PipCount = keyof typeof PIP_CELLS;

export function drawPips(count: PipCount, spacing: number, centerY = 0): string {
  return PIP_CELLS[count]
    .map((cell): Point => [
      ((cell % 3) - 1) * spacing,
      centerY + (Math.floor(cell / 3) - 1) * spacing,
    ])
    .map((center) => drawCircle(center, spacing * 0.37))
    .join('');
}

const STEM = 'M0 2q0 8-5 11h10q-5-3-5-11z';

/** Each is about 26 units wide. Holes wind against their outline. */
export const SYMBOLS = {
  heart: 'M0 12C-4 8-13 2-13-5a6.9 6.9 0 0 1 13-3 6.9 6.9 0 0 1 13 3C13 2 4 8 0 12z',
  spade: `M0-14C-4-9-12-4-12 2.5a6.2 6.2 0 0 0 12 2 6.2 6.2 0 0 0 12-2C12-4 4-9 0-14z${STEM}`,
  club: `${drawCircle([0, -7], 6.3)}${drawCircle([-6.7, 3], 6.3)}${drawCircle([6.7, 3], 6.3)}${drawCircle([0, 0], 3)}${STEM}`,
  diamond: 'M0-14Q4.5-6 11 0Q4.5 6 0 14Q-4.5 6-11 0Q-4.5-6 0-14z',
  hat: 'M2-15 9 7H-9zM-13 9h26v3.5h-26zM.5-4-.7-1.2-3.5 0-.7 1.2.5 4 1.7 1.2 4.5 0 1.7-1.2z',
  crown: 'M-13-8-6-1 0-12 6-1 13-8 10.5 6h-21zM-10.5 8.5h21v3.5h-21z',
  skull: `M-7 7a12 11.5 0 1 1 14 0v6H3.5V9.5H1.7V13h-3.4V9.5h-1.8V13H-7z${drawCircle([-5, -2], 3.2)}${drawCircle([5, -2], 3.2)}M0 2-2 6h4z`,
  star: 'M0-13 3.9-4.6 13-3.5 6.3 2.8 8 12 0 7.4-8 12-6.3 2.8-13-3.5-3.9-4.6z',
  bolt: 'M4-14 1.5-3H10L-4 14-1.5 3H-10z',
};
