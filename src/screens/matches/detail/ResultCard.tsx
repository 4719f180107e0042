import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import styled from 'styled-components/native';
import { AppText } from '../../../components/AppText';
import { AvatarStack } from '../../../components/Avatar';
import { GameArtwork, GameCoverGround } from '../../../components/covers/GameCover';
import { Icon } from '../../../components/Icon';
import { Column, Fill, Row } from '../../../components/layout';
import { useIsShortWindow } from '../../../components/useIsShortWindow';
import type { PlayableGame } from '../../../domain/games/templates';
import type { Match } from '../../../domain/records/match';
import type { Profile } from '../../../domain/roster/profiles';
import { joinDetails } from '../../../formatters/format';
import { describeWinners, describeWinningScore } from '../../../formatters/matchText';
import { listResultRows, type ResultRow } from '../../../formatters/resultRows';
import { summarizeRules } from '../../../formatters/ruleText';

const CARD_STYLE = { padding: 16, gap: 14, borderRadius: 18, overflow: 'hidden' } as const;
const MAX_LARGE_HEADLINE_LENGTH = 20;
const MAX_HEADLINE_LENGTH = 40;
// Above these, a word of the name would break in a narrow window.
const MAX_LARGE_WORD_LENGTH = 10;
const MAX_LARGE_TOTAL_LENGTH = 5;
const MIN_DENSE_AVATAR_WIDTH = 360;

const TopRow = styled.View`
  flex-direction: row;
  gap: 8px;
`;

const RulesColumn = styled(Fill)`
  justify-content: space-between;
  gap: 4px;
`;

const RowContainer = styled(Row)`
  min-height: 52px;
  padding: 6px 14px 6px 10px;
  border-radius: ${({ theme }) => theme.radii.card}px;
  overflow: hidden;
`;

const RowBackground = styled.View<{ $isWinner: boolean }>`
  position: absolute;
  top: 0;
  right: 0;
  bottom: 0;
  left: 0;
  opacity: ${({ $isWinner }) => ($isWinner ? 1 : 0.5)};
  background-color: ${({ theme, $isWinner }) => theme.colors[$isWinner ? 'lightFill' : 'backdrop']};
`;

const Rank = styled(AppText)`
  min-width: 18px;
`;

function RankedRow({ row, isDense }: { row: ResultRow; isDense: boolean }): ReactElement {
  const { profile, isWinner, details } = row;
  const { width, fontScale } = useWindowDimensions();
  const hasAvatar = !isDense || width / fontScale >= MIN_DENSE_AVATAR_WIDTH;
  const color = isWinner ? 'onLightFill' : 'onColor';
  return (
    <RowContainer accessible aria-label={row.accessibilityLabel}>
      <RowBackground $isWinner={isWinner} />
      <Rank variant="label" color={color} align="center" isNumeric maxFontSizeMultiplier={1.3}>
        {row.rankText}
      </Rank>
      {hasAvatar && <AvatarStack members={profile.members} size={28} maxCount={2} isOnColor />}
      <Fill>
        <AppText variant={isDense ? 'label' : 'heading'} color={color} maxFontSizeMultiplier={1.3}>
          {profile.name}
        </AppText>
        {!!details && (
          <AppText variant="small" color={color} maxFontSizeMultiplier={1.4}>
            {details}
          </AppText>
        )}
      </Fill>
      <AppText
        variant={isDense ? 'label' : 'display'}
        color={color}
        isNumeric
        maxFontSizeMultiplier={1.2}
      >
        {row.totalText}
      </AppText>
    </RowContainer>
  );
}

interface ResultCardProps {
  game: PlayableGame | undefined;
  match: Match;
  profiles: readonly Profile[];
  /** The evening's tally, shown under the headline. */
  tallyText?: string;
}

/** The outcome and the final totals, on the game's cover. */
export function ResultCard({ game, match, profiles, tallyText }: ResultCardProps): ReactElement {
  const isShort = useIsShortWindow();
  const hasWinner = match.winnerParticipantIds.length > 0;
  const headline = describeWinners(match, profiles);
  const details = joinDetails(describeWinningScore(match), tallyText);
  const rows = listResultRows(match, profiles);
  const isDense = rows.some(
    ({ profile, totalText }) =>
      totalText.length > MAX_LARGE_TOTAL_LENGTH ||
      profile.name.split(' ').some((word) => word.length > MAX_LARGE_WORD_LENGTH),
  );
  return (
    <GameCoverGround game={game} style={CARD_STYLE}>
      <Column $gap={2}>
        <TopRow>
          <RulesColumn>
            <AppText variant="label" color="onColor" maxFontSizeMultiplier={1.4}>
              {summarizeRules(match.ruleSnapshot)}
            </AppText>
            <Icon
              name={hasWinner ? 'trophy' : 'flag-checkered'}
              size={isShort ? 28 : 42}
              color={hasWinner ? 'trophy' : 'onColorSecondary'}
            />
          </RulesColumn>
          <GameArtwork game={game} size={isShort ? 56 : 104} />
        </TopRow>
        <AppText
          role="heading"
          variant={headline.length > MAX_HEADLINE_LENGTH ? 'title' : 'display'}
          size={headline.length > MAX_LARGE_HEADLINE_LENGTH ? undefined : 34}
          color="onColor"
          maxFontSizeMultiplier={1.2}
        >
          {headline}
        </AppText>
        {!!details && (
          <AppText color="onColorSecondary" maxFontSizeMultiplier={1.4}>
            {details}
          </AppText>
        )}
      </Column>
      <Column $gap={6}>
        {rows.map((row) => (
          <RankedRow key={row.key} row={row} isDense={isDense} />
        ))}
      </Column>
    </GameCoverGround>
  );
}
