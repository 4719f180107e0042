import type { ReactElement, Ref } from 'react';
import { View } from 'react-native';
import styled from 'styled-components/native';
import { AppText } from '../../components/AppText';
import { AvatarStack } from '../../components/Avatar';
import { GameArtwork, GameCoverGround } from '../../components/covers/GameCover';
import { Icon } from '../../components/Icon';
import { Column, Fill, Row } from '../../components/layout';
import { Logo } from '../../components/Logo';
import { formatNumber } from '../../formatters/format';
import { translate } from '../../translations/translate';
import type { PictureContent, PictureFact, PictureRow } from './pictureContent';

const MAX_ROW_COUNT = 12;
const MAX_LARGE_ROW_COUNT = 5;
const MAX_LARGE_NAME_LENGTH = 22;
const PICTURE_STYLE = { padding: 20, gap: 14, minHeight: 480 };
// The picture is viewed on other devices, so it ignores this one's font scale.
const TEXT_PROPS = { allowFontScaling: false, color: 'onColor' } as const;

const RowContainer = styled(Row)<{ $isHighlighted: boolean; $isLarge: boolean }>`
  padding: ${({ $isLarge }) => ($isLarge ? 9 : 3)}px 12px;
  border-radius: ${({ theme }) => theme.radii.card}px;
  background-color: ${({ theme, $isHighlighted }) => theme.colors[$isHighlighted ? 'lightFill' : 'onColorShade']};
`;

const Header = styled(Row)`
  align-items: stretch;
  margin-bottom: -10px;
`;

const Heading = styled(Fill)`
  justify-content: space-between;
  gap: 12px;
`;

const Rank = styled(AppText)`
  min-width: 18px;
`;

const Footer = styled(Row)`
  margin-top: auto;
  padding-top: 6px;
`;

/** A longer title, such as that of a tie, takes a smaller font size. */
function getTitleSize({ length }: string): number {
  if (length <= 18) return 38;
  return length <= 40 ? 28 : 21;
}

function RankedRow({ row, isLarge }: { row: PictureRow; isLarge: boolean }): ReactElement {
  const { rank, name, members, value, isHighlighted } = row;
  const textProps = { ...TEXT_PROPS, color: isHighlighted ? 'onLightFill' : 'onColor' } as const;
  return (
    <RowContainer $isHighlighted={isHighlighted} $isLarge={isLarge}>
      <Rank {...textProps} variant="label" isNumeric>
        {formatNumber(rank)}
      </Rank>
      <AvatarStack members={members} size={isLarge ? 30 : 22} maxCount={3} isOnColor />
      <Fill>
        <AppText
          {...textProps}
          variant={isLarge ? 'heading' : 'label'}
          size={name.length > MAX_LARGE_NAME_LENGTH ? 13 : undefined}
        >
          {name}
        </AppText>
      </Fill>
      <AppText {...textProps} variant={isLarge ? 'display' : 'heading'} isNumeric>
        {value}
      </AppText>
    </RowContainer>
  );
}

function FactRow({ icon, label, value, detail }: PictureFact): ReactElement {
  return (
    <RowContainer $isHighlighted={false} $isLarge $gap={12}>
      <Icon name={icon} size={28} color="trophy" />
      <Fill>
        <AppText {...TEXT_PROPS} variant="caption">
          {label}
        </AppText>
        <AppText {...TEXT_PROPS} variant="heading">
          {value}
        </AppText>
        <AppText {...TEXT_PROPS} variant="small">
          {detail}
        </AppText>
      </Fill>
    </RowContainer>
  );
}

/** Has square corners, since chat apps fill transparent ones with black. */
export function Picture({
  content,
  ref,
}: {
  content: PictureContent;
  ref: Ref<View>;
}): ReactElement {
  const { game, heading, title, subtitle, rows, facts = [] } = content;
  const isLarge = rows.length <= MAX_LARGE_ROW_COUNT;
  const hasTrophy = rows.length === 0 || rows.some(({ isHighlighted }) => isHighlighted);
  return (
    // Android captures only a view that is not flattened.
    <View ref={ref} collapsable={false}>
      <GameCoverGround game={game} style={PICTURE_STYLE}>
        <Header>
          <Heading>
            <AppText {...TEXT_PROPS} variant="label">
              {heading}
            </AppText>
            {hasTrophy && <Icon name="trophy" size={40} color="trophy" />}
          </Heading>
          <GameArtwork game={game} size={isLarge ? 112 : 84} />
        </Header>
        <Column $gap={2}>
          <AppText {...TEXT_PROPS} role="heading" variant="display" size={getTitleSize(title)}>
            {title}
          </AppText>
          {!!subtitle && <AppText {...TEXT_PROPS}>{subtitle}</AppText>}
        </Column>
        <Column $gap={isLarge ? 8 : 4}>
          {rows.slice(0, MAX_ROW_COUNT).map((row, index) => (
            <RankedRow key={index} row={row} isLarge={isLarge} />
          ))}
          {facts.map((fact) => (
            <FactRow key={fact.icon} {...fact} />
          ))}
          {rows.length > MAX_ROW_COUNT && (
            <AppText {...TEXT_PROPS} variant="small" align="center">
              {translate('share.moreRows', { total: formatNumber(rows.length - MAX_ROW_COUNT) })}
            </AppText>
          )}
        </Column>
        <Footer $gap={6}>
          <Logo size={20} />
          <AppText {...TEXT_PROPS} variant="small" weight="bold">
            {translate('common.appName')}
          </AppText>
        </Footer>
      </GameCoverGround>
    </View>
  );
}
