const lightColors = {
  background: '#FAFAFA',
  surface: '#FFFFFF',
  surfaceMuted: '#F4F4F5',
  surfaceRaised: '#FFFFFF',
  border: '#E4E4E7',
  borderStrong: '#8E8E98',
  divider: '#F4F4F5',
  textPrimary: '#18181B',
  textSecondary: '#52525B',
  textMuted: '#6B6B74',
  accent: '#1D4ED8',
  accentTint: '#EFF6FF',
  accentBorder: '#BFDBFE',
  primary: '#000000',
  onPrimary: '#FFFFFF',
  toastFill: '#303036',
  errorFill: '#FEF2F2',
  errorBorder: '#FECACA',
  errorText: '#991B1B',
  warningFill: '#FFFBEB',
  warningBorder: '#FDE68A',
  warningText: '#78350F',
  successFill: '#F0FDF4',
  successBorder: '#BBF7D0',
  successText: '#166534',
  tieFill: '#D97706',
  backdrop: 'rgba(0, 0, 0, 0.5)',
  // These are drawn on gradients and player colors, which are the same in both themes.
  onColor: '#FFFFFF',
  onColorSecondary: '#DBE4FF',
  onColorFill: 'rgba(255, 255, 255, 0.14)',
  onColorShade: 'rgba(0, 0, 0, 0.24)',
  onColorBorder: 'rgba(255, 255, 255, 0.32)',
  gradientBorder: '#3B6FF0',
  winFill: '#15803D',
  trophy: '#FDE68A',
  // A shape that stays light in both themes, such as a button on a cover or a podium's top step.
  lightFill: '#FFFFFF',
  onLightFill: '#18181B',
  scoreTile: '#FFFFFF',
  onScoreTile: '#18181B',
  logo: '#1D4ED8',
};

export type ColorName = keyof typeof lightColors;

const darkColors: Record<ColorName, string> = {
  ...lightColors,
  background: '#09090B',
  surface: '#18181B',
  surfaceMuted: '#27272A',
  surfaceRaised: '#45454D',
  border: '#2E2E33',
  borderStrong: '#71717A',
  divider: '#27272A',
  textPrimary: '#FAFAFA',
  textSecondary: '#B4B4BD',
  textMuted: '#A1A1AA',
  accent: '#60A5FA',
  accentTint: '#12203F',
  accentBorder: '#1E3A8A',
  primary: '#FAFAFA',
  onPrimary: '#09090B',
  toastFill: '#45454D',
  errorFill: '#2C1214',
  errorBorder: '#7F1D1D',
  errorText: '#FCA5A5',
  warningFill: '#2A1F0A',
  warningBorder: '#713F12',
  warningText: '#FCD34D',
  successFill: '#0C2415',
  successBorder: '#14532D',
  successText: '#86EFAC',
  tieFill: '#FCD34D',
  backdrop: 'rgba(0, 0, 0, 0.64)',
  // Translucent, so that the tile is a dark wash of the panel under it.
  scoreTile: 'rgba(0, 0, 0, 0.5)',
  onScoreTile: '#FFFFFF',
};

const sharedTokens = {
  gradients: {
    header: ['#000000', '#0028FF'],
    shade: ['rgba(0, 0, 0, 0.72)', 'rgba(0, 0, 0, 0.08)'],
    tile: ['#1D4ED8', '#0B1F4D'],
    action: ['#020617', '#07111F', '#0B1F4D', '#1D4ED8'],
  },
  fonts: { regular: 'Inter_400Regular', semibold: 'Inter_600SemiBold', bold: 'Inter_700Bold' },
  radii: { tile: 10, card: 12, sheet: 22 },
  gutter: 16,
  minTargetSize: 44,
  maxContentWidth: 720,
} as const;

export type AppTheme = typeof sharedTokens & { isDark: boolean; colors: Record<ColorName, string> };

export const lightTheme: AppTheme = { ...sharedTokens, isDark: false, colors: lightColors };
export const darkTheme: AppTheme = { ...sharedTokens, isDark: true, colors: darkColors };
