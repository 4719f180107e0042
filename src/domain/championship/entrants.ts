import type { Championship } from '../records/championship';
import { resolveId, type Roster } from '../roster/roster';

type EntrantFields = Pick<Championship, 'entrantIds' | 'entrantChanges'>;

/** A position in the championship. A replacement takes it over, with its results. */
export interface EntrantSlot {
  /** The first holder. Fixture ids may contain it, since it never changes. */
  id: string;
  holderId: string;
  /** The holder before `holderId`, if there was one. */
  replacedId: string | undefined;
  isLate: boolean;
  isWithdrawn: boolean;
}

/** The entrants as they are now. Each list of ids holds the present holders of the slots. */
export interface Entrants {
  /** The draw in seed order, then the late entrants as they joined. */
  slots: EntrantSlot[];
  drawIds: string[];
  allIds: string[];
  activeIds: string[];
  withdrawnIds: string[];
  /** By the id of each past or present holder, before and after merges. */
  holderIdById: ReadonlyMap<string, string>;
  roster: Roster;
}

/** Everyone who ever had a slot: the draw, late entrants and replacements. */
export function listAllEntrantIds({ entrantIds, entrantChanges }: EntrantFields): string[] {
  const changedIds = Object.entries(entrantChanges).flatMap(([id, { replacedById }]) =>
    replacedById ? [id, replacedById] : [id],
  );
  return [...new Set([...entrantIds, ...changedIds])];
}

function listLateIds({ entrantIds, entrantChanges }: EntrantFields): string[] {
  return Object.entries(entrantChanges)
    .flatMap(([id, { joinedAt }]) =>
      joinedAt === undefined || entrantIds.includes(id) ? [] : [{ id, joinedAt }],
    )
    .sort((first, second) => first.joinedAt - second.joinedAt || (first.id < second.id ? -1 : 1))
    .map(({ id }) => id);
}

export function resolveEntrants(championship: EntrantFields, roster: Roster): Entrants {
  const { entrantIds, entrantChanges } = championship;
  const slotIds = [...entrantIds, ...listLateIds(championship)];
  // Two devices can give one replacement two slots. Only the first of them takes effect.
  const claimedIds = new Set(slotIds);
  const holderIdById = new Map<string, string>();

  const slots = slotIds.map((id, index): EntrantSlot => {
    const pastIds: string[] = [];
    let holderId = id;
    let nextId = entrantChanges[holderId]?.replacedById;
    while (nextId && !claimedIds.has(nextId)) {
      claimedIds.add(nextId);
      pastIds.push(holderId);
      holderId = nextId;
      nextId = entrantChanges[holderId]?.replacedById;
    }
    for (const aliasId of [...pastIds, holderId]) {
      const canonicalId = resolveId(roster, aliasId);
      if (!holderIdById.has(canonicalId)) holderIdById.set(canonicalId, holderId);
      holderIdById.set(aliasId, holderId);
    }
    return {
      id,
      holderId,
      replacedId: pastIds.at(-1),
      isLate: index >= entrantIds.length,
      isWithdrawn: entrantChanges[holderId]?.withdrawnAt !== undefined,
    };
  });

  const listHolderIds = (isIncluded: (slot: EntrantSlot) => boolean): string[] =>
    slots.filter(isIncluded).map(({ holderId }) => holderId);
  return {
    slots,
    drawIds: listHolderIds(({ isLate }) => !isLate),
    allIds: listHolderIds(() => true),
    activeIds: listHolderIds(({ isWithdrawn }) => !isWithdrawn),
    withdrawnIds: listHolderIds(({ isWithdrawn }) => isWithdrawn),
    holderIdById,
    roster,
  };
}

/** Returns who now holds the slot that `id` has or had, or `id` itself if it never had one. */
export function getHolderId({ holderIdById, roster }: Entrants, id: string): string {
  return holderIdById.get(id) ?? holderIdById.get(resolveId(roster, id)) ?? id;
}

/**
 * Returns the slot of each of `holderIds`. Draws store slot ids, because a merge can reject a
 * replacement, or give the same one another slot.
 */
export function listSlotIds({ slots }: Entrants, holderIds: readonly string[]): string[] {
  return holderIds.map((id) => slots.find(({ holderId }) => holderId === id)?.id ?? id);
}

/** Equal for ids that count for the same entrant, after replacements and merges. */
export function getEntrantKey(entrants: Entrants, id: string): string {
  return resolveId(entrants.roster, getHolderId(entrants, id));
}

/** Like `getEntrantKey`, for the entrants of one side in any order. */
export function getSideKey(entrants: Entrants, ids: readonly string[]): string {
  const entrantKeys = ids.map((id) => getEntrantKey(entrants, id));
  return entrantKeys.sort().join();
}
