import fc from 'fast-check';
import { RecordBuilder } from '../../../dev/sample/recordBuilder';
import { reopenMatch } from '../match/edits';
import { compareNewestFirst } from '../match/results';
import { createRoster } from '../roster/roster';
import { computeStatistics } from './statistics';

const COMPETITOR_INDEXES = [0, 1, 2, 3];
const LOWEST_WINS_GAME_INDEX = 0;
const GAME_KEYS = ['skyjo', 'rummy500', 'scrabble'];

// Few competitors, days and point values, so that ties occur in matches and in rankings.
const specArbitrary = fc.record({
  mode: fc.constantFrom('individual', 'individual', 'teams'),
  gameIndex: fc.nat(2),
  competitorIndexes: fc.shuffledSubarray(COMPETITOR_INDEXES, { minLength: 2 }),
  rounds: fc.array(
    fc.array(fc.option(fc.integer({ min: -2, max: 2 })), { minLength: 4, maxLength: 4 }),
    { maxLength: 2 },
  ),
  manualWinners: fc.option(fc.subarray(COMPETITOR_INDEXES), { freq: 2 }),
  state: fc.constantFrom(
    'finished',
    'finished',
    'finished',
    'finished',
    'reopened',
    'abandoned',
    'deleted',
    'forfeit',
  ),
  startedAt: fc.nat(9),
  championshipId: fc.constantFrom(null, 'championship'),
});

const queryArbitrary = fc.record({
  mode: fc.constantFrom('individual', 'teams'),
  competitorIndex: fc.nat(3),
  gameIndex: fc.option(fc.nat(2), { freq: 2 }),
  championshipId: fc.constantFrom(null, null, 'championship'),
  range: fc.option(fc.record({ start: fc.nat(4), end: fc.integer({ min: 5, max: 10 }) }), {
    freq: 2,
  }),
});

function buildHistory(specs) {
  const builder = new RecordBuilder();
  const players = builder.addPlayers(...'ABCDEFGH');
  const teams = COMPETITOR_INDEXES.map((index) =>
    builder.addTeam([players[index], players[index + 4]]),
  );
  const competitorsByMode = { individual: players, teams };
  const games = GAME_KEYS.map((key) => builder.addGame(key));
  const matches = specs.map(({ mode, competitorIndexes, manualWinners, state, ...spec }) => {
    const match = builder.addMatch({
      game: games[spec.gameIndex],
      competitors: competitorIndexes.map((index) => competitorsByMode[mode][index]),
      rounds: spec.rounds.map((points) => competitorIndexes.map((index) => points[index])),
      winnerSeats: manualWinners?.map((index) => competitorIndexes.indexOf(index)),
      status: state === 'abandoned' ? 'abandoned' : 'finished',
      startedAt: spec.startedAt,
      championshipId: spec.championshipId,
    });
    if (state === 'reopened') return reopenMatch(match, builder.context.now);
    return { ...match, deleted: state === 'deleted', isForfeit: state === 'forfeit' };
  });
  const roster = createRoster(players, teams);
  return { matches: matches.sort(compareNewestFirst), roster, games, competitorsByMode };
}

// The reference reads the generated specs, not the records, and shares no code with the app.
const sumValues = (values) => values.reduce((sum, value) => sum + value, 0);

function getReferenceTotal(spec, competitorIndex) {
  const points = spec.rounds
    .map((round) => round[competitorIndex])
    .filter((value) => value !== null);
  return points.length === 0 ? null : sumValues(points);
}

function isReferenceWin(spec, competitorIndex) {
  if (spec.manualWinners) return spec.manualWinners.includes(competitorIndex);
  const total = getReferenceTotal(spec, competitorIndex);
  const isRankedBelow = (other) =>
    other !== null && (spec.gameIndex === LOWEST_WINS_GAME_INDEX ? other < total : other > total);
  return (
    total !== null &&
    !spec.competitorIndexes.some((index) => isRankedBelow(getReferenceTotal(spec, index)))
  );
}

