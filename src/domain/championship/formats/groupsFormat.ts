import isEqual from 'fast-deep-equal';
import { sumBy } from '../../sumBy';
import { countBracketFixtures, resolveBracket, type RankedEntrant } from '../bracket';
import { getHolderId } from '../entrants';
import type { FixtureRound } from '../fixtures';
import { assignGroups, getQualifyingRanks } from '../groups';
import { computeLeague, resolveLeagueRounds, type League } from '../league';
import { countPairs } from '../roundRobin';
import {
  clampToRange,
  getGroupCountRange,
  getQualifierRange,
  SCHEDULED_ENTRANT_RANGE,
} from '../setup';
import type { FormatContext, FormatModule, FormatOf, Stages } from './formatModule';

type GroupsFormat = FormatOf<'groups_knockout'>;

function hasEntrant(ranks: readonly RankedEntrant[], id: string): boolean {
  return ranks.some(({ entrantId }) => entrantId === id);
}

/** Compares the groups with what the organiser last accepted, and finds why they differ. */
function reviewQualifiers(
  { groupCount, qualifiersPerGroup }: GroupsFormat,
  context: FormatContext,
  league: League,
  rounds: readonly FixtureRound[],
): Pick<Stages, 'qualifierStatus' | 'qualifierChangeCause'> {
  const { championship, entrants } = context;
  const { qualifierIds, reviewedScoring } = championship.decisions;
  if (!qualifierIds) return { qualifierStatus: league.isComplete ? 'due' : 'undecided' };

  const reviewedRanks = championship.decisions.reviewedRanks.map(({ entrantId, rank }) => ({
    entrantId: getHolderId(entrants, entrantId),
    rank,
  }));
  const ranks = getQualifyingRanks(league.tables, qualifiersPerGroup);
  if (!league.isComplete || isEqual(ranks, reviewedRanks)) return { qualifierStatus: 'confirmed' };

  if (reviewedScoring) {
    const { tables } = computeLeague(
      { ...context, championship: { ...championship, scoring: reviewedScoring } },
      assignGroups(entrants.drawIds, groupCount),
      rounds,
    );
    if (isEqual(getQualifyingRanks(tables, qualifiersPerGroup), reviewedRanks))
      return { qualifierStatus: 'changed', qualifierChangeCause: 'scoring' };
  }
  const hasEntrantChanged = Object.keys(championship.entrantChanges).some(
    (id) => hasEntrant(ranks, id) !== hasEntrant(reviewedRanks, id),
  );
  return {
    qualifierStatus: 'changed',
    qualifierChangeCause: hasEntrantChanged ? 'entrants' : 'result',
  };
}

export const groupsFormat: FormatModule<GroupsFormat> = {
  entrantRange: SCHEDULED_ENTRANT_RANGE,
  allowsLateEntry: false,

  createFormat(options, entrantCount) {
    const groupCountRange = getGroupCountRange(entrantCount);
    // A power of two fills the bracket without byes.
    const defaultGroupCount = 2 ** Math.floor(Math.log2(groupCountRange.maximum));
    const groupCount = clampToRange(options.groupCount ?? defaultGroupCount, groupCountRange);
    const qualifiersPerGroup = clampToRange(
      options.qualifiersPerGroup,
      getQualifierRange(entrantCount, groupCount),
    );
    const { hasThirdPlaceMatch } = options;
    return { kind: 'groups_knockout', groupCount, qualifiersPerGroup, hasThirdPlaceMatch };
  },

  countFixtures: ({ groupCount, qualifiersPerGroup, hasThirdPlaceMatch }, entrantIds) =>
    sumBy(assignGroups(entrantIds, groupCount), (group) => countPairs(group.length)) +
    countBracketFixtures(groupCount * qualifiersPerGroup, hasThirdPlaceMatch),

  resolveStages(format, context) {
    const { groupCount, qualifiersPerGroup, hasThirdPlaceMatch } = format;
    const { championship, entrants, resolveFixture } = context;
    const groups = assignGroups(entrants.drawIds, groupCount);
    const groupRounds = resolveLeagueRounds(context, groups, false);
    const league = computeLeague(context, groups, groupRounds);
    const seedIds =
      championship.decisions.qualifierIds?.map((id) => getHolderId(entrants, id)) ??
      new Array<null>(groupCount * qualifiersPerGroup).fill(null);
    const bracket = resolveBracket(seedIds, hasThirdPlaceMatch, resolveFixture);
    return {
      rounds: [...groupRounds, ...bracket.rounds],
      league,
      bracket,
      podium: bracket.podium,
      ...reviewQualifiers(format, context, league, groupRounds),
    };
  },
};
