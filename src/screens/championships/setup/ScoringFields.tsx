import type { ReactElement } from 'react';
import { AppText } from '../../../components/AppText';
import { Chip } from '../../../components/Chip';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { Fill, Row, WrappingRow } from '../../../components/layout';
import { ListCard } from '../../../components/ListCard';
import { Section } from '../../../components/Section';
import { listAvailableTieBreaks } from '../../../domain/championship/setup';
import { MAX_PARTICIPANT_COUNT } from '../../../domain/limits';
import {
  MAX_STANDING_POINTS,
  MIN_ENTRANT_COUNT,
  type ChampionshipFields,
  type ChampionshipScoring,
  type TieBreak,
} from '../../../domain/records/championship';
import { formatOrdinal } from '../../../formatters/format';
import { describeTieBreak } from '../../../formatters/standingsText';
import { translate } from '../../../translations/translate';
import { FORMAT_VIEWS } from '../formatViews';
import { ControlRow, StepperRow } from './StepperRow';

interface ScoringFieldsProps {
  fields: Pick<ChampionshipFields, 'format' | 'entrantIds' | 'ruleSnapshot' | 'scoring'>;
  onChange: (scoring: ChampionshipScoring) => void;
}

function RankPointsFields({ fields, onChange }: ScoringFieldsProps): ReactElement {
  const { scoring, entrantIds } = fields;
  const rankCount = Math.min(MAX_PARTICIPANT_COUNT, Math.max(MIN_ENTRANT_COUNT, entrantIds.length));

  function changePoints(changedIndex: number, points: number): void {
    const length = Math.max(scoring.pointsByRank.length, changedIndex + 1);
    const pointsByRank = Array.from({ length }, (_, index) =>
      index === changedIndex ? points : (scoring.pointsByRank[index] ?? 0),
    );
    onChange({ ...scoring, pointsByRank });
  }

  return (
    <Section title={translate('championships.scoring.title')}>
      <ListCard>
        {Array.from({ length: rankCount }, (_, index) => (
          <StepperRow
            key={index}
            label={translate('championships.scoring.rank', { rank: formatOrdinal(index + 1) })}
            value={scoring.pointsByRank[index] ?? 0}
            range={{ minimum: 0, maximum: MAX_STANDING_POINTS }}
            onChange={(points) => changePoints(index, points)}
          />
        ))}
      </ListCard>
      <AppText variant="small" color="textSecondary">
        {translate('championships.scoring.seriesHint')}
      </AppText>
    </Section>
  );
}

function LeaguePointsFields({ fields, onChange }: ScoringFieldsProps): ReactElement {
  const { scoring, format } = fields;
  const unusedTieBreaks = listAvailableTieBreaks(format).filter(
    (tieBreak) => !scoring.tieBreaks.includes(tieBreak),
  );
  const changeTieBreaks = (tieBreaks: TieBreak[]): void => onChange({ ...scoring, tieBreaks });
  const listOthers = (tieBreak: TieBreak): TieBreak[] =>
    scoring.tieBreaks.filter((other) => other !== tieBreak);

  function moveTieBreakUp(tieBreak: TieBreak, index: number): void {
    const tieBreaks = listOthers(tieBreak);
    tieBreaks.splice(index - 1, 0, tieBreak);
    changeTieBreaks(tieBreaks);
  }

  return (
    <>
      <Section title={translate('championships.scoring.title')}>
        <ListCard>
          <StepperRow
            label={translate('championships.scoring.win')}
            value={scoring.pointsForWin}
            range={{ minimum: Math.max(1, scoring.pointsForDraw), maximum: MAX_STANDING_POINTS }}
            onChange={(pointsForWin) => onChange({ ...scoring, pointsForWin })}
          />
          <StepperRow
            label={translate('championships.scoring.draw')}
            value={scoring.pointsForDraw}
            range={{ minimum: 0, maximum: scoring.pointsForWin }}
            onChange={(pointsForDraw) => onChange({ ...scoring, pointsForDraw })}
          />
        </ListCard>
      </Section>
      <Section title={translate('championships.scoring.tieBreaks')}>
        <ListCard>
          {scoring.tieBreaks.map((tieBreak, index) => {
            const name = describeTieBreak(fields, tieBreak);
            return (
              <ControlRow key={tieBreak} $gap={12}>
                <AppText variant="small" color="textSecondary" isNumeric>
                  {index + 1}
                </AppText>
                <Fill>
                  <AppText variant="label">{name}</AppText>
                </Fill>
                <Row $gap={0}>
                  {index > 0 && (
                    <IconButton
                      icon="arrow-up"
                      accessibilityLabel={translate('championships.scoring.moveUp', { name })}
                      onPress={() => moveTieBreakUp(tieBreak, index)}
                    />
                  )}
                  {scoring.tieBreaks.length > 1 && (
                    <IconButton
                      icon="close"
                      accessibilityLabel={translate('championships.scoring.remove', { name })}
                      onPress={() => changeTieBreaks(listOthers(tieBreak))}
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
                onPress={() => changeTieBreaks([...scoring.tieBreaks, tieBreak])}
              />
            );
          })}
        </WrappingRow>
        <AppText variant="small" color="textSecondary">
          {translate('championships.scoring.tieBreakHint')}
        </AppText>
      </Section>
    </>
  );
}

export function ScoringFields(props: ScoringFieldsProps): ReactElement | null {
  const { scoring } = FORMAT_VIEWS[props.fields.format.kind];
  if (scoring === null) return null;
  return scoring === 'byRank' ? <RankPointsFields {...props} /> : <LeaguePointsFields {...props} />;
}
