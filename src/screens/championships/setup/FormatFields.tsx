import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { IconTile } from '../../../components/IconTile';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { Section } from '../../../components/Section';
import { SwitchRow } from '../../../components/SwitchRow';
import {
  countBracketEntrants,
  countFixtures,
  createFormat,
  getGroupCountRange,
  getQualifierRange,
  type FormatOptions,
} from '../../../domain/championship/setup';
import { MIN_THIRD_PLACE_ENTRANT_COUNT } from '../../../domain/championship/bracket';
import { MIN_ENTRANT_COUNT } from '../../../domain/records/championship';
import { translate } from '../../../translations/translate';
import { FORMAT_ICONS } from '../formatIcons';
import { StepperRow } from './StepperRow';

const FORMAT_KINDS = ['round_robin', 'knockout', 'groups_knockout', 'series'] as const;

interface FormatFieldsProps {
  options: FormatOptions;
  entrantIds: readonly string[];
  onChange: (options: FormatOptions) => void;
}

export function FormatFields({ options, entrantIds, onChange }: FormatFieldsProps): ReactElement {
  const entrantCount = entrantIds.length;
  const format = createFormat(options, entrantCount);
  const updateOptions = (changes: Partial<FormatOptions>): void =>
    onChange({ ...options, ...changes });
  const offersThirdPlace =
    countBracketEntrants(format, entrantCount) >= MIN_THIRD_PLACE_ENTRANT_COUNT;

  return (
    <Section title={translate('championships.form.format')}>
      <View role="radiogroup">
        <ListCard>
          {FORMAT_KINDS.map((kind) => {
            const isSelected = kind === format.kind;
            const title = translate(`championships.formats.${kind}`);
            return (
              <ListRow
                key={kind}
                role="radio"
                aria-checked={isSelected}
                title={title}
                subtitle={translate(`championships.form.formatHints.${kind}`)}
                accessibilityLabel={title}
                leading={<IconTile name={FORMAT_ICONS[kind]} />}
                trailing={
                  <Icon
                    name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
                    color={isSelected ? 'accent' : 'textMuted'}
                  />
                }
                onPress={() => updateOptions({ kind })}
              />
            );
          })}
        </ListCard>
      </View>
      {format.kind === 'round_robin' && (
        <ListCard>
          <SwitchRow
            title={translate('championships.form.isDouble')}
            value={format.isDouble}
            onChange={(isDouble) => updateOptions({ isDouble })}
          />
        </ListCard>
      )}
      {format.kind === 'groups_knockout' && (
        <ListCard>
          <StepperRow
            label={translate('championships.form.groupCount')}
            value={format.groupCount}
            range={getGroupCountRange(entrantCount)}
            onChange={(groupCount) => updateOptions({ groupCount })}
          />
          <StepperRow
            label={translate('championships.form.qualifiersPerGroup')}
            value={format.qualifiersPerGroup}
            range={getQualifierRange(entrantCount, format.groupCount)}
            onChange={(qualifiersPerGroup) => updateOptions({ qualifiersPerGroup })}
          />
        </ListCard>
      )}
      {offersThirdPlace && (
        <ListCard>
          <SwitchRow
            title={translate('championships.form.thirdPlace')}
            value={options.hasThirdPlaceMatch}
            onChange={(hasThirdPlaceMatch) => updateOptions({ hasThirdPlaceMatch })}
          />
        </ListCard>
      )}
      {format.kind !== 'series' && entrantCount >= MIN_ENTRANT_COUNT && (
        <AppText variant="small" color="textSecondary">
          {translate('championships.form.fixtureCount', {
            count: countFixtures(format, entrantIds),
          })}
        </AppText>
      )}
    </Section>
  );
}
