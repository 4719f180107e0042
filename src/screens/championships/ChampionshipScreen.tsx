import { useState, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import styled from 'styled-components/native';
import { GameCoverTile } from '../../components/covers/GameCover';
import { HeaderIconButton } from '../../components/IconButton';
import { Fill, Row } from '../../components/layout';
import { Notice } from '../../components/Notice';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useIsShortWindow } from '../../components/useIsShortWindow';
import { useStableCallback } from '../../components/useStableCallback';
import { AppScreen } from '../../containers/AppScreen';
import { useFrequentSync } from '../../containers/sync/useFrequentSync';
import type { Fixture } from '../../domain/championship/fixtures';
import type { ChampionshipView } from '../../domain/championship/progress';
import { describeFormat, describePlayedCount } from '../../formatters/championshipText';
import { joinDetails } from '../../formatters/format';
import { useAppNavigation, type StackScreenProps } from '../../navigation/routes';
import { ensureFixtureMatch } from '../../store/championships/fixtureThunks';
import { useAppDispatch } from '../../store/hooks';
import { translate } from '../../translations/translate';
import { ChampionshipLoader } from './ChampionshipLoader';
import { ChampionshipPanel } from './ChampionshipPanel';
import { ChampionshipSheet, type OpenSheet } from './ChampionshipSheet';
import { FORMAT_VIEWS } from './formatViews';
import { NextAction } from './NextAction';
import { useChampionshipExport } from './useChampionshipExport';

const SYNC_INTERVAL_MS = 15_000;
const MIN_WIDTH_FOR_COVER = 350;

const Toolbar = styled.View`
  gap: 8px;
  padding: 12px 16px 4px;
`;

function LoadedChampionship({ view }: { view: ChampionshipView }): ReactElement {
  const { championship, progress, gameName } = view;
  const { id: championshipId, format } = championship;
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const { isExporting, exportPdf } = useChampionshipExport(view);
  const isShort = useIsShortWindow();
  const { width, fontScale } = useWindowDimensions();
  const hasCover = width / fontScale >= MIN_WIDTH_FOR_COVER;
  const { panelNames } = FORMAT_VIEWS[format.kind];
  const [panelName, setPanelName] = useState(
    championship.decisions.qualifierIds ? 'bracket' : panelNames[0],
  );
  const [sheet, setSheet] = useState<OpenSheet | null>(null);

  const playFixture = useStableCallback((fixture: Fixture) => {
    // The first tap of a double tap changes the suggested fixture, which the second would start.
    if (!navigation.isFocused()) return;
    const match = dispatch(ensureFixtureMatch(championshipId, fixture));
    navigation.navigate('LiveMatch', { matchId: match.id });
  });

  const nextAction = (
    <NextAction
      view={view}
      onPlayFixture={playFixture}
      onReviewQualifiers={() => setSheet({ kind: 'qualifiers' })}
      onDraw={() => setPanelName('fixtures')}
      onAddSeriesMatch={() => setSheet({ kind: 'seriesMatch' })}
      onResumeMatch={(matchId) => navigation.navigate('LiveMatch', { matchId })}
      onShowChampion={() => navigation.navigate('Champion', { championshipId })}
    />
  );

  return (
    <AppScreen
      title={championship.name}
      subtitle={joinDetails(gameName, describeFormat(format), describePlayedCount(progress))}
      actions={
        <>
          {isShort && nextAction}
          <HeaderIconButton
            icon="dots-horizontal"
            accessibilityLabel={translate('common.moreActions')}
            onPress={() => setSheet({ kind: 'menu' })}
          />
        </>
      }
      footer={!isShort && nextAction}
    >
      <Toolbar>
        <Row>
          {hasCover && <GameCoverTile game={view.game} size={46} />}
          <Fill>
            <SegmentedControl
              options={panelNames.map((value) => ({
                value,
                label: translate(`championships.views.${value}`),
              }))}
              value={panelName}
              onChange={setPanelName}
            />
          </Fill>
        </Row>
        {isExporting && <Notice tone="info" message={translate('championships.menu.exporting')} />}
      </Toolbar>
      <ChampionshipPanel
        name={panelName}
        view={view}
        onPlayFixture={playFixture}
        onOpenSheet={setSheet}
      />
      {sheet && (
        <ChampionshipSheet
          sheet={sheet}
          view={view}
          onChange={setSheet}
          onExport={exportPdf}
          onPlayFixture={playFixture}
          onQualifiersConfirmed={() => setPanelName('bracket')}
        />
      )}
    </AppScreen>
  );
}

export function ChampionshipScreen({ route }: StackScreenProps<'Championship'>): ReactElement {
  const { championshipId } = route.params;
  useFrequentSync(SYNC_INTERVAL_MS);
  return (
    <ChampionshipLoader key={championshipId} championshipId={championshipId}>
      {(view) => <LoadedChampionship view={view} />}
    </ChampionshipLoader>
  );
}
