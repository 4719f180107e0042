import type { ReactElement } from 'react';
import { useShowToast } from '../../components/Toast';
import type { ChampionshipView } from '../../domain/championship/progress';
import { MenuSheet, type MenuItem } from '../../modals/MenuSheet';
import { useAppNavigation } from '../../navigation/routes';
import { updateChampionship, updateDecisions } from '../../store/championships/championshipThunks';
import { useAppDispatch } from '../../store/hooks';
import { translate } from '../../translations/translate';

interface ChampionshipMenuProps {
  view: ChampionshipView;
  onEdit: () => void;
  onExport: () => void;
  onChangeQualifiers: () => void;
  onClose: () => void;
}

export function ChampionshipMenu({
  view: { championship, progress },
  onEdit,
  onExport,
  onChangeQualifiers,
  onClose,
}: ChampionshipMenuProps): ReactElement {
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const championshipId = championship.id;
  const { isSeriesEnded, qualifierIds } = championship.decisions;

  function deleteWithUndo(): void {
    navigation.goBack();
    dispatch(updateChampionship(championshipId, { deleted: true }));
    showToast({
      message: translate('championships.menu.deleted'),
      action: {
        label: translate('common.undo'),
        onPress: () => dispatch(updateChampionship(championshipId, { deleted: false })),
      },
    });
  }

  const seriesAction = isSeriesEnded ? 'reopen' : 'end';
  const seriesItem: MenuItem = {
    icon: isSeriesEnded ? 'replay' : 'flag-checkered',
    label: translate(`championships.series.${seriesAction}`),
    description: translate(`championships.series.${seriesAction}Description`),
    onPress: () => dispatch(updateDecisions(championshipId, { isSeriesEnded: !isSeriesEnded })),
  };
  const hasSeriesItem = !!progress.series && (isSeriesEnded || progress.finishedCount > 0);
  const qualifiersItem: MenuItem = {
    icon: 'tournament',
    label: translate('championships.qualifiers.change'),
    onPress: onChangeQualifiers,
  };
  const hasQualifiersItem = qualifierIds !== null && progress.league?.isComplete;

  return (
    <MenuSheet
      title={championship.name}
      onClose={onClose}
      items={[
        ...(hasSeriesItem ? [seriesItem] : []),
        ...(hasQualifiersItem ? [qualifiersItem] : []),
        {
          icon: 'account-multiple-outline',
          label: translate('championships.menu.entrants'),
          description: translate('championships.menu.entrantsDescription'),
          onPress: () => navigation.navigate('Entrants', { championshipId }),
        },
        {
          icon: 'television',
          label: translate('championships.board.open'),
          description: translate('championships.board.openDescription'),
          onPress: () => navigation.navigate('BigScreen', { championshipId }),
        },
        {
          icon: 'share-variant-outline',
          label: translate('share.titles.championship'),
          onPress: () => navigation.navigate('Share', { kind: 'championship', championshipId }),
        },
        {
          icon: 'file-pdf-box',
          label: translate('championships.menu.export'),
          onPress: onExport,
        },
        {
          icon: 'history',
          label: translate('championships.menu.history'),
          onPress: () => navigation.navigate('History', { championshipId }),
        },
        {
          icon: 'chart-line',
          label: translate('championships.menu.stats'),
          onPress: () => navigation.popTo('Tabs', { screen: 'Stats', params: { championshipId } }),
        },
        { icon: 'pencil-outline', label: translate('championships.menu.edit'), onPress: onEdit },
        {
          icon: 'trash-can-outline',
          label: translate('championships.menu.delete'),
          description: translate('championships.menu.deleteDescription'),
          isDestructive: true,
          onPress: deleteWithUndo,
        },
      ]}
    />
  );
}
