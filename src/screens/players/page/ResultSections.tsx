import { useState, type ReactElement } from 'react';
import { AppText } from '../../../components/AppText';
import { GameCoverTile } from '../../../components/covers/GameCover';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { Section } from '../../../components/Section';
import type { Overview } from '../../../domain/statistics/overview';
import { formatNumber, joinDetails } from '../../../formatters/format';
import { getGameTitle } from '../../../formatters/gameTitle';
import { formatWinRate } from '../../../formatters/statsText';
import { describeWinCount } from '../../../formatters/usageText';
import { MatchRow } from '../../../list-items/MatchRow';
import { useAppNavigation } from '../../../navigation/routes';
import type { StatisticsSource } from '../../../store/stats/statsSelectors';
import { translate } from '../../../translations/translate';

const COLLAPSED_GAME_COUNT = 4;
const LATEST_MATCH_COUNT = 3;

interface ResultSectionsProps {
  overview: Overview;
  source: StatisticsSource;
  now: number;
  onOpenGame: (gameId: string) => void;
}

/** The results by game, and the latest matches. */
export function ResultSections({
  overview: { games, results },
  source: { gamesById, roster },
  now,
  onOpenGame,
}: ResultSectionsProps): ReactElement {
  const navigation = useAppNavigation();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleGames = isExpanded ? games : games.slice(0, COLLAPSED_GAME_COUNT);
  const expandAction = {
    label: translate('players.page.allGames', { number: formatNumber(games.length) }),
    onPress: () => setIsExpanded(true),
  };
  return (
    <>
      <Section
        title={translate('players.page.byGame')}
        action={visibleGames.length < games.length ? expandAction : undefined}
      >
        <ListCard>
          {visibleGames.map(({ gameId, best, ...tally }) => {
            const game = gamesById.get(gameId);
            const title = getGameTitle(game);
            const winRate = formatWinRate(tally);
            const record = joinDetails(
              describeWinCount(tally),
              best && translate('players.page.best', { total: formatNumber(best.total) }),
            );
            return (
              <ListRow
                key={gameId}
                title={title}
                subtitle={record}
                accessibilityLabel={[title, record, winRate].join(', ')}
                leading={<GameCoverTile game={game} />}
                trailing={
                  <AppText variant="heading" isNumeric maxFontSizeMultiplier={1.3}>
                    {winRate}
                  </AppText>
                }
                onPress={() => onOpenGame(gameId)}
              />
            );
          })}
        </ListCard>
      </Section>
      <Section title={translate('players.page.latestMatches')}>
        <ListCard>
          {results
            .slice(-LATEST_MATCH_COUNT)
            .reverse()
            .map(({ match }) => (
              <MatchRow
                key={match.id}
                match={match}
                game={gamesById.get(match.gameId)}
                roster={roster}
                now={now}
                onPress={() => navigation.push('MatchDetail', { matchId: match.id })}
              />
            ))}
        </ListCard>
      </Section>
    </>
  );
}