function computeReferenceMetrics(
  specs,
  { mode, competitorIndex, gameIndex, championshipId, range },
) {
  const played = specs
    .filter((spec) => spec.state === 'finished' && spec.mode === mode)
    .filter((spec) => spec.competitorIndexes.includes(competitorIndex))
    .filter((spec) => gameIndex === null || spec.gameIndex === gameIndex)
    .filter((spec) => championshipId === null || spec.championshipId === championshipId)
    .filter(
      (spec) => range === null || (range.start <= spec.startedAt && spec.startedAt < range.end),
    );
  const listTotals = (subset) =>
    subset
      .map((spec) => getReferenceTotal(spec, competitorIndex))
      .filter((total) => total !== null);
  const totals = listTotals(played);
  const highestWinsTotals = listTotals(
    played.filter((spec) => spec.gameIndex !== LOWEST_WINS_GAME_INDEX),
  );
  const bestScore =
    highestWinsTotals.length > 0 ? Math.max(...highestWinsTotals) : Math.min(...totals);
  return {
    playedCount: played.length,
    winCount: played.filter((spec) => isReferenceWin(spec, competitorIndex)).length,
    averageScore: totals.length > 0 ? sumValues(totals) / totals.length : null,
    bestScore: totals.length > 0 ? bestScore : null,
  };
}

function pickMetrics({ playedCount, winCount, averageScore, best }) {
  return { playedCount, winCount, averageScore, bestScore: best?.total ?? null };
}

function assertForRandomHistories(compareWithReference) {
  const specsArbitrary = fc.array(specArbitrary, { maxLength: 30, size: 'max' });
  const property = fc.property(specsArbitrary, queryArbitrary, (specs, query) => {
    const history = buildHistory(specs);
    const statistics = computeStatistics(history.matches, history.roster, {
      ...query,
      competitorId: history.competitorsByMode[query.mode][query.competitorIndex].id,
      gameId: history.games[query.gameIndex]?.id ?? null,
    });
    compareWithReference({ ...history, ...statistics, specs, query });
  });
  fc.assert(property, { seed: 5, numRuns: 200 });
}

test('the overview equals the reference', () => {
  assertForRandomHistories(({ overview, specs, query }) => {
    expect(pickMetrics(overview)).toEqual(computeReferenceMetrics(specs, query));
  });
});

test('the metrics by game equal the reference', () => {
  assertForRandomHistories(({ overview, games, specs, query }) => {
    const expected = games
      .map(({ id }, gameIndex) => [id, computeReferenceMetrics(specs, { ...query, gameIndex })])
      .filter(
        ([, { playedCount }], index) => playedCount > 0 && (query.gameIndex ?? index) === index,
      );
    const actual = overview.games.map((game) => [game.gameId, pickMetrics(game)]);
    expect(new Map(actual)).toEqual(new Map(expected));
  });
});

test('the rankings equal the reference', () => {
  assertForRandomHistories(({ rankings, competitorsByMode, specs, query }) => {
    const rows = COMPETITOR_INDEXES.map((competitorIndex) => {
      const { playedCount, winCount } = computeReferenceMetrics(specs, {
        ...query,
        competitorIndex,
      });
      return { name: competitorsByMode[query.mode][competitorIndex].name, playedCount, winCount };
    }).filter(({ playedCount }) => playedCount > 0);
    const isAhead = (first, second) =>
      first.winCount === second.winCount
        ? first.winCount / first.playedCount > second.winCount / second.playedCount
        : first.winCount > second.winCount;
    const expected = rows
      .map((row) => ({ ...row, rank: 1 + rows.filter((other) => isAhead(other, row)).length }))
      .sort((first, second) => first.rank - second.rank);
    expect(rankings).toMatchObject(expected);
  });
});
