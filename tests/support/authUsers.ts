import { randomUUID } from 'node:crypto';
import { getPorts } from '../../dev/ports';

export function createCredentials() {
  return { displayName: 'Ana', email: `${randomUUID()}@example.test`, password: '8letters' };
}

/** Creates an account on the Auth emulator without the app. */
export async function registerAuthUser() {
  const credentials = createCredentials();
  const url = `http://127.0.0.1:${getPorts().auth}/identitytoolkit.googleapis.com/v1/accounts:signUp?key=emulator`;
  const response = await fetch(url, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(credentials),
  });
  const { localId } = await response.json();
  return { ...credentials, ownerId: localId };
}
