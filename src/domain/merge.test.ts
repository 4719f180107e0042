import { buildActiveMatch } from '../../tests/support/syncDevice';
import { finishMatch } from './match/edits';
import { getFinalTotals, getWinnerSeats } from './match/results';
import { addRound, editRound } from './match/roundEdits';
import { mergeRecords } from './merge';
import { editRecord } from './records/parts';

const NOW = Date.UTC(2026, 5, 1);
const { ana, match, builder } = buildActiveMatch('owner', NOW);
const roundId = match.rounds[0].id;

function addRoundAt(now, points) {
  return addRound(match, points, { ...builder.context, now });
}

test('the later edit of a record wins on either side', () => {
  const earlier = editRecord(ana, { name: 'Anna' }, NOW + 1);
  const later = editRecord(ana, { name: 'Annie' }, NOW + 2);

  expect([mergeRecords(earlier, later), mergeRecords(later, earlier)]).toEqual([later, later]);
});

test('the remote version wins a tie', () => {
  expect(mergeRecords({ ...ana, name: 'Local' }, { ...ana, name: 'Remote' }).name).toBe('Remote');
});

describe('rounds that were added on two devices', () => {
  const merged = mergeRecords(addRoundAt(NOW + 2, [2, 0]), addRoundAt(NOW + 1, [1, 0]));

  test('are ordered by creation', () => {
    expect(merged.rounds.map(({ scores }) => scores.a.points)).toEqual([10, 1, 2]);
  });

  test('all count in the totals', () => {
    expect(getFinalTotals(merged)).toEqual([13, 5]);
  });
});

test('a deleted round stays deleted when the other device adds a round', () => {
  const local = editRound(match, roundId, { deleted: true }, NOW + 1);

  expect(getFinalTotals(mergeRecords(local, addRoundAt(NOW + 2, [1, 2])))).toEqual([1, 2]);
});

describe('a round that was added after the other device finished the match', () => {
  const merged = mergeRecords(addRoundAt(NOW + 2, [0, 50]), finishMatch(match, {}, NOW + 1));

  test('does not reopen it', () => {
    expect(merged.status).toBe('finished');
  });

  test('changes its computed winner', () => {
    expect(getWinnerSeats(merged)).toEqual([1]);
  });
});

test('a later round keeps a winner who was chosen by hand', () => {
  const remote = finishMatch(match, { winnerSeats: [0] }, NOW + 1);

  expect(getWinnerSeats(mergeRecords(addRoundAt(NOW + 2, [0, 50]), remote))).toEqual([0]);
});
