import type { Championship } from '../records/championship';

type Entrants = Pick<Championship, 'entrantIds' | 'entrantChanges'>;

/** Everyone who ever had a slot: the draw, late entrants and replacements. */
export function listAllEntrantIds({ entrantIds, entrantChanges }: Entrants): string[] {
  const changedIds = Object.entries(entrantChanges).flatMap(([id, { replacedById }]) =>
    replacedById ? [id, replacedById] : [id],
  );
  return [...new Set([...entrantIds, ...changedIds])];
}
