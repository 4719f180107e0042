import { useState, type ReactElement, type ReactNode } from 'react';
import styled from 'styled-components/native';
import { AppText } from '../components/AppText';
import { AvatarStack } from '../components/Avatar';
import { Button } from '../components/Button';
import { Icon } from '../components/Icon';
import { SIGNED_NUMBER_KEYBOARD } from '../components/keyboards';
import { Column, Fill, Row } from '../components/layout';
import { FieldError, TextField } from '../components/TextField';
import { Touchable } from '../components/Touchable';
import { parseOptionalInteger } from '../domain/integers';
import { MAX_RECORDED_TOTAL } from '../domain/limits';
import type { RecordedResult } from '../domain/match/create';
import { toggleSeat } from '../domain/match/results';
import type { GameRules } from '../domain/records/game';
import type { Profile } from '../domain/roster/profiles';
import { getLeaderSeats } from '../domain/scoring';
import { formatNumber } from '../formatters/format';
import { translate } from '../translations/translate';
import { FormSheet } from './FormSheet';
import { useSingleCall } from './useSingleCall';

const ScoreField = styled.View`
  width: 104px;
`;

const WinnerToggle = styled(Touchable)<{ $isWinner: boolean }>`
  width: 48px;
  height: 48px;
  align-items: center;
  justify-content: center;
  border-radius: ${({ theme }) => theme.radii.tile}px;
  background-color: ${({ theme, $isWinner }) => theme.colors[$isWinner ? 'logo' : 'surfaceMuted']};
`;

interface RecordResultSheetProps {
  rules: GameRules;
  profiles: readonly Profile[];
  /** For a knockout fixture. */
  requiresSingleWinner?: boolean;
  /** Further fields, shown above the scores. */
  children?: ReactNode;
  onSave: (result: RecordedResult) => void;
  /** Also called before `onSave`. */
  onClose: () => void;
}

/** Takes final scores, or none, and the winners of a match that was not scored live. */
export function RecordResultSheet({
  rules,
  profiles,
  requiresSingleWinner = false,
  children,
  onSave,
  onClose,
}: RecordResultSheetProps): ReactElement {
  const [texts, setTexts] = useState(() => profiles.map(() => ''));
  const [manualSeats, setManualSeats] = useState<number[]>();
  const [hasTriedToSave, setHasTriedToSave] = useState(false);
  const saveOnce = useSingleCall((result: RecordedResult) => {
    onClose();
    onSave(result);
  });

  const minimum = rules.allowNegative ? -MAX_RECORDED_TOTAL : 0;
  const totals = texts.map((text) => parseOptionalInteger(text, minimum, MAX_RECORDED_TOTAL));
  const winnerSeats =
    manualSeats ??
    getLeaderSeats(
      rules,
      totals.map((total) => (Number.isNaN(total) ? null : total)),
    );
  const rangeError = translate('validation.wholeNumberRange', {
    minimum: formatNumber(minimum),
    maximum: formatNumber(MAX_RECORDED_TOTAL),
  });

  function getWinnerError(): string | undefined {
    if (requiresSingleWinner && winnerSeats.length !== 1)
      return translate('matches.finish.singleWinner');
    if (!manualSeats && winnerSeats.length === 0) return translate('matches.record.winnerRequired');
    return undefined;
  }

  function submitResult(): void {
    setHasTriedToSave(true);
    if (!totals.some(Number.isNaN) && !getWinnerError())
      saveOnce({ totals, winnerSeats: manualSeats });
  }

  return (
    <FormSheet
      title={translate('matches.record.title')}
      isDirty={manualSeats !== undefined || texts.some(Boolean)}
      onClose={onClose}
      footer={
        <>
          <FieldError
            message={hasTriedToSave && !totals.some(Number.isNaN) ? getWinnerError() : undefined}
          />
          <Button label={translate('matches.record.save')} onPress={submitResult} />
        </>
      }
    >
      {children}
      <AppText variant="small" color="textSecondary">
        {translate('matches.record.hint')}
      </AppText>
      {profiles.map(({ name, members }, seat) => {
        const isWinner = winnerSeats.includes(seat);
        return (
          <Column key={seat} $gap={4}>
            <Row>
              <AvatarStack members={members} size={28} maxCount={2} />
              <Fill>
                <AppText variant="label" numberOfLines={2}>
                  {name}
                </AppText>
              </Fill>
              <ScoreField>
                <TextField
                  label={translate('matches.record.scoreOf', { name })}
                  isLabelHidden
                  placeholder={formatNumber(null)}
                  keyboardType={rules.allowNegative ? SIGNED_NUMBER_KEYBOARD : 'number-pad'}
                  returnKeyType="done"
                  value={texts[seat]}
                  onChangeText={(text) =>
                    setTexts(texts.map((other, index) => (index === seat ? text : other)))
                  }
                />
              </ScoreField>
              <WinnerToggle
                $isWinner={isWinner}
                role="checkbox"
                aria-checked={isWinner}
                aria-label={translate('matches.record.winner', { name })}
                onPress={() => setManualSeats(toggleSeat(winnerSeats, seat))}
              >
                <Icon
                  name={isWinner ? 'trophy' : 'trophy-outline'}
                  color={isWinner ? 'trophy' : 'textMuted'}
                />
              </WinnerToggle>
            </Row>
            <FieldError
              message={hasTriedToSave && Number.isNaN(totals[seat]) ? rangeError : undefined}
            />
          </Column>
        );
      })}
      {!requiresSingleWinner && (
        <Button
          variant="link"
          icon={manualSeats?.length === 0 ? 'check' : undefined}
          label={translate('matches.record.noWinner')}
          onPress={() => setManualSeats([])}
        />
      )}
    </FormSheet>
  );
}
