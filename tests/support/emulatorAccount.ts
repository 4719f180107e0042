import { randomUUID } from 'node:crypto';
import { inMemoryPersistence } from 'firebase/auth';
import { connectToEmulators } from '../../dev/emulatorClients';
import { getPorts } from '../../dev/ports';
import { EMULATOR_PROJECT_ID } from '../../dev/project';
import { createFirebaseServices } from '../../src/adapters/firebaseServices';

/** The Firebase services of one more client that is signed in with `credentials`. */
export async function signInToEmulators(credentials) {
  const clients = connectToEmulators({ appName: randomUUID(), persistence: inMemoryPersistence });
  const services = createFirebaseServices(clients);
  await services.auth.signIn(credentials);
  return services;
}

/** Changes an Auth user on the Auth emulator, as an administrator can. */
export async function setAuthUserDisabled(ownerId, isDisabled) {
  const url = `http://127.0.0.1:${getPorts().auth}/identitytoolkit.googleapis.com/v1/projects/${EMULATOR_PROJECT_ID}/accounts:update`;
  const response = await fetch(url, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', Authorization: 'Bearer owner' },
    body: JSON.stringify({ localId: ownerId, disableUser: isDisabled }),
  });
  if (!response.ok) throw new Error(`accounts:update answered with status ${response.status}`);
}
