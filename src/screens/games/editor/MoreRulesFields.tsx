import type { ReactElement } from 'react';
import { Icon } from '../../../components/Icon';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { hasLimits, isEndedBySheet } from '../../../domain/games/gameForm';
import { getLabelText } from '../../../formatters/gameText';
import { translate } from '../../../translations/translate';
import {
  FieldRow,
  SettingField,
  SignedField,
  SwitchField,
  type FormSectionProps,
} from './formFields';

function RoundsSheetFields({ control, form }: FormSectionProps): ReactElement {
  return (
    <ListCard>
      <FieldRow>
        <SignedField
          control={control}
          name="expectedRoundSums"
          label="expectedRoundSums"
          hint="expectedRoundSums"
          placeholder={translate('games.editor.anySum')}
        />
      </FieldRow>
      <FieldRow>
        <SettingField
          control={control}
          name="sheet.moonPoints"
          label="moonPoints"
          hint="moonPoints"
        />
      </FieldRow>
      <FieldRow>
        <SettingField
          control={control}
          name="sheet.phaseCount"
          label="phaseCount"
          hint="phaseCount"
        />
      </FieldRow>
      <FieldRow>
        <SettingField
          control={control}
          name="sheet.roundLabels"
          label="roundLabels"
          hint="roundLabels"
          keyboardType="default"
          selectTextOnFocus={false}
          translatedValue={form.sheet.storedRoundLabels.map(getLabelText).join(', ')}
        />
      </FieldRow>
    </ListCard>
  );
}

interface MoreRulesFieldsProps extends FormSectionProps {
  isExpanded: boolean;
  onToggle: () => void;
}

/** The settings that few games need, collapsed so that a simple game is quick to describe. */
export function MoreRulesFields({
  control,
  form,
  isExpanded,
  onToggle,
}: MoreRulesFieldsProps): ReactElement {
  const toggleRow = (
    <ListRow
      title={translate('games.editor.moreRules')}
      subtitle={isExpanded ? undefined : translate('games.editor.moreRulesHint')}
      accessibilityLabel={translate(`games.editor.${isExpanded ? 'hide' : 'show'}MoreRules`)}
      trailing={<Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} />}
      onPress={onToggle}
    />
  );
  if (!isExpanded) return <ListCard>{toggleRow}</ListCard>;
  return (
    <>
      <ListCard>
        {toggleRow}
        {!isEndedBySheet(form.sheet) && (
          <SwitchField control={control} name="isOpenEnded" label="openEnded" />
        )}
        {hasLimits(form) && (
          <SwitchField control={control} name="requiresSingleWinner" label="requiresSingleWinner" />
        )}
        {hasLimits(form) && (
          <FieldRow>
            <SignedField
              control={control}
              name="lossThreshold"
              label="lossThreshold"
              hint="lossThreshold"
            />
          </FieldRow>
        )}
        <FieldRow>
          <SettingField
            control={control}
            name="tieBreakHint.text"
            label="tieBreakHint"
            hint="tieBreakHint"
            keyboardType="default"
            selectTextOnFocus={false}
            translatedValue={getLabelText({ key: form.tieBreakHint.key })}
          />
        </FieldRow>
        <FieldRow>
          <SettingField control={control} name="minPlayerCount" label="minPlayerCount" />
          <SettingField control={control} name="maxPlayerCount" label="maxPlayerCount" />
        </FieldRow>
        {form.teamsAllowed && (
          <SwitchField control={control} name="startsInTeams" label="startsInTeams" />
        )}
      </ListCard>
      {form.sheet.kind === 'rounds' && <RoundsSheetFields control={control} form={form} />}
    </>
  );
}
