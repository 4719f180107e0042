import { type ReactElement } from 'react';
import { AppText } from '../../../components/AppText';
import { Section } from '../../../components/Section';
import { SegmentedControl, type SegmentOption } from '../../../components/SegmentedControl';
import { type Seeding } from '../../../domain/championship/setup';
import { translate } from '../../../translations/translate';

function listSeedingOptions(): SegmentOption<Seeding>[] {
  return (['listed', 'shuffled', 'rating'] as const).map((value) => ({
    value,
    label: translate(`championships.form.seedings.${value}`),
  }));
}

interface SeedingFieldProps {
  value: Seeding;
  onChange: (seeding: Seeding) => void;
}

export function SeedingField({ value, onChange }: SeedingFieldProps): ReactElement {
  return (
    <Section title={translate('championships.form.seeding')}>
      <SegmentedControl options={listSeedingOptions()} value={value} onChange={onChange} />
      <AppText variant="small" color="textSecondary">
        {translate(`championships.form.seedingHints.${value}`)}
      </AppText>
    </Section>
  );
}
