import { initializeApp } from 'firebase/app';
import { connectAuthEmulator, type Persistence } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore/lite';
import { connectFunctionsEmulator } from 'firebase/functions';
import { createFirebaseClients, type FirebaseClients } from '../src/adapters/firebaseServices';
import { getPorts } from './ports';
import { EMULATOR_PROJECT_ID } from './project';

interface EmulatorOptions {
  persistence: Persistence;
  host?: string;
  /** Firebase keeps one Auth user per app name, so each simulated device needs its own. */
  appName?: string;
}

export function connectToEmulators({
  persistence,
  host = '127.0.0.1',
  appName,
}: EmulatorOptions): FirebaseClients {
  const ports = getPorts();
  const app = initializeApp({ projectId: EMULATOR_PROJECT_ID, apiKey: 'emulator' }, appName);
  const clients = createFirebaseClients(app, persistence);
  connectAuthEmulator(clients.auth, `http://${host}:${ports.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(clients.firestore, host, ports.firestore);
  connectFunctionsEmulator(clients.functions, host, ports.functions);
  return clients;
}
