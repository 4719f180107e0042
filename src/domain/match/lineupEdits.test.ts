import { RecordBuilder } from '../../../dev/sample/recordBuilder';
import { matchSchema } from '../records/match';
import { editMatch, finishMatch } from './edits';
import { applyLineupEdits, getCurrentDealer } from './lineupEdits';
import { undoMatchEdit } from './matchUndo';
import { getFinalTotals, getMatchRanks, getWinnerSeats } from './results';
import { addRound } from './roundEdits';
import { getLastRankedTotal } from './startingTotals';

const NOW = 2_000_000_000_000;
const builder = new RecordBuilder({ now: NOW });
const [ana, ben, carla, eva] = builder.addPlayers('Ana', 'Ben', 'Carla', 'Eva');
const EVA_KEY = 'e0e0e0';
const ADD_EVA = { kind: 'add', id: `${EVA_KEY}-id`, competitor: eva, startingTotal: 20 };

/** Ana has 50, Ben 30 and Carla 20, and Ben deals. */
function createMatch(options = {}, rules = {}) {
  return builder.addMatch({
    game: builder.addGame({ name: 'Rummy', ...rules }),
    competitors: [ana, ben, carla],
    rounds: [[50, 30, 20]],
    status: 'active',
    ...options,
  });
}

const applyEdits = (match, ...edits) => applyLineupEdits(match, edits, NOW + 1);
const listPlayerIds = (match) => match.participants.map(({ playerId }) => playerId);
const getDealerId = (match) => match.participants[getCurrentDealer(match).seat].playerId;

test('a participant joins with a starting total', () => {
  const match = matchSchema.parse(applyEdits(createMatch(), ADD_EVA));
  expect(getFinalTotals(match)).toEqual([50, 30, 20, 20]);
});

test('the last-ranked total is the highest where the lowest wins', () => {
  expect(getLastRankedTotal(createMatch({}, { winRule: 'lowest_at_end' }))).toBe(50);
});

test('a player whom another device has added is not added twice', () => {
  const match = applyEdits(createMatch(), ADD_EVA, { ...ADD_EVA, id: 'f0f0f0-id' });
  expect(match.participants).toHaveLength(4);
});

test('a replacement keeps the scores', () => {
  const match = applyEdits(createMatch(), { kind: 'replace', key: 'b', competitor: eva });
  expect(match.participants[1]).toMatchObject({ playerId: eva.id, finalTotal: 30 });
});

describe('a leader who left', () => {
  const match = finishMatch(applyEdits(createMatch(), { kind: 'leave', key: 'a' }), {}, NOW + 2);

  test('keeps the total', () => {
    expect(getFinalTotals(match)).toEqual([50, 30, 20]);
  });

  test('does not win', () => {
    expect(getWinnerSeats(match)).toEqual([1]);
  });

  test('ranks last', () => {
    expect(getMatchRanks(match)).toEqual([3, 1, 2]);
  });
});

test('someone who has played a round is not removed', () => {
  const match = createMatch();
  expect(applyEdits(match, { kind: 'remove', key: 'c' })).toBe(match);
});

test('someone with only a starting total is removed', () => {
  const match = applyEdits(createMatch(), ADD_EVA, { kind: 'remove', key: EVA_KEY });
  expect(listPlayerIds(match)).toEqual([ana.id, ben.id, carla.id]);
});

test('a removal leaves no gap in a finishing order', () => {
  const match = finishMatch(createMatch({ rounds: [] }), { ranks: [1, 2, 3] }, NOW);
  expect(getMatchRanks(applyEdits(match, { kind: 'remove', key: 'b' }))).toEqual([1, 2]);
});

test("a fixture's sides stay fixed", () => {
  const match = createMatch({ championshipId: 'championship', fixtureId: 'final' });
  expect(applyEdits(match, ADD_EVA, { kind: 'replace', key: 'b', competitor: eva })).toBe(match);
});

test.each([
  ['a new seat order', { kind: 'reorder', keys: ['b', 'c', 'a'] }],
  ['a participant who joins', ADD_EVA],
  ['another participant who leaves', { kind: 'leave', key: 'a' }],
])('the deal stays where it is after %s', (_, edit) => {
  const match = createMatch({ rounds: new Array(4).fill([1, 1, 1]) });
  expect(getDealerId(applyEdits(match, edit))).toBe(ben.id);
});

test('the deal passes on from a chosen dealer', () => {
  const match = applyEdits(createMatch(), { kind: 'dealer', key: 'a', memberIndex: 0 });
  const nextMatch = addRound(match, [1, 1, 1], builder.context);
  expect([getDealerId(match), getDealerId(nextMatch)]).toEqual([ana.id, ben.id]);
});

describe('undoMatchEdit', () => {
  const before = createMatch();
  const after = applyEdits(
    editMatch(before, { notes: 'Edited' }, NOW + 1),
    ADD_EVA,
    { kind: 'leave', key: 'a' },
    { kind: 'reorder', keys: [EVA_KEY, 'c', 'b', 'a'] },
  );

  test('reverts every step', () => {
    const match = undoMatchEdit(after, before, after, NOW + 2);
    expect(match.participants).toMatchObject(before.participants);
    expect([match.participants[0].leftAt, match.notes]).toEqual([undefined, '']);
  });

  test('keeps what changed since', () => {
    const current = editMatch(after, { notes: 'From another device' }, NOW + 2);
    expect(undoMatchEdit(current, before, after, NOW + 3).notes).toBe('From another device');
  });

  test('keeps an added participant who has scored since', () => {
    const current = addRound(after, [7, 0, 0, null], builder.context);
    expect(listPlayerIds(undoMatchEdit(current, before, after, NOW + 3))).toContain(eva.id);
  });
});
