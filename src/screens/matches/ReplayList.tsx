import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { AppText } from '../../components/AppText';
import { AvatarStack } from '../../components/Avatar';
import { GameCoverTile } from '../../components/covers/GameCover';
import { Column } from '../../components/layout';
import { Touchable } from '../../components/Touchable';
import type { Replay } from '../../domain/roster/replays';
import type { Roster } from '../../domain/roster/roster';
import { formatNameList } from '../../formatters/format';
import { getCompetitorProfiles } from '../../formatters/matchText';
import { useAppNavigation } from '../../navigation/routes';
import { useAppDispatch } from '../../store/hooks';
import { addMatch } from '../../store/matches/matchThunks';
import { translate } from '../../translations/translate';

const CONTENT_STYLE = { gap: 8, paddingHorizontal: 16 };

// The cards scroll from one edge of the screen to the other.
const Carousel = styled.ScrollView`
  margin: 0 -${({ theme }) => theme.gutter}px;
`;

const ReplayCard = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  gap: 10px;
  padding: 8px 12px 8px 8px;
  border: 1px solid ${({ theme }) => theme.colors.border};
  border-radius: ${({ theme }) => theme.radii.card}px;
  background-color: ${({ theme }) => theme.colors.surface};
`;

const GameName = styled(AppText)`
  max-width: 180px;
`;

interface ReplayListProps {
  replays: readonly Replay[];
  roster: Roster;
}

/** Each card starts its match at once, with the game's current rules. */
export function ReplayList({ replays, roster }: ReplayListProps): ReactElement {
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();

  function startReplay({ game, competitors }: Replay): void {
    // The first tap of a double tap has already opened its match.
    if (!navigation.isFocused()) return;
    const match = dispatch(addMatch({ gameId: game.id, rules: game, competitors }));
    navigation.navigate('LiveMatch', { matchId: match.id });
  }

  return (
    <Carousel
      horizontal
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={CONTENT_STYLE}
    >
      {replays.map((replay) => {
        const { game, competitors } = replay;
        const profiles = getCompetitorProfiles(roster, competitors);
        const names = formatNameList(profiles.map(({ name }) => name));
        return (
          <ReplayCard
            key={game.id}
            aria-label={translate('matches.tab.playAgainWith', { game: game.name, names })}
            onPress={() => startReplay(replay)}
          >
            <GameCoverTile game={game} size={48} />
            <Column $gap={2}>
              <GameName variant="label" numberOfLines={1} maxFontSizeMultiplier={1.4}>
                {game.name}
              </GameName>
              <AvatarStack members={profiles.flatMap(({ members }) => members)} size={22} />
            </Column>
          </ReplayCard>
        );
      })}
    </Carousel>
  );
}
