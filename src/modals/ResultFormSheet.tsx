import isEqual from 'fast-deep-equal';
import { useState, type ReactElement, type ReactNode } from 'react';
import styled from 'styled-components/native';
import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { useAnnouncement } from '../components/feedback';
import { FieldError, TextField } from '../components/TextField';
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
import { describeOutcome } from '../formatters/matchText';
import { translate } from '../translations/translate';
import { FormSheet } from './FormSheet';
import { ResultEditor } from './ResultEditor';
import { TieBreakHint } from './TieBreakHint';
import { getTotalInput } from './totalInput';
import { useSingleCall } from './useSingleCall';

const TotalField = styled.View`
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
  const [totalTexts, setTotalTexts] = useState<ReadonlyMap<string, string>>(new Map());
  const [pickedChoice, setPickedChoice] = useState<ResultChoice>();
  const [hasTriedToSave, setHasTriedToSave] = useState(false);
  const saveResult = useSingleCall((form: ResultForm) => {
    onClose();
    onSave(form);
  });

  const { keyboardType, parseTotal, rangeError } = getTotalInput(rules);
  const typedTotals = new Map<string, number | null>();
  const invalidKeys: string[] = [];
  for (const [key, text] of totalTexts) {
    const total = parseTotal(text);
    if (Number.isNaN(total)) invalidKeys.push(key);
    else typedTotals.set(key, total);
  }
  const result = getResult(typedTotals);
  const choice = pickedChoice ?? initialChoice;
  const hasNewChoice = !isEqual(choice, initialChoice);
  const error = findResultError(choice, result, requirements);
  const winnerSeats = getChosenWinnerSeats(choice, result);
  const isDecided = winnerSeats.length > 0 || choice.kind === 'none';
  const outcome = isDecided ? describeOutcome(profiles, winnerSeats) : undefined;
  useAnnouncement(outcome);

  function submitResult(): void {
    setHasTriedToSave(true);
    if (invalidKeys.length === 0 && !error)
      saveResult({ typedTotals, result, choice: hasNewChoice ? choice : undefined });
  }

  function renderTotalField(key: string, seat: number): ReactElement {
    return (
      <TotalField>
        <TextField
          label={translate('matches.record.scoreOf', { name: profiles[seat]?.name ?? '' })}
          isLabelHidden
          placeholder={translate('matches.record.score')}
          keyboardType={keyboardType}
          returnKeyType="done"
          selectTextOnFocus
          maxFontSizeMultiplier={1.1}
          value={totalTexts.get(key) ?? String(result.totals[seat] ?? '')}
          onChangeText={(text) => setTotalTexts(new Map(totalTexts).set(key, text))}
        />
      </TotalField>
    );
  }

  return (
    <FormSheet
      title={title}
      isDirty={isDirty || hasNewChoice || totalTexts.size > 0}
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
