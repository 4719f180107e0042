import { parseImportFile } from '../../src/domain/import';

export const MATCH_ROWS_CSV = `Date,Mia,Noé,Omar,Notes
2025-03-04,31,-12,,
2025-03-18,40,40,7,"Tense, to the last card"
2025-05-27,,2150,860,
`;

export const PARTICIPANT_ROWS_CSV = `Match,Date,Game,Player,Score,Winner
1,2025-03-04,Skyjo,Mia,28,yes
1,2025-03-04,Skyjo,Noé,103,no
2,2025-03-18,Canasta,Mia,5120,yes
2,2025-03-18,Canasta,Omar,-85,no
`;

const BG_STATS_PLAYERS = [
  { id: 1, name: 'Mia' },
  { id: 2, name: 'Noé' },
  { id: 3, name: 'Omar' },
  { id: 4, name: 'MIA' },
  { id: 5, name: 'Guest', isAnonymous: true },
];

const BG_STATS_GAMES = [
  { id: 1, name: 'Orchard Keepers', highestWins: true },
  { id: 2, name: 'Low Tide', highestWins: false },
  { id: 3, name: 'Still in Its Box', highestWins: true },
];

/** Each score is `[playerRefId, score, otherFields]`. */
export function createPlay(scores, fields = {}) {
  return {
    gameRefId: 1,
    playDate: '2025-06-14 20:15:00',
    durationMin: 50,
    ignored: false,
    usesTeams: false,
    playerScores: scores.map(([playerRefId, score, otherFields]) => ({
      playerRefId,
      score,
      winner: false,
      rank: 0,
      ...otherFields,
    })),
    ...fields,
  };
}

export function createBgStatsText(plays, fields = {}) {
  return JSON.stringify({
    players: BG_STATS_PLAYERS,
    games: BG_STATS_GAMES,
    locations: [],
    plays: plays.map((play, index) => ({
      uuid: `5D1C0A77-90AB-4C3E-8F21-${String(index).padStart(8, '0')}00FF`,
      ...play,
    })),
    ...fields,
  });
}

export const WINNER = { winner: true };

/** Four matches, one of them in teams, and one solo play. */
export const BG_STATS_PLAYS = [
  createPlay([
    [1, '70-9-14'],
    [2, '30+9.+8', WINNER],
  ]),
  createPlay(
    [
      [1, '7.5', WINNER],
      [3, '21300'],
    ],
    { gameRefId: 2, playDate: '2025-07-02 18:00:00' },
  ),
  createPlay(
    [
      [1, '88', { team: '0', winner: true }],
      [3, '61', { team: '1' }],
      [2, '88', { team: '0', winner: true }],
      [4, '61', { team: '1' }],
    ],
    { usesTeams: true, playDate: '2025-08-30 21:30:00' },
  ),
  createPlay(
    [
      [2, '5', WINNER],
      [3, '2'],
    ],
    { ignored: true, playDate: '2025-09-06 16:00:00' },
  ),
  createPlay([[3, '44', WINNER]], { playDate: '2025-09-07 09:00:00' }),
];

export const BG_STATS_JSON = createBgStatsText(BG_STATS_PLAYS);

/** Returns one line per match, such as "Mia 28*, Noé 103". An asterisk marks a winner. */
export function listResults({ matches }) {
  return matches.map(({ participants }) =>
    participants
      .map(
        ({ playerNames, total, isWinner }) =>
          `${playerNames.join('+')} ${total}${isWinner ? '*' : ''}`,
      )
      .join(', '),
  );
}

export function listOpenQuestions({ questions }) {
  return Object.keys(questions)
    .filter((name) => [questions[name]].flat().some((question) => question?.answer === null))
    .sort();
}

export function getErrorCode(text) {
  try {
    parseImportFile(text);
    return null;
  } catch (error) {
    return error.code ?? error;
  }
}
