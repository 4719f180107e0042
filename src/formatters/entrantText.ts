import { findSubstituteId } from '../domain/championship/entrantEdits';
import { isUnscored, listSeatedIds } from '../domain/championship/fixtures';
import type { ChampionshipView } from '../domain/championship/progress';
import { translate } from '../translations/translate';
import { getEntrantName } from './championshipText';

/** The sentences that say what a withdrawal does to the fixtures of `entrantId`. */
export function describeWithdrawal(view: ChampionshipView, entrantId: string): string[] {
  const { championship, progress, roster } = view;
  const openFixtures = progress.fixtures.filter(
    (fixture) => fixture.status !== 'finished' && listSeatedIds(fixture).includes(entrantId),
  );
  const unscoredCount = openFixtures.filter(({ matches }) => matches.every(isUnscored)).length;
  const substituteId = findSubstituteId(progress, entrantId);

  function describeOpenFixtures(): string {
    if (substituteId) {
      const name = getEntrantName(roster, substituteId);
      return translate('championships.withdraw.substitute', { name });
    }
    if (unscoredCount === 0) return '';
    return championship.format.kind === 'rotation'
      ? translate('championships.withdraw.seat')
      : translate('championships.withdraw.forfeits', { count: unscoredCount });
  }

  return [
    describeOpenFixtures(),
    openFixtures.length > unscoredCount ? translate('championships.withdraw.inPlay') : '',
    progress.draw ? translate('championships.withdraw.laterRounds') : '',
    translate('championships.withdraw.played'),
    championship.format.kind === 'knockout' ? '' : translate('championships.withdraw.table'),
  ].filter(Boolean);
}
