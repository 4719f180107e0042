import { collapseWhitespace } from '../names';
import type { Player } from '../records/player';

const PUNCTUATION = /[.,'’"()&_-]/g;

/** Returns the possible initials of `name`, best first: "An" for Ana, "MA" for Mary Ann. */
export function listInitials(name: string): string[] {
  const words = collapseWhitespace(name.replace(PUNCTUATION, '')).split(' ');
  const [firstLetter = '?', ...otherLetters] = Array.from(words.join(''));
  const wordInitials = words.slice(1).flatMap((word) => Array.from(word).slice(0, 1));
  const secondLetters = [
    ...wordInitials.reverse().map((letter) => letter.toUpperCase()),
    ...otherLetters.map((letter) => letter.toLowerCase()),
    '',
  ];
  return secondLetters.map((letter) => firstLetter.toUpperCase() + letter);
}

/** Returns the first initials of `name` that are not in `takenInitials`, or else its best. */
export function chooseInitials(name: string, takenInitials: ReadonlySet<string>): string {
  const candidates = listInitials(name);
  return candidates.find((initials) => !takenInitials.has(initials)) ?? candidates[0] ?? '';
}

/** Returns initials by player id. The older player has priority, so a new one changes no avatar. */
export function assignInitials(
  players: readonly Pick<Player, 'id' | 'name' | 'icon' | 'createdAt' | 'deleted'>[],
): Map<string, string> {
  const takenInitials = new Set<string>();
  const sortedPlayers = [...players].sort(
    (first, second) => first.createdAt - second.createdAt || (first.id < second.id ? -1 : 1),
  );
  const initialsById = new Map<string, string>();
  for (const { id, name, deleted, icon } of sortedPlayers) {
    const initials = chooseInitials(name, takenInitials);
    initialsById.set(id, initials);
    if (!deleted && !icon) takenInitials.add(initials);
  }
  return initialsById;
}

/** Returns the initials that `name` would give `player`, or a new player, among `players`. */
export function previewInitials(
  name: string,
  player: Player | undefined,
  players: readonly Player[],
): string {
  const draft = { id: '', createdAt: Number.MAX_SAFE_INTEGER, deleted: false, ...player, name };
  const otherPlayers = players.filter(({ id }) => id !== draft.id);
  return assignInitials([...otherPlayers, draft]).get(draft.id) ?? '';
}
