import type { IconName } from '../../components/Icon';
import type { ChampionshipFormat } from '../../domain/records/championship';

export type PanelName = 'standings' | 'groups' | 'bracket' | 'fixtures' | 'matches';

interface FormatView {
  icon: IconName;
  panelNames: [PanelName, ...PanelName[]];
  isSeeded: boolean;
  /** Which fields the form shows for standing points. */
  scoringKind: 'byResult' | 'byRank' | null;
}

export const FORMAT_VIEWS: Record<ChampionshipFormat['kind'], FormatView> = {
  round_robin: {
    icon: 'format-list-numbered',
    panelNames: ['standings', 'fixtures'],
    isSeeded: true,
    scoringKind: 'byResult',
  },
  knockout: {
    icon: 'tournament',
    panelNames: ['bracket', 'fixtures'],
    isSeeded: true,
    scoringKind: null,
  },
  groups_knockout: {
    icon: 'view-grid-outline',
    panelNames: ['groups', 'bracket', 'fixtures'],
    isSeeded: true,
    scoringKind: 'byResult',
  },
  swiss: {
    icon: 'swap-vertical',
    panelNames: ['fixtures', 'standings'],
    isSeeded: true,
    scoringKind: 'byResult',
  },
  rotation: {
    icon: 'account-switch-outline',
    panelNames: ['fixtures', 'standings'],
    isSeeded: false,
    scoringKind: null,
  },
  series: {
    icon: 'podium',
    panelNames: ['standings', 'matches'],
    isSeeded: false,
    scoringKind: 'byRank',
  },
};
