import type { ReactElement } from 'react';
import { ListCard } from '../../components/ListCard';
import { Section } from '../../components/Section';
import { translate } from '../../translations/translate';
import { FieldRow, NumberField, SwitchField, type GameFormControl } from './formFields';

export function RoundFields({ control }: { control: GameFormControl }): ReactElement {
  return (
    <Section title={translate('games.editor.rounds')}>
      <ListCard>
        <SwitchField control={control} name="allowNegative" />
        <FieldRow>
          <NumberField control={control} name="roundMin" />
          <NumberField control={control} name="roundMax" />
        </FieldRow>
        <SwitchField control={control} name="teamsAllowed" />
      </ListCard>
    </Section>
  );
}
