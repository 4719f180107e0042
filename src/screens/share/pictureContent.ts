import type { PlayableGame } from '../../domain/games/templates';
import type { PlayerProfile } from '../../domain/roster/profiles';
import type { IconName } from '../../components/Icon';
import { sumBy } from '../../domain/sumBy';
import { formatNameList, formatNumber } from '../../formatters/format';
import { getSubjectValues } from '../../formatters/profileText';
import { translate } from '../../translations/translate';

const MAX_LEADER_NAME_COUNT = 3;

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

/** What a picture shows, and what its text says. */
export interface PictureContent {
  /** Gives the picture its cover. */
  game: PlayableGame | undefined;
  heading: string;
  title: string;
  subtitle: string;
  rows: PictureRow[];
  facts?: PictureFact[];
}

/** For example "Ana leads". */
export function describeLeaders(rows: readonly PictureRow[]): string {
  const leaders = rows.filter(({ rank }) => rank === 1);
  const names = leaders.map(({ name }) => name);
  const count = sumBy(leaders, (leader) => getSubjectValues(leader).count);
  return names.length > MAX_LEADER_NAME_COUNT
    ? translate('share.tiedLead', { total: formatNumber(names.length) })
    : translate('share.leads', { count, names: formatNameList(names) });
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
