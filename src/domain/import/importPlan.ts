import type { Competitor } from '../match/create';
import type { EditContext } from '../records/base';
import type { RecordSet } from '../records/collections';
import type { GameRules } from '../records/game';
import type { Player } from '../records/player';
import { forEachInSteps, type Task } from '../task';
import { ReferenceResolver } from './referenceResolver';
import { isDeletedByUser } from './importEdits';
import type { ImportedMatch, ImportFile } from './types';

/** A match of the file, with the ids of the account's records. */
export interface PlannedMatch {
  source: ImportedMatch;
  gameId: string;
  rules: GameRules;
  competitors: Competitor[];
}

export interface PlannedPlayer {
  /** As the file has it. */
  name: string;
  player: Player;
  isNew: boolean;
}

/** What an import will do. The players and games are those of the matches that it adds. */
export interface ImportPlan {
  newRecords: Pick<RecordSet, 'players' | 'teams' | 'games'>;
  /** Oldest first, and without the matches whose game is an open question. */
  matches: PlannedMatch[];
  players: PlannedPlayer[];
  gameCount: number;
  /** In the file's order. Includes deleted matches if they are restored. */
  addedMatches: ImportedMatch[];
  addedCount: number;
  existingCount: number;
  deletedCount: number;
}

export interface ImportSettings {
  /** Restores the file's matches that the user has deleted. */
  restoresDeleted: boolean;
  context: EditContext;
}

export function* planImport(
  file: ImportFile,
  records: RecordSet,
  { restoresDeleted, context }: ImportSettings,
): Task<ImportPlan> {
  const storedMatchesById = new Map(records.matches.map((match) => [match.id, match]));
  const filePlayerIds = new Set<string>();
  const addedMatches: ImportedMatch[] = [];
  let existingCount = 0;
  let deletedCount = 0;
  yield* forEachInSteps(file.matches, (match) => {
    for (const { players } of match.participants)
      for (const { id } of players) filePlayerIds.add(id);
    const storedMatch = storedMatchesById.get(match.id);
    const isDeleted = storedMatch !== undefined && isDeletedByUser(storedMatch);
    if (isDeleted) deletedCount++;
    const existingMatch = storedMatch ?? storedMatchesById.get(match.formerId ?? '');
    if (existingMatch && !existingMatch.deleted) existingCount++;
    else if (!isDeleted || restoresDeleted) addedMatches.push(match);
  });

  const resolver = new ReferenceResolver(records, filePlayerIds, context);
  const playersByNameInFile = new Map<string, Player>();
  const matches: PlannedMatch[] = [];
  yield* forEachInSteps(addedMatches, (source) => {
    const { game, rules, participants } = source;
    const competitors = participants.map((participant) => resolver.resolveCompetitor(participant));
    for (const { players } of participants)
      for (const player of players)
        if (!playersByNameInFile.has(player.name))
          playersByNameInFile.set(player.name, resolver.resolvePlayer(player));
    if (game && rules)
      matches.push({ source, gameId: resolver.resolveGame(game).id, rules, competitors });
  });

  const newPlayers = new Set(resolver.players.newRecords);
  return {
    newRecords: {
      players: resolver.players.newRecords,
      teams: resolver.teams.newRecords,
      games: resolver.games.newRecords,
    },
    // A batch of neighbouring dates rewrites few storage shards.
    matches: matches.sort((first, second) => first.source.startedAt - second.source.startedAt),
    players: [...playersByNameInFile].map(([name, player]) => ({
      name,
      player,
      isNew: newPlayers.has(player),
    })),
    gameCount: new Set(matches.map(({ gameId }) => gameId)).size,
    addedMatches,
    addedCount: addedMatches.length,
    existingCount,
    deletedCount,
  };
}
