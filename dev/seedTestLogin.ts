import { inMemoryPersistence } from 'firebase/auth';
import { createFirebaseServices } from '../src/adapters/firebaseServices';
import { getAuthErrorCode } from '../src/services/auth';
import { connectToEmulators } from './emulatorClients';
import { TEST_LOGIN } from './project';

/** Creates the test login on the emulators, unless it is there from an earlier run. */
export async function seedTestLogin(): Promise<void> {
  const { auth } = createFirebaseServices(connectToEmulators({ persistence: inMemoryPersistence }));
  try {
    await auth.signUp(TEST_LOGIN);
  } catch (error) {
    if (getAuthErrorCode(error) !== 'emailInUse') throw error;
  }
}
