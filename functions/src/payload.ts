import { gunzipSync, gzipSync } from 'node:zlib';
import type { DocumentReference } from 'firebase-admin/firestore';
import * as z from 'zod';
import {
  RECORD_SCHEMAS,
  type RecordSet,
  type CollectionName,
  type RecordByCollection,
} from '../../src/domain/records/collections';
import { migrateRecord } from '../../src/domain/records/migrations';

// A Firestore document holds at most 1 MiB.
const CHUNK_SIZE_BYTES = 900_000;

function createListSchema<Name extends CollectionName>(
  name: Name,
): z.ZodType<RecordByCollection[Name][]> {
  const recordSchema: z.ZodType<RecordByCollection[Name]> = RECORD_SCHEMAS[name];
  return z.array(
    z.preprocess((fields: Record<string, unknown>) => migrateRecord(name, fields), recordSchema),
  );
}

const payloadSchema: z.ZodType<RecordSet> = z.object({
  players: createListSchema('players'),
  teams: createListSchema('teams'),
  games: createListSchema('games'),
  championships: createListSchema('championships'),
  matches: createListSchema('matches'),
});

export function encodePayload(records: RecordSet): Buffer {
  return gzipSync(JSON.stringify(records));
}

/** Throws if a chunk is missing or altered, since gzip has a checksum, or if a record is invalid. */
export function decodePayload(payload: Buffer): RecordSet {
  return payloadSchema.parse(JSON.parse(gunzipSync(payload).toString()));
}

export async function writeChunks(backup: DocumentReference, payload: Buffer): Promise<void> {
  for (let index = 0; index * CHUNK_SIZE_BYTES < payload.length; index++) {
    const data = payload.subarray(index * CHUNK_SIZE_BYTES, (index + 1) * CHUNK_SIZE_BYTES);
    await backup.collection('chunks').doc(String(index)).create({ index, data });
  }
}

export async function readChunks(backup: DocumentReference): Promise<Buffer> {
  const { docs } = await backup.collection('chunks').orderBy('index').get();
  return Buffer.concat(docs.map((chunk) => chunk.get('data') as Buffer));
}
