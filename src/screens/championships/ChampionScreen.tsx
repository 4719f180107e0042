import { type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { HeaderIconButton } from '../../components/IconButton';
import { ScrollContent } from '../../components/ScrollContent';
import { useIsShortWindow } from '../../components/useIsShortWindow';
import { AppScreen } from '../../containers/AppScreen';
import { type ChampionshipView } from '../../domain/championship/progress';
import { describeFormat } from '../../formatters/championshipText';
import { joinDetails } from '../../formatters/format';
import { useAppNavigation, type StackScreenProps } from '../../navigation/routes';
import { translate } from '../../translations/translate';
import { ChampionCard } from './champion/ChampionCard';
import { ChampionshipLoader } from './ChampionshipLoader';
import { useChampionshipExport } from './useChampionshipExport';

function LoadedChampion({ view }: { view: ChampionshipView }): ReactElement {
  const { championship, progress, gameName } = view;
  const navigation = useAppNavigation();
  const { isExporting, exportPdf } = useChampionshipExport(view);
  const isShort = useIsShortWindow();
  const hasChampion = progress.podium.length > 0;
  const shareLabel = translate('share.titles.championship');
  const openShare = (): void =>
    navigation.navigate('Share', { kind: 'championship', championshipId: championship.id });
  return (
    <AppScreen
      title={championship.name}
      subtitle={joinDetails(gameName, describeFormat(championship.format))}
      actions={
        hasChampion && (
          <>
            <HeaderIconButton
              icon="file-pdf-box"
              accessibilityLabel={translate('championships.menu.export')}
              isDisabled={isExporting}
              onPress={exportPdf}
            />
            {isShort && (
              <HeaderIconButton
                icon="share-variant-outline"
                accessibilityLabel={shareLabel}
                onPress={openShare}
              />
            )}
          </>
        )
      }
      footer={
        hasChampion &&
        !isShort && <Button icon="share-variant-outline" label={shareLabel} onPress={openShare} />
      }
    >
      <ScrollContent>
        {hasChampion ? (
          <ChampionCard view={view} />
        ) : (
          <EmptyState
            icon="trophy-outline"
            title={translate('championships.champion.pendingTitle')}
            message={translate('championships.champion.pendingMessage')}
          >
            <Button
              label={translate('championships.champion.back')}
              onPress={() => navigation.goBack()}
            />
          </EmptyState>
        )}
      </ScrollContent>
    </AppScreen>
  );
}

export function ChampionScreen({ route }: StackScreenProps<'Champion'>): ReactElement {
  return (
    <ChampionshipLoader championshipId={route.params.championshipId}>
      {(view) => <LoadedChampion view={view} />}
    </ChampionshipLoader>
  );
}
