import { createSelector } from '@reduxjs/toolkit';
import { useMemo, type ReactElement } from 'react';
import { shallowEqual } from 'react-redux';
import { AppText } from '../../components/AppText';
import { EmptyState } from '../../components/EmptyState';
import { ListCard } from '../../components/ListCard';
import { ScrollContent } from '../../components/ScrollContent';
import { Section } from '../../components/Section';
import { getEveningTally } from '../../domain/match/eveningTally';
import type { Match } from '../../domain/records/match';
import { listReplays } from '../../domain/roster/replays';
import { getGameTitle } from '../../formatters/gameTitle';
import { ActiveMatchCard } from './ActiveMatchCard';
import { MatchRow, type MatchRowProps } from '../../list-items/MatchRow';
import { useAppNavigation } from '../../navigation/routes';
import { selectDistinctMatches } from '../../store/championships/duplicateSelectors';
import { useAppSelector } from '../../store/hooks';
import {
  selectActiveMatches,
  selectRecentMatches,
  selectMatchesWithNotice,
} from '../../store/records/matchSelectors';
import { selectGamesById, selectRoster } from '../../store/records/recordSelectors';
import { translate } from '../../translations/translate';
import { useFocusedSelector } from '../../containers/useFocusedSelector';
import { useNow } from '../../containers/useNow';
import { useSyncRefreshControl } from '../../containers/sync/useSyncRefreshControl';
import { MatchNotice } from './MatchNotice';
import { ReplayList } from './ReplayList';

// Enough for an evening's tally and for the games that were played lately.
const LATEST_MATCH_COUNT = 100;

const selectLatestMatches = createSelector([selectDistinctMatches], (matches) =>
  matches.slice(0, LATEST_MATCH_COUNT),
);

export function MatchList(): ReactElement {
  const navigation = useAppNavigation();
  // Focused, so that scoring a match does not render this list behind it.
  const activeMatches = useFocusedSelector(selectActiveMatches);
  // Compared by content, so that loading older months does not render the list again.
  const recentMatches = useAppSelector(selectRecentMatches, shallowEqual);
  const latestMatches = useAppSelector(selectLatestMatches, shallowEqual);
  const hasHistory = latestMatches.length > 0;
  const matchesWithNotice = useAppSelector(selectMatchesWithNotice, shallowEqual);
  const gamesById = useAppSelector(selectGamesById);
  const roster = useAppSelector(selectRoster);
  const refreshControl = useSyncRefreshControl();
  const now = useNow();
  const replays = useMemo(
    () => listReplays(latestMatches, { roster, gamesById, activeMatches }),
    [latestMatches, roster, gamesById, activeMatches],
  );

  function getRowProps(match: Match): MatchRowProps {
    const screenName = match.status === 'active' ? 'LiveMatch' : 'MatchDetail';
    const onPress = (): void => navigation.navigate(screenName, { matchId: match.id });
    return { match, game: gamesById.get(match.gameId), roster, now, onPress };
  }

  return (
    <ScrollContent refreshControl={refreshControl}>
      {matchesWithNotice.map((match) => (
        <MatchNotice
          key={match.id}
          match={match}
          gameName={getGameTitle(gamesById.get(match.gameId))}
        />
      ))}
      {activeMatches.length === 0 && !hasHistory && (
        <EmptyState
          icon="scoreboard-outline"
          title={translate('matches.tab.emptyTitle')}
          message={translate('matches.tab.emptyMessage')}
        />
      )}
      {activeMatches.length > 0 && (
        <Section title={translate('matches.tab.inPlay')}>
          {activeMatches.map((match) => (
            <ActiveMatchCard
              key={match.id}
              tally={getEveningTally(match, latestMatches, roster, now)}
              {...getRowProps(match)}
            />
          ))}
        </Section>
      )}
      {replays.length > 0 && (
        <Section title={translate('matches.tab.playAgain')}>
          <ReplayList replays={replays} roster={roster} />
        </Section>
      )}
      {hasHistory && (
        <Section
          title={translate('matches.tab.recent')}
          action={{
            label: translate('matches.tab.seeAll'),
            onPress: () => navigation.navigate('History'),
          }}
        >
          {recentMatches.length > 0 ? (
            <ListCard>
              {recentMatches.map((match) => (
                <MatchRow key={match.id} {...getRowProps(match)} />
              ))}
            </ListCard>
          ) : (
            <AppText color="textSecondary">{translate('matches.tab.noneFinished')}</AppText>
          )}
        </Section>
      )}
    </ScrollContent>
  );
}
