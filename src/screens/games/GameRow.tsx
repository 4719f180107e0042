import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { getGameIcon } from '../../components/gameIcons';
import { IconButton } from '../../components/IconButton';
import { IconTile } from '../../components/IconTile';
import { Fill, Row } from '../../components/layout';
import { ListRow } from '../../components/ListRow';
import type { PlayableGame } from '../../domain/games/templates';
import { describeRules } from '../../formatters/ruleText';
import { translate } from '../../translations/translate';

const Container = styled(Row)`
  padding-right: 6px;
`;

interface GameRowProps {
  game: PlayableGame;
  onPress: () => void;
  onPlay: () => void;
}

export function GameRow({ game, onPress, onPlay }: GameRowProps): ReactElement {
  return (
    <Container $gap={0}>
      <Fill>
        <ListRow
          title={game.name}
          subtitle={describeRules(game)}
          leading={<IconTile name={getGameIcon(game)} />}
          onPress={onPress}
        />
      </Fill>
      <IconButton
        icon="play"
        color="accent"
        accessibilityLabel={translate('games.playNamed', { name: game.name })}
        onPress={onPlay}
      />
    </Container>
  );
}
