import { useState, type ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { useAnnouncement } from '../../../components/feedback';
import { HeroCard } from '../../../components/HeroCard';
import { Fill, Row } from '../../../components/layout';
import { Notice } from '../../../components/Notice';
import { useIsShortWindow } from '../../../components/useIsShortWindow';
import { finishMatch, type FinishOptions } from '../../../domain/match/edits';
import {
  getFinishOptions,
  getRuleResult,
  requiresSingleWinner,
  RULE_CHOICE,
  type ResultChoice,
  findResultError,
  requiresOrder,
} from '../../../domain/match/resultChoice';
import type { Match } from '../../../domain/records/match';
import type { Profile } from '../../../domain/roster/profiles';
import { describeWinners, describeWinningScore } from '../../../formatters/matchText';
import { RankedParticipants } from '../../../list-items/RankedParticipants';
import { ResultEditor } from '../../../modals/ResultEditor';
import { Sheet } from '../../../modals/Sheet';
import { TieBreakHint } from '../../../modals/TieBreakHint';
import { useSingleCall } from '../../../modals/useSingleCall';
import { translate } from '../../../translations/translate';

interface FinishSheetProps {
  match: Match;
  profiles: readonly Profile[];
  /** `options` is empty if the user accepted the computed winners. */
  onFinish: (options: FinishOptions) => void;
  onClose: () => void;
}

export function FinishSheet({
  match,
  profiles,
  onFinish,
  onClose,
}: FinishSheetProps): ReactElement {
  const [manualChoice, setManualChoice] = useState<ResultChoice>();
  const finishOnce = useSingleCall(onFinish);
  const isShort = useIsShortWindow();

  const result = getRuleResult(match);
  const choice = manualChoice ?? RULE_CHOICE;
  const options = getFinishOptions(choice, result);
  const preview = finishMatch(match, options, match.startedAt);
  const winnerCount = preview.winnerParticipantIds.length;
  const isPending = winnerCount === 0 && (choice.kind === 'order' || choice.kind === 'shared');
  const headline = isPending
    ? translate('matches.record.pending')
    : describeWinners(preview, profiles);
  const { ruleSnapshot: rules } = match;
  const isSingleWinnerMissing = requiresSingleWinner(match) && winnerCount !== 1;
  const isOrderMissing =
    findResultError(choice, result, { requiresOrder: requiresOrder(match) }) === 'orderRequired';
  const hasTieToBreak = result.winnerSeats.length > 1 && !!rules.tieBreakHint;
  const isChoosing =
    !!manualChoice ||
    result.winnerSeats.length === 0 ||
    hasTieToBreak ||
    isSingleWinnerMissing ||
    isOrderMissing;
  useAnnouncement(headline);

  const finishButton = (
    <Button
      variant="action"
      label={translate('matches.live.finish')}
      isDisabled={isSingleWinnerMissing || isOrderMissing || isPending}
      onPress={() => finishOnce(options)}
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
                  onPress={() => setManualChoice(RULE_CHOICE)}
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
        icon={winnerCount > 0 ? 'trophy' : 'flag-checkered'}
      />
      <TieBreakHint rules={rules} result={result} />
      {isSingleWinnerMissing && (
        <Notice tone="warning" message={translate('matches.record.singleWinner')} />
      )}
      {isOrderMissing && (
        <Notice tone="warning" message={translate('matches.record.orderRequired')} />
      )}
      {isChoosing ? (
        <ResultEditor
          profiles={profiles}
          result={result}
          choice={choice}
          requiresSingleWinner={requiresSingleWinner(match)}
          requiresOrder={requiresOrder(match)}
          onChange={setManualChoice}
        />
      ) : (
        <RankedParticipants match={preview} profiles={profiles} />
      )}
    </Sheet>
  );
}
