import type { ColorName } from '../theme/themes';
import type { IconName } from './Icon';

export const TONES = {
  info: { fill: 'accentTint', border: 'accentBorder', text: 'accent', icon: 'information-outline' },
  neutral: {
    fill: 'surfaceMuted',
    border: 'border',
    text: 'textSecondary',
    icon: 'information-outline',
  },
  success: {
    fill: 'successFill',
    border: 'successBorder',
    text: 'successText',
    icon: 'check-circle-outline',
  },
  warning: {
    fill: 'warningFill',
    border: 'warningBorder',
    text: 'warningText',
    icon: 'alert-outline',
  },
  error: {
    fill: 'errorFill',
    border: 'errorBorder',
    text: 'errorText',
    icon: 'alert-circle-outline',
  },
} satisfies Record<string, { fill: ColorName; border: ColorName; text: ColorName; icon: IconName }>;

export type Tone = keyof typeof TONES;
