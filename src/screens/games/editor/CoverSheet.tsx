import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { GameCoverTile } from '../../../components/covers/GameCover';
import {
  ARTWORK_NAMES,
  getCover,
  GRADIENT_NAMES,
  type Cover,
  type CoveredGame,
} from '../../../components/covers/getCover';
import { WrappingRow } from '../../../components/layout';
import { Touchable } from '../../../components/Touchable';
import { Sheet } from '../../../modals/Sheet';
import { translate } from '../../../translations/translate';

const Option = styled(Touchable)<{ $isSelected: boolean }>`
  align-items: center;
  padding: 2px;
  border-radius: 20px;
  border: 3px solid
    ${({ theme, $isSelected }) => ($isSelected ? theme.colors.textPrimary : 'transparent')};
`;

interface CoverSheetProps {
  game: CoveredGame;
  onChange: (cover: Cover) => void;
  onClose: () => void;
}

/** Each option shows the cover that choosing it gives. */
export function CoverSheet({ game, onChange, onClose }: CoverSheetProps): ReactElement {
  const current = getCover(game);

  function renderOption(cover: Cover, label: string): ReactElement {
    const isSelected = cover.artwork === current.artwork && cover.gradient === current.gradient;
    return (
      <Option
        key={label}
        $isSelected={isSelected}
        role="radio"
        aria-label={label}
        aria-checked={isSelected}
        onPress={() => onChange(cover)}
      >
        <GameCoverTile game={{ ...game, cover }} size={60} />
      </Option>
    );
  }

  return (
    <Sheet
      title={translate('games.cover.title')}
      titleAction={null}
      onClose={onClose}
      footer={<Button label={translate('games.cover.done')} onPress={onClose} />}
    >
      <AppText variant="label">{translate('games.cover.gradient')}</AppText>
      <WrappingRow role="radiogroup" $gap={1}>
        {GRADIENT_NAMES.map((gradient) =>
          renderOption({ ...current, gradient }, translate(`games.cover.gradients.${gradient}`)),
        )}
      </WrappingRow>
      <AppText variant="label">{translate('games.cover.artwork')}</AppText>
      <WrappingRow role="radiogroup" $gap={1}>
        {ARTWORK_NAMES.map((artwork) =>
          renderOption({ ...current, artwork }, translate(`games.cover.artworks.${artwork}`)),
        )}
      </WrappingRow>
    </Sheet>
  );
}
