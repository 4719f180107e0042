import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { IconTile } from '../../../components/IconTile';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { RadioMark } from '../../../components/RadioMark';
import { Section } from '../../../components/Section';
import { SwitchRow } from '../../../components/SwitchRow';
import { MIN_THIRD_PLACE_ENTRANT_COUNT } from '../../../domain/championship/bracket';
import {
  countFixtures,
  createFormat,
  FORMAT_KINDS,
  getFormatModule,
} from '../../../domain/championship/formats';
import {
  countBracketEntrants,
  getGroupCountRange,
  getQualifierRange,
  getRoundCountRange,
  type FormatOptions,
} from '../../../domain/championship/setup';
import { translate } from '../../../translations/translate';
import { FORMAT_VIEWS } from '../formatViews';
import { StepperRow } from './StepperRow';

interface FormatFieldsProps {
  options: FormatOptions;
  entrantIds: readonly string[];
  allowsRotation: boolean;
  onChange: (options: FormatOptions) => void;
}

export function FormatFields({
  options,
  entrantIds,
  allowsRotation,
  onChange,
}: FormatFieldsProps): ReactElement {
  const entrantCount = entrantIds.length;
  const format = createFormat(options, entrantCount);
  const updateOptions = (changes: Partial<FormatOptions>): void =>
    onChange({ ...options, ...changes });
  const canHaveThirdPlaceMatch =
    countBracketEntrants(format, entrantCount) >= MIN_THIRD_PLACE_ENTRANT_COUNT;

  return (
    <Section title={translate('championships.form.format')}>
      <View role="radiogroup">
        <ListCard>
          {FORMAT_KINDS.map((kind) => {
            const isSelected = kind === format.kind;
            const isUnavailable = kind === 'rotation' && !allowsRotation;
            const title = translate(`championships.formats.${kind}`);
            return (
              <ListRow
                key={kind}
                role="radio"
                aria-checked={isSelected}
                title={title}
                subtitle={translate(
                  isUnavailable
                    ? 'championships.form.rotationUnavailable'
                    : `championships.form.formatHints.${kind}`,
                )}
                disabled={isUnavailable}
                accessibilityLabel={title}
                leading={<IconTile name={FORMAT_VIEWS[kind].icon} />}
                trailing={<RadioMark isChecked={isSelected} />}
                onPress={() => updateOptions({ kind, roundCount: null })}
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
      {'roundCount' in format && (
        <ListCard>
          <StepperRow
            label={translate('championships.form.roundCount')}
            value={format.roundCount}
            range={getRoundCountRange(entrantCount)}
            onChange={(roundCount) => updateOptions({ roundCount })}
          />
        </ListCard>
      )}
      {canHaveThirdPlaceMatch && (
        <ListCard>
          <SwitchRow
            title={translate('championships.form.thirdPlace')}
            value={options.hasThirdPlaceMatch}
            onChange={(hasThirdPlaceMatch) => updateOptions({ hasThirdPlaceMatch })}
          />
        </ListCard>
      )}
      {format.kind !== 'series' && entrantCount >= getFormatModule(format).entrantRange.minimum && (
        <AppText variant="small" color="textSecondary">
          {translate('championships.form.fixtureCount', {
            count: countFixtures(format, entrantIds),
          })}
        </AppText>
      )}
    </Section>
  );
}
