import { OFFLINE_ACCOUNT } from '../../../dev/memory/offlineServices';
import { createSeededStorage } from '../../../dev/memory/seededStorage';
import { RecordBuilder } from '../../../dev/sample/recordBuilder';
import { openLoadedStore } from '../../../tests/support/store';
import { getTemplate } from '../../domain/games/templates';
import { selectHistoryMatches } from '../records/matchSelectors';
import {
  selectAllChampionships,
  selectGamesById,
  selectSelectableGames,
} from '../records/recordSelectors';
import { selectUsage } from '../roster/rosterSelectors';
import { updateRecord } from '../roster/rosterThunks';
import { mergeGames, saveGameEdit } from './gameThunks';

let store, first, second;

beforeEach(async () => {
  const builder = new RecordBuilder({ ownerId: OFFLINE_ACCOUNT.id });
  const players = builder.addPlayers('Ana', 'Ben', 'Carla');
  [first, second] = ['Pishti', 'pishti'].map((name) => builder.addGame({ name }));
  for (const game of [first, second])
    builder.addMatch({ game, competitors: players, rounds: [[100, 0, 0]] });
  builder.addChampionship({ game: second, entrants: players });
  store = await openLoadedStore(await createSeededStorage(builder.records, OFFLINE_ACCOUNT.id));
});

const readState = (selector) => selector(store.getState());
const listGameIds = (selector) => readState(selector).map(({ gameId }) => gameId);
const isSelectable = (gameId) => readState(selectSelectableGames).some(({ id }) => id === gameId);

describe('a merged game', () => {
  beforeEach(() => store.dispatch(mergeGames(second.id, first.id)));

  test('has its matches counted for the canonical game', () => {
    expect(readState(selectUsage).get(first.id).playedCount).toBe(2);
  });

  test('has its championships listed under the canonical game', () => {
    expect(listGameIds(selectAllChampionships)).toEqual([first.id]);
  });

  test('is displayed as the canonical game', () => {
    expect(readState(selectGamesById).get(second.id).name).toBe('Pishti');
  });

  test('is no longer offered', () => {
    expect(isSelectable(second.id)).toBe(false);
  });

  test('gets its matches back when the merge is undone', () => {
    store.dispatch(updateRecord('games', second.id, { mergedIntoId: null }));

    expect(listGameIds(selectHistoryMatches).sort()).toEqual([first.id, second.id].sort());
  });

  test('leaves one game if another device merged in the opposite direction', () => {
    store.dispatch(updateRecord('games', first.id, { mergedIntoId: second.id }));

    expect([first.id, second.id].filter(isSelectable)).toEqual([[first.id, second.id].sort()[0]]);
  });
});

test("a user's own game can be merged into an unused template", () => {
  const { id } = getTemplate('yahtzee');

  store.dispatch(mergeGames(first.id, id));

  expect(listGameIds(selectHistoryMatches)).toContain(id);
});

test('a template that was merged into a game is offered again once that game is deleted', () => {
  const { id } = getTemplate('yahtzee');
  store.dispatch(mergeGames(id, first.id));

  store.dispatch(updateRecord('games', first.id, { deleted: true }));

  expect(isSelectable(id)).toBe(true);
});

test('a stale editor keeps the fields that another device changed', () => {
  store.dispatch(updateRecord('games', first.id, { name: 'Basra', roundLimit: 8 }));

  store.dispatch(saveGameEdit(first.id, first, { ...first, targetScore: 151 }));

  expect(readState(selectGamesById).get(first.id)).toMatchObject({
    name: 'Basra',
    roundLimit: 8,
    targetScore: 151,
  });
});

test('editing a game does not list the history again', () => {
  const matches = readState(selectHistoryMatches);

  store.dispatch(saveGameEdit(first.id, first, { ...first, targetScore: 151 }));

  expect(readState(selectHistoryMatches)).toBe(matches);
});
