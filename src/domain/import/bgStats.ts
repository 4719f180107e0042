import {
  MAX_GAME_NAME_LENGTH,
  MAX_NAME_LENGTH,
  MAX_PARTICIPANT_COUNT,
  MAX_TEAM_SIZE,
  MAX_RECORDED_TOTAL,
} from '../limits';
import { getNameKey } from '../names';
import type { GameRules } from '../records/game';
import { isLowestWins } from '../scoring';
import { forEachInSteps, type Task } from '../task';
import {
  entitySchema,
  parseExport,
  playSchema,
  type BgStatsEntity,
  type Play,
} from './bgStatsFormat';
import { parseDate } from './dates';
import { deriveId, listOccurrenceIndexes, readUuid } from './ids';
import { checkMatchCount } from './importError';
import { ImportReport, RowError } from './importReport';
import { createGameFinder } from './knownGames';
import { completeDraft, createOpenEndedRules, limitNotes, type MatchDraft } from './matchDraft';
import { createNameKey, NameRegistry } from './nameRegistry';
import { createParticipants, type PlayerResult } from './participants';
import { isBlankScore, parseScore } from './scores';
import {
  NO_QUESTIONS,
  type ImportedGame,
  type ImportedMatch,
  type ImportFile,
  type ImportOptions,
} from './types';

/** A player or a game. `key` is its identity in `NameRegistry`. */
type Entity = BgStatsEntity & { key: string };

/** Leaves out unreadable entities, so that only the plays that refer to them are skipped. */
function* indexEntities(kind: 'player' | 'game', values: unknown[]): Task<Map<string, Entity>> {
  const entities: BgStatsEntity[] = [];
  yield* forEachInSteps(values, (value) => {
    const { data: entity } = entitySchema.safeParse(value);
    if (entity?.id && entity.name) entities.push(entity);
  });
  const occurrences = listOccurrenceIndexes(entities.map(({ name }) => getNameKey(name)));
  return new Map(
    entities.map((entity, index) => {
      const key = readUuid(entity.uuid) ?? createNameKey(kind, entity.name, occurrences[index]);
      return [entity.id, { ...entity, key }];
    }),
  );
}

/** Registers the entities in the file's order, so that the first of two with one name keeps it. */
function* registerEntities(
  entitiesById: Map<string, Entity>,
  usedIds: Set<string>,
  registry: NameRegistry,
): Task<void> {
  const entities = [...entitiesById.values()].filter(({ id }) => usedIds.has(id));
  for (const { name } of entities) registry.reserveName(name);
  yield* forEachInSteps(entities, ({ key, name }) => registry.registerName(key, name));
}

function readScore(text: string, report: ImportReport): number | null {
  if (isBlankScore(text)) return null;
  const score = parseScore(text, '.');
  if (score && Math.abs(score.value) <= MAX_RECORDED_TOTAL) return score.value;
  // The play states its winners, so it is worth keeping without this score.
  report.addRowAdjustment('scoreDropped', text);
  return null;
}

