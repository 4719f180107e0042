import { randomUUID } from 'node:crypto';
import { RecordBuilder } from '../../dev/sample/recordBuilder';
import { editRound } from '../../src/domain/match/roundEdits';
import { saveHandInputs } from '../../src/domain/scoreSheets/bidsEdits';
import { addCounterEntry } from '../../src/domain/scoreSheets/counterEdits';
import { saveTurn } from '../../src/domain/scoreSheets/turnEdits';
import { createBackup, restoreBackup } from '../../src/store/account/backupThunks';
import { updateMatch } from '../../src/store/matches/matchThunks';
import { selectMatch } from '../../src/store/records/matchSelectors';
import { signInToEmulators } from '../support/emulatorAccount';
import { registerAuthUser } from '../support/authUsers';
import { addSheetMatch, fillCell } from '../support/sheetMatches';
import { createOnlineServices, openDevice, syncInTurn } from '../support/syncDevice';

// Each device enters the inputs of one seat. The index of an input is that seat.
const HAND_INPUTS = [
  { bids: { 'a-0': { bid: 0, isBlind: true } }, tricks: { 'a-0': { tricks: 0 } } },
  { bids: { 'b-0': { bid: 9 } }, tricks: { 'b-0': { tricks: 13 } } },
];
const TURN_SCORES = [{ points: 600, expression: '200+400' }, { points: 350 }];
const EDITS_BY_GAME = {
  spades: (match, seat, { now }) => saveHandInputs(match, 0, HAND_INPUTS[seat], now),
  ticketToRide: (match, seat, { now }) => fillCell(match, 'failedTickets', seat, 7 + seat, now),
  farkle: (match, seat, { now }) =>
    saveTurn(match, { rowIndex: 0, key: 'ab'[seat] }, TURN_SCORES[seat], now),
  catan: (match, seat, context) => addCounterEntry(match, 'a', { points: 1 + seat }, context),
};
const EXPECTED_TOTALS = [
  [200, 94],
  [-7, -8],
  [600, 0],
  [5, 2],
];

async function openEmulatorDevice(credentials) {
  const { remoteDatabase, accountFunctions } = await signInToEmulators(credentials);
  return openDevice(
    createOnlineServices(remoteDatabase, { accountFunctions }),
    credentials.ownerId,
  );
}

function readMatches(device, matchIds) {
  return matchIds.map((id) => {
    const { participants, rounds } = selectMatch(device.getState(), id);
    return {
      totals: participants.map(({ finalTotal }) => finalTotal),
      inputs: rounds.map(({ scores, bids, tricks }) => ({ scores, bids, tricks })),
    };
  });
}

function deleteRounds(match, { now }) {
  return match.rounds.reduce(
    (current, { id }) => editRound(current, id, { deleted: true }, now),
    match,
  );
}

test('the inputs that two devices entered on each sheet survive sync, backup and restore', async () => {
  const credentials = await registerAuthUser();
  const devices = [await openEmulatorDevice(credentials), await openEmulatorDevice(credentials)];
  const [first, second] = devices;
  const builder = new RecordBuilder({ ownerId: credentials.ownerId, now: Date.now() - 60_000 });
  const competitors = builder.addPlayers('Ana', 'Ben');
  const matchIds = Object.keys(EDITS_BY_GAME).map(
    (game) => addSheetMatch(builder, { game, competitors }).id,
  );
  first.editRecords(builder.records);
  await syncInTurn(first, second);

  Object.values(EDITS_BY_GAME).forEach((edit, index) =>
    devices.forEach((device, seat) =>
      device.dispatch(updateMatch(matchIds[index], (match, context) => edit(match, seat, context))),
    ),
  );
  await syncInTurn(first, second);
  const syncedMatches = readMatches(first, matchIds);
  expect(syncedMatches.map(({ totals }) => totals)).toEqual(EXPECTED_TOTALS);
  expect(readMatches(second, matchIds)).toEqual(syncedMatches);

  await first.dispatch(createBackup());
  const [backup] = await first.services.accountFunctions.listBackups(credentials.ownerId);
  for (const id of matchIds) first.dispatch(updateMatch(id, deleteRounds));
  await first.dispatch(restoreBackup({ backupId: backup.id, requestId: randomUUID() }, () => {}));
  await syncInTurn(second);

  expect(readMatches(second, matchIds)).toEqual(syncedMatches);
});
