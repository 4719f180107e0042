import { getDealerPosition } from './dealer';

function listDealers(participants, firstDealer, kind = 'rounds') {
  const match = {
    participants: participants.map((fields, seat) => ({
      key: 'abcd'[seat],
      seat,
      memberIds: [],
      ...fields,
    })),
    firstDealer,
    ruleSnapshot: { scoreSheet: { kind } },
  };
  return [0, 1, 2, 3, 4].map((roundIndex) => {
    const { seat, memberIndex } = getDealerPosition(match, roundIndex);
    return `${'abcd'[seat]}${memberIndex}`;
  });
}

test('teammates deal in turn, with the other team between them', () => {
  const teams = [{ memberIds: ['ana', 'ben'] }, { memberIds: ['carla', 'diego'] }];
  expect(listDealers(teams)).toEqual(['a0', 'b0', 'a1', 'b1', 'a0']);
});

test('the deal passes on from firstDealer at its roundIndex', () => {
  const firstDealer = { key: 'a', memberIndex: 0, roundIndex: 2 };
  expect(listDealers([{}, {}, {}], firstDealer)).toEqual(['b0', 'c0', 'a0', 'b0', 'c0']);
});

test('the deal skips a participant who left, even if that is firstDealer', () => {
  const firstDealer = { key: 'b', memberIndex: 0 };
  expect(listDealers([{}, { leftAt: 1 }, {}], firstDealer)).toEqual(['c0', 'a0', 'c0', 'a0', 'c0']);
});

test('on a bids sheet, the two players of an unnamed side deal in turn', () => {
  const sides = [{ playerId: null }, { playerId: null }];
  expect(listDealers(sides, undefined, 'bids')).toEqual(['a0', 'b0', 'a1', 'b1', 'a0']);
});
