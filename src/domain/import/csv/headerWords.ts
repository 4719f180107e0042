// What the words of a header mean, in the languages of `MONTH_PATTERNS`.

const MAX_KEY_LENGTH = 100;

const PLAYER = 'players?|participante?s?|j[ou]gador(a|es)?|joueur|spieler|giocatore|speler';
const NAME = 'name|nome|nombre|nom|naam';
const SCORE =
  'scores?|points|pts|pontos|puntos|punkte|punti|punten|pontuacao|puntuacion|puntaje|placar|marcador|goals|gols|goles|tore';
const WIN =
  'winners?|won|wins?|champion|(vencedor|ganh?ador)(a|es)?|campeao|campeon|venceu|ganhou|gano|gagnant|vainqueur|gewinner|gewonnen|sieger|vincitore|winnaar';
const LOSER = 'loser|perdedora?|perdant|verlierer|perdente|verliezer';
const RANK =
  'rank|ranking|place|placing|position|finish|platz|lugar|puesto|posicion|posicao|colocacao';
const TEAM = 'team|side|equipe|equipo|dupla|pareja|squadra';
const METRIC = [
  'id|nr|number|count|index|row|year|month|week|weekday|season|table|totals?|sum|average|avg|mean',
  'diff|difference|delta|gap|lead|margin|spread|net|abs|ratio|rate|percent|pct|combined|running',
  'cumulative|streak|duration|length|time|minutes|mins|hours|amount|balance|debit|credit|price|cost',
  'quantity|rating|elo|losses|games?|rounds?|hands?|turns|players|played|stake|pot|bids?|tricks|bonus',
  'numero|ano|mes|semana|temporada|soma|suma|media|promedio|diferenca|diferencia|saldo|acumulado',
  'duracao|duracion|tempo|tiempo|minutos|horas|aposta|apuesta|vitorias|victorias|derrotas',
  'partidas?|jogos?|juegos?|rodadas?|rondas?|maos|manos|j[ou]gadores',
  'summe|differenz|tisch|dauer|minuten|jahr|runden|einsatz|duree|annee|manches|tavolo|durata|tafel',
].join('|');
const COMMON_WORD = [
  'my|their|our|opponent|high|low|best|worst|top|target|goal|limit|par|handicap|penalty|prize|bet',
  'age|temp|weight|distance|fun|mood|level|board|map|room|set|leg|hole|pizza|beer|wine|food|money',
  'meta|objetivo|limite|premio|bote|mesa|nivel|edad|idade|cervezas?|cervejas?|vino|vinho|fichas',
  '.{3,}(ture|tion|ity|ness|ment|dance|cion|ciones|cao|coes)',
].join('|');
const NUMBER = '( ?(id|no|nr|number))?';
const NUMBER_OF = '((no?|numero) (d[aeo] )?)?';

/** Patterns of a whole header, as `getHeaderKey` returns it. */
const HEADER_PATTERNS = {
  date: /^((play|played|match|game|start) ?)?(date|datum|data|fecha)( ?(and )?time| played)?$|^played( on| at)?$/,
  day: /^(day|dia|when|timestamp)$/,
  time: /^(start )?(time|hora|heure|uhrzeit)$/,
  match: RegExp(
    `^${NUMBER_OF}(match|play|session|partida|partido|partie|partita)${NUMBER}$|^game ?(id|no|nr|number)$`,
  ),
  game: /^(board ?|card ?|which |what |qual |que )?(game|jogo|juego|jeu|spiel|gioco|spel)( ?(name|title|played))?$/,
  round: RegExp(
    `^${NUMBER_OF}(round|hand|deal|rodada|ronda|mano|mao|manche|runde|ronde)${NUMBER}$`,
  ),
  category: /^(category|categoria|kategorie)$/,
  notes:
    /^(notes?|comments?|remarks?|notas|notizen|obs|observac(ao|oes|iones)|comentarios?|kommentar|commentaires?)$/,
  player: RegExp(`^(${PLAYER})( ?name)?$`),
  name: RegExp(`^(${NAME}|who)$`),
  score: RegExp(`^((final|total|player) ?)?(${SCORE})$`),
  total: /^totals?$/,
  result: /^(result|outcome|resultado|resultat|ergebnis)$/,
  opponent: RegExp(
    `^(opponent|vs|versus|against|home|away|white|black|mandante|visitante|rival|oponente|adversario|${LOSER})( team| name)?$`,
  ),
  summary:
    /^(grand |sub)?(totals?|totale|totaal|sum|soma|suma|summe|gesamt|average|avg|mean|wins)$/,
};

