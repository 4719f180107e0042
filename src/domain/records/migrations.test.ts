import { readFormat1Records } from '../../../tests/support/format1';
import { getFinalTotals } from '../match/results';
import { mergeRecords } from '../merge';
import { COLLECTION_NAMES, RECORD_SCHEMAS } from './collections';
import { getPlayedRounds } from './match';
import { migrateRecord, parseRecord } from './migrations';
import { editRecord } from './parts';

const storedRecords = readFormat1Records();

describe.each(COLLECTION_NAMES)('%s of format 1', (name) => {
  const records = storedRecords[name].map((fields) => migrateRecord(name, fields));

  test('become records that the schema parses unchanged', () => {
    expect(records.map((record) => RECORD_SCHEMAS[name].parse(record))).toStrictEqual(records);
  });

  test('keep id and updatedAt', () => {
    expect(records).toMatchObject(
      storedRecords[name].map(({ id, updatedAt }) => ({ id, updatedAt })),
    );
  });

  test('are returned unchanged by a second migration', () => {
    expect(migrateRecord(name, records[0])).toBe(records[0]);
  });

  test('are unchanged by a merge with themselves', () => {
    expect(records.map((record) => mergeRecords(record, record))).toEqual(records);
  });
});

test.each([25_400, 12_500])(
  'a total of %i that was spread over rounds has no played round',
  (total) => {
    const matches = storedRecords.matches.map((fields) => migrateRecord('matches', fields));

    expect(getPlayedRounds(matches.find((match) => getFinalTotals(match)[0] === total))).toEqual(
      [],
    );
  },
);

test('a match that ended before it started ends at its start', () => {
  const fields = {
    ...storedRecords.matches[0],
    status: 'finished',
    startedAt: 2_000,
    endedAt: 1_000,
  };

  expect(migrateRecord('matches', fields).endedAt).toBe(2_000);
});

test('a later edit under format 1 does not undo an edit of another part', () => {
  const [fields] = storedRecords.players;
  const archived = editRecord(
    migrateRecord('players', fields),
    { archived: !fields.archived },
    fields.updatedAt + 1,
  );
  const renamed = migrateRecord('players', {
    ...fields,
    name: 'Zoe',
    updatedAt: fields.updatedAt + 2,
  });

  expect(mergeRecords(renamed, archived)).toMatchObject({
    name: 'Zoe',
    archived: !fields.archived,
  });
});

test('a document that no migration can read is invalid', () => {
  expect(parseRecord('matches', { schemaVersion: 1, rounds: 7 }).reason).toBe('invalid');
});
