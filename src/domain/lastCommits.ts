/** By writer id, the last revision that the writer committed. */
export type LastCommits = Readonly<Record<string, number>>;

/** Every sync reads `lastCommits`, and devices keep taking new writer ids. Also in `firestore.rules`. */
export const MAX_WRITER_COUNT = 100;

/** Sets the entry of `writerId`, and evicts the oldest entries beyond `MAX_WRITER_COUNT`. */
export function addLastCommit(
  lastCommits: LastCommits,
  writerId: string,
  revision: number,
): LastCommits {
  const newestFirst = Object.entries({ ...lastCommits, [writerId]: revision }).sort(
    ([, firstRevision], [, secondRevision]) => secondRevision - firstRevision,
  );
  return Object.fromEntries(newestFirst.slice(0, MAX_WRITER_COUNT));
}
