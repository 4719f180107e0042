import fc from 'fast-check';
import { computeRestoreChanges } from '../../src/domain/backup/restore';
import { createMatch } from '../../src/domain/match/create';
import {
  addRound,
  changeMatchStart,
  editRound,
  finishMatch,
  reopenMatch,
} from '../../src/domain/match/edits';
import { editRecord } from '../../src/domain/records/base';
import { createEditContext, flushStorage } from '../../src/store/records/recordThunks';
import { SimulatedDevice } from './simulatedDevice';
import { buildActiveMatch, listWrites, readServerRecords } from './syncDevice';

const HOUR_MS = 3_600_000;
const CLOCK_OFFSETS_MS = [-HOUR_MS, 0, HOUR_MS];

const pickItem = (items, value) => items[value % items.length];

function editAnyRound(match, value, changes, now) {
  const round = pickItem(match.rounds, value);
  return round ? editRound(match, round.id, changes, now) : match;
}

const MATCH_EDITS = {
  addRound: (match, value, context) => addRound(match, [value, 1], context),
  editRound: (match, value, { now }) => editAnyRound(match, value, { points: [2, value] }, now),
  deleteRound: (match, value, { now }) => editAnyRound(match, value, { deleted: true }, now),
  editNotes: (match, value, { now }) => editRecord(match, { notes: `Note ${value}` }, now),
  finishMatch: (match, _value, { now }) => finishMatch(match, {}, now),
  reopenMatch: (match, _value, { now }) => reopenMatch(match, now),
  deleteMatch: (match, _value, { now }) => editRecord(match, { deleted: true }, now),
  changeMonth: (match, value, { now }) => changeMatchStart(match, now - value * 240 * HOUR_MS, now),
  startRematch: ({ gameId, ruleSnapshot, participants }, _value, context) => {
    const competitors = participants.map(({ playerId }) => ({ id: playerId }));
    return createMatch({ gameId, rules: ruleSnapshot, competitors }, context);
  },
};

const PLAYER_EDITS = {
  renamePlayer: (player, value, { now }) => editRecord(player, { name: `Player ${value}` }, now),
  deletePlayer: (player, _value, { now }) => editRecord(player, { deleted: true }, now),
};

const COMMAND_WEIGHTS = {
  ...Object.fromEntries(Object.keys({ ...MATCH_EDITS, ...PLAYER_EDITS }).map((name) => [name, 1])),
  addRound: 6,
  advanceSync: 6,
  completeSync: 3,
  dropMessage: 2,
  loseAcknowledgement: 2,
  delayRequest: 2,
  deliverDelayedRequest: 2,
  crash: 3,
  createBackup: 1,
  restoreBackup: 2,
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

/** Every separately merged part of `records`: a record's own fields, a result or a round. */
function listParts(records) {
  return listWrites(records).flatMap(({ record }) => [
    record,
    ...(record.rounds ?? []),
    ...(record.rounds ? [{ id: `${record.id}/result`, updatedAt: record.resultUpdatedAt }] : []),
  ]);
}

/** Three devices of one account, with clocks an hour apart. */
class Simulation {
  time = Date.UTC(2026, 5, 1);
  /** By part id, the greatest `updatedAt` that any device or restore has written. */
  latestTimestamps = {};
  /** The parts that a user or a restore has deleted at some time. */
  deletedIds = new Set();

  constructor(remoteDatabase, ownerId) {
    const { records, builder } = buildActiveMatch(ownerId, this.time);
    Object.assign(this, { remoteDatabase, ownerId, backup: records });
    this.devices = CLOCK_OFFSETS_MS.map(
      (offset) =>
        new SimulatedDevice({
          remoteDatabase,
          ownerId,
          getNow: () => this.time + offset,
          createId: builder.context.createId,
        }),
    );
  }

  async start() {
    await this.restoreBackup();
    for (const device of this.devices) {
      await device.start();
      await device.completeSync();
    }
  }

  async runCommand({ name, deviceIndex, value }) {
    const device = this.devices[deviceIndex];
    this.time += 1_000;
    if (name in MATCH_EDITS) await this.editRecord(device, 'matches', MATCH_EDITS[name], value);
    else if (name in PLAYER_EDITS)
      await this.editRecord(device, 'players', PLAYER_EDITS[name], value);
    else await this[name](device, value);
  }

  async editRecord({ app }, collectionName, applyEdit, value) {
    const record = pickItem(app.getRecords()[collectionName], value);
    const changes = {
      [collectionName]: [applyEdit(record, value, app.dispatch(createEditContext()))],
    };
    app.editRecords(changes);
    await app.dispatch(flushStorage());
    this.trackWrites(changes);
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
    const changes = computeRestoreChanges(this.backup, await this.readServerRecords(), this.time);
    const revision = await remoteDatabase.getRevision(ownerId);
    await remoteDatabase.commitRecords(ownerId, revision, listWrites(changes));
    this.trackWrites(changes);
  }

  readServerRecords() {
    return readServerRecords(this.remoteDatabase, this.ownerId);
  }

  trackWrites(records) {
    for (const { id, updatedAt, deleted } of listParts(records)) {
      this.latestTimestamps[id] = Math.max(updatedAt, this.latestTimestamps[id] ?? 0);
      if (deleted) this.deletedIds.add(id);
    }
  }
}

/** Runs `commands`, lets every device sync, and checks that nothing differs and nothing is lost. */
export async function expectConvergence(commands, remoteDatabase, ownerId) {
  const simulation = new Simulation(remoteDatabase, ownerId);
  const { devices } = simulation;
  try {
    await simulation.start();
    for (const command of commands) await simulation.runCommand(command);
    for (const device of [...devices, ...devices])
      expect(await device.completeSync()).toBe('synced');
  } finally {
    for (const device of devices) await device.stop();
  }

  const serverRecords = await simulation.readServerRecords();
  for (const { app } of devices) {
    expect(app.getRecords()).toEqual(serverRecords);
    expect(app.getPendingCount()).toBe(0);
  }
  const parts = listParts(serverRecords);
  expect(Object.fromEntries(parts.map(({ id, updatedAt }) => [id, updatedAt]))).toEqual(
    simulation.latestTimestamps,
  );
  expect(parts.filter(({ id, deleted }) => deleted && !simulation.deletedIds.has(id))).toEqual([]);
}
