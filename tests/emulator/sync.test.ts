import fc from 'fast-check';
import { seedTestLogin } from '../../dev/seedTestLogin';
import { RecordBuilder } from '../../dev/sample/recordBuilder';
import { MAX_EXPRESSION_LENGTH, MAX_NOTES_LENGTH } from '../../src/domain/limits';
import { editMatch } from '../../src/domain/match/edits';
import { isMatchFull, upsertRound } from '../../src/domain/match/roundEdits';
import { saveRound } from '../../src/store/matches/matchThunks';
import { openSession } from '../../src/store/session/sessionThunks';
import { setLoginDisabled, signInToEmulators } from '../support/emulatorAccount';
import { createLogin, registerLogin } from '../support/logins';
import {
  buildActiveMatch,
  createOnlineServices,
  listWrites,
  openDevice,
  readServerRecords,
} from '../support/syncDevice';
import { commandSequences, expectConvergence } from '../support/syncSimulation';

async function openEmulatorDevice(login) {
  const services = await signInToEmulators(login);
  return openDevice(createOnlineServices(services.remoteDatabase, services), login.ownerId);
}

test('three devices and Firestore end equal, and no saved round or edit is lost', async () => {
  await fc.assert(
    fc.asyncProperty(commandSequences, async (commands) => {
      const login = await registerLogin();
      const { remoteDatabase } = await signInToEmulators(login);
      await expectConvergence(commands, remoteDatabase, login.ownerId);
    }),
    { seed: 2, numRuns: 3, endOnFailure: true },
  );
});

test('a full commit of the largest matches fits in one request', async () => {
  const login = await registerLogin();
  const device = await openEmulatorDevice(login);
  const builder = new RecordBuilder({ ownerId: login.ownerId });
  const match = builder.addMatch({
    game: builder.addGame('dominoes'),
    competitors: builder.addPlayers(...'ABCDEFGHIJKL'),
    rounds: Array(500).fill(Array(12).fill(1)),
  });
  const matchCount = Math.floor(2_000_000 / JSON.stringify(match).length);

  device.editRecords({
    matches: Array.from({ length: matchCount }, (_, index) => ({ ...match, id: `match-${index}` })),
  });

  expect(await device.syncNow()).toBe('synced');
  expect((await device.services.remoteDatabase.getHead(login.ownerId)).revision).toBe(1);
});

// Firestore counts 8 bytes for any number, so a document can be larger than its JSON.
test.each([
  ['dominoes', { scores: { points: 1 } }],
  ['scrabble', { scores: { points: 1, expression: '×'.repeat(MAX_EXPRESSION_LENGTH) } }],
  ['spades', { scores: { points: 1 }, bids: { bid: 1 }, tricks: { tricks: 1 } }],
])('the server accepts a full match of %s', async (templateKey, entryByField) => {
  const login = await registerLogin();
  const device = await openEmulatorDevice(login);
  const builder = new RecordBuilder({ ownerId: login.ownerId });
  const { now, createId } = builder.context;
  const emptyMatch = builder.addMatch({
    game: builder.addGame(templateKey),
    competitors: builder.addPlayers(...'ABCDEFGHIJKL'),
    notes: '🎲'.repeat(MAX_NOTES_LENGTH),
  });
  const changes = {};
  for (const [field, entry] of Object.entries(entryByField)) {
    const keys = emptyMatch.participants.map(({ key }) => (field === 'scores' ? key : `${key}-0`));
    changes[field] = Object.fromEntries(keys.map((key) => [key, entry]));
  }
  const [round] = upsertRound(emptyMatch, { id: createId() }, changes, now).rounds;
  const rounds = [];
  while (!isMatchFull({ rounds })) rounds.push({ ...round, id: createId() });

  device.editRecords({ matches: [editMatch(emptyMatch, { rounds }, now)] });

  expect(await device.syncNow()).toBe('synced');
});

test('a login that has ended leads to sign-in, and its queue is uploaded afterwards', async () => {
  const login = await registerLogin();
  const device = await openEmulatorDevice(login);
  const { account } = device.getState().session;
  device.editRecords(buildActiveMatch(login.ownerId).records);

  await setLoginDisabled(login.ownerId, true);
  expect(await device.syncNow()).toBe('signedOut');
  await setLoginDisabled(login.ownerId, false);
  await device.services.auth.signIn(login);
  await device.dispatch(openSession(account));
  await device.syncNow();

  const serverRecords = await readServerRecords(device.services.remoteDatabase, login.ownerId);
  expect(serverRecords.matches).toHaveLength(1);
});

test('a second device uploads nothing after the account is deleted', async () => {
  const login = await registerLogin();
  const device = await openEmulatorDevice(login);
  const { records, match } = buildActiveMatch(login.ownerId);
  device.editRecords(records);
  await device.syncNow();
  device.dispatch(saveRound(match.id, [1, 2]));
  const deletingServices = await signInToEmulators(login);

  await deletingServices.accountFunctions.deleteAccount();

  expect(await device.syncNow()).toBe('signedOut');
  // The deleting client's ID token has not expired yet, so it can still read.
  const serverRecords = await readServerRecords(deletingServices.remoteDatabase, login.ownerId);
  expect(listWrites(serverRecords)).toEqual([]);
});

test('the test login is seeded once, however often the emulators start', async () => {
  const login = createLogin();
  await seedTestLogin(login);
  const { auth, remoteDatabase } = await signInToEmulators(login);
  const { id: ownerId } = await new Promise(auth.subscribe);
  const revision = (await remoteDatabase.getHead(ownerId)).revision;

  await seedTestLogin(login);

  expect(await remoteDatabase.countDocuments(ownerId, 'matches')).toBeGreaterThan(50);
  expect((await remoteDatabase.getHead(ownerId)).revision).toBe(revision);
});
