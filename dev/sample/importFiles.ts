import dayjs from 'dayjs';
import Papa from 'papaparse';
import type { RecordSet } from '../../src/domain/records/collections';
import { isLowestWins } from '../../src/domain/scoring';

/** Writes a history of individual matches as BG Stats would export it. */
export function createBgStatsFile({ players, games, matches }: RecordSet): string {
  const refIds = new Map([...players, ...games].map(({ id }, index) => [id, index + 1]));
  return JSON.stringify({
    players: players.map(({ id, name }) => ({ id: refIds.get(id), name })),
    games: games.map((game) => ({
      id: refIds.get(game.id),
      name: game.name,
      highestWins: !isLowestWins(game),
    })),
    plays: matches.map((match) => ({
      uuid: match.id.toUpperCase(),
      gameRefId: refIds.get(match.gameId),
      playDate: dayjs(match.startedAt).format('YYYY-MM-DD HH:mm:ss'),
      durationMin: 45,
      ignored: false,
      usesTeams: false,
      playerScores: match.participants.map(({ id, playerId, finalTotal }) => ({
        playerRefId: refIds.get(playerId ?? ''),
        score: finalTotal === null ? null : String(finalTotal),
        winner: match.winnerParticipantIds.includes(id),
        rank: 0,
      })),
    })),
  });
}

/** Writes a history of individual matches as a spreadsheet with one row per match. */
export function createSpreadsheetFile({ players, games, matches }: RecordSet): string {
  return Papa.unparse({
    fields: ['Date', 'Game', ...players.map(({ name }) => name)],
    data: matches.map(({ startedAt, gameId, participants }) => [
      dayjs(startedAt).format('DD/MM/YYYY'),
      games.find(({ id }) => id === gameId)?.name,
      ...players.map(({ id }) => participants.find(({ playerId }) => playerId === id)?.finalTotal),
    ]),
  });
}
