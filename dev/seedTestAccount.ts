import { randomUUID } from 'node:crypto';
import { inMemoryPersistence } from 'firebase/auth';
import { createFirebaseServices } from '../src/adapters/firebaseServices';
import { getAuthErrorCode } from '../src/services/auth';
import { createAppStore } from '../src/store/createAppStore';
import { recordsEdited } from '../src/store/records/recordsReducer';
import { openSession } from '../src/store/session/sessionThunks';
import { syncNow } from '../src/store/sync/syncThunks';
import { connectToEmulators } from './emulatorClients';
import { createOfflineServices } from './memory/offlineServices';
import { TEST_CREDENTIALS } from './project';
import { addFamilyYear } from './sample/familyYear';
import { RecordBuilder } from './sample/recordBuilder';

/** Creates the test account with a year of matches, unless it is there from an earlier run. */
export async function seedTestAccount(credentials = TEST_CREDENTIALS): Promise<void> {
  const clients = connectToEmulators({ persistence: inMemoryPersistence, appName: randomUUID() });
  const services = createOfflineServices(createFirebaseServices(clients));
  try {
    await services.auth.signUp(credentials);
  } catch (error) {
    if (getAuthErrorCode(error) === 'emailInUse') return;
    throw error;
  }

  await services.auth.updateDisplayName(credentials.displayName);

  const ownerId = clients.auth.currentUser?.uid;
  if (!ownerId) throw new Error(`auth.currentUser is null after signing up ${credentials.email}`);
  const builder = new RecordBuilder({ ownerId });
  addFamilyYear(builder);

  const store = createAppStore(services);
  await store.dispatch(
    openSession({ id: ownerId, email: credentials.email, displayName: credentials.displayName }),
  );
  store.dispatch(recordsEdited(builder.records));
  const outcome = await store.dispatch(syncNow());
  if (outcome !== 'synced') {
    // Without its Auth user, the next start seeds again.
    await clients.auth.currentUser?.delete();
    throw new Error(`Uploading the sample records ended with outcome "${outcome}"`);
  }
}
