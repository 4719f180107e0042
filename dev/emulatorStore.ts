import { randomUUID } from 'node:crypto';
import { inMemoryPersistence } from 'firebase/auth';
import { createFirebaseServices } from '../src/adapters/firebaseServices';
import type { SignInFields } from '../src/domain/account';
import type { Services } from '../src/services';
import { createAppStore } from '../src/store/createAppStore';
import { openSession } from '../src/store/session/sessionThunks';
import type { AppStore } from '../src/store/types';
import { connectToEmulators } from './emulatorClients';
import { createOfflineServices } from './memory/offlineServices';

export interface EmulatorStore {
  store: AppStore;
  services: Services;
  ownerId: string;
}

/** A signed-in device without screens. It syncs only when `syncNow` is dispatched. */
export async function openEmulatorStore(
  credentials: SignInFields,
  overrides: Partial<Services> = {},
): Promise<EmulatorStore> {
  const clients = connectToEmulators({ persistence: inMemoryPersistence, appName: randomUUID() });
  const services = createOfflineServices({ ...createFirebaseServices(clients), ...overrides });
  await services.auth.signIn(credentials);
  const ownerId = clients.auth.currentUser?.uid;
  if (!ownerId) throw new Error(`auth.currentUser is null after signing in ${credentials.email}`);

  const store = createAppStore(services);
  await store.dispatch(openSession({ id: ownerId, email: credentials.email, displayName: '' }));
  return { store, services, ownerId };
}
