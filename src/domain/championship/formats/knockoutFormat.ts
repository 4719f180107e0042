import { countBracketFixtures, resolveBracket } from '../bracket';
import { SCHEDULED_ENTRANT_RANGE } from '../setup';
import type { FormatModule, FormatOf } from './formatModule';

export const knockoutFormat: FormatModule<FormatOf<'knockout'>> = {
  entrantRange: SCHEDULED_ENTRANT_RANGE,
  allowsLateEntry: false,
  createFormat: ({ hasThirdPlaceMatch }) => ({ kind: 'knockout', hasThirdPlaceMatch }),
  countFixtures: ({ hasThirdPlaceMatch }, entrantIds) =>
    countBracketFixtures(entrantIds.length, hasThirdPlaceMatch),

  resolveStages({ hasThirdPlaceMatch }, { entrants, resolveFixture }) {
    const bracket = resolveBracket(entrants.drawIds, hasThirdPlaceMatch, resolveFixture);
    return { rounds: bracket.rounds, bracket, podium: bracket.podium };
  },
};
