// Covers are the same in both themes.

/**
 * A gradient runs from `bright` to `dark`. It starts at `textSafe` instead where text can lie on
 * its first corner, because `onColorSecondary` does not reach 4.5:1 on every `bright`.
 */
export const COVER_GRADIENTS = {
  teal: { bright: '#0F766E', textSafe: '#0E7069', dark: '#042F2E' },
  indigo: { bright: '#4338CA', textSafe: '#4338CA', dark: '#1E1B4B' },
  rose: { bright: '#E11D48', textSafe: '#C4163F', dark: '#881337' },
  orange: { bright: '#EA580C', textSafe: '#B13D0B', dark: '#7C2D12' },
  green: { bright: '#15803D', textSafe: '#137337', dark: '#052E16' },
  purple: { bright: '#9333EA', textSafe: '#882DDB', dark: '#3B0764' },
  amber: { bright: '#B45309', textSafe: '#A14908', dark: '#451A03' },
  cyan: { bright: '#0891B2', textSafe: '#0A6D88', dark: '#083344' },
} as const;

export const ARTWORK_COLORS = {
  face: '#FFFFFF',
  backFace: '#F1F1F4',
  tileFace: '#FEF3C7',
  redSuit: '#C4163F',
  shadow: 'rgba(0, 0, 0, 0.2)',
} as const;
