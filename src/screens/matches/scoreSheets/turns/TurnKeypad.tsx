import { useState, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { Button } from '../../../../components/Button';
import { Keypad } from '../../../../components/Keypad';
import { Column, Fill, Row } from '../../../../components/layout';
import { createEntryScore } from '../../../../domain/match/keypadEntry';
import { validatePoints } from '../../../../domain/match/roundValidation';
import { getPlayedRounds } from '../../../../domain/records/match';
import type { Score } from '../../../../domain/records/round';
import { getPresentParticipants } from '../../../../domain/scoreSheets/shared';
import { saveTurn } from '../../../../domain/scoreSheets/turnEdits';
import { getOpeningRequirement, type TurnPosition } from '../../../../domain/scoreSheets/turns';
import { formatNumber } from '../../../../formatters/format';
import { getSubjectValues } from '../../../../formatters/profileText';
import { translate } from '../../../../translations/translate';
import { EntryRow } from '../../entry/EntryRow';
import { describePointsError } from '../../entry/entryText';
import type { ScoreActions } from '../../live/useScoreActions';
import type { MatchView } from '../../MatchLoader';
import { fitNames } from '../../scoring/fitNames';
import { useTurnDraft } from './useTurnDraft';

const MIN_HEIGHT_FOR_TALL_KEYS = 760;
/** The width available for a name inside "Ben's turn" and "Save · Ben is next", on the narrowest phone. */
const NAME_WIDTH = 110;
const PASS: Score = { points: 0, isPass: true };

interface TurnKeypadProps {
  view: MatchView;
  turn: TurnPosition;
  actions: ScoreActions;
}

/** The keypad that stays open for the participant whose turn it is. */
export function TurnKeypad({ view, turn, actions }: TurnKeypadProps): ReactElement | null {
  const { match, profiles } = view;
  const { width, height, fontScale } = useWindowDimensions();
  const isLandscape = width > height;
  const draft = useTurnDraft(match, turn);
  const [rejectedText, setRejectedText] = useState<string>();

  const row = getPlayedRounds(match)[turn.rowIndex];
  const participants = getPresentParticipants(match);
  const participant = participants.find(({ key }) => key === turn.key);
  const nextParticipant =
    participants.find(({ key }) => key !== turn.key && !row?.scores[key]) ?? participants[0];
  const profile = participant && profiles[participant.seat];
  if (!profile || !nextParticipant) return null;

  const { name } = profile;
  const nextSubject = getSubjectValues(profiles[nextParticipant.seat] ?? profile);
  const shortNames = fitNames(profiles, NAME_WIDTH, 15 * Math.min(fontScale, 1.3));
  const score = createEntryScore(draft.text);
  const error = validatePoints(match.ruleSnapshot, score.points);
  const isBelowOpening = score.points > 0 && score.points < getOpeningRequirement(match, turn.key);

  function submitTurn(turnScore: Score): void {
    setRejectedText(undefined);
    actions.saveScores(
      (current, { now }) => saveTurn(current, turn, turnScore, now),
      (result) =>
        turnScore.isPass
          ? translate('matches.turns.passed', { name, result })
          : translate('matches.turns.saved', {
              name,
              points: formatNumber(turnScore.points),
              result,
            }),
    );
  }

  const entryRow = (
    <EntryRow
      isSelected
      participantKey={turn.key}
      profile={profile}
      title={translate('matches.turns.playerTurn', { name: shortNames[participant.seat] ?? '' })}
      entry={draft.text}
      baseTotal={participant.finalTotal ?? 0}
      points={isBelowOpening ? 0 : score.points}
      error={draft.text === rejectedText ? describePointsError(error) : undefined}
    />
  );
  // The labels name a player, so that the second tap of a double tap does not save the next turn.
  const saveButton = (
    <Button
      variant="action"
      icon="check"
      label={
        isLandscape
          ? translate('matches.turns.saveShort')
          : translate('matches.turns.save', {
              ...nextSubject,
              name: shortNames[nextParticipant.seat] ?? '',
            })
      }
      accessibilityLabel={translate('matches.turns.saveLabel', nextSubject)}
      onPress={() => (error ? setRejectedText(draft.text) : submitTurn(score))}
    />
  );

  return (
    <Column $gap={6}>
      <Row $gap={6}>
        <Fill>{entryRow}</Fill>
        {isLandscape && saveButton}
      </Row>
      <Keypad
        keyHeight={height < MIN_HEIGHT_FOR_TALL_KEYS ? 44 : 52}
        actionLabel={translate('matches.turns.pass')}
        actionAccessibilityLabel={translate('matches.turns.passLabel', getSubjectValues(profile))}
        onPressKey={(key) => (key === 'action' ? submitTurn(PASS) : draft.pressKey(key))}
      />
      {!isLandscape && saveButton}
    </Column>
  );
}