/** Patterns of one word of a header. */
const WORD_PATTERNS = {
  seat: RegExp(`^(${PLAYER}|${NAME}|p)$`),
  score: RegExp(`^(${SCORE}|total|final)$`),
  win: RegExp(`^(${WIN})$`),
  rank: RegExp(`^(${RANK})$`),
  team: RegExp(`^(${TEAM})$`),
  /** A player's role in a match, other than winner. */
  otherRole: RegExp(
    `^(deal(er|t)|host(ed)?|first|start(er|ed|ing)?|scorer|last|lost|by|${LOSER})$`,
  ),
  /** Something that is counted or computed. Its column is ignored without a question. */
  metric: RegExp(`^(${METRIC}|${WIN}|${RANK})$`),
  /** Rarely a name, so the question about its column proposes to ignore it. */
  common: RegExp(`^(${COMMON_WORD})$`),
  plural: /^.{3,}[bdgkmprt]s$/,
};

const RANK_WORDS = [
  RegExp(`^(first|primei?ro|${WIN})$`),
  RegExp(`^(second|segundo|runner up|${LOSER})$`),
  /^(third|tercei?ro)$/,
  /^(fourth|[cq]uarto)$/,
];

/** Ignores case, accents, punctuation and a remark in brackets. */
export function getHeaderKey(header: string): string {
  return header
    .slice(0, MAX_KEY_LENGTH)
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]|\(.*\)|\[.*\]/g, '')
    .replace(/[\s_\-.:?¿#*/&]+/g, ' ')
    .trim();
}

/** Also splits "playTime" and "Player1". */
export function splitWords(header: string): string[] {
  const key = getHeaderKey(header.replace(/['’]s\b/g, '').replace(/([a-z\d])([A-Z])/g, '$1 $2'));
  return key.replace(/([a-z])(\d)/g, '$1 $2').split(' ');
}

export function isHeaderOf(kind: keyof typeof HEADER_PATTERNS, key: string): boolean {
  return HEADER_PATTERNS[kind].test(key);
}

export function isSummaryLabel(cell: string): boolean {
  return HEADER_PATTERNS.summary.test(cell.toLowerCase().replace(/[:.]$/, ''));
}

export function hasWord(kind: keyof typeof WORD_PATTERNS, words: readonly string[]): boolean {
  return words.some((word) => WORD_PATTERNS[kind].test(word));
}

/** Returns what the columns of one seat share: "red" for "Red player" and for "Red points". */
export function getStem(words: readonly string[]): string {
  const stemWords = words
    .filter((word) => !/^(of|d[eoau]|del)$/.test(word))
    .filter(
      (word) => !(['seat', 'score', 'rank', 'team'] as const).some((kind) => hasWord(kind, [word])),
    )
    .map((word) => word.replace(/^(winn|los)ing$/, '$1er'));
  // In "Player 1 win" the word names the cell, and in "Winner score" it names the seat.
  const seatWords = stemWords.filter((word) => !WORD_PATTERNS.win.test(word));
  return (seatWords.length > 0 ? seatWords : stemWords).join(' ');
}

/** Returns the rank that a header such as "2nd place" or "Loser" gives the names below it. */
export function getHeaderRank(words: readonly string[]): number | undefined {
  const stem = getStem(words);
  // "First player" is about the order of turns.
  if (words.some((word) => HEADER_PATTERNS.player.test(word))) return undefined;
  if (/^\d+(st|nd|rd|th|[oe°]|er)$/.test(stem) || (/^\d+$/.test(stem) && hasWord('rank', words)))
    return parseInt(stem, 10);
  const index = RANK_WORDS.findIndex((pattern) => pattern.test(stem));
  return index < 0 ? undefined : index + 1;
}

/** Returns the part of a header that identifies its player. Match ids are derived from it. */
export function getPlayerLabel(header: string): string {
  return header.replace(/(['’]s)? \(?(score|points|pts)\)?$/i, '');
}

/** Returns "Ana" for "Ana's score", "Ana (pts)" and "Puntos de Ana". */
export function getPlayerName(header: string): string {
  const affixPattern = RegExp(`^(${SCORE})[ _:]+(of |d[eoa] )?|[ _]\\(?(${SCORE})\\)?$`, 'i');
  return getPlayerLabel(header).replace(affixPattern, '');
}
