import { buildSheetMatch, playHand, playHands } from '../../../tests/support/sheetMatches';
import { getTemplate } from '../games/templates';
import { editMatch } from '../match/edits';
import { addParticipant, editParticipant } from '../match/participantEdits';
import { getFinalTotals } from '../match/results';
import { addRound, editRound } from '../match/roundEdits';
import { listRoundEdits, undoRoundEdits } from '../match/roundUndo';
import { mergeRecords } from '../merge';
import { getPlayedRounds, getRoundPoints, matchSchema } from '../records/match';
import { bidsModule, computeBidPoints } from './bids';
import { saveHandInputs } from './bidsEdits';
import { getHandHistory } from './bidsHands';

function parseEntries(notation) {
  return notation.split(' ').map((text) => {
    const [bid, tricks, bonus] = text
      .replace(/nil|blind/, '0')
      .split('/')
      .map(Number);
    return { bid, tricks, bonus, isBlind: text.startsWith('blind') };
  });
}

/** The points of one seat, with one notation per hand. */
function computeSeatPoints(rules, ...notations) {
  const hands = notations.map((notation) => [parseEntries(notation)]);
  return computeBidPoints(rules, hands).map(([points]) => points);
}

function listSeatPoints(match, seat) {
  return getPlayedRounds(match).map((round) => getRoundPoints(match, round)[seat]);
}

describe('computeBidPoints', () => {
  const spades = getTemplate('spades');

  test.each([
    ['spades', '4/5 3/4', 72],
    ['spades', '4/3 3/3', -70],
    ['spades', 'nil/0 4/6', 142],
    ['spades', 'nil/1 2/1', -119],
    ['spades', '4/2 3/5', 70],
    ['spades', 'blind/0 4/4', 240],
    ['spades', 'blind/2 4/4', -158],
    ['spades', 'nil/0 nil/0', 200],
    ['spades', '3/4', 31],
    ['wizard', '3/3', 50],
    ['wizard', '0/0', 20],
    ['wizard', '3/5', -20],
    ['ohHell', '2/2', 12],
    ['ohHell', '0/0', 10],
    ['ohHell', '2/3', 3],
  ])('%s scores %s as %i', (key, notation, expectedPoints) => {
    expect(computeSeatPoints(getTemplate(key), notation)).toEqual([expectedPoints]);
  });

  test.each([
    ['0/0', 70],
    ['0/2', -70],
    ['3/3/30', 90],
    ['3/2/30', -10],
    ['0/0/20', 90],
  ])('Skull King with 7 cards scores %s as %i', (notation, expectedPoints) => {
    const points = computeSeatPoints(getTemplate('skullKing'), ...Array(7).fill(notation));

    expect(points[6]).toBe(expectedPoints);
  });

  test('a bid of 0 in the last Skull King hand of eight players is worth 8 cards', () => {
    const hands = Array(10).fill(Array(8).fill(parseEntries('0/0')));

    expect(computeBidPoints(getTemplate('skullKing'), hands)[9][0]).toBe(80);
  });

  test('the tenth bag costs the penalty', () => {
    expect(computeSeatPoints(spades, '1/6 1/5', '4/5 3/4')).toEqual([29, -28]);
  });

  test('the bags beyond the tenth carry over', () => {
    expect(computeSeatPoints(spades, '1/6 1/5', '4/5 3/4', '1/6 1/5')[2]).toBe(29 - 100);
  });

  test('the tricks of a failed nil are bags', () => {
    expect(computeSeatPoints(spades, '1/6 1/5', 'nil/1 2/1')[1]).toBe(-119 - 100);
  });

  test('each seat has its own bags', () => {
    const hand = [parseEntries('1/6'), parseEntries('7/7')];

    expect(computeBidPoints(spades, [hand, hand])).toEqual([
      [15, 70],
      [-85, 70],
    ]);
  });

  test('a contract is scored with the settings of its formula', () => {
    const formula = { kind: 'contract', nilValue: 50, bagPenalty: 30 };
    const rules = { ...spades, scoreSheet: { ...spades.scoreSheet, formula } };

    expect(computeSeatPoints(rules, 'nil/0 1/11')).toEqual([50 + 10 + 10 - 30]);
  });
});

