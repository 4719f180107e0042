import dayjs from 'dayjs';
import type { TemplateKey } from '../../src/domain/games/templates';
import type { Game } from '../../src/domain/records/game';
import type { Player } from '../../src/domain/records/player';
import type { Team } from '../../src/domain/records/team';
import { getMatchOutcome } from '../../src/domain/scoring';
import { playFixtures } from './championships';
import type { SeededRandom } from './random';
import type { ChampionshipOptions, MatchOptions, RecordBuilder } from './recordBuilder';
import { addSheetMatch } from './sheetMatches';

const WEEK_COUNT = 52;
const OPEN_ENDED_ROUND_COUNT = 11;
const SHEET_GAME_KEYS = ['spades', 'yahtzee', 'wizard', 'truco', 'wingspan', 'farkle'] as const;
const SHEET_MATCH_COUNT = 3;
const NOTES = [
  'Power cut halfway through. Finished by candlelight.',
  'Birthday evening.',
  'Close all the way. Rematch promised.',
];

type RoundGenerator = (random: SeededRandom, seats: number[]) => number[];

const scoreOneSide: RoundGenerator = (random, seats) => {
  const winnerSeat = random.getInteger(0, seats.length - 1);
  return seats.map((seat) => (seat === winnerSeat ? random.getInteger(8, 55) : 0));
};

const ROUND_GENERATORS = {
  dominoes: scoreOneSide,
  partnerDominoes: scoreOneSide,
  rummy500: (random, seats) => seats.map(() => 5 * random.getInteger(-5, 26)),
  scrabble: (random, seats) => seats.map(() => random.getInteger(6, 48)),
  hearts(random, seats) {
    // One queen of 13 points, and 13 hearts of 1.
    const [queenSeat, ...heartSeats] = Array.from({ length: 14 }, () =>
      random.getInteger(0, seats.length - 1),
    );
    return seats.map((seat) => {
      const heartCount = heartSeats.filter((heartSeat) => heartSeat === seat).length;
      return heartCount + (seat === queenSeat ? 13 : 0);
    });
  },
} satisfies Partial<Record<TemplateKey, RoundGenerator>>;

type SampleGameKey = keyof typeof ROUND_GENERATORS;

function playRounds(
  random: SeededRandom,
  key: SampleGameKey,
  game: Game,
  participantCount: number,
): number[][] {
  const seats = [...Array(participantCount).keys()];
  const maxRoundCount = game.targetScore === null ? OPEN_ENDED_ROUND_COUNT : Infinity;
  const rounds: number[][] = [];
  while (
    rounds.length < maxRoundCount &&
    !getMatchOutcome(game, rounds, participantCount).isEndRuleMet
  ) {
    rounds.push(ROUND_GENERATORS[key](random, seats));
  }
  return rounds;
}

/** Adds a dominoes championship, and plays up to `fixtureCount` fixtures on the day it is created. */
function addDominoesChampionship(
  builder: RecordBuilder,
  options: ChampionshipOptions,
  dayCountAgo: number,
  fixtureCount: number,
): void {
  const start = dayjs(builder.context.now).subtract(dayCountAgo, 'day').hour(14).minute(0);
  const championship = builder.addChampionship({ ...options, createdAt: start.valueOf() });
  playFixtures(builder, championship, fixtureCount, (_fixture, index) => ({
    rounds: playRounds(builder.random, 'dominoes', options.game, 2),
    startedAt: start.add(index * 45, 'minute').valueOf(),
  }));
}

/** Adds a few matches of a game on each score sheet that takes more than rounds, one a month. */
function addSheetGames(
  builder: RecordBuilder,
  players: readonly Player[],
  teams: readonly Team[],
): void {
  const { random, context } = builder;
  for (const [gameIndex, key] of SHEET_GAME_KEYS.entries()) {
    const game = builder.addGame(key);
    for (let monthIndex = 0; monthIndex < SHEET_MATCH_COUNT; monthIndex++) {
      const day = dayjs(context.now).subtract(monthIndex * 28 + gameIndex * 2 + 4, 'day');
      const competitors =
        game.defaultMode === 'teams'
          ? random.pickItems(teams, 2)
          : random.pickItems(players.slice(0, 6), 4);
      addSheetMatch(builder, { game, competitors, startedAt: day.hour(11).minute(0).valueOf() });
    }
  }
}

/**
 * Adds a family's year of weekly game nights, a finished championship, one that is under way, and
 * one match that is still in play.
 */
export function addFamilyYear(builder: RecordBuilder): void {
  const { random, context } = builder;
  const players = builder.addPlayers('Ana', 'Ben', 'Carla', 'Diego', 'Eva', 'Femi', 'Gus', 'Hana');
  const teams = [0, 2, 4, 6].map((index) => builder.addTeam(players.slice(index, index + 2)));
  const games = (Object.keys(ROUND_GENERATORS) as SampleGameKey[]).map((key) => ({
    key,
    game: builder.addGame(key),
  }));

  function pickCompetitors(key: SampleGameKey): MatchOptions['competitors'] {
    if (key === 'partnerDominoes') return random.pickItems(teams, 2);
    const availablePlayers = players.slice(0, random.getInteger(5, players.length));
    return random.pickItems(availablePlayers, key === 'hearts' ? 4 : random.getInteger(2, 4));
  }

  for (let weekIndex = WEEK_COUNT - 1; weekIndex >= 0; weekIndex--) {
    const evening = dayjs(context.now)
      .subtract(weekIndex * 7 + random.getInteger(1, 3), 'day')
      .hour(18)
      .minute(random.getInteger(0, 40));
    const eveningGames = random.pickItems(games, random.getInteger(2, 3));
    for (const [index, { key, game }] of eveningGames.entries()) {
      const competitors = pickCompetitors(key);
      const rounds = playRounds(random, key, game, competitors.length);
      const isAbandoned = random.getInteger(1, 30) === 1;
      builder.addMatch({
        game,
        competitors,
        rounds: isAbandoned ? rounds.slice(0, 2) : rounds,
        status: isAbandoned ? 'abandoned' : 'finished',
        startedAt: evening.add(index * 80, 'minute').valueOf(),
        // Most indexes are past the end, which gives no note.
        notes: NOTES[random.getInteger(0, 40)],
      });
    }
  }

  for (const { game } of games.filter(({ key }) => key === 'dominoes')) {
    const format = { kind: 'knockout', hasThirdPlaceMatch: true } as const;
    addDominoesChampionship(
      builder,
      { name: 'Holiday Knockout', game, entrants: players, format },
      42,
      8,
    );
    addDominoesChampionship(builder, { name: 'Family Cup', game, entrants: teams }, 7, 4);
    builder.addMatch({
      game,
      competitors: teams.slice(0, 2),
      rounds: [
        [24, 0],
        [0, 31],
        [35, 0],
        [0, 27],
        [23, 0],
      ],
      status: 'active',
    });
  }
  addSheetGames(builder, players, teams);
}
