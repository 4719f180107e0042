import type { ReactElement } from 'react';
import { AppText } from '../../../components/AppText';
import { Chip } from '../../../components/Chip';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { Fill, Row, WrappingRow } from '../../../components/layout';
import { ListCard } from '../../../components/ListCard';
import { Section } from '../../../components/Section';
import { listAvailableTieBreaks } from '../../../domain/championship/setup';
import { moveItem } from '../../../domain/match/seating';
import { type ChampionshipFields, type TieBreak } from '../../../domain/records/championship';
import { formatNumber } from '../../../formatters/format';
import { describeTieBreak } from '../../../formatters/standingsText';
import { translate } from '../../../translations/translate';
import { ControlRow } from './StepperRow';

interface TieBreakFieldsProps {
  fields: Pick<ChampionshipFields, 'format' | 'ruleSnapshot' | 'scoring'>;
  onChange: (tieBreaks: TieBreak[]) => void;
}

export function TieBreakFields({ fields, onChange }: TieBreakFieldsProps): ReactElement {
  const { tieBreaks } = fields.scoring;
  const unusedTieBreaks = listAvailableTieBreaks(fields.format).filter(
    (tieBreak) => !tieBreaks.includes(tieBreak),
  );
  return (
    <Section title={translate('championships.scoring.tieBreaks')}>
      <ListCard>
        {tieBreaks.map((tieBreak, index) => {
          const name = describeTieBreak(fields, tieBreak);
          return (
            <ControlRow key={tieBreak} $gap={12}>
              <AppText variant="small" color="textSecondary" isNumeric>
                {formatNumber(index + 1)}
              </AppText>
              <Fill>
                <AppText variant="label">{name}</AppText>
              </Fill>
              <Row $gap={0}>
                {index > 0 && (
                  <IconButton
                    icon="arrow-up"
                    accessibilityLabel={translate('championships.scoring.moveUp', { name })}
                    onPress={() => onChange(moveItem(tieBreaks, index, index - 1))}
                  />
                )}
                {tieBreaks.length > 1 && (
                  <IconButton
                    icon="close"
                    accessibilityLabel={translate('championships.scoring.remove', { name })}
                    onPress={() => onChange(tieBreaks.filter((other) => other !== tieBreak))}
                  />
                )}
              </Row>
            </ControlRow>
          );
        })}
      </ListCard>
      <WrappingRow>
        {unusedTieBreaks.map((tieBreak) => {
          const name = describeTieBreak(fields, tieBreak);
          return (
            <Chip
              key={tieBreak}
              label={name}
              accessibilityLabel={translate('championships.scoring.add', { name })}
              leading={<Icon name="plus" color="accent" />}
              onPress={() => onChange([...tieBreaks, tieBreak])}
            />
          );
        })}
      </WrappingRow>
      <AppText variant="small" color="textSecondary">
        {translate('championships.scoring.tieBreakHint')}
      </AppText>
    </Section>
  );
}
