import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import styled, { useTheme } from 'styled-components/native';
import { AppText } from '../../components/AppText';
import { AvatarStack } from '../../components/Avatar';
import { GameArtwork, GameCoverGround } from '../../components/covers/GameCover';
import { Icon } from '../../components/Icon';
import { Column, Fill, Row } from '../../components/layout';
import { ProgressBar } from '../../components/ProgressBar';
import { Touchable } from '../../components/Touchable';
import type { EveningTally } from '../../domain/match/eveningTally';
import { getMatchRanks } from '../../domain/match/results';
import { getInitialTotal } from '../../domain/match/startingTotals';
import { sortByRank } from '../../domain/ranks';
import type { Match } from '../../domain/records/match';
import type { Profile } from '../../domain/roster/profiles';
import { getScoreSheetModule } from '../../domain/scoreSheets';
import { getEndLimits } from '../../domain/scoring';
import { formatNumber, formatRelativeDay, joinDetails } from '../../formatters/format';
import { getGameTitle } from '../../formatters/gameTitle';
import { describeEveningTally, describeMatch } from '../../formatters/matchText';
import { getTranslatedProfiles } from '../../formatters/profileText';
import type { MatchRowProps } from '../../list-items/MatchRow';
import { translate } from '../../translations/translate';
import { getHandTerm } from './scoreSheets/bids/bidText';

const MAX_ROW_COUNT = 4;
// With more, the stack would show a count of its own beside "+8 more".
const MAX_HIDDEN_AVATAR_COUNT = 4;
const MIN_WIDTH_FOR_RESUME_LABEL = 350;
const DIGIT_WIDTH = 17;
const LABEL_STYLE = { paddingRight: 5 };

const Ground = styled(GameCoverGround)`
  gap: 10px;
  padding: 14px;
  border-radius: 16px;
`;

const ResumePill = styled(Row)`
  min-height: 36px;
  padding: 0 9px;
  border-radius: 18px;
  background-color: ${({ theme }) => theme.colors.lightFill};
`;

const Total = styled(AppText)<{ $minWidth: number }>`
  min-width: ${({ $minWidth }) => $minWidth}px;
`;

/** For example "Round 6". `null` for a score sheet that has no numbered rounds. */
function describeStage(match: Match): string | null {
  const sheetModule = getScoreSheetModule(match);
  const { kind } = match.ruleSnapshot.scoreSheet;
  if (sheetModule.isEndRuleMet(match)) return translate('matches.tab.readyToFinish');
  if (kind === 'counter' || kind === 'categories') return null;
  const number = formatNumber(sheetModule.countCompletedRounds(match) + 1);
  if (kind === 'bids') return translate(`bids.${getHandTerm(match)}.title`, { number });
  return translate(kind === 'turns' ? 'matches.turns.number' : 'matches.roundNumber', { number });
}

interface ParticipantRowProps {
  profile: Profile;
  total: number;
  hasLeft: boolean;
  targetScore: number | null;
  /** Shared by the rows, so that their bars have one length. */
  totalWidth: number;
}

function ParticipantRow({
  profile: { name, members },
  total,
  hasLeft,
  targetScore,
  totalWidth,
}: ParticipantRowProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Row>
      <AvatarStack members={members} size={28} maxCount={3} isOnColor />
      <Fill>
        <Column $gap={4}>
          <AppText variant="label" color="onColor" maxFontSizeMultiplier={1.5}>
            {hasLeft ? translate('matches.tab.hasLeft', { name }) : name}
          </AppText>
          {targetScore !== null && !hasLeft && (
            <ProgressBar
              fraction={total / targetScore}
              color={colors.onColor}
              trackColor={colors.onColorBorder}
            />
          )}
        </Column>
      </Fill>
      <Total
        $minWidth={totalWidth}
        variant="display"
        color="onColor"
        align="right"
        isNumeric
        maxFontSizeMultiplier={1.3}
      >
        {formatNumber(total)}
      </Total>
    </Row>
  );
}

/** A running match on its game's cover. */
export function ActiveMatchCard({
  match,
  game,
  roster,
  now,
  tally,
  onPress,
}: MatchRowProps & { tally: EveningTally | null }): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const profiles = getTranslatedProfiles(roster, match);
  const ranks = getMatchRanks(match);
  const { targetScore } = getEndLimits(match.ruleSnapshot);
  const title = getGameTitle(game);
  const lead = describeMatch(match, profiles);
  const stage = describeStage(match);
  const timeText = tally
    ? describeEveningTally(tally, profiles)
    : formatRelativeDay(match.startedAt, now);

  const seatRows = profiles.map((profile, seat) => ({
    profile,
    rank: ranks[seat] ?? 0,
    total: match.participants[seat]?.finalTotal ?? getInitialTotal(match.ruleSnapshot),
    hasLeft: match.participants[seat]?.leftAt !== undefined,
  }));
  // Two sides stay in seat order, which is the order of "Tonight 2–1".
  const rows = seatRows.length > 2 ? sortByRank(seatRows) : seatRows;
  const hiddenProfiles = rows.slice(MAX_ROW_COUNT).map(({ profile }) => profile);
  const totalLength = Math.max(...rows.map(({ total }) => formatNumber(total).length));

  return (
    <Touchable
      aria-label={[title, joinDetails(lead, timeText), stage].filter(Boolean).join(', ')}
      onPress={() => onPress()}
    >
      <Ground game={game}>
        <Row $gap={10}>
          <GameArtwork game={game} size={44} />
          <Fill>
            <AppText variant="heading" color="onColor" numberOfLines={2}>
              {title}
            </AppText>
            <AppText variant="small" color="onColorSecondary">
              {joinDetails(stage, timeText)}
            </AppText>
          </Fill>
          <ResumePill $gap={2}>
            <Icon name="play" size={18} color="onLightFill" />
            {width / fontScale >= MIN_WIDTH_FOR_RESUME_LABEL && (
              <AppText variant="small" weight="semibold" color="onLightFill" style={LABEL_STYLE}>
                {translate('matches.tab.resume')}
              </AppText>
            )}
          </ResumePill>
        </Row>
        {rows.slice(0, MAX_ROW_COUNT).map(({ rank, ...row }, index) => (
          <ParticipantRow
            key={index}
            {...row}
            targetScore={targetScore}
            totalWidth={totalLength * DIGIT_WIDTH + 8}
          />
        ))}
        {hiddenProfiles.length > 0 && (
          <Row>
            <AvatarStack
              members={hiddenProfiles.slice(0, MAX_HIDDEN_AVATAR_COUNT)}
              size={20}
              isOnColor
            />
            <AppText variant="small" color="onColorSecondary">
              {translate('history.moreNames', { count: hiddenProfiles.length })}
            </AppText>
          </Row>
        )}
      </Ground>
    </Touchable>
  );
}
