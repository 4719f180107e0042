import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { useFrequentSync } from '../../containers/sync/useFrequentSync';
import type { Match } from '../../domain/records/match';
import { joinDetails } from '../../formatters/format';
import { countNamedRounds } from '../../formatters/matchText';
import type { StackScreenProps } from '../../navigation/routes';
import { selectMatchChampionship } from '../../store/championships/championshipSelectors';
import { useAppSelector } from '../../store/hooks';
import { selectGamesById } from '../../store/records/recordSelectors';
import { translate } from '../../translations/translate';
import { ChampionshipLoader } from '../championships/ChampionshipLoader';
import { MatchLoader, type MatchView } from '../matches/MatchLoader';
import { BoardFrame } from './BoardFrame';
import { BoardScaleContext, getBoardScale } from './boardParts';
import { ChampionshipBoard } from './ChampionshipBoard';
import { ScoresPanel } from './ScoresPanel';

const SYNC_INTERVAL_MS = 5_000;

function describeMatchStatus(match: Match): string {
  if (match.status !== 'active') return translate(`championships.board.${match.status}`);
  const count = countNamedRounds(match);
  return count === 0
    ? translate('championships.fixture.inPlay')
    : translate('championships.board.roundCount', { count });
}

function MatchBoard({ view: { match, gameName, profiles } }: { view: MatchView }): ReactElement {
  const game = useAppSelector((state) => selectGamesById(state).get(match.gameId));
  const championship = useAppSelector((state) => selectMatchChampionship(state, match));
  return (
    <BoardFrame
      game={game}
      title={gameName}
      subtitle={joinDetails(championship?.name, describeMatchStatus(match))}
    >
      <ScoresPanel match={match} profiles={profiles} />
    </BoardFrame>
  );
}

/** Shows a championship or a match to the room, while other devices of the account keep score. */
export function BigScreen({ route: { params } }: StackScreenProps<'BigScreen'>): ReactElement {
  useFrequentSync(SYNC_INTERVAL_MS);
  const { width, height } = useWindowDimensions();
  return (
    <BoardScaleContext value={getBoardScale(width, height)}>
      {'matchId' in params ? (
        <MatchLoader matchId={params.matchId}>{(view) => <MatchBoard view={view} />}</MatchLoader>
      ) : (
        <ChampionshipLoader championshipId={params.championshipId}>
          {(view) => <ChampionshipBoard view={view} />}
        </ChampionshipLoader>
      )}
    </BoardScaleContext>
  );
}
