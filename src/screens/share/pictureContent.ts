import type { IconName } from '../../components/Icon';
import type { PlayableGame } from '../../domain/games/templates';
import type { PlayerProfile } from '../../domain/roster/profiles';
import { translate } from '../../translations/translate';

export interface PictureRow {
  rank: number;
  name: string;
  members: readonly PlayerProfile[];
  value: string;
  isHighlighted: boolean;
}

export interface PictureFact {
  icon: IconName;
  label: string;
  value: string;
  detail: string;
}

/** The content of a shared picture, and of its text version. */
export interface PictureContent {
  /** Gives the picture its cover. */
  game: PlayableGame | undefined;
  heading: string;
  title: string;
  subtitle: string;
  rows: PictureRow[];
  facts?: PictureFact[];
}

export function createShareText({
  heading,
  title,
  subtitle,
  rows,
  facts = [],
}: PictureContent): string {
  const lines = [
    ...rows.map(({ rank, name, value }) =>
      translate(value === '' ? 'share.textRow' : 'share.textRowWithValue', { rank, name, value }),
    ),
    ...facts.map(({ label, value, detail }) =>
      translate('share.year.textRow', { label, value, detail }),
    ),
  ];
  const header = [heading, title, subtitle].filter(Boolean);
  return [...header, '', ...lines, '', translate('matches.detail.shareFooter')].join('\n');
}
