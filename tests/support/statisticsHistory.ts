import { RecordBuilder } from '../../dev/sample/recordBuilder';
import { compareNewestFirst } from '../../src/domain/match/results';
import { createRoster } from '../../src/domain/roster/roster';
import { NO_FILTER } from '../../src/domain/statistics/countedMatches';
import { computeStatistics } from '../../src/domain/statistics/statistics';

/** Four players and two games, with shorthands for adding matches and reading their statistics. */
export function createStatisticsHistory() {
  const builder = new RecordBuilder();
  const { records } = builder;
  const [ana, ben, carla, diego] = builder.addPlayers('Ana', 'Ben', 'Carla', 'Diego');
  const [rummy, hearts] = [builder.addGame('rummy500'), builder.addGame('hearts')];
  const getRoster = () => createRoster(records.players, records.teams);

  /** Adds a match that starts after the previous one. Empty `totals` give a match without scores. */
  function addResult(competitors, totals, options = {}) {
    const rounds = totals.length > 0 ? [totals] : [];
    const startedAt = records.matches.length + 1;
    return builder.addMatch({ game: rummy, competitors, rounds, startedAt, ...options });
  }

  function getStatistics(competitor, query = {}) {
    return computeStatistics([...records.matches].sort(compareNewestFirst), getRoster(), {
      ...NO_FILTER,
      competitorId: competitor.id,
      mode: 'individual',
      ...query,
    });
  }

  return {
    builder,
    records,
    ana,
    ben,
    carla,
    diego,
    rummy,
    hearts,
    getRoster,
    addResult,
    getStatistics,
  };
}
