import type { ArchivableCollection } from '../domain/roster/usage';
import type { MenuItem } from '../modals/MenuSheet';
import { useAppNavigation } from '../navigation/routes';
import { translate } from '../translations/translate';

const HISTORY_PARAM_NAMES = { players: 'playerId', teams: 'teamId', games: 'gameId' } as const;

interface ReportActions {
  /** `competitorId` is a player's or a team's id. */
  getStatsAction: (competitorId: string) => MenuItem;
  getHistoryAction: (recordId: string) => MenuItem;
}

/** The actions that open Stats and History for one record of `collection`. */
export function useReportActions(collection: ArchivableCollection): ReportActions {
  const navigation = useAppNavigation();
  return {
    getStatsAction: (competitorId) => ({
      icon: 'chart-line',
      label: translate('common.tabs.Stats'),
      onPress: () =>
        navigation.navigate('Tabs', { screen: 'Stats', params: { competitorId } }, { pop: true }),
    }),
    getHistoryAction: (recordId) => ({
      icon: 'history',
      label: translate('history.open'),
      onPress: () =>
        navigation.navigate('History', { [HISTORY_PARAM_NAMES[collection]]: recordId }),
    }),
  };
}
