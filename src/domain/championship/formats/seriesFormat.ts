import { resolveSeries } from '../series';
import { SCHEDULED_ENTRANT_RANGE } from '../setup';
import { getTablePodium } from '../standings';
import type { FormatModule, FormatOf } from './formatModule';

export const seriesFormat: FormatModule<FormatOf<'series'>> = {
  entrantRange: SCHEDULED_ENTRANT_RANGE,
  allowsLateEntry: true,
  createFormat: () => ({ kind: 'series' }),
  // Its matches have no schedule.
  countFixtures: () => 0,

  resolveStages(_format, { championship, entrants, matches }) {
    const series = resolveSeries(championship, matches, entrants);
    const isDecided = championship.decisions.isSeriesEnded && series.activeMatches.length === 0;
    return { rounds: [], series, podium: getTablePodium(isDecided ? series.rows : []) };
  },
};
