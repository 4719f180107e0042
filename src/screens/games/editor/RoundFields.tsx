import type { ReactElement } from 'react';
import { ListCard } from '../../../components/ListCard';
import { Section } from '../../../components/Section';
import { acceptsPoints } from '../../../domain/games/gameForm';
import { translate } from '../../../translations/translate';
import { FieldRow, SignedField, SwitchField, type FormSectionProps } from './formFields';

export function RoundFields({ control, form }: FormSectionProps): ReactElement {
  return (
    <Section title={translate('games.editor.rounds')}>
      <ListCard>
        <SwitchField control={control} name="allowNegative" label="allowNegative" />
        {acceptsPoints(form.sheet) && (
          <FieldRow>
            <SignedField control={control} name="roundMin" label="roundMin" />
            <SignedField control={control} name="roundMax" label="roundMax" />
          </FieldRow>
        )}
        <SwitchField control={control} name="teamsAllowed" label="teamsAllowed" />
      </ListCard>
    </Section>
  );
}
