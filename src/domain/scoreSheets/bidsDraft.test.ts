import { RecordBuilder } from '../../../dev/sample/recordBuilder';
import { addSheetMatch, buildSheetMatch } from '../../../tests/support/sheetMatches';
import { getTemplate } from '../games/templates';
import { addParticipant, editParticipant } from '../match/participantEdits';
import { findHandError, listChangedInputs, listPlayerInputs } from './bidsDraft';
import { isTrickSumExpected } from './bidsFormulas';
import { getHandHistory } from './bidsHands';
import { getHandSize } from './bidsHandSizes';
import { listHandPlayers } from './bidsPlayers';

const EMPTY_DRAFT = { bids: {}, tricks: {}, bonuses: {} };

function listMemberKeys(match, handIndex) {
  const hand = getHandHistory(match).getHand(handIndex);
  return listHandPlayers(match, hand).map(({ memberKey }) => memberKey);
}

describe('hand sizes', () => {
  test.each([
    ['wizard', 6, [1, 2, 3, 4, 5, 6, 7, 8, 9, 10]],
    ['ohHell', 5, [10, 9, 8, 7, 6, 5, 4, 3, 2, 1, 2, 3, 4, 5, 6, 7, 8, 9, 10]],
    ['ohHell', 6, [8, 7, 6, 5, 4, 3, 2, 1, 2, 3, 4, 5, 6, 7, 8]],
    ['ohHell', 7, [7, 6, 5, 4, 3, 2, 1, 2, 3, 4, 5, 6, 7]],
    ['skullKing', 8, [1, 2, 3, 4, 5, 6, 7, 8, 8, 8]],
    ['spades', 4, [13, 13]],
  ])('%s with %i players', (key, playerCount, expectedSizes) => {
    const counts = { initial: playerCount, current: playerCount };

    expect(expectedSizes.map((_, index) => getHandSize(getTemplate(key), index, counts))).toEqual(
      expectedSizes,
    );
  });
});

describe('the players of a hand', () => {
  test('bidding starts left of the dealer, with partners apart', () => {
    const { match } = buildSheetMatch('spades', 'pairs');

    expect(listMemberKeys(match, 0)).toEqual(['b-0', 'a-1', 'b-1', 'a-0']);
  });

  test('the two players of an unnamed side deal in turn', () => {
    const competitors = ['us', 'them'].map((key) => ({ label: { key }, memberIds: [] }));
    const match = addSheetMatch(new RecordBuilder(), { game: 'spades', competitors });

    expect(listMemberKeys(match, 2)).toEqual(['b-1', 'a-0', 'b-0', 'a-1']);
  });

  test('a player who joins is only in the hands that are not complete', () => {
    const { builder, match } = buildSheetMatch('wizard', 2, { hands: ['1/1 | 0/0'] });
    const joined = addParticipant(match, { id: 'late' }, builder.context);

    expect([0, 1].map((index) => listMemberKeys(joined, index).length)).toEqual([2, 3]);
  });

  test('a player who left is only in the complete hands', () => {
    const { match } = buildSheetMatch('wizard', 3, { hands: ['1/1 | 0/0 | 0/0'] });
    const left = editParticipant(match, 'c', { leftAt: 1 }, Date.now());

    expect([0, 1].map((index) => listMemberKeys(left, index).includes('c-0'))).toEqual([
      true,
      false,
    ]);
  });
});

describe('a draft', () => {
  const { match } = buildSheetMatch('spades', 3, { hands: ['4/4 | 4/4 | 4/5', '3 | 4 | 5'] });

  function listInputs(handIndex, changes) {
    const hand = getHandHistory(match).getHand(handIndex);
    return listPlayerInputs(hand, listHandPlayers(match, hand), { ...EMPTY_DRAFT, ...changes });
  }

  function listTricks(tricks) {
    return listInputs(1, { tricks }).map((player) => player.tricks);
  }

  test('offers the rest of the hand to the last player', () => {
    expect(listTricks({ 'c-0': 5, 'a-0': 2 })).toEqual([5, 2, 6]);
  });

  test('offers nothing while two players could have the rest', () => {
    expect(listTricks({ 'c-0': 5 })).toEqual([5, undefined, undefined]);
  });

  test('offers 0 to everyone once no trick is left', () => {
    expect(listTricks({ 'c-0': 13 })).toEqual([13, 0, 0]);
  });

  test('names the first player without tricks', () => {
    expect(findHandError(listInputs(1, { tricks: { 'c-0': 5 } }), 13)).toMatchObject({
      kind: 'missingTricks',
      player: { memberKey: 'a-0' },
    });
  });

  test('rejects seven tricks of six cards', () => {
    const inputs = listInputs(1, { tricks: { 'c-0': 7 } });

    expect(findHandError(inputs, 6).kind).toBe('tricksTooHigh');
  });

  test('rejects a bonus that a score cannot hold', () => {
    expect(findHandError(listInputs(0, { bonuses: { 'a-0': 10_000 } }), 13).kind).toBe(
      'bonusTooLarge',
    );
  });

  test('a correction saves only what was changed', () => {
    const draft = { ...EMPTY_DRAFT, tricks: { 'b-0': 3 } };

    expect(listChangedInputs(listInputs(0, draft), draft)).toEqual({
      bids: {},
      tricks: { 'b-0': { tricks: 3 } },
    });
  });
});

test.each([
  ['skullKing', true],
  ['wizard', false],
])('whether the tricks of %s may be one short is %s', (key, isExpected) => {
  expect(isTrickSumExpected(getTemplate(key).scoreSheet.formula, 6, 7)).toBe(isExpected);
});
