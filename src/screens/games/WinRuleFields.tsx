import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { RadioMark } from '../../components/RadioMark';
import { Section } from '../../components/Section';
import { getPreviewRules, isOpenEnded, type GameForm } from '../../domain/games/gameForm';
import { WIN_RULES } from '../../domain/records/game';
import { usesTargetScore } from '../../domain/scoring';
import { describeRules } from '../../formatters/ruleText';
import { translate } from '../../translations/translate';
import { FieldRow, NumberField, type GameFormControl } from './formFields';

interface WinRuleFieldsProps {
  control: GameFormControl;
  form: GameForm;
}

/** The winning rule, the limits that it uses, and the sentence that they make. */
export function WinRuleFields({ control, form }: WinRuleFieldsProps): ReactElement {
  const { value: winRule, onChange } = useController({ control, name: 'winRule' }).field;
  const previewRules = getPreviewRules(form);
  // "More rules" switches between the rules with an end and the open-ended ones.
  const options = WIN_RULES.filter((option) => isOpenEnded(option) === isOpenEnded(winRule));
  return (
    <Section title={translate('games.editor.winRule')}>
      <ListCard>
        {options.map((option) => (
          <ListRow
            key={option}
            role="radio"
            aria-checked={option === winRule}
            title={translate(`games.editor.winRules.${option}`)}
            leading={<RadioMark isChecked={option === winRule} />}
            onPress={() => onChange(option)}
          />
        ))}
        {!isOpenEnded(winRule) && (
          <FieldRow key="limits">
            {usesTargetScore(winRule) && (
              <NumberField control={control} name="targetScore" keyboardType="number-pad" />
            )}
            <NumberField control={control} name="roundLimit" keyboardType="number-pad" />
          </FieldRow>
        )}
      </ListCard>
      <Notice
        tone={previewRules ? 'info' : 'neutral'}
        icon="trophy-outline"
        message={previewRules ? describeRules(previewRules) : translate('games.editor.noPreview')}
      />
    </Section>
  );
}
