import { createOfflineServices } from '../../../dev/memory/offlineServices';
import { saveRound, updateRound } from '../../../dev/sample/roundThunks';
import { buildActiveMatch, openDevice } from '../../../tests/support/syncDevice';
import { isMatchFull } from '../../domain/match/roundEdits';
import { selectMatch } from '../records/matchSelectors';

const LONG_SCORE = { points: 60, expression: `${'1+'.repeat(59)}1` };

async function openFullMatch() {
  const { match, records } = buildActiveMatch();
  const rounds = Array.from({ length: 1_400 }, (_, index) => ({
    id: `round-${index}`,
    createdAt: index,
    scores: { a: LONG_SCORE, b: LONG_SCORE },
  }));
  const fullMatch = { ...match, rounds };
  expect(isMatchFull(fullMatch)).toBe(true);
  const device = await openDevice(createOfflineServices());
  device.editRecords({ ...records, matches: [fullMatch] });
  return { device, match: fullMatch };
}

test.each([
  ['a new round', (match) => saveRound(match.id, [1, 2])],
  [
    'a correction that takes more bytes',
    (match) => updateRound(match.id, 'round-0', { scores: { a: { ...LONG_SCORE, points: 61 } } }),
  ],
])('a full match rejects %s', async (_title, createThunk) => {
  const { device, match } = await openFullMatch();

  expect(device.dispatch(createThunk(match))).toBeNull();
  expect(selectMatch(device.getState(), match.id)).toEqual(match);
});

test('a full match accepts a correction that frees bytes', async () => {
  const { device, match } = await openFullMatch();

  device.dispatch(updateRound(match.id, 'round-0', { scores: { a: { points: 5 } } }));

  expect(selectMatch(device.getState(), match.id).rounds[0].scores.a).toEqual({ points: 5 });
});

test('a full match accepts the deletion of a round', async () => {
  const { device, match } = await openFullMatch();

  device.dispatch(updateRound(match.id, 'round-0', { deleted: true }));

  expect(selectMatch(device.getState(), match.id).rounds[0].deleted).toBe(true);
});
