import { getProgress, playFixtures } from '../../../dev/sample/championships';
import { addFamilyYear } from '../../../dev/sample/familyYear';
import { RecordBuilder } from '../../../dev/sample/recordBuilder';
import { addLateEntrants } from '../championship/entrantEdits';
import { COLLECTION_NAMES, RECORD_SCHEMAS } from '../records/collections';
import { createRoster, resolveId } from '../roster/roster';
import { computeTransferEdits, countRecords } from './guestRecords';

const CONTEXT = { ownerId: 'owner', now: Date.now(), createId: () => 'unused' };

function createBuilders() {
  return {
    guest: new RecordBuilder({ ownerId: 'guest', seed: 2 }),
    account: new RecordBuilder({ ownerId: 'owner' }),
  };
}

/** The account's records after the move. */
function moveRecords(guestRecords, accountRecords) {
  const edits = computeTransferEdits(guestRecords, accountRecords, CONTEXT);
  return Object.fromEntries(
    COLLECTION_NAMES.map((name) => {
      const entries = [...accountRecords[name], ...edits[name]].map((record) => [
        record.id,
        record,
      ]);
      return [name, [...new Map(entries).values()]];
    }),
  );
}

function listNames(records) {
  return records.filter(({ mergedIntoId }) => mergedIntoId === null).map(({ name }) => name);
}

test('an empty account gets every record unchanged, apart from its owner', () => {
  const { guest, account } = createBuilders();
  addFamilyYear(guest);

  const records = moveRecords(guest.records, account.records);

  for (const name of COLLECTION_NAMES)
    expect(records[name]).toEqual(
      guest.records[name].map((record) => ({ ...record, ownerId: 'owner' })),
    );
});

test('a player of the same name, in any case, counts as the account’s', () => {
  const { guest, account } = createBuilders();
  const [guestAna] = guest.addPlayers('ana', 'Carla');
  const [accountAna] = account.addPlayers('Ana', 'Ben');

  const { players } = moveRecords(guest.records, account.records);

  expect(listNames(players)).toEqual(['Ana', 'Ben', 'Carla']);
  expect(resolveId(createRoster(players, []), guestAna.id)).toBe(accountAna.id);
});

test('names that differ in repeated spaces are joined', () => {
  const { guest, account } = createBuilders();
  guest.addPlayer('Ana  Lima');
  account.addPlayer('Ana Lima');

  expect(listNames(moveRecords(guest.records, account.records).players)).toEqual(['Ana Lima']);
});

test('a deleted player of the account is not joined', () => {
  const { guest, account } = createBuilders();
  guest.addPlayer('Ana');
  const players = [{ ...account.addPlayer('Ana'), deleted: true }];

  expect(countRecords(moveRecords(guest.records, { ...account.records, players })).players).toBe(1);
});

test('an archived player of the account comes back when a guest’s player joins it', () => {
  const { guest, account } = createBuilders();
  guest.addPlayer('Ana');
  const players = [{ ...account.addPlayer('Ana'), archived: true }];

  expect(moveRecords(guest.records, { ...account.records, players }).players[0].archived).toBe(
    false,
  );
});

test('a match moves to the account’s game of the same name', () => {
  const { guest, account } = createBuilders();
  const guestGame = { ...guest.addGame('dominoes'), id: 'guestGame', name: 'Farkle' };
  const accountGame = { ...account.addGame('dominoes'), id: 'accountGame', name: 'farkle' };
  guest.addMatch({ game: guestGame, competitors: guest.addPlayers('Ana', 'Ben') });

  const { games, matches } = moveRecords(
    { ...guest.records, games: [guestGame] },
    { ...account.records, games: [accountGame] },
  );

  expect(listNames(games)).toEqual(['farkle']);
  expect(matches[0].gameId).toBe('accountGame');
});

test('a ready-made game keeps the account’s rules', () => {
  const { guest, account } = createBuilders();
  const guestGames = [{ ...guest.addGame('dominoes'), targetScore: 50, editedAt: { rules: 9 } }];
  const games = [{ ...account.addGame('dominoes'), targetScore: 150 }];

  const records = moveRecords(
    { ...guest.records, games: guestGames },
    { ...account.records, games },
  );

  expect(records.games).toEqual(games);
});

