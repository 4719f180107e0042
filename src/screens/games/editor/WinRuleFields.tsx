import type { ReactElement } from 'react';
import { ListCard } from '../../../components/ListCard';
import { Notice } from '../../../components/Notice';
import { Section } from '../../../components/Section';
import {
  FIXED_END_RULES,
  hasLimits,
  parseGameForm,
  type GameForm,
} from '../../../domain/games/gameForm';
import { findRuleErrors } from '../../../domain/games/ruleErrors';
import { isLowestWins, usesTargetScore } from '../../../domain/scoring';
import { describeRules } from '../../../formatters/ruleText';
import { translate } from '../../../translations/translate';
import { FieldRow, RadioField, SettingField, type FormSectionProps } from './formFields';

/** Without limits, the options only say whether the highest or the lowest total wins. */
function listRuleOptions(form: GameForm): { value: string; label: string }[] {
  if (hasLimits(form))
    return FIXED_END_RULES.map((value) => ({
      value,
      label: translate(`games.editor.winRules.${value}`),
    }));
  return [
    {
      value: isLowestWins(form) ? 'highest_at_target' : form.winRule,
      label: translate('games.editor.winRules.highest_open_ended'),
    },
    { value: 'lowest_at_end', label: translate('games.editor.winRules.lowest_open_ended') },
  ];
}

/** Returns `null` while a field that ends a match is invalid. */
function previewRules(form: GameForm): string | null {
  const rules = parseGameForm(form);
  const { targetScore, roundLimit, lossThreshold } = findRuleErrors(rules);
  const hasInvalidPhases =
    rules.scoreSheet.kind === 'rounds' && Number.isNaN(rules.scoreSheet.phaseCount);
  return (targetScore ?? roundLimit ?? lossThreshold) || hasInvalidPhases
    ? null
    : describeRules(rules);
}

/** The winning rule, the limits that it uses, and the sentence that they make. */
export function WinRuleFields({ control, form }: FormSectionProps): ReactElement {
  const sentence = previewRules(form);
  return (
    <Section title={translate('games.editor.winRule')}>
      <ListCard>
        <RadioField control={control} name="winRule" options={listRuleOptions(form)} />
        {hasLimits(form) && (
          <FieldRow>
            {usesTargetScore(form.winRule) && (
              <SettingField control={control} name="targetScore" label="targetScore" />
            )}
            <SettingField control={control} name="roundLimit" label="roundLimit" />
          </FieldRow>
        )}
      </ListCard>
      <Notice
        tone={sentence ? 'info' : 'neutral'}
        icon="trophy-outline"
        message={sentence ?? translate('games.editor.noPreview')}
      />
    </Section>
  );
}
