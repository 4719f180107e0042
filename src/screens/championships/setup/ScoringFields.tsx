import type { ReactElement } from 'react';
import { AppText } from '../../../components/AppText';
import { IconButton } from '../../../components/IconButton';
import { Fill } from '../../../components/layout';
import { ListCard } from '../../../components/ListCard';
import { Section } from '../../../components/Section';
import { MAX_PARTICIPANT_COUNT } from '../../../domain/limits';
import {
  MAX_STANDING_POINTS,
  MIN_ENTRANT_COUNT,
  type ChampionshipFields,
  type ChampionshipScoring,
  type TieBreak,
} from '../../../domain/records/championship';
import { isLowestWins } from '../../../domain/scoring';
import { formatOrdinal } from '../../../formatters/format';
import { translate } from '../../../translations/translate';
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
  const { scoring, ruleSnapshot } = fields;
  const direction = isLowestWins(ruleSnapshot) ? 'lowest' : 'highest';

  function moveTieBreakUp(tieBreak: TieBreak, index: number): void {
    const tieBreaks = scoring.tieBreaks.filter((other) => other !== tieBreak);
    tieBreaks.splice(index - 1, 0, tieBreak);
    onChange({ ...scoring, tieBreaks });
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
            const name = translate(`championships.scoring.${direction}.${tieBreak}`);
            return (
              <ControlRow key={tieBreak} $gap={12}>
                <AppText variant="small" color="textSecondary" isNumeric>
                  {index + 1}
                </AppText>
                <Fill>
                  <AppText variant="label">{name}</AppText>
                </Fill>
                {index > 0 && (
                  <IconButton
                    icon="arrow-up"
                    accessibilityLabel={translate('championships.scoring.moveUp', { name })}
                    onPress={() => moveTieBreakUp(tieBreak, index)}
                  />
                )}
              </ControlRow>
            );
          })}
        </ListCard>
        <AppText variant="small" color="textSecondary">
          {translate('championships.scoring.tieBreakHint')}
        </AppText>
      </Section>
    </>
  );
}

/** A knockout has no table, and so no fields. */
export function ScoringFields(props: ScoringFieldsProps): ReactElement | null {
  const { kind } = props.fields.format;
  if (kind === 'knockout') return null;
  return kind === 'series' ? <RankPointsFields {...props} /> : <LeaguePointsFields {...props} />;
}
