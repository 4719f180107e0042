import { useState, type ReactElement } from 'react';
import { AppText } from '../../../components/AppText';
import { AvatarStack } from '../../../components/Avatar';
import { Button } from '../../../components/Button';
import { useAnnouncement } from '../../../components/feedback';
import { HeroCard } from '../../../components/HeroCard';
import { Icon } from '../../../components/Icon';
import { Fill, Row } from '../../../components/layout';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { Notice } from '../../../components/Notice';
import { useIsShortWindow } from '../../../components/useIsShortWindow';
import { finishMatch } from '../../../domain/match/edits';
import { getWinnerSeats, toggleSeat } from '../../../domain/match/results';
import { getPlayedRounds, type Match } from '../../../domain/records/match';
import type { Profile } from '../../../domain/roster/profiles';
import { RankedParticipants } from '../../../list-items/RankedParticipants';
import { formatNumber } from '../../../formatters/format';
import { describeWinners, describeWinningScore } from '../../../formatters/matchText';
import { translate } from '../../../translations/translate';
import { Sheet } from '../../../modals/Sheet';
import { useSingleCall } from '../../../modals/useSingleCall';

interface FinishSheetProps {
  match: Match;
  profiles: readonly Profile[];
  /** `winnerSeats` is absent if the user accepted the computed winners. */
  onFinish: (winnerSeats?: number[]) => void;
  onClose: () => void;
}

export function FinishSheet({
  match,
  profiles,
  onFinish,
  onClose,
}: FinishSheetProps): ReactElement {
  const [manualSeats, setManualSeats] = useState<number[] | undefined>(
    getPlayedRounds(match).length > 0 ? undefined : [],
  );
  const [isChoosing, setIsChoosing] = useState(manualSeats !== undefined);
  const finishOnce = useSingleCall(onFinish);
  const isShort = useIsShortWindow();

  const preview = finishMatch(match, { winnerSeats: manualSeats }, match.startedAt);
  const winnerSeats = getWinnerSeats(preview);
  const headline = describeWinners(preview, profiles);
  const isSingleWinnerMissing =
    match.fixtureId !== null && match.ruleSnapshot.requiresSingleWinner && winnerSeats.length !== 1;
  useAnnouncement(headline);

  const finishButton = (
    <Button
      label={translate('matches.live.finish')}
      isDisabled={isSingleWinnerMissing}
      onPress={() => finishOnce(manualSeats)}
    />
  );

  return (
    <Sheet
      title={translate('matches.finish.title')}
      titleAction={null}
      onClose={onClose}
      footer={
        <>
          {!isShort && finishButton}
          <Row>
            <Fill>
              <Button
                variant="secondary"
                label={translate('matches.finish.keepPlaying')}
                onPress={onClose}
              />
            </Fill>
            {!isChoosing && (
              <Fill>
                <Button
                  variant="secondary"
                  label={translate('matches.finish.changeWinner')}
                  onPress={() => setIsChoosing(true)}
                />
              </Fill>
            )}
            {isShort && <Fill>{finishButton}</Fill>}
          </Row>
        </>
      }
    >
      <HeroCard
        title={headline}
        subtitle={describeWinningScore(preview)}
        icon={winnerSeats.length > 0 ? 'trophy' : 'flag-checkered'}
      />
      {isSingleWinnerMissing && (
        <Notice tone="warning" message={translate('matches.finish.singleWinner')} />
      )}
      {isChoosing ? (
        <>
          <AppText color="textSecondary">{translate('matches.finish.pickWinners')}</AppText>
          <ListCard>
            {profiles.map((profile, seat) => {
              const isWinner = winnerSeats.includes(seat);
              return (
                <ListRow
                  key={seat}
                  role="checkbox"
                  aria-checked={isWinner}
                  title={profile.name}
                  leading={<AvatarStack members={profile.members} size={28} maxCount={3} />}
                  trailing={
                    <>
                      <AppText variant="heading" isNumeric>
                        {formatNumber(match.participants[seat]?.finalTotal ?? null)}
                      </AppText>
                      <Icon
                        name={isWinner ? 'checkbox-marked' : 'checkbox-blank-outline'}
                        size={26}
                        color={isWinner ? 'accent' : 'textMuted'}
                      />
                    </>
                  }
                  onPress={() => setManualSeats(toggleSeat(winnerSeats, seat))}
                />
              );
            })}
          </ListCard>
        </>
      ) : (
        <RankedParticipants match={preview} profiles={profiles} />
      )}
    </Sheet>
  );
}
