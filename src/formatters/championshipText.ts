import type { FixtureConflict } from '../domain/championship/conflicts';
import {
  isSoleWinner,
  type Fixture,
  type FixtureRound,
  type FixtureStage,
} from '../domain/championship/fixtures';
import {
  getChampionIds,
  getNextFixture,
  type ChampionshipProgress,
  type ChampionshipView,
} from '../domain/championship/progress';
import type { Championship, ChampionshipFormat } from '../domain/records/championship';
import type { Match } from '../domain/records/match';
import { getProfile, type Profile } from '../domain/roster/profiles';
import type { Roster } from '../domain/roster/roster';
import { joinMemberNames } from '../domain/roster/teamNames';
import { formatNameList, formatNumber, joinDetails } from './format';
import { getTranslatedProfiles } from './profileText';
import { translate } from '../translations/translate';

const STAGE_KEYS_BY_SLOT_COUNT: Partial<
  Record<number, 'final' | 'semiFinals' | 'quarterFinals' | 'roundOf16'>
> = {
  2: 'final',
  4: 'semiFinals',
  8: 'quarterFinals',
  16: 'roundOf16',
};

export function describeFormat(format: ChampionshipFormat): string {
  const isDouble = format.kind === 'round_robin' && format.isDouble;
  return translate(`championships.formats.${isDouble ? 'double_round_robin' : format.kind}`);
}

/** `isShort` abbreviates a bracket round: "QF" for "Quarter-finals". */
export function describeStage(stage: FixtureStage, isShort = false): string {
  if (stage.kind === 'third_place') return translate('championships.stages.thirdPlace');
  if (stage.kind === 'catch_up') return translate('championships.stages.catchUp');
  if (stage.kind !== 'bracket')
    return translate('championships.stages.round', { number: stage.roundNumber });
  const { slotCount } = stage;
  const key = STAGE_KEYS_BY_SLOT_COUNT[slotCount] ?? 'roundOf';
  return translate(`championships.${isShort ? 'shortStages' : 'stages'}.${key}`, { slotCount });
}

/** Empty for a table that is not one of several groups. */
export function describeGroup(groupIndex: number | null): string {
  if (groupIndex === null) return '';
  const letter = String.fromCharCode('A'.charCodeAt(0) + groupIndex);
  return translate('championships.group', { letter });
}

export function getEntrantName(roster: Roster, entrantId: string | null): string {
  return entrantId === null
    ? translate('championships.undecided')
    : getProfile(roster, entrantId).name;
}

/** How one side of a fixture is displayed: a player, a team, or two partners. */
export function getSideProfile(
  roster: Roster,
  { lineups }: Fixture,
  index: 0 | 1,
): Pick<Profile, 'name' | 'members'> {
  const profiles = lineups[index].map((id) => getProfile(roster, id));
  const [first, partner] = profiles;
  if (!first) return { name: translate('championships.undecided'), members: [] };
  return partner
    ? { name: joinMemberNames(profiles.map(({ name }) => name)), members: profiles }
    : first;
}

export function describeTable({ tableNumber }: Fixture): string {
  return translate('championships.fixture.table', { number: formatNumber(tableNumber) });
}

/** The heading of a round's `byeIds`. */
export function describeByes({ format }: Championship, { byeIds }: FixtureRound): string {
  const kind = format.kind === 'swiss' || format.kind === 'rotation' ? format.kind : 'scheduled';
  return translate(`championships.byes.${kind}`, { count: byeIds.length });
}

export function listEntrantNames(roster: Roster, entrantIds: readonly string[]): string {
  return formatNameList(entrantIds.map((id) => getEntrantName(roster, id)));
}

/** The `count` that selects the verb form. A team's name takes the plural: "Ana & Ben lead". */
export function getSubjectCount({ mode }: Championship, entrantCount = 1): number {
  return mode === 'teams' ? 2 * entrantCount : entrantCount;
}

/** For example "Ana v Ben". */
export function describePairing(roster: Roster, fixture: Fixture): string {
  return translate('championships.versus', {
    first: getSideProfile(roster, fixture, 0).name,
    second: getSideProfile(roster, fixture, 1).name,
  });
}

function describeMatchPairing(roster: Roster, match: Match): string {
  const [first = '', second = ''] = getTranslatedProfiles(roster, match).map(({ name }) => name);
  return translate('championships.versus', { first, second });
}

