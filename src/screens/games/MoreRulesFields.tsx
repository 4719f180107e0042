import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { Icon } from '../../components/Icon';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { SwitchRow } from '../../components/SwitchRow';
import { isOpenEnded } from '../../domain/games/gameForm';
import type { WinRule } from '../../domain/records/game';
import { translate } from '../../translations/translate';
import { FieldRow, NumberField, SwitchField, type GameFormControl } from './formFields';

// The rule after the open-ended switch is toggled. It keeps whether the highest or lowest wins.
const TOGGLED_WIN_RULES: Record<WinRule, WinRule> = {
  highest_at_target: 'highest_open_ended',
  highest_after_rounds: 'highest_open_ended',
  lowest_at_end: 'lowest_open_ended',
  highest_open_ended: 'highest_at_target',
  lowest_open_ended: 'lowest_at_end',
};

interface MoreRulesFieldsProps {
  control: GameFormControl;
  isExpanded: boolean;
  onToggle: () => void;
}

export function MoreRulesFields({
  control,
  isExpanded,
  onToggle,
}: MoreRulesFieldsProps): ReactElement {
  const { value: winRule, onChange } = useController({ control, name: 'winRule' }).field;
  const showsEndFields = isExpanded && !isOpenEnded(winRule);
  return (
    <ListCard>
      <ListRow
        title={translate('games.editor.moreRules')}
        subtitle={isExpanded ? undefined : translate('games.editor.moreRulesHint')}
        accessibilityLabel={translate(`games.editor.${isExpanded ? 'hide' : 'show'}MoreRules`)}
        trailing={<Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} />}
        onPress={onToggle}
      />
      {isExpanded && (
        <SwitchRow
          title={translate('games.editor.fields.openEnded')}
          subtitle={translate('games.editor.hints.openEnded')}
          value={isOpenEnded(winRule)}
          onChange={() => onChange(TOGGLED_WIN_RULES[winRule])}
        />
      )}
      {showsEndFields && <SwitchField control={control} name="requiresSingleWinner" />}
      {showsEndFields && (
        <FieldRow>
          <NumberField
            control={control}
            name="lossThreshold"
            hint={translate('games.editor.hints.lossThreshold')}
          />
        </FieldRow>
      )}
      {isExpanded && (
        <FieldRow>
          <NumberField
            control={control}
            name="expectedRoundSums"
            placeholder={translate('games.editor.anySum')}
            hint={translate('games.editor.hints.expectedRoundSums')}
          />
        </FieldRow>
      )}
    </ListCard>
  );
}
