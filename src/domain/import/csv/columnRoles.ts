/** What a header means, in the languages of `MONTH_PATTERNS`. Patterns match `getHeaderKey`. */
const ROLE_PATTERNS = {
  date: /^((play|played|match|game|start) ?)?(date|datum|data|fecha)( ?(and )?time| played)?$|^played( on| at)?$/,
  day: /^(day|dia|when|timestamp)$/,
  time: /^(start )?(time|hora|heure|uhrzeit)$/,
  match:
    /^(match|play|session|partida|partie|partita)( ?(id|no|nr|number))?$|^game ?(id|no|nr|number)$/,
  game: /^(board ?|card ?)?(game|jogo|juego|jeu|spiel|gioco|spel)( ?(name|title|played))?$/,
  player: /^(players?|participant|jogador|jugador|joueur|spieler|giocatore|speler)( ?name)?$/,
  name: /^(name|nome|nombre|nom|naam|who)$/,
  score: /^((final|total|player) ?)?(scores?|points|pts|pontos|puntos|punkte|punti|punten)$/,
  winner: /^(is ?)?(winners?|won|win|vencedor|ganador|gagnant|gewinner|sieger|vincitore|winnaar)$/,
  rank: /^(rank|place|placing|position|platz)$/,
  team: /^(team|side|equipe|equipo|squadra)( ?name)?$/,
  notes: /^(notes?|comments?|remarks?|notas|notizen|observacoes|kommentar|commentaires?)$/,
  round: /^(round|hand|rodada|ronda|manche|runde|ronde)( ?(no|nr|number))?$/,
  total: /^totals?$/,
  result: /^(result|outcome)$/,
};

// Columns of numbers that are rarely a player. The preview can still select them.
const NON_PLAYER_PATTERN =
  /^(|id|no|nr|number|index|row|year|month|week|season|table|sum|average|avg|mean|diff|difference|margin|duration|length|minutes|mins|amount|balance|debit|credit|price|cost|quantity|rating|wins|losses|games|spread|stake|pot|(rounds?|hands?|scores?|points)( ?\d+)?|(total|duration|number of) .*|.* (total|count|id|wins?|rank|place|cumulative))$/;

// The score of whoever another cell of the row names, as in "Player 1 score".
const SEAT_SCORE_PATTERN =
  /^((player|team|p) ?[\da-d]|home|away|opponent|winn(er|ing)|los(er|ing))(['’]s)? (score|points|pts)$/;

const OPPONENT_PATTERN = /^(opponent|vs|versus|against|player ?2)( name)?$/;
const SUMMARY_PATTERN = /^(grand |sub)?(totals?|sum|average)$/;

export type ColumnRole = keyof typeof ROLE_PATTERNS;
export type ColumnIndexes = Partial<Record<ColumnRole, number>>;

/** Ignores case, accents, punctuation and a remark in brackets. */
export function getHeaderKey(header: string): string {
  return header
    .slice(0, 100)
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]|\(.*\)|\[.*\]/g, '')
    .replace(/[\s_\-.:?#*/&]+/g, ' ')
    .trim();
}

/** Returns the index of the first column in each role. */
export function findColumnIndexes(headers: readonly string[]): ColumnIndexes {
  const keys = headers.map(getHeaderKey);
  const indexes: ColumnIndexes = {};
  for (const role of Object.keys(ROLE_PATTERNS) as ColumnRole[]) {
    const index = keys.findIndex((key) => ROLE_PATTERNS[role].test(key));
    if (index >= 0) indexes[role] = index;
  }
  // Beside "Date" and "Player", these hold a weekday and the name of an event.
  return { date: indexes.day, player: indexes.name, ...indexes };
}

export function isPlausiblePlayerName(header: string): boolean {
  const key = getHeaderKey(header);
  const patterns = [NON_PLAYER_PATTERN, SEAT_SCORE_PATTERN, ...Object.values(ROLE_PATTERNS)];
  return !patterns.some((pattern) => pattern.test(key));
}

/** Returns "Ana" for "Ana's score" and "Ana (pts)". */
export function getPlayerName(header: string): string {
  return header.replace(/(['’]s)? \(?(score|points|pts)\)?$/i, '');
}

/** True for "Player, Score, Player, Score" and "Player, Score, Opponent". */
export function hasSecondPlayerColumn(headers: readonly string[]): boolean {
  const keys = headers.map(getHeaderKey);
  return (
    keys.some((key) => OPPONENT_PATTERN.test(key)) ||
    keys.filter((key) => ROLE_PATTERNS.player.test(key)).length > 1
  );
}

export function isSummaryLabel(cell: string): boolean {
  return SUMMARY_PATTERN.test(getHeaderKey(cell));
}