export function* readBgStats(text: string, { knownGames }: ImportOptions): Task<ImportFile> {
  const file = parseExport(text);
  checkMatchCount(file.plays.length);
  const report = new ImportReport();
  const playersById = yield* indexEntities('player', file.players);
  const gamesById = yield* indexEntities('game', file.games);

  const usedPlayerIds = new Set<string>();
  const usedGameIds = new Set<string>();
  const rows: { rowNumber: number; label?: string; play: Play | undefined }[] = [];
  yield* forEachInSteps(file.plays, (value, index) => {
    const { data: play } = playSchema.safeParse(value);
    const labelParts = play
      ? [gamesById.get(play.gameRefId)?.name, play.playDate.slice(0, 10)]
      : [];
    rows.push({ rowNumber: index + 1, label: labelParts.filter(Boolean).join(', '), play });
    if (!play) return;
    usedGameIds.add(play.gameRefId);
    for (const { playerRefId } of play.playerScores) usedPlayerIds.add(playerRefId);
  });

  const playerNames = new NameRegistry(MAX_NAME_LENGTH, report);
  const gameNames = new NameRegistry(MAX_GAME_NAME_LENGTH, report);
  yield* registerEntities(playersById, usedPlayerIds, playerNames);
  yield* registerEntities(gamesById, usedGameIds, gameNames);
  const findKnownGame = createGameFinder(knownGames);

  function readGame(play: Play): { game: ImportedGame; rules: GameRules } {
    const entity = gamesById.get(play.gameRefId);
    if (!entity) throw new RowError('missingGame');
    const entry = gameNames.registerName(entity.key, entity.name);
    const rules = createOpenEndedRules((entity.highestWins ?? true) ? 'highest' : 'lowest');
    const knownGame = findKnownGame(entry);
    if (knownGame && isLowestWins(knownGame) === isLowestWins(rules))
      return { game: knownGame, rules };
    return { game: { ...entry, ...rules, kind: 'board', teamsAllowed: true }, rules };
  }

  function readResults({ playerScores, usesTeams }: Play): PlayerResult[] {
    if (playerScores.length > MAX_PARTICIPANT_COUNT * MAX_TEAM_SIZE)
      throw new RowError('tooManyParticipants', String(playerScores.length));
    if (playerScores.every(({ seatOrder }) => seatOrder > 0))
      playerScores.sort((first, second) => first.seatOrder - second.seatOrder);
    const seats = playerScores.map((playerScore) => {
      const { playerRefId, anonymousName } = playerScore;
      const entity = playersById.get(playerRefId);
      if (!entity) throw new RowError('missingPlayer');
      const key = anonymousName ? entity.key + createNameKey('player', anonymousName) : entity.key;
      return { key, name: anonymousName || entity.name, playerScore };
    });
    // One anonymous player can fill several seats.
    const occurrences = listOccurrenceIndexes(seats.map(({ key }) => key));
    return seats.map(({ key, name, playerScore: { score, winner, team } }, seat) => ({
      player: playerNames.registerName(
        occurrences[seat] ? `${key}:${occurrences[seat]}` : key,
        name,
      ),
      score: readScore(score, report),
      isWinner: Boolean(winner),
      teamKey: usesTeams ? team : '',
    }));
  }

  const statedIds = new Set<string>();
  function readStatedId({ uuid }: Play): string {
    const id = readUuid(uuid) ?? deriveId('play', uuid);
    if (statedIds.has(id)) throw new RowError('repeatedId');
    statedIds.add(id);
    return id;
  }

  /** Identifies a play that has no UUID. */
  function describeContent({ playDate, gameRefId }: Play, results: PlayerResult[]): string {
    const scores = results.map(({ player, score }) => [player.id, score]);
    return JSON.stringify([playDate, gamesById.get(gameRefId)?.key, scores]);
  }

  const plays = yield* report.readRows(rows, ({ play }) => {
    if (!play) throw new RowError('invalidData');
    const date = /^\d{4}/.test(play.playDate) ? parseDate(play.playDate, 'yearFirst') : null;
    if (!date) throw new RowError(play.playDate ? 'invalidDate' : 'missingDate', play.playDate);
    const { game, rules } = readGame(play);
    const results = readResults(play);
    const draft: MatchDraft = {
      participants: createParticipants(results, report),
      id: play.uuid === '' ? '' : readStatedId(play),
      startedAt: date.time,
      endedAt: date.time + Math.round(play.durationMin * 60_000),
      status: play.ignored ? 'abandoned' : 'finished',
      notes: limitNotes(play.comments, report),
      hasStatedWinners: true,
    };
    return { draft, game, rules, content: draft.id || describeContent(play, results) };
  });
  const occurrences = listOccurrenceIndexes(plays.map(({ content }) => content));
  const matches: ImportedMatch[] = [];
  yield* forEachInSteps(plays, ({ draft, game, rules, content }, index) => {
    const id = draft.id || deriveId(content, occurrences[index]);
    matches.push(completeDraft({ ...draft, id }, game, rules));
  });
  return {
    format: 'bgStats',
    matches,
    columns: [],
    questions: NO_QUESTIONS,
    ...report.getEntries(),
  };
}
