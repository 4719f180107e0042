import { MAX_GAME_NAME_LENGTH, MAX_NAME_LENGTH } from '../limits';
import type { Competitor } from '../match/create';
import { createUniqueName, getDuplicateKey, getNameKey } from '../names';
import type { BaseRecord, EditContext } from '../records/base';
import type { RecordSet } from '../records/collections';
import { createGame, type Game } from '../records/game';
import { replaceRecord } from '../records/parts';
import { createPlayer, type Player } from '../records/player';
import { createTeam, type Team } from '../records/team';
import { getLeastUsedColor } from '../roster/colors';
import { createRoster, listCanonicalRecords, type Roster } from '../roster/roster';
import { findTeamByMembers, suggestTeamName } from '../roster/teamLineup';
import { isLowestWins } from '../scoring';
import { deriveId } from './ids';
import { IMPORT_TIME, demoteImportEdit } from './importEdits';
import type { ImportedGame, ImportedParticipant, ImportedPlayer, ImportedTeam } from './types';

// Bounds the cost of picking a color in a file with thousands of players.
const MAX_COLOR_SAMPLE_COUNT = 120;

/** The records of one collection: those that the account has, and those that an import adds. */
class RecordIndex<T extends BaseRecord & { name: string; archived: boolean }> {
  readonly newRecords: T[] = [];
  private readonly recordsById: ReadonlyMap<string, T>;
  private readonly recordsByName: Map<string, T>;
  private readonly takenKeys: Set<string>;
  private readonly maxNameLength: number;
  private readonly context: EditContext;

  constructor(recordsById: ReadonlyMap<string, T>, maxNameLength: number, context: EditContext) {
    const records = [...recordsById.values()].filter((record) => !record.deleted);
    this.recordsById = recordsById;
    this.recordsByName = new Map(records.map((record) => [getDuplicateKey(record.name), record]));
    this.takenKeys = new Set(records.map((record) => getNameKey(record.name)));
    this.maxNameLength = maxNameLength;
    this.context = context;
  }

  findById(id: string): T | undefined {
    const record = this.recordsById.get(id);
    return record?.deleted ? undefined : record;
  }

  findByName(name: string): T | undefined {
    return this.recordsByName.get(getDuplicateKey(name));
  }

  /** Creates a record with a unique name, or replaces the deleted one that has its id. */
  addRecord(
    { id, name, archived = false }: { id: string; name: string; archived?: boolean },
    createRecord: (name: string, context: EditContext) => T,
  ): T {
    const deletedRecord = this.recordsById.get(id);
    const uniqueName = createUniqueName(name, this.takenKeys, this.maxNameLength);
    const createId = (): string => deletedRecord?.id ?? id;
    const context = { ...this.context, now: IMPORT_TIME, createId };
    const content = { ...createRecord(uniqueName, context), archived };
    const record = deletedRecord
      ? demoteImportEdit(deletedRecord, replaceRecord(deletedRecord, content, IMPORT_TIME))
      : content;
    this.takenKeys.add(getNameKey(uniqueName));
    this.newRecords.push(record);
    return record;
  }
}

/** Maps a file's players, teams and games to the account's, and creates those that are missing. */
export class ReferenceResolver {
  readonly players: RecordIndex<Player>;
  readonly teams: RecordIndex<Team>;
  readonly games: RecordIndex<Game>;
  private readonly roster: Roster;
  private readonly usedColors: string[];
  private readonly joinedPlayerIds = new Set<string>();
  private readonly playersByFileId = new Map<string, Player>();
  private readonly teamsByFileKey = new Map<string, Team>();
  private readonly gamesByFileId = new Map<string, Game>();

  /** `filePlayerIds` lists every player of the file, whose records no duplicate name may take. */
  constructor(records: RecordSet, filePlayerIds: Iterable<string>, context: EditContext) {
    const gamesById = new Map(records.games.map((game) => [game.id, game]));
    this.roster = createRoster(records.players, records.teams);
    this.players = new RecordIndex(this.roster.playersById, MAX_NAME_LENGTH, context);
    this.teams = new RecordIndex(this.roster.teamsById, MAX_NAME_LENGTH, context);
    this.games = new RecordIndex(gamesById, MAX_GAME_NAME_LENGTH, context);
    this.usedColors = listCanonicalRecords(this.roster.playersById)
      .filter((player) => !player.deleted)
      .map(({ color }) => color);
    for (const id of filePlayerIds) this.joinedPlayerIds.add(this.players.findById(id)?.id ?? id);
  }

  /** The id comes first, so that a player who was renamed or merged since is still found. */
  resolvePlayer(source: ImportedPlayer): Player {
    const player =
      this.playersByFileId.get(source.id) ??
      this.players.findById(source.id) ??
      this.joinByName(source) ??
      this.addPlayer(source);
    this.playersByFileId.set(source.id, player);
    return player;
  }

  resolveGame(source: ImportedGame): Game {
    const game =
      this.gamesByFileId.get(source.id) ??
      this.games.findById(source.id) ??
      this.findSimilarGame(source) ??
      this.games.addRecord(source, (name, context) => createGame({ ...source, name }, context));
    this.gamesByFileId.set(source.id, game);
    return game;
  }

  resolveCompetitor({ players, team: source }: ImportedParticipant): Competitor {
    const members = players.map((player) => this.resolvePlayer(player));
    const memberIds = members.map(({ id }) => id);
    if (!source) return memberIds.length === 1 ? { id: memberIds[0] } : { memberIds };

    const key = source.id ?? [...memberIds].sort().join();
    const team =
      this.teamsByFileKey.get(key) ??
      this.teams.findById(key) ??
      findTeamByMembers(this.roster, memberIds) ??
      this.addTeam(source, members);
    this.teamsByFileKey.set(key, team);
    return { id: team.id, memberIds };
  }

  private joinByName({ name }: ImportedPlayer): Player | undefined {
    const player = this.players.findByName(name);
    if (!player || this.joinedPlayerIds.has(player.id)) return undefined;
    this.joinedPlayerIds.add(player.id);
    return player;
  }

  private findSimilarGame(source: ImportedGame): Game | undefined {
    const game = this.games.findByName(source.name);
    return game && isLowestWins(game) === isLowestWins(source) ? game : undefined;
  }

  private addPlayer(source: ImportedPlayer): Player {
    const color = source.color ?? getLeastUsedColor(this.usedColors.slice(-MAX_COLOR_SAMPLE_COUNT));
    this.usedColors.push(color);
    return this.players.addRecord(source, (name, context) =>
      createPlayer({ name, color, icon: source.icon }, context),
    );
  }

  private addTeam(source: ImportedTeam, members: Player[]): Team {
    const memberIds = members.map(({ id }) => id);
    const id = source.id ?? deriveId('team', [...memberIds].sort());
    const name = source.name ?? suggestTeamName(createRoster(members, []), memberIds);
    // An earlier import's team of these players may have had its members changed since.
    return (
      this.teams.findById(id) ??
      this.teams.addRecord({ ...source, id, name }, (uniqueName, context) =>
        createTeam({ name: uniqueName, memberIds }, context),
      )
    );
  }
}
