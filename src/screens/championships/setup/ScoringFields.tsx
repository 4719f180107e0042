import type { ReactElement } from 'react';
import { AppText } from '../../../components/AppText';
import { ListCard } from '../../../components/ListCard';
import { Section } from '../../../components/Section';
import { MAX_PARTICIPANT_COUNT } from '../../../domain/limits';
import {
  MAX_STANDING_POINTS,
  MIN_ENTRANT_COUNT,
  type ChampionshipFields,
  type ChampionshipScoring,
} from '../../../domain/records/championship';
import { formatOrdinal } from '../../../formatters/format';
import { translate } from '../../../translations/translate';
import { FORMAT_VIEWS } from '../formatViews';
import { StepperRow } from './StepperRow';
import { TieBreakFields } from './TieBreakFields';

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

function ResultPointsFields({ fields, onChange }: ScoringFieldsProps): ReactElement {
  const { scoring } = fields;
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
      <TieBreakFields
        fields={fields}
        onChange={(tieBreaks) => onChange({ ...scoring, tieBreaks })}
      />
    </>
  );
}

export function ScoringFields(props: ScoringFieldsProps): ReactElement | null {
  const { scoringKind } = FORMAT_VIEWS[props.fields.format.kind];
  if (scoringKind === null) return null;
  return scoringKind === 'byRank' ? (
    <RankPointsFields {...props} />
  ) : (
    <ResultPointsFields {...props} />
  );
}
