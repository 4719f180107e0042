import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import styled from 'styled-components/native';
import { AppText } from '../../../components/AppText';
import { GameCoverTile } from '../../../components/covers/GameCover';
import type { Cover, CoveredGame } from '../../../components/covers/getCover';
import { Icon } from '../../../components/Icon';
import { Column, Fill, Row } from '../../../components/layout';
import { Touchable } from '../../../components/Touchable';
import { GAME_KINDS, type GameKind } from '../../../domain/records/game';
import { translate } from '../../../translations/translate';
import { CoverSheet } from './CoverSheet';
import { ControlledField, type GameFormControl } from './formFields';
import { TileField } from './TileField';

const KIND_COVERS: Record<GameKind, Cover> = {
  card: { artwork: 'spades', gradient: 'indigo' },
  board: { artwork: 'pawn', gradient: 'amber' },
  dominoes: { artwork: 'dominoes', gradient: 'teal' },
  custom: { artwork: 'puzzle', gradient: 'purple' },
};

const NameRow = styled(Row)`
  align-items: flex-start;
`;

const EditBadge = styled.View`
  position: absolute;
  right: -4px;
  bottom: -4px;
  padding: 4px;
  border: 2px solid ${({ theme }) => theme.colors.background};
  border-radius: 14px;
  background-color: ${({ theme }) => theme.colors.primary};
`;

interface IdentityFieldsProps {
  control: GameFormControl;
  game: CoveredGame;
  onNameBlur: () => void;
}

/** The name, the cover and the kind. */
export function IdentityFields({ control, game, onNameBlur }: IdentityFieldsProps): ReactElement {
  const { onChange: setCover } = useController({ control, name: 'cover' }).field;
  const [isChoosingCover, setIsChoosingCover] = useState(false);
  return (
    <>
      <NameRow $gap={14}>
        <Fill>
          <ControlledField
            control={control}
            name="name"
            label={translate('roster.name')}
            placeholder={translate('games.editor.namePlaceholder')}
            autoCapitalize="words"
            onBlur={onNameBlur}
          />
        </Fill>
        <Touchable
          aria-label={translate('games.cover.change')}
          onPress={() => setIsChoosingCover(true)}
        >
          <GameCoverTile game={game} size={76} />
          <EditBadge>
            <Icon name="pencil" size={14} color="onPrimary" />
          </EditBadge>
        </Touchable>
      </NameRow>
      <Column $gap={6}>
        <AppText variant="label">{translate('games.editor.kind')}</AppText>
        <TileField
          control={control}
          name="kind"
          options={GAME_KINDS.map((kind) => ({
            value: kind,
            label: translate(`games.editor.kinds.${kind}`),
            icon: <GameCoverTile game={{ ...game, cover: KIND_COVERS[kind] }} size={32} />,
          }))}
        />
      </Column>
      {isChoosingCover && (
        <CoverSheet game={game} onChange={setCover} onClose={() => setIsChoosingCover(false)} />
      )}
    </>
  );
}
