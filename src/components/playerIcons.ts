import type { IconName } from './Icon';

/** The values of `Player.icon`. They are stored, so none may be renamed. */
export const PLAYER_ICONS = [
  'cat',
  'dog',
  'owl',
  'panda',
  'penguin',
  'rabbit',
  'turtle',
  'butterfly',
  'flower',
  'rocket-launch',
  'crown',
  'star',
  'lightning-bolt',
  'guitar-acoustic',
  'soccer',
  'ghost',
  'robot',
] as const satisfies readonly IconName[];

export type PlayerIcon = (typeof PLAYER_ICONS)[number];

/** `undefined` for an icon that only a newer version of the app knows. */
export function findPlayerIcon(storedIcon: string | undefined): PlayerIcon | undefined {
  return PLAYER_ICONS.find((icon) => icon === storedIcon);
}
