import fc from 'fast-check';
import { createMemoryStorage } from '../../../dev/memory/memoryStorage';
import { RecordBuilder } from '../../../dev/sample/recordBuilder';
import { openLoadedStore } from '../../../tests/support/store';
import { changeMatchStart, finishMatch, reopenMatch, editMatch } from '../../domain/match/edits';
import { addRound } from '../../domain/match/roundEdits';
import { updateMatch } from '../matches/matchThunks';
import { selectAllRecords } from './recordSelectors';
import { cursorUpdated, recordsEdited } from './recordsReducer';
import { flushStorage } from './recordThunks';

const MATCH_COUNT = 4;

const EDITS = {
  addRound: (match, context) => addRound(match, [1, 2], context),
  finish: (match, { now }) => finishMatch(match, {}, now),
  reopen: (match, { now }) => reopenMatch(match, now),
  toggleDeleted: (match, { now }) => editMatch(match, { deleted: !match.deleted }, now),
  moveToMay: (match, { now }) => changeMatchStart(match, Date.UTC(2026, 4, 5), now),
  moveToJune: (match, { now }) => changeMatchStart(match, Date.UTC(2026, 5, 5), now),
  // Three such matches overflow a shard, which forces a split.
  enlarge: (match, { now }) => editMatch(match, { notes: 'x'.repeat(200_000) }, now),
};

const editArbitrary = fc.tuple(fc.nat(MATCH_COUNT - 1), fc.constantFrom(...Object.keys(EDITS)));
const savesArbitrary = fc.array(fc.array(editArbitrary, { minLength: 1, maxLength: 4 }), {
  minLength: 2,
  maxLength: 8,
});

/** Runs the saves, and returns the storage as it was after each single write. */
async function recordInterruptions(saves) {
  const builder = new RecordBuilder();
  const setup = {
    game: builder.addGame('card'),
    competitors: builder.addPlayers('Ana', 'Ben'),
    status: 'active',
  };
  const matchIds = Array.from({ length: MATCH_COUNT }, () => builder.addMatch(setup).id);

  const storage = createMemoryStorage();
  const interruptions = [];
  const matchesByRevision = [[]];
  let completedRevision = 0;
  const takeSnapshot = () =>
    void interruptions.push({ values: new Map(storage.values), completedRevision });
  const store = await openLoadedStore({
    ...storage,
    setItem: (key, value) => storage.setItem(key, value).then(takeSnapshot),
    removeItem: (key) => storage.removeItem(key).then(takeSnapshot),
  });

  store.dispatch(recordsEdited(builder.records));
  for (const edits of [[], ...saves]) {
    for (const [index, name] of edits) store.dispatch(updateMatch(matchIds[index], EDITS[name]));
    store.dispatch(
      cursorUpdated({
        ...store.getState().records.cursor,
        lastPulledRevision: completedRevision + 1,
      }),
    );
    matchesByRevision.push(selectAllRecords(store.getState()).matches);
    await store.dispatch(flushStorage());
    completedRevision++;
  }
  return { interruptions, matchesByRevision };
}

function checkEveryInterruption(checkReload) {
  const property = fc.asyncProperty(savesArbitrary, async (saves) => {
    const { interruptions, matchesByRevision } = await recordInterruptions(saves);
    for (const { values, completedRevision } of interruptions) {
      const state = (await openLoadedStore(createMemoryStorage(values))).getState();
      checkReload(
        { ...selectAllRecords(state), cursor: state.records.cursor },
        matchesByRevision,
        completedRevision,
      );
    }
  });
  return fc.assert(property, { seed: 7, numRuns: 25 });
}

test('each match reloads as of the last completed save or the interrupted one', () =>
  checkEveryInterruption(({ matches }, matchesByRevision, completedRevision) => {
    for (const savedMatch of matchesByRevision[completedRevision]) {
      const nextMatch = matchesByRevision[completedRevision + 1].find(
        ({ id }) => id === savedMatch.id,
      );
      expect([savedMatch, nextMatch]).toContainEqual(
        matches.find(({ id }) => id === savedMatch.id),
      );
    }
  }));

test('no match reloads twice', () =>
  checkEveryInterruption(({ matches }) => {
    expect(new Set(matches.map(({ id }) => id)).size).toBe(matches.length);
  }));

test('the cursor is never ahead of the records', () =>
  checkEveryInterruption(({ matches, cursor }, matchesByRevision, completedRevision) => {
    if (cursor.lastPulledRevision <= completedRevision) return;
    expect(matches).toEqual(expect.arrayContaining(matchesByRevision[cursor.lastPulledRevision]));
  }));

test('a match never reloads without its players', () =>
  checkEveryInterruption(({ matches, players }) => {
    const referencedIds = matches.flatMap(({ participants }) =>
      participants.map(({ playerId }) => playerId),
    );
    expect(players.map(({ id }) => id)).toEqual(expect.arrayContaining(referencedIds));
  }));
