import type { Championship } from '../records/championship';
import type { Match } from '../records/match';
import type { Roster } from '../roster/roster';
import { hasCommonPlayer } from '../match/seating';
import { getHolderId, listSlotIds } from './entrants';
import { isUnscored, listLineupIds } from './fixtures';
import { getFormatModule } from './formats';
import { acceptGroups } from './groups';
import { computeProgress, type ChampionshipProgress } from './progress';

type EntrantChanges = Championship['entrantChanges'];
type Changes = Partial<Pick<Championship, 'entrantChanges' | 'decisions'>>;

/** How many more entrants can join. */
export function countOpenSlots(championship: Championship, progress: ChampionshipProgress): number {
  const { allowsLateEntry, entrantRange } = getFormatModule(championship.format);
  const { entrants, draw, rounds } = progress;
  if (!allowsLateEntry || (draw && rounds.length >= draw.roundCount)) return 0;
  // A withdrawn entrant keeps its fixtures in a schedule, but is in no later draw.
  const countedIds = draw ? entrants.activeIds : entrants.allIds;
  return Math.max(0, entrantRange.maximum - countedIds.length);
}

/** True if a player of `id` plays for an active entrant other than `replacedId`. */
export function hasEnteredPlayer(
  { entrants }: ChampionshipProgress,
  id: string,
  replacedId?: string,
): boolean {
  return entrants.activeIds.some(
    (otherId) => otherId !== replacedId && hasCommonPlayer(entrants.roster, otherId, id),
  );
}

/** False for anyone who has or had a slot, and for a team that shares a player with an entrant. */
export function canEnter(progress: ChampionshipProgress, id: string, replacedId?: string): boolean {
  return !progress.entrants.holderIdById.has(id) && !hasEnteredPlayer(progress, id, replacedId);
}

export function addLateEntrants(
  { entrantChanges }: Championship,
  ids: readonly string[],
  now: number,
): EntrantChanges {
  // Distinct times keep the order of `ids`.
  const entries = ids.map((id, index) => [id, { joinedAt: now + index }] as const);
  return { ...entrantChanges, ...Object.fromEntries(entries) };
}

export function reinstateEntrant({ entrantChanges }: Championship, id: string): EntrantChanges {
  const { withdrawnAt, ...change } = entrantChanges[id] ?? {};
  return { ...entrantChanges, [id]: change };
}

export function replaceEntrant(
  { entrantChanges }: Championship,
  id: string,
  replacedById: string,
): EntrantChanges {
  return { ...entrantChanges, [id]: { ...entrantChanges[id], replacedById } };
}

/** Returns the next in the group of the qualifier `id`, unless `id` has played in the bracket. */
export function findSubstituteId(
  { league, bracket }: ChampionshipProgress,
  id: string,
): string | undefined {
  if (!bracket?.seedIds.includes(id)) return undefined;
  const hasPlayed = bracket.rounds
    .flatMap(({ fixtures }) => fixtures)
    .some(({ entrantIds, matches }) => entrantIds.includes(id) && !matches.every(isUnscored));
  const group = league?.tables.find(({ rows }) => rows.some(({ entrantId }) => entrantId === id));
  const nextRow = group?.rows.find(
    ({ entrantId, isWithdrawn }) => !isWithdrawn && !bracket.seedIds.includes(entrantId),
  );
  return hasPlayed ? undefined : nextRow?.entrantId;
}

/** The matches of `id` that were started and never scored. They would keep its fixtures open. */
export function listUnscoredMatches(
  { fixtures, entrants }: ChampionshipProgress,
  id: string,
): Match[] {
  return fixtures
    .flatMap(({ matches }) => matches.filter(isUnscored))
    .filter(({ participants }) =>
      participants
        .flatMap(listLineupIds)
        .some((playedId) => getHolderId(entrants, playedId) === id),
    );
}

/** Unplayed fixtures need no change: `createFixtureResolver` derives their forfeits. */
export function withdrawEntrant(
  championship: Championship,
  id: string,
  { matches, roster, now }: { matches: readonly Match[]; roster: Roster; now: number },
): Changes {
  const { format, decisions } = championship;
  const change = { ...championship.entrantChanges[id], withdrawnAt: now };
  const entrantChanges = { ...championship.entrantChanges, [id]: change };
  if (format.kind !== 'groups_knockout' || !decisions.qualifierIds) return { entrantChanges };

  const progress = computeProgress(championship, matches, roster);
  const substituteId = findSubstituteId(progress, id);
  const qualifierIds = listSlotIds(
    progress.entrants,
    decisions.qualifierIds
      .map((qualifierId) => getHolderId(progress.entrants, qualifierId))
      .map((holderId) => (holderId === id ? (substituteId ?? id) : holderId)),
  );
  // The confirmation covers the withdrawal's effect on the groups, but no earlier change.
  const { league } = computeProgress({ ...championship, entrantChanges }, matches, roster);
  if (!league?.isComplete || progress.qualifierStatus !== 'confirmed')
    return { entrantChanges, decisions: { ...decisions, qualifierIds } };
  const review = acceptGroups(league.tables, format.qualifiersPerGroup);
  return { entrantChanges, decisions: { ...decisions, qualifierIds, ...review } };
}
