import isEqual from 'fast-deep-equal';
import { useState, type ReactElement, type ReactNode } from 'react';
import styled from 'styled-components/native';
import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { useAnnouncement } from '../components/feedback';
import { Icon } from '../components/Icon';
import { IconTile } from '../components/IconTile';
import { SIGNED_NUMBER_KEYBOARD } from '../components/keyboards';
import { Card } from '../components/layout';
import { ListRow } from '../components/ListRow';
import { FieldError, TextField } from '../components/TextField';
import { parseOptionalInteger } from '../domain/integers';
import { MAX_RECORDED_TOTAL } from '../domain/limits';
import type { RecordedResult } from '../domain/match/create';
import {
  findResultError,
  getChosenWinnerSeats,
  getFinishOptions,
  RULE_CHOICE,
  type ResultRequirements,
} from '../domain/match/resultChoice';
import { moveToDay } from '../domain/periods';
import type { GameRules } from '../domain/records/game';
import type { Profile } from '../domain/roster/profiles';
import { computeRanks, getLeaderSeats } from '../domain/scoring';
import { formatDate, formatNumber } from '../formatters/format';
import { describeOutcome } from '../formatters/matchText';
import { translate } from '../translations/translate';
import { DateSheet } from './CalendarSheets';
import { FormSheet } from './FormSheet';
import { describeResultError, ResultEditor } from './ResultEditor';
import { TieBreakHint } from './TieBreakHint';
import { useSingleCall } from './useSingleCall';

const ScoreField = styled.View`
  width: 96px;
`;

/** With the date field, the saved result has `startedAt`. `now` is its default and its maximum. */
type DateProps = { hasDateField?: false; now?: number } | { hasDateField: boolean; now: number };

type RecordResultSheetProps = ResultRequirements &
  DateProps & {
    rules: GameRules;
    profiles: readonly Profile[];
    /** Further fields, shown above the scores. */
    children?: ReactNode;
    /** The result has `ranks` if its order was chosen by hand; otherwise the totals give the order. */
    onSave: (result: RecordedResult) => void;
    /** Also called before `onSave`. */
    onClose: () => void;
  };

/** Takes final scores, or none, and the outcome of a match that was not scored live. */
export function RecordResultSheet({
  rules,
  profiles,
  hasDateField = false,
  now = 0,
  children,
  onSave,
  onClose,
  ...requirements
}: RecordResultSheetProps): ReactElement {
  const [texts, setTexts] = useState(() => profiles.map(() => ''));
  const [choice, setChoice] = useState(RULE_CHOICE);
  const [pickedStart, setPickedStart] = useState<number>();
  const [isPickingDate, setIsPickingDate] = useState(false);
  const [hasTriedToSave, setHasTriedToSave] = useState(false);
  const saveOnce = useSingleCall((result: RecordedResult) => {
    onClose();
    onSave(result);
  });

  const startedAt = pickedStart ?? now;
  const minimum = rules.allowNegative ? -MAX_RECORDED_TOTAL : 0;
  const values = texts.map((text) => parseOptionalInteger(text, minimum, MAX_RECORDED_TOTAL));
  const totals = values.map((value) => (Number.isNaN(value) ? null : value));
  const result = {
    keys: profiles.map(({ id }) => id),
    totals,
    ranks: computeRanks(rules, totals),
    winnerSeats: getLeaderSeats(rules, totals),
  };
  const error = findResultError(choice, result, requirements);
  const winnerSeats = getChosenWinnerSeats(choice, result);
  const isTeams = profiles.some(({ members }) => members.length > 1);
  const isDecided = winnerSeats.length > 0 || choice.kind === 'none';
  const outcome = isDecided ? describeOutcome(profiles, winnerSeats, isTeams) : undefined;
  const rangeError = translate('validation.wholeNumberRange', {
    minimum: formatNumber(minimum),
    maximum: formatNumber(MAX_RECORDED_TOTAL),
  });
  useAnnouncement(outcome);

  function submitResult(): void {
    setHasTriedToSave(true);
    if (values.some(Number.isNaN) || error) return;
    saveOnce({ totals, ...getFinishOptions(choice, result), ...(hasDateField && { startedAt }) });
  }

  return (
    <>
      <FormSheet
        title={translate('matches.record.title')}
        isDirty={!isEqual(choice, RULE_CHOICE) || texts.some(Boolean) || pickedStart !== undefined}
        onClose={onClose}
        footer={
          <>
            <AppText role="heading" variant="heading" align="center" numberOfLines={2}>
              {outcome ?? translate('matches.record.pending')}
            </AppText>
            <FieldError
              message={
                hasTriedToSave && !values.some(Number.isNaN)
                  ? describeResultError(error)
                  : undefined
              }
            />
            <Button label={translate('matches.record.save')} onPress={submitResult} />
          </>
        }
      >
        {hasDateField && (
          <Card>
            <ListRow
              title={translate('matches.record.date')}
              subtitle={formatDate(startedAt)}
              leading={<IconTile name="calendar-outline" />}
              trailing={<Icon name="chevron-down" />}
              onPress={() => setIsPickingDate(true)}
            />
          </Card>
        )}
        {children}
        <ResultEditor
          {...requirements}
          profiles={profiles}
          result={result}
          choice={choice}
          totalErrors={values.map((value) =>
            hasTriedToSave && Number.isNaN(value) ? rangeError : undefined,
          )}
          renderTotal={(seat) => (
            <ScoreField>
              <TextField
                label={translate('matches.record.scoreOf', { name: profiles[seat]?.name ?? '' })}
                isLabelHidden
                placeholder={translate('matches.record.score')}
                keyboardType={rules.allowNegative ? SIGNED_NUMBER_KEYBOARD : 'number-pad'}
                returnKeyType="done"
                value={texts[seat]}
                onChangeText={(text) =>
                  setTexts(texts.map((other, index) => (index === seat ? text : other)))
                }
              />
            </ScoreField>
          )}
          onChange={setChoice}
        />
        <TieBreakHint rules={rules} result={result} />
      </FormSheet>
      {isPickingDate && (
        <DateSheet
          value={startedAt}
          now={now}
          onSelect={(day) => setPickedStart(moveToDay(now, day))}
          onClose={() => setIsPickingDate(false)}
        />
      )}
    </>
  );
}
