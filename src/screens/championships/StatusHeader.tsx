import type { ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { HeroCard } from '../../components/HeroCard';
import { Column } from '../../components/layout';
import { Notice } from '../../components/Notice';
import { Touchable } from '../../components/Touchable';
import type { FixtureConflict } from '../../domain/championship/conflicts';
import { getChampionIds, type ChampionshipView } from '../../domain/championship/progress';
import {
  describeChampionTitle,
  describeConflict,
  describeQualifierChange,
  describeSeriesEnding,
  listEntrantNames,
} from '../../formatters/championshipText';
import { translate } from '../../translations/translate';

const MAX_CONFLICT_COUNT = 3;

export function hasStatus(view: ChampionshipView): boolean {
  const { progress } = view;
  return (
    progress.podium.length > 0 ||
    progress.conflicts.length > 0 ||
    progress.qualifierStatus === 'changed' ||
    describeSeriesEnding(view) !== ''
  );
}

interface StatusHeaderProps {
  view: ChampionshipView;
  onReviewConflict: (conflict: FixtureConflict) => void;
  onReviewQualifiers: () => void;
  onShowChampion: () => void;
}

/** The notices that need a decision, followed by the champion. */
export function StatusHeader({
  view,
  onReviewConflict,
  onReviewQualifiers,
  onShowChampion,
}: StatusHeaderProps): ReactElement {
  const { championship, progress, roster } = view;
  const reviewLabel = translate('championships.conflicts.review');
  const hiddenConflictCount = progress.conflicts.length - MAX_CONFLICT_COUNT;
  const seriesEnding = describeSeriesEnding(view);
  const championIds = getChampionIds(progress);
  const championNames = listEntrantNames(roster, championIds);
  const championTitle = describeChampionTitle(championship, championIds.length);

  return (
    <Column>
      {progress.qualifierStatus === 'changed' && (
        <Notice
          tone="warning"
          message={describeQualifierChange(progress)}
          action={{ label: reviewLabel, onPress: onReviewQualifiers }}
        />
      )}
      {progress.conflicts.slice(0, MAX_CONFLICT_COUNT).map((conflict, index) => (
        <Notice
          key={index}
          tone={conflict.kind === 'on_hold' ? 'neutral' : 'warning'}
          message={describeConflict(roster, conflict)}
          action={{ label: reviewLabel, onPress: () => onReviewConflict(conflict) }}
        />
      ))}
      {hiddenConflictCount > 0 && (
        <AppText variant="small" color="textSecondary">
          {translate('championships.conflicts.more', { count: hiddenConflictCount })}
        </AppText>
      )}
      {championIds.length > 0 && (
        <Touchable aria-label={`${championTitle}: ${championNames}`} onPress={onShowChampion}>
          <HeroCard title={championNames} subtitle={championTitle} />
        </Touchable>
      )}
      {!!seriesEnding && <Notice tone="info" message={seriesEnding} />}
    </Column>
  );
}
