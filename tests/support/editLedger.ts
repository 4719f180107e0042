import {
  getFieldPartName,
  LIST_FIELDS,
  MAP_FIELDS,
  UNVERSIONED_FIELDS,
} from '../../src/domain/records/partNames';
import { ENTRY_FIELDS } from '../../src/domain/records/round';
import { listWrites } from './syncDevice';

function listNodes(records) {
  return listWrites(records).flatMap(({ record }) => [
    [record.id, record],
    ...['rounds', 'participants', 'removedParticipants'].flatMap((field) =>
      (record[field] ?? []).map((node) => [`${record.id}/${node.id}`, node]),
    ),
  ]);
}

// A merge sets these itself.
const MERGED_FIELDS = new Set(['deleted', 'deletedBy', 'notice', 'winnerParticipantIds']);

/** Every edited field that is neither a list nor a map, as `{ version, value }`. */
function listEditedFields(records) {
  const skippedSets = [LIST_FIELDS, MAP_FIELDS, UNVERSIONED_FIELDS, MERGED_FIELDS];
  return listNodes(records).flatMap(([path, node]) =>
    Object.entries(node).flatMap(([field, value]) => {
      const timestamp = node.editedAt?.[getFieldPartName(field)];
      if (!timestamp || skippedSets.some((fields) => fields.has(field))) return [];
      return [{ version: `${path}/${field}@${timestamp}`, value }];
    }),
  );
}

/** Every score and bid of `records`. `version` tells it from other values of the same entry. */
function listEntries({ matches = [] }) {
  return matches.flatMap((match) =>
    match.rounds.flatMap((round) =>
      ENTRY_FIELDS.flatMap((field) =>
        Object.entries(round[field] ?? {}).map(([key, value]) => {
          const path = `${match.id}/${round.id}/${field}:${key}`;
          const timestamp = round.editedAt?.[`${field}:${key}`] ?? 0;
          const isSeated = match.participants.some(
            (participant) => participant.key === key.split('-')[0],
          );
          const isDeleted = match.deleted || round.deleted;
          return { path, value, timestamp, isDeleted, isSeated, version: `${path}@${timestamp}` };
        }),
      ),
    ),
  );
}

function listDeletedResultVersions({ matches = [] }) {
  return matches
    .filter(({ deleted, status }) => deleted && status === 'finished')
    .map(({ id, editedAt }) => `${id}/result@${editedAt?.result}`);
}

/** Records what users and restores have written, to check the final records against it. */
export class EditLedger {
  /** By node path, then by part name. */
  latestTimestamps = {};
  /** By version. Two devices can write one entry with the same timestamp. */
  writtenValues = {};
  writtenFieldValues = {};
  /** The entries and results that a device held while it deleted their round or match. */
  deletedVersions = new Set();
  /** The entries that the server held at a restore, and so a pre-restore backup holds. */
  backedUpVersions = new Set();

  trackWrites(records) {
    for (const [path, { editedAt = {} }] of listNodes(records)) {
      const timestamps = (this.latestTimestamps[path] ??= {});
      for (const [name, timestamp] of Object.entries(editedAt))
        timestamps[name] = Math.max(timestamp, timestamps[name] ?? 0);
    }
    for (const { version, value } of listEntries(records))
      (this.writtenValues[version] ??= []).push(value);
    for (const { version, value } of listEditedFields(records))
      (this.writtenFieldValues[version] ??= []).push(value);
  }

  trackDeletions(records) {
    for (const { version, isDeleted } of listEntries(records))
      if (isDeleted) this.deletedVersions.add(version);
    for (const version of listDeletedResultVersions(records)) this.deletedVersions.add(version);
  }

  trackPreRestoreBackup(records) {
    for (const { version } of listEntries(records)) this.backedUpVersions.add(version);
  }

  expectNothingLost(records) {
    const nodesByPath = new Map(listNodes(records));
    const outdatedParts = Object.entries(this.latestTimestamps).flatMap(([path, timestamps]) =>
      Object.keys(timestamps)
        .filter((name) => !(nodesByPath.get(path)?.editedAt?.[name] >= timestamps[name]))
        .map((name) => `${path}/${name}`),
    );
    expect([...nodesByPath.keys()].sort()).toEqual(Object.keys(this.latestTimestamps).sort());
    expect(outdatedParts).toEqual([]);
    for (const { version, value } of listEditedFields(records))
      expect(this.writtenFieldValues[version]).toContainEqual(value);

    // An entry is gone only if a later edit has replaced it, or a restore has backed it up.
    const entries = listEntries(records);
    const finalVersions = new Set(entries.map(({ version }) => version));
    const lostVersions = Object.keys(this.writtenValues).filter((version) => {
      const [, nodePath, partName, timestamp] = /^(.*)\/(.*)@(.*)$/.exec(version);
      const isReplaced = nodesByPath.get(nodePath).editedAt?.[partName] > Number(timestamp);
      return !finalVersions.has(version) && !isReplaced && !this.backedUpVersions.has(version);
    });
    expect(lostVersions).toEqual([]);
    for (const { version, value } of entries)
      expect(this.writtenValues[version]).toContainEqual(value);

    const hiddenEntries = entries.filter(({ version, isDeleted, isSeated }) =>
      isDeleted ? !this.deletedVersions.has(version) : !isSeated,
    );
    expect(hiddenEntries).toEqual([]);
    for (const version of listDeletedResultVersions(records))
      expect(this.deletedVersions).toContain(version);
  }
}
