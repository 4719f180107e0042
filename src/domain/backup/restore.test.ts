import { RecordBuilder } from '../../../dev/sample/recordBuilder';
import { finishMatch } from '../match/edits';
import { addParticipant } from '../match/participantEdits';
import { getFinalTotals } from '../match/results';
import { addRound, editRound } from '../match/roundEdits';
import { mergeRecords } from '../merge';
import { getPlayedRounds } from '../records/match';
import { editRecord } from '../records/parts';
import { computeRestoreChanges } from './restore';

const BACKUP_TIME = Date.UTC(2026, 0, 1);
const EDIT_TIME = BACKUP_TIME + 60_000;
const RESTORE_TIME = BACKUP_TIME + 120_000;
const NO_RECORDS = { players: [], teams: [], games: [], championships: [], matches: [] };

const builder = new RecordBuilder({ now: BACKUP_TIME });
const [ana, ben] = builder.addPlayers('Ana', 'Ben');
const match = builder.addMatch({
  game: builder.addGame('dominoes'),
  competitors: [ana, ben],
  rounds: [[10, 20]],
  status: 'active',
});
const editContext = { ...builder.context, now: EDIT_TIME };

function restorePlayers(backup, current) {
  return computeRestoreChanges(
    { ...NO_RECORDS, players: backup },
    { ...NO_RECORDS, players: current },
    RESTORE_TIME,
  ).players;
}

function restoreMatches(backup, current) {
  return computeRestoreChanges(
    { ...NO_RECORDS, matches: backup },
    { ...NO_RECORDS, matches: current },
    RESTORE_TIME,
  ).matches;
}

test('returns no changes when the records equal the backup', () => {
  const copy = JSON.parse(JSON.stringify(builder.records));

  expect(computeRestoreChanges(builder.records, copy, RESTORE_TIME)).toEqual(NO_RECORDS);
});

test('ignores a difference in updatedAt alone', () => {
  expect(restorePlayers([ana], [{ ...ana, updatedAt: EDIT_TIME }])).toEqual([]);
});

test('gives an edited record the content of the backup and a new timestamp', () => {
  const renamed = editRecord(ana, { name: 'Anna' }, EDIT_TIME);

  expect(restorePlayers([ana, ben], [renamed, ben])).toEqual([
    { ...ana, updatedAt: RESTORE_TIME, editedAt: { name: RESTORE_TIME } },
  ]);
});

test('outranks an edit made by a clock that is ahead', () => {
  const renamed = editRecord(ana, { name: 'Anna' }, RESTORE_TIME + 3_600_000);

  const [restored] = restorePlayers([ana], [renamed]);

  expect(mergeRecords(renamed, restored).name).toBe('Ana');
});

test('soft-deletes a record that the backup lacks', () => {
  expect(restorePlayers([ana], [ana, ben])).toEqual([
    { ...ben, deleted: true, updatedAt: RESTORE_TIME, editedAt: { deleted: RESTORE_TIME } },
  ]);
});

test('skips a deleted record that the backup lacks', () => {
  expect(restorePlayers([], [{ ...ben, deleted: true }])).toEqual([]);
});

test('adds a record that only the backup has', () => {
  expect(restorePlayers([ana], [])).toEqual([ana]);
});

test('soft-deletes a round that the backup lacks', () => {
  const [restored] = restoreMatches([match], [addRound(match, [5, 5], editContext)]);

  expect(restored.rounds.map((round) => round.deleted)).toEqual([undefined, true]);
  expect(getFinalTotals(restored)).toEqual([10, 20]);
});

test('raises only the baseUpdatedAt of a round that differs', () => {
  const edited = editRound(match, match.rounds[0].id, { scores: { a: { points: 1 } } }, EDIT_TIME);

  expect(restoreMatches([match], [edited])).toEqual([
    {
      ...match,
      updatedAt: RESTORE_TIME,
      rounds: [
        {
          ...match.rounds[0],
          editedAt: { 'scores:a': EDIT_TIME },
          baseUpdatedAt: (match.rounds[0].baseUpdatedAt ?? 0) + 1,
        },
      ],
    },
  ]);
});

test('changes only the timestamp of the result when it differs', () => {
  expect(restoreMatches([match], [finishMatch(match, {}, EDIT_TIME)])).toEqual([
    { ...match, updatedAt: RESTORE_TIME, editedAt: { result: RESTORE_TIME } },
  ]);
});

test('changes only the timestamp of the deletion when a deleted match returns', () => {
  expect(restoreMatches([match], [editRecord(match, { deleted: true }, EDIT_TIME)])).toEqual([
    { ...match, updatedAt: RESTORE_TIME, editedAt: { deleted: RESTORE_TIME } },
  ]);
});

test('keeps a round that another device had not pushed before the restore', () => {
  const [restored] = restoreMatches([match], [editRecord(match, { notes: 'New' }, EDIT_TIME)]);

  const merged = mergeRecords(addRound(match, [5, 5], editContext), restored);

  expect(getPlayedRounds(merged)).toHaveLength(2);
});

describe('a score that was corrected after the backup', () => {
  const correctScore = (current, points, now) =>
    editRound(current, match.rounds[0].id, { scores: { a: { points } } }, now);
  const pushed = correctScore(match, 1, EDIT_TIME);
  const [restored] = restoreMatches([match], [pushed]);

  test.each([
    ['pulls the restore', pushed, restored],
    ['meets it again after a rollback', restored, pushed],
  ])('takes the backup’s value on a device that %s', (_title, local, remote) => {
    expect(getFinalTotals(mergeRecords(local, remote))).toEqual([10, 20]);
  });

  test.each([
    ['before the restore', RESTORE_TIME - 1],
    ['with a clock that is behind', BACKUP_TIME],
  ])('keeps a further, unpushed correction that was made %s', (_title, now) => {
    expect(getFinalTotals(mergeRecords(correctScore(pushed, 2, now), restored))).toEqual([2, 20]);
  });
});

test('returns no changes when it runs a second time', () => {
  const edited = finishMatch(addRound(match, [95, 5], editContext), {}, EDIT_TIME);

  expect(restoreMatches([match], restoreMatches([match], [edited]))).toEqual([]);
});

test('removes a participant who joined after the backup', () => {
  const joinedMatch = addParticipant(match, builder.addPlayer('Carla'), editContext);

  const [restored] = restoreMatches([match], [addRound(joinedMatch, [1, 2, 3], editContext)]);

  expect(getFinalTotals(mergeRecords(joinedMatch, restored))).toEqual([10, 20]);
});
