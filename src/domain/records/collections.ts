import type * as z from 'zod';
import { championshipSchema, type Championship } from './championship';
import { gameSchema, type Game } from './game';
import { matchSchema, type Match } from './match';
import { playerSchema, type Player } from './player';
import { teamSchema, type Team } from './team';

/** Referenced collections come first, so that a partial write or pull leaves no dangling id. */
export const COLLECTION_NAMES = ['players', 'teams', 'games', 'championships', 'matches'] as const;

export interface RecordByCollection {
  players: Player;
  teams: Team;
  games: Game;
  championships: Championship;
  matches: Match;
}

export type CollectionName = (typeof COLLECTION_NAMES)[number];
export type SyncedRecord = RecordByCollection[CollectionName];
export type RecordSet = { [Name in CollectionName]: readonly RecordByCollection[Name][] };
export type RecordBatch = Partial<RecordSet>;

export const RECORD_SCHEMAS: { [Name in CollectionName]: z.ZodType<RecordByCollection[Name]> } = {
  players: playerSchema,
  teams: teamSchema,
  games: gameSchema,
  championships: championshipSchema,
  matches: matchSchema,
};