test('a ready-made game that the account has deleted takes the guest’s rules', () => {
  const { guest, account } = createBuilders();
  const guestGames = [{ ...guest.addGame('dominoes'), targetScore: 50 }];
  const games = [{ ...account.addGame('dominoes'), targetScore: 150, deleted: true }];

  const records = moveRecords(
    { ...guest.records, games: guestGames },
    { ...account.records, games },
  );

  expect(records.games).toMatchObject([{ targetScore: 50, deleted: false }]);
});

test.each([
  ['the same players joins it', ['Ana', 'Ben'], ['Aces']],
  ['other players is numbered', ['Ana', 'Carla'], ['Aces', 'Aces 2']],
])('a team with an account team’s name and %s', (_title, memberNames, expectedNames) => {
  const { guest, account } = createBuilders();
  guest.addTeam(guest.addPlayers(...memberNames), 'Aces');
  account.addTeam(account.addPlayers('Ben', 'Ana'), 'Aces');

  expect(listNames(moveRecords(guest.records, account.records).teams)).toEqual(expectedNames);
});

test('a match that the guest deleted is not uploaded', () => {
  const { guest, account } = createBuilders();
  const competitors = guest.addPlayers('Ana', 'Ben');
  const match = guest.addMatch({ game: guest.addGame('dominoes'), competitors });
  const guestRecords = { ...guest.records, matches: [{ ...match, deleted: true }] };

  expect(moveRecords(guestRecords, account.records).matches).toEqual([]);
});

test('a championship keeps its draw, its late entrant and its results when they all join', () => {
  const { guest, account } = createBuilders();
  const names = ['Ana', 'Ben', 'Carla', 'Diego', 'Eva'];
  account.addPlayers(...names);
  const [lateEntrant, ...entrants] = guest.addPlayers(...names);
  const [first, second, third, fourth] = entrants.map(({ id }) => [id]);
  const format = { kind: 'swiss', roundCount: 3 };
  const championship = guest.addChampionship({ game: guest.addGame('dominoes'), entrants, format });
  const tables = [
    { firstIds: first, secondIds: third },
    { firstIds: second, secondIds: fourth },
  ];
  championship.pairings = { 1: { tables, byeIds: [] } };
  playFixtures(guest, championship, 1);
  championship.entrantChanges = addLateEntrants(championship, [lateEntrant.id], CONTEXT.now);
  const expected = getProgress(guest, championship);

  const records = moveRecords(guest.records, account.records);

  const { fixtures, league } = getProgress({ records }, records.championships[0]);
  const summarizeFixture = ({ id, status, entrantIds }) => ({ id, status, entrantIds });
  expect(fixtures.map(summarizeFixture)).toEqual(expected.fixtures.map(summarizeFixture));
  expect(fixtures.map(({ status }) => status)).toEqual(['finished', 'ready']);
  expect(league.tables[0].rows).toEqual(expected.league.tables[0].rows);
});

describe('a match of an ad hoc pair and an unnamed side', () => {
  const { guest, account } = createBuilders();
  const accountIds = account.addPlayers('Ana', 'Ben').map(({ id }) => id);
  const memberIds = guest.addPlayers('Ana', 'Ben').map(({ id }) => id);
  const label = { key: 'them' };
  const competitors = [{ memberIds }, { label, memberIds: [] }];
  guest.addMatch({ game: guest.addGame('dominoes'), competitors, rounds: [[101, 20]] });
  const { players, matches } = moveRecords(guest.records, account.records);
  const [pair, unnamedSide] = matches[0].participants;

  test('counts for the account’s players', () => {
    const roster = createRoster(players, []);
    expect(pair.memberIds.map((id) => resolveId(roster, id))).toEqual(accountIds);
  });

  test('keeps the side unnamed', () => {
    expect(unnamedSide).toMatchObject({ label, finalTotal: 20 });
  });
});

describe('two full histories', () => {
  const { guest, account } = createBuilders();
  addFamilyYear(guest);
  addFamilyYear(account);
  const records = moveRecords(guest.records, account.records);

  test('give valid records', () => {
    for (const name of COLLECTION_NAMES)
      for (const record of records[name])
        expect(RECORD_SCHEMAS[name].parse(record)).toEqual(record);
  });

  test('are not changed by a second move', () => {
    expect(moveRecords(guest.records, records)).toEqual(records);
  });
});
