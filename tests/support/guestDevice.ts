import { createSeededStorage } from '../../dev/memory/seededStorage';
import { RecordBuilder } from '../../dev/sample/recordBuilder';
import { GUEST_OWNER_ID } from '../../src/domain/account';
import { writeStoredSession } from '../../src/storage/storedSession';

/** The storage of a guest with Ana, Carla, a finished match of theirs and a running one. */
export async function createGuestStorage() {
  const builder = new RecordBuilder({ ownerId: GUEST_OWNER_ID, seed: 2 });
  const options = {
    game: builder.addGame('dominoes'),
    competitors: builder.addPlayers('Ana', 'Carla'),
  };
  builder.addMatch({ ...options, rounds: [[20, 101]] });
  builder.addMatch({ ...options, rounds: [[30, 12]], status: 'active' });
  const storage = await createSeededStorage(builder.records, GUEST_OWNER_ID);
  await writeStoredSession({ storage }, { owner: GUEST_OWNER_ID });
  return storage;
}

export function listGuestKeys(storage) {
  return [...storage.values.keys()].filter((key) => key.includes(`/accounts/${GUEST_OWNER_ID}/`));
}

export async function waitUntil(isTrue, timeoutMs = 30_000) {
  const deadline = Date.now() + timeoutMs;
  while (!(await isTrue())) {
    if (Date.now() > deadline) throw new Error(`Still false after ${timeoutMs} ms: ${isTrue}`);
    await new Promise((resolve) => setTimeout(resolve, 5));
  }
}
