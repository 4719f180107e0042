/** Follows `getNextId` from `id` to the end of its chain of merges. */
export function findCanonicalId(id: string, getNextId: (id: string) => string | undefined): string {
  const chain: string[] = [];
  let currentId = id;
  while (!chain.includes(currentId)) {
    chain.push(currentId);
    const nextId = getNextId(currentId);
    if (nextId === undefined) return currentId;
    currentId = nextId;
  }
  // Two devices merged in opposite directions: the lowest id of the cycle is canonical.
  return chain
    .slice(chain.indexOf(currentId))
    .reduce((lowestId, otherId) => (otherId < lowestId ? otherId : lowestId));
}
