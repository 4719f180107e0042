import { memo, type ReactElement } from 'react';
import { useLocale } from '../../components/LocaleContext';
import { useShowToast } from '../../components/Toast';
import { isPlayable, type Fixture } from '../../domain/championship/fixtures';
import type { ChampionshipView } from '../../domain/championship/progress';
import { useAppNavigation } from '../../navigation/routes';
import { translate } from '../../translations/translate';
import { BracketPanel } from './bracket/BracketPanel';
import type { OpenSheet } from './ChampionshipSheet';
import { FixturesPanel } from './fixtures/FixturesPanel';
import type { PanelName } from './formatViews';
import type { PanelProps } from './panelProps';
import { SeriesMatchesPanel } from './series/SeriesMatchesPanel';
import { StandingsPanel } from './standings/StandingsPanel';
import { hasStatus, StatusHeader } from './StatusHeader';

interface ChampionshipPanelProps {
  name: PanelName;
  view: ChampionshipView;
  onPlayFixture: (fixture: Fixture) => void;
  onOpenSheet: (sheet: OpenSheet) => void;
}

/** The selected segment. Memoized, so that opening or closing a sheet renders no row again. */
export const ChampionshipPanel = memo(function ChampionshipPanel({
  name,
  view,
  onPlayFixture,
  onOpenSheet,
}: ChampionshipPanelProps): ReactElement {
  useLocale();
  const navigation = useAppNavigation();
  const showToast = useShowToast();
  const { championship, progress } = view;

  function openFixture(fixture: Fixture): void {
    const [match] = fixture.matches;
    if (isPlayable(fixture)) onOpenSheet({ kind: 'fixture', fixtureId: fixture.id });
    else if (match) navigation.navigate('MatchDetail', { matchId: match.id });
    else if (fixture.isForfeit)
      showToast({ message: translate('championships.fixture.withdrawn') });
  }

  const props: PanelProps = {
    view,
    actions: { playFixture: onPlayFixture, openFixture },
    header: hasStatus(view) ? (
      <StatusHeader
        view={view}
        onReviewConflict={(conflict) => onOpenSheet({ kind: 'conflict', conflict })}
        onReviewQualifiers={() => onOpenSheet({ kind: 'qualifiers' })}
        onShowChampion={() => navigation.navigate('Champion', { championshipId: championship.id })}
      />
    ) : null,
  };
  if (name === 'bracket' && progress.bracket)
    return <BracketPanel {...props} bracket={progress.bracket} />;
  if (name === 'fixtures') return <FixturesPanel {...props} />;
  if (name === 'matches') return <SeriesMatchesPanel {...props} />;
  return <StandingsPanel {...props} />;
});
