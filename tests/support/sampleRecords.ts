import { addFixtureMatch, getProgress, playFixtures } from '../../dev/sample/championships';

/** 10 June 2026, 20:00 in the local time zone. */
export const NOW = new Date(2026, 5, 10, 20).getTime();
export const LONG_NAME = 'Maximiliana Oyelaran-Whitfield';
export const UNNAMED_SIDES = ['us', 'them'].map((key) => ({ label: { key }, memberIds: [] }));
export const KNOCKOUT = { kind: 'knockout', hasThirdPlaceMatch: false };
export const KNOCKOUT_WITH_THIRD_PLACE = { ...KNOCKOUT, hasThirdPlaceMatch: true };
export const TWO_GROUPS = { kind: 'groups_knockout', groupCount: 2, qualifiersPerGroup: 2 };

/** Adds the bidding game "Tiny deck", whose two cards cannot be dealt to three players. */
export function addTinyDeckGame(builder) {
  const hands = { sequence: 'rising', maxHandSize: 1, deckSize: 2 };
  const scoreSheet = { kind: 'bids', formula: { kind: 'exactOrPenalty' }, hands };
  return builder.addGame({ name: 'Tiny deck', scoreSheet });
}

/** Returns rounds of seats `a` and `b` that bring a match over its size limit. */
export function createFillerRounds(fields = {}) {
  const score = { points: 0, expression: `${'0+'.repeat(59)}0` };
  return Array.from({ length: 1_400 }, (_, index) => ({
    id: `filler-${index}`,
    createdAt: index,
    scores: { a: score, b: score },
    ...fields,
  }));
}

/** Plays both groups. Every match of the first is a draw, so all its entrants share rank 1. */
export function playTiedGroups(builder, championship) {
  playFixtures(builder, championship, Infinity, ({ groupIndex }, index) => ({
    rounds: [groupIndex === 0 ? [100, 100] : [104, 60 + index]],
  }));
}

/** Plays a knockout of four. One semi-final then gets another winner, and the other a duplicate. */
export function playConflictingKnockout(builder, championship) {
  const [semiFinal] = playFixtures(builder, championship);
  semiFinal.deleted = true;
  const [firstFixture, secondFixture] = getProgress(builder, championship).fixtures;
  addFixtureMatch(builder, championship, firstFixture, { rounds: [[88, 102]] });
  const startedAt = builder.context.now;
  addFixtureMatch(builder, championship, secondFixture, { rounds: [[110, 95]], startedAt });
}
