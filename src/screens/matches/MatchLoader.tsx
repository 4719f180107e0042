import isEqual from 'fast-deep-equal';
import type { ReactElement } from 'react';
import { LoadingState } from '../../components/EmptyState';
import { DeletedRecordState } from '../../containers/DeletedRecordState';
import type { Match } from '../../domain/records/match';
import type { Profile } from '../../domain/roster/profiles';
import { getGameTitle } from '../../formatters/gameTitle';
import { getTranslatedProfiles } from '../../formatters/profileText';
import { useAppSelector } from '../../store/hooks';
import { selectMatch } from '../../store/records/matchSelectors';
import {
  selectGamesById,
  selectIsHistoryLoaded,
  selectRoster,
} from '../../store/records/recordSelectors';
import { translate } from '../../translations/translate';
import { AppScreen } from '../../containers/AppScreen';
import { FinishConfetti } from './scoring/FinishConfetti';

export interface MatchView {
  match: Match;
  gameName: string;
  profiles: Profile[];
}

interface MatchLoaderProps {
  matchId: string;
  children: (view: MatchView) => ReactElement;
}

/** Renders `children` with the match, or the screen for a match that is loading or gone. */
export function MatchLoader({ matchId, children }: MatchLoaderProps): ReactElement {
  const match = useAppSelector((state) => selectMatch(state, matchId));
  const isLoading = useAppSelector((state) => !match && !selectIsHistoryLoaded(state));
  const gamesById = useAppSelector(selectGamesById);
  const profiles = useAppSelector(
    (state) => (match ? getTranslatedProfiles(selectRoster(state), match) : []),
    isEqual,
  );

  if (match && !match.deleted) {
    const gameName = getGameTitle(gamesById.get(match.gameId));
    return (
      <>
        {children({ match, profiles, gameName })}
        <FinishConfetti match={match} />
      </>
    );
  }
  return (
    <AppScreen title={translate('matches.detail.title')}>
      {isLoading ? (
        <LoadingState />
      ) : (
        <DeletedRecordState
          title={translate('matches.detail.missingTitle')}
          message={translate('matches.detail.missingMessage')}
        />
      )}
    </AppScreen>
  );
}