describe('a Spades match', () => {
  // Ana and Ben collect 5, 5 and 3 bags.
  const HANDS = ['2/5 2/4 | 2/2 2/2', '2/5 2/4 | 2/2 2/2', '3/5 3/4 | 2/2 2/2'];
  const { match } = buildSheetMatch('spades', 'pairs', { hands: HANDS });
  const correctFirstHand = (now) => playHand(match, 0, '3/5 2/4 | 2/2 2/2', now);

  test('stores the points of each hand', () => {
    expect(listSeatPoints(matchSchema.parse(match), 0)).toEqual([45, -55, 63]);
  });

  test('correcting an early hand moves the bag penalty', () => {
    expect(listSeatPoints(correctFirstHand(), 0)).toEqual([54, 45, -37]);
  });

  test('a correction from another device moves the bag penalty of a hand that it had not seen', () => {
    const { match: base } = buildSheetMatch('spades', 'pairs', { hands: HANDS.slice(0, 1) });
    const corrected = playHand(base, 0, '3/5 2/4 | 2/2 2/2');
    const continued = playHands(base, HANDS);

    expect(listSeatPoints(mergeRecords(corrected, continued), 0)).toEqual([54, 45, -37]);
    expect(mergeRecords(continued, corrected)).toEqual(mergeRecords(corrected, continued));
  });

  test('undoing a correction moves the bag penalty back', () => {
    const corrected = correctFirstHand();
    const undone = undoRoundEdits(corrected, listRoundEdits(match, corrected), Date.now());

    expect(listSeatPoints(undone, 0)).toEqual([45, -55, 63]);
  });

  test('bids alone change no total', () => {
    expect(getFinalTotals(playHand(match, 3, '4 3 | 2 2'))).toEqual(getFinalTotals(match));
  });

  test('partners who bid on two devices both keep their bids', () => {
    const local = saveHandInputs(match, 3, { bids: { 'a-0': { bid: 4 } } }, match.updatedAt + 1);
    const remote = saveHandInputs(match, 3, { bids: { 'a-1': { bid: 2 } } }, match.updatedAt + 2);

    expect(getHandHistory(mergeRecords(local, remote)).currentHand.round.bids).toEqual({
      'a-0': { bid: 4 },
      'a-1': { bid: 2 },
    });
  });

  test('a bid corrected on one device is scored with the tricks from another', () => {
    const base = playHand(match, 3, '4 3 | 2 2');
    const local = saveHandInputs(base, 3, { bids: { 'b-0': { bid: 4 } } }, base.updatedAt + 1);
    const remote = playHand(base, 3, '4/4 3/3 | 2/4 2/2', base.updatedAt + 2);

    expect(listSeatPoints(mergeRecords(local, remote), 1).at(-1)).toBe(60);
  });

  test('a cleared hand is the next one to enter', () => {
    const cleared = editRound(match, 'hand-2', { deleted: true }, Date.now());

    expect(getHandHistory(cleared).currentHand).toMatchObject({ index: 1, round: undefined });
  });

  test('a cleared hand does not get its old inputs back with a new bid', () => {
    const cleared = editRound(match, 'hand-2', { deleted: true }, Date.now());
    const { round } = getHandHistory(playHand(cleared, 1, '6')).currentHand;

    expect(round).toMatchObject({ id: 'hand-2' });
    expect([round.bids, round.tricks, round.scores]).toEqual([{ 'a-0': { bid: 6 } }, {}, {}]);
  });

  test('a round of points alone keeps them', () => {
    const { builder, match: emptyMatch } = buildSheetMatch('spades', 2);

    expect(getFinalTotals(addRound(emptyMatch, [61, -40], builder.context))).toEqual([61, -40]);
  });
});

describe('the end of a match', () => {
  const createZeroBids = (playerCount) => Array(playerCount).fill('0/0').join('|');

  test.each([
    ['wizard', 3, 20],
    ['wizard', 6, 10],
    ['ohHell', 4, 19],
    ['ohHell', 7, 13],
    ['skullKing', 8, 10],
  ])('%s with %i players ends after %i hands', (game, playerCount, handCount) => {
    const hands = Array(handCount - 1).fill(createZeroBids(playerCount));
    const { match } = buildSheetMatch(game, playerCount, { hands });
    const finalMatch = playHand(match, handCount - 1, createZeroBids(playerCount));

    expect([match, finalMatch].map(bidsModule.isEndRuleMet)).toEqual([false, true]);
  });

  test('the bids of the last hand do not end it', () => {
    const hands = [...Array(9).fill(createZeroBids(2)), '1 | 2'];

    expect(bidsModule.isEndRuleMet(buildSheetMatch('skullKing', 2, { hands }).match)).toBe(false);
  });

  test('Spades is lost at −200', () => {
    const { match } = buildSheetMatch('spades', 2, { hands: ['10/6 | 7/7', '10/6 | 7/7'] });

    expect(bidsModule.isEndRuleMet(match)).toBe(true);
  });
});

describe('changing the participants', () => {
  const HANDS = ['1/1 | 0/0 | 0/0', '0/0 | 2/2 | 1/0'];
  const { builder, match } = buildSheetMatch('wizard', 3, { hands: HANDS });
  const addPlayer = (current) =>
    addParticipant(current, { id: 'late' }, { ...builder.context, now: current.updatedAt + 1 });

  test('a player who joins leaves the earlier hands complete', () => {
    expect(getHandHistory(addPlayer(match)).currentHand.index).toBe(2);
  });

  test('a player who joins shortens the match to what the deck allows', () => {
    expect(getHandHistory(addPlayer(match)).handCount).toBe(15);
  });

  test('a player who leaves after bidding does not block the hand', () => {
    const left = editParticipant(playHand(match, 2, '1 | 1 | 1'), 'c', { leftAt: 1 }, Date.now());

    expect(getHandHistory(playHand(left, 2, '1/1 | 1/2')).completedCount).toBe(3);
  });

  test('a player who leaves keeps the points of the earlier hands', () => {
    const left = editParticipant(match, 'c', { leftAt: 1 }, Date.now());

    expect(getFinalTotals(left)).toEqual([50, 60, 10]);
  });

  describe('a replacement', () => {
    const replaced = editParticipant(
      playHand(match, 2, '1'),
      'a',
      { playerId: 'other' },
      Date.now(),
    );

    test('takes over the points of the seat', () => {
      expect(getFinalTotals(replaced)).toEqual([50, 60, 10]);
    });

    test('takes over the bid of the seat', () => {
      expect(getHandHistory(replaced).currentHand.round.bids).toEqual({ 'a-0': { bid: 1 } });
    });
  });

  test('reordered players keep their points', () => {
    const reordered = editMatch(match, { seatOrder: ['c', 'a', 'b'] }, Date.now());

    expect(getFinalTotals(reordered)).toEqual([10, 50, 60]);
  });

  test('a player who leaves does not change the size of earlier hands', () => {
    const hands = Array(10).fill(Array(8).fill('0/0').join('|'));
    const { match: fullTable } = buildSheetMatch('skullKing', 8, { hands });
    const left = editParticipant(fullTable, 'h', { leftAt: 1 }, Date.now());

    expect(getFinalTotals(left)).toEqual(getFinalTotals(fullTable));
  });
});
