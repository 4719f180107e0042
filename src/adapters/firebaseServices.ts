import type { FirebaseApp } from 'firebase/app';
import { initializeAuth, type Auth, type Persistence } from 'firebase/auth';
import { initializeFirestore, setLogLevel, type Firestore } from 'firebase/firestore/lite';
import { getFunctions, type Functions } from 'firebase/functions';
import type { Services } from '../services';
import { createFirebaseAccountFunctions } from './firebaseAccountFunctions';
import { createFirebaseAuthService } from './firebaseAuth';
import { createFirestoreDatabase } from './firestoreDatabase';

export interface FirebaseClients {
  auth: Auth;
  firestore: Firestore;
  functions: Functions;
}

export type FirebaseServices = Pick<Services, 'auth' | 'accountFunctions' | 'remoteDatabase'>;

export function createFirebaseClients(app: FirebaseApp, persistence: Persistence): FirebaseClients {
  // At its default level, the SDK logs each failed request with all of the user's records in it.
  setLogLevel('error');
  return {
    auth: initializeAuth(app, { persistence }),
    firestore: initializeFirestore(app, { ignoreUndefinedProperties: true }),
    functions: getFunctions(app),
  };
}

export function createFirebaseServices({
  auth,
  firestore,
  functions,
}: FirebaseClients): FirebaseServices {
  return {
    auth: createFirebaseAuthService(auth),
    accountFunctions: createFirebaseAccountFunctions(functions, firestore),
    remoteDatabase: createFirestoreDatabase(firestore),
  };
}
