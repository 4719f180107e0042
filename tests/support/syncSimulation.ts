import fc from 'fast-check';
import { RecordBuilder } from '../../dev/sample/recordBuilder';
import { computeRestoreChanges } from '../../src/domain/backup/restore';
import { COLLECTION_NAMES } from '../../src/domain/records/collections';
import { migrateRecord } from '../../src/domain/records/migrations';
import { createEditContext, flushStorage } from '../../src/store/records/recordThunks';
import { EditLedger } from './editLedger';
import { readFormat1Records, readFormat1Storage } from './format1';
import { SimulatedDevice } from './simulatedDevice';
import { EDITS, pickItem } from './simulatedEdits';
import { listWrites, readServerRecords } from './syncDevice';

const HOUR_MS = 3_600_000;
const CLOCK_OFFSETS_MS = [-HOUR_MS, 0, HOUR_MS];

const COMMAND_WEIGHTS = {
  ...Object.fromEntries(Object.keys(EDITS.matches).map((name) => [name, 1])),
  addRound: 5,
  correctScore: 4,
  deleteRound: 2,
  deleteMatch: 2,
  editOtherRecord: 6,
  advanceSync: 6,
  completeSync: 6,
  dropMessage: 2,
  loseAcknowledgement: 2,
  delayRequest: 2,
  deliverDelayedRequest: 2,
  crash: 3,
  createBackup: 1,
  restoreBackup: 2,
  snapshotServer: 1,
  rollBackServer: 2,
};

export const commandSequences = fc.array(
  fc.record({
    name: fc.noBias(
      fc.constantFrom(
        ...Object.entries(COMMAND_WEIGHTS).flatMap(([name, weight]) => Array(weight).fill(name)),
      ),
    ),
    deviceIndex: fc.nat(2),
    value: fc.noBias(fc.nat(59)),
  }),
  { maxLength: 80, size: 'max' },
);

/** The account of format 1 without its history, so that edits often meet in one match. */
function readInitialRecords(ownerId) {
  const records = readFormat1Records(ownerId);
  records.matches = records.matches.filter(({ status }) => status === 'active');
  return Object.fromEntries(
    COLLECTION_NAMES.map((name) => [
      name,
      records[name].map((fields) => migrateRecord(name, fields)),
    ]),
  );
}

/** Three devices of one account, with clocks an hour apart. One starts with pending format 1 edits. */
class Simulation {
  time = Date.UTC(2026, 11, 1);
  ledger = new EditLedger();

  constructor(remoteDatabase, ownerId, createRollback) {
    const { createId } = new RecordBuilder().context;
    Object.assign(this, { remoteDatabase, ownerId, createId, backup: readInitialRecords(ownerId) });
    this.createRollback = createRollback;
    this.devices = CLOCK_OFFSETS_MS.map(
      (offset) =>
        new SimulatedDevice({
          remoteDatabase,
          ownerId,
          createId,
          getNow: () => this.time + offset,
        }),
    );
  }

  async start() {
    const [upgradedDevice, ...newDevices] = this.devices;
    await this.restoreBackup();
    upgradedDevice.storedValues = readFormat1Storage(this.ownerId).filter(
      ([key]) => !/shards\/\d/.test(key),
    );
    await upgradedDevice.start();
    this.ledger.trackWrites(upgradedDevice.app.getRecords());
    for (const device of newDevices) {
      await device.start();
      await device.completeSync();
    }
  }

  async runCommand({ name, deviceIndex, value }) {
    const device = this.devices[deviceIndex];
    this.time += 1_000;
    if (name in EDITS.matches) await this.editRecord(device, 'matches', name, value);
    else await this[name](device, value);
  }

  editOtherRecord(device, value) {
    const collectionName = pickItem(['players', 'teams', 'games', 'championships'], value);
    const editName = pickItem(Object.keys(EDITS[collectionName]), value >> 2);
    return this.editRecord(device, collectionName, editName, value % 2);
  }

  async editRecord({ app }, collectionName, editName, value) {
    const record = pickItem(
      app.getRecords()[collectionName].filter(({ deleted }) => !deleted),
      value,
    );
    if (!record) return;
    const editedRecord = EDITS[collectionName][editName](
      record,
      value,
      app.dispatch(createEditContext()),
    );
    const changes = { [collectionName]: [editedRecord] };
    app.editRecords(changes);
    await app.dispatch(flushStorage());
    this.ledger.trackWrites(changes);
    if (editName.startsWith('delete')) this.ledger.trackDeletions(changes);
  }

  async advanceSync(device, value) {
    for (let step = 0; step <= value % 12; step++) await device.advanceSync();
  }

  completeSync(device) {
    return device.completeSync();
  }

  async dropMessage(device, value) {
    await this.advanceSync(device, value);
    await device.advanceSync('drop');
  }

  async loseAcknowledgement(device) {
    await device.advanceToCommit();
    await device.advanceSync();
    await device.advanceSync('drop');
  }

  async delayRequest(device) {
    await device.advanceToCommit();
    await device.advanceSync('delay');
  }

  async deliverDelayedRequest(device) {
    await device.delayedRequests.shift()?.();
  }

  crash(device, value) {
    return device.crash(Math.floor(value / 3), value % 5);
  }

  async createBackup() {
    this.backup = await this.readServerRecords();
  }

  async restoreBackup() {
    const { remoteDatabase, ownerId } = this;
    const currentRecords = await this.readServerRecords();
    const changes = computeRestoreChanges(this.backup, currentRecords, this.time);
    const { revision: baseRevision } = await remoteDatabase.getHead(ownerId);
    const writes = listWrites(changes);
    await remoteDatabase.commitRecords(ownerId, {
      baseRevision,
      writerId: this.createId(),
      writes,
    });
    this.ledger.trackPreRestoreBackup(currentRecords);
    this.ledger.trackWrites(changes);
    this.ledger.trackDeletions(changes);
    // A rollback of a restore that no device has pulled would rightly lose it.
    this.snapshotServer();
  }

  snapshotServer() {
    this.rollBack = this.createRollback?.();
  }

  rollBackServer() {
    this.rollBack?.();
  }

  readServerRecords() {
    return readServerRecords(this.remoteDatabase, this.ownerId);
  }
}

/**
 * Runs `commands`, lets every device sync, and checks that nothing differs and nothing is lost.
 * Without `createRollback`, the server is never rolled back.
 */
export async function expectConvergence(commands, remoteDatabase, ownerId, createRollback) {
  const simulation = new Simulation(remoteDatabase, ownerId, createRollback);
  const { devices } = simulation;
  try {
    await simulation.start();
    for (const command of commands) await simulation.runCommand(command);
    // The first pass may only finish a paused sync.
    for (const device of [...devices, ...devices, ...devices])
      expect(await device.completeSync()).toBe('synced');
  } finally {
    for (const device of devices) await device.stop();
  }

  const serverRecords = await simulation.readServerRecords();
  for (const { app } of devices) {
    expect(app.getRecords()).toEqual(serverRecords);
    expect(app.getPendingCount()).toBe(0);
  }
  simulation.ledger.expectNothingLost(serverRecords);
}
