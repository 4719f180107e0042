import type { IconName } from '../../components/Icon';
import type { ChampionshipFormat } from '../../domain/records/championship';

export const FORMAT_ICONS: Record<ChampionshipFormat['kind'], IconName> = {
  round_robin: 'format-list-numbered',
  knockout: 'tournament',
  groups_knockout: 'view-grid-outline',
  series: 'podium',
};