/** For example "104–77". Empty without any score. */
export function formatScore(totals: readonly (number | null)[]): string {
  if (totals.every((total) => total === null)) return '';
  const hasPlainTotals = totals.every((total) => total !== null && total >= 0);
  return totals.map(formatNumber).join(hasPlainTotals ? '–' : ' : ');
}

/** What the scores and the winner's mark do not say. Empty for an ordinary result. */
export function getFixtureNote({ status, isForfeit, winnerIds }: Fixture): string {
  if (status === 'active') return translate('championships.fixture.inPlay');
  if (status !== 'finished') return '';
  if (winnerIds.length === 0) return translate('championships.fixture.nobodyWon');
  if (isForfeit) return translate('championships.fixture.forfeit');
  return winnerIds.length > 1 ? translate('championships.fixture.draw') : '';
}

/** The label for screen readers, such as "Ana v Ben, 104–77, Ana won". */
export function describeFixture(roster: Roster, fixture: Fixture): string {
  const { name } = getSideProfile(roster, fixture, isSoleWinner(fixture, 0) ? 0 : 1);
  return [
    describePairing(roster, fixture),
    formatScore(fixture.totals),
    fixture.winnerIds.length === 1 && translate('championships.status.won', { name }),
    getFixtureNote(fixture),
  ]
    .filter(Boolean)
    .join(', ');
}

/** For example "4 of 6 played", or "Round 2 of 7". */
export function describePlayedCount({
  series,
  finishedCount,
  fixtures,
  rounds,
  draw,
}: ChampionshipProgress): string {
  if (draw) {
    return rounds.length === 0
      ? translate('championships.status.roundCount', { count: draw.roundCount })
      : translate('championships.status.round', {
          number: rounds.length,
          roundCount: draw.roundCount,
        });
  }
  return series
    ? translate('championships.status.matchCount', { count: finishedCount })
    : translate('championships.status.played', { finishedCount, fixtureCount: fixtures.length });
}

/** Names the champion, the leader or the next fixture, whichever says the most. */
export function describeStatus(
  championship: Championship,
  progress: ChampionshipProgress,
  roster: Roster,
): string {
  const championIds = getChampionIds(progress);
  if (championIds.length > 0)
    return translate('championships.status.won', { name: listEntrantNames(roster, championIds) });
  if (progress.qualifierStatus === 'due') return translate('championships.qualifiers.due');

  const table = progress.series ?? progress.league?.tables[0];
  const rows = progress.rotationRows ?? table?.rows ?? [];
  const [leader, runnerUp] = progress.bracket ? [] : rows;
  if (leader && leader.playedCount > 0 && runnerUp?.rank === 2) {
    return translate('championships.status.leads', {
      name: getEntrantName(roster, leader.entrantId),
      count: getSubjectCount(championship),
    });
  }
  const fixture = getNextFixture(progress);
  return fixture
    ? translate('championships.status.next', { fixture: describePairing(roster, fixture) })
    : '';
}

export function describeChampionTitle(championship: Championship, championCount: number): string {
  return championCount > 1
    ? translate('championships.champion.joint')
    : translate('championships.champion.title', { count: getSubjectCount(championship) });
}

export function describeConflict(roster: Roster, conflict: FixtureConflict): string {
  const { kind, fixture } = conflict;
  return translate(`championships.conflicts.${kind}.notice`, {
    fixture: describePairing(roster, fixture),
    stage: joinDetails(describeGroup(fixture.groupIndex), describeStage(fixture.stage)),
    played: kind === 'duplicate' ? '' : describeMatchPairing(roster, conflict.match),
  });
}

/** Empty unless the top of a group changed after the organiser confirmed who advances. */
export function describeQualifierChange({ qualifierChangeCause }: ChampionshipProgress): string {
  return qualifierChangeCause
    ? translate(`championships.qualifiers.changed.${qualifierChangeCause}`)
    : '';
}

/** Empty unless a series was ended while a match is in play. */
export function describeSeriesEnding({ championship, progress }: ChampionshipView): string {
  return championship.decisions.isSeriesEnded && progress.series?.activeMatches.length
    ? translate('championships.series.endsAfterMatch')
    : '';
}
