import isEqual from 'fast-deep-equal';
import { useState, type ReactElement, type ReactNode } from 'react';
import styled from 'styled-components/native';
import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { useAnnouncement } from '../components/feedback';
import { SIGNED_NUMBER_KEYBOARD } from '../components/keyboards';
import { FieldError, TextField } from '../components/TextField';
import { parseOptionalInteger } from '../domain/integers';
import { MAX_RECORDED_TOTAL } from '../domain/limits';
import {
  findResultError,
  getChosenWinnerSeats,
  RULE_CHOICE,
  type ResultChoice,
  type ResultRequirements,
  type RuleResult,
} from '../domain/match/resultChoice';
import type { GameRules } from '../domain/records/game';
import type { Profile } from '../domain/roster/profiles';
import { formatNumber } from '../formatters/format';
import { describeOutcome } from '../formatters/matchText';
import { translate } from '../translations/translate';
import { FormSheet } from './FormSheet';
import { ResultEditor } from './ResultEditor';
import { TieBreakHint } from './TieBreakHint';
import { useSingleCall } from './useSingleCall';

const ScoreField = styled.View`
  width: 96px;
`;

/** The totals that the user typed, by key; `null` for a field that was emptied. */
export type TypedTotals = ReadonlyMap<string, number | null>;

export interface ResultForm {
  typedTotals: TypedTotals;
  result: RuleResult;
  /** Absent if it is still the initial one. */
  choice: ResultChoice | undefined;
}

interface ResultFormSheetProps extends ResultRequirements {
  title: string;
  rules: GameRules;
  profiles: readonly Profile[];
  getResult: (typedTotals: TypedTotals) => RuleResult;
  hasTotalFields: boolean;
  initialChoice?: ResultChoice;
  /** True if `children` holds unsaved input. */
  isDirty?: boolean;
  /** Further fields, shown above the participants. */
  children?: ReactNode;
  onSave: (form: ResultForm) => void;
  /** Also called before `onSave`. */
  onClose: () => void;
}

/** The result editor as a form: it states the outcome above its Save button. */
export function ResultFormSheet({
  title,
  rules,
  profiles,
  getResult,
  hasTotalFields,
  initialChoice = RULE_CHOICE,
  isDirty = false,
  children,
  onSave,
  onClose,
  ...requirements
}: ResultFormSheetProps): ReactElement {
  const [texts, setTexts] = useState<ReadonlyMap<string, string>>(new Map());
  const [pickedChoice, setPickedChoice] = useState<ResultChoice>();
  const [hasTriedToSave, setHasTriedToSave] = useState(false);
  const saveOnce = useSingleCall((form: ResultForm) => {
    onClose();
    onSave(form);
  });

  const minimum = rules.allowNegative ? -MAX_RECORDED_TOTAL : 0;
  const values = [...texts].map(
    ([key, text]) => [key, parseOptionalInteger(text, minimum, MAX_RECORDED_TOTAL)] as const,
  );
  const invalidKeys = values.flatMap(([key, value]) => (Number.isNaN(value) ? [key] : []));
  const typedTotals = new Map(values.filter(([key]) => !invalidKeys.includes(key)));
  const result = getResult(typedTotals);
  const choice = pickedChoice ?? initialChoice;
  const hasNewChoice = !isEqual(choice, initialChoice);
  const error = findResultError(choice, result, requirements);
  const winnerSeats = getChosenWinnerSeats(choice, result);
  const isDecided = winnerSeats.length > 0 || choice.kind === 'none';
  const outcome = isDecided ? describeOutcome(profiles, winnerSeats) : undefined;
  const rangeError = translate('validation.wholeNumberRange', {
    minimum: formatNumber(minimum),
    maximum: formatNumber(MAX_RECORDED_TOTAL),
  });
  useAnnouncement(outcome);

  function submitResult(): void {
    setHasTriedToSave(true);
    if (invalidKeys.length === 0 && !error)
      saveOnce({ typedTotals, result, choice: hasNewChoice ? choice : undefined });
  }

  function renderTotalField(key: string, seat: number): ReactElement {
    return (
      <ScoreField>
        <TextField
          label={translate('matches.record.scoreOf', { name: profiles[seat]?.name ?? '' })}
          isLabelHidden
          placeholder={translate('matches.record.score')}
          keyboardType={rules.allowNegative ? SIGNED_NUMBER_KEYBOARD : 'number-pad'}
          returnKeyType="done"
          selectTextOnFocus
          maxFontSizeMultiplier={1.1}
          value={texts.get(key) ?? String(result.totals[seat] ?? '')}
          onChangeText={(text) => setTexts(new Map(texts).set(key, text))}
        />
      </ScoreField>
    );
  }

  return (
    <FormSheet
      title={title}
      isDirty={isDirty || hasNewChoice || texts.size > 0}
      onClose={onClose}
      footer={
        <>
          {choice.kind === 'rule' && <TieBreakHint rules={rules} result={result} />}
          {hasTriedToSave && error && invalidKeys.length === 0 ? (
            <FieldError message={translate(`matches.record.${error}`)} />
          ) : (
            <AppText
              role="heading"
              variant="heading"
              align="center"
              numberOfLines={3}
              maxFontSizeMultiplier={1.2}
            >
              {outcome ?? translate('matches.record.pending')}
            </AppText>
          )}
          <Button label={translate('matches.record.save')} onPress={submitResult} />
        </>
      }
    >
      {children}
      <ResultEditor
        {...requirements}
        profiles={profiles}
        result={result}
        choice={choice}
        totalErrors={result.keys.map((key) =>
          hasTriedToSave && invalidKeys.includes(key) ? rangeError : undefined,
        )}
        renderTotal={hasTotalFields ? renderTotalField : undefined}
        onChange={setPickedChoice}
      />
    </FormSheet>
  );
}
