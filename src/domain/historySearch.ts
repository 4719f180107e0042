import { getSearchKey } from './names';
import type { Match } from './records/match';
import type { Roster } from './roster/roster';

/** The search key of each game, player and team by id. The id of a merged record has one too. */
export type SearchIndex = ReadonlyMap<string, string>;

export function createSearchIndex(
  roster: Roster,
  gamesById: ReadonlyMap<string, { name: string }>,
): SearchIndex {
  // A suggested name lists the current members, who may not have played the team's older matches.
  const namedTeams = [...roster.teamsById].filter(
    ([, team]) => !roster.suggestedNameTeamIds.has(team.id),
  );
  return new Map(
    [...gamesById, ...roster.playersById, ...namedTeams].map(([id, { name }]) => [
      id,
      getSearchKey(name),
    ]),
  );
}

// Normalizing is the slow step, and a match is immutable, so each note is normalized once.
const notesKeyByMatch = new WeakMap<Match, string>();

function getNotesKey(match: Match): string {
  const key = notesKeyByMatch.get(match) ?? getSearchKey(match.notes);
  notesKeyByMatch.set(match, key);
  return key;
}

function hasTerm(match: Match, term: string, foundIds: ReadonlySet<string | null>): boolean {
  if (foundIds.has(match.gameId)) return true;
  for (const { playerId, teamId, memberIds, label } of match.participants) {
    if (foundIds.has(teamId ?? playerId)) return true;
    for (const memberId of memberIds) if (foundIds.has(memberId)) return true;
    if (label?.text && getSearchKey(label.text).includes(term)) return true;
  }
  return match.notes !== '' && getNotesKey(match).includes(term);
}

/** Returns the matches that have every word of `searchText` in their game, participants or notes. */
export function searchMatches(
  matches: readonly Match[],
  index: SearchIndex,
  searchText: string,
): readonly Match[] {
  let foundMatches = matches;
  for (const term of getSearchKey(searchText).split(' ').filter(Boolean)) {
    const foundIds = new Set([...index].flatMap(([id, key]) => (key.includes(term) ? [id] : [])));
    foundMatches = foundMatches.filter((match) => hasTerm(match, term, foundIds));
  }
  return foundMatches;
}
