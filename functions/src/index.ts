import { initializeApp } from 'firebase-admin/app';
import { getAuth, type DecodedIdToken } from 'firebase-admin/auth';
import { getFirestore, type DocumentReference } from 'firebase-admin/firestore';
import {
  HttpsError,
  onCall,
  type CallableOptions,
  type CallableRequest,
} from 'firebase-functions/https';
import * as z from 'zod';
import { FUNCTION_TIMEOUT_SECONDS, restoreRequestSchema } from '../../src/domain/backup/schemas';
import { backUpAccount } from './backups';
import { deleteAccountAndAuthUser } from './deletion';
import { getAuthUserStatus } from './authUsers';
import { createFunctionError } from './functionErrors';
import { restoreAccount } from './restore';

const OPTIONS: CallableOptions = {
  memory: '1GiB',
  timeoutSeconds: FUNCTION_TIMEOUT_SECONDS,
  maxInstances: 10,
  // A call holds a whole account in memory, and an instance takes 80 calls at once by default.
  concurrency: 1,
};

interface Call<Input> {
  /** Derived from the ID token alone, so that no input can name another user's data. */
  account: DocumentReference;
  token: DecodedIdToken;
  input: Input;
}

initializeApp();

function parseCall<Input>(
  { auth, data }: CallableRequest<unknown>,
  inputSchema: z.ZodType<Input>,
): Call<Input> {
  if (!auth) throw createFunctionError('sessionExpired', 'The request has no ID token');
  const result = inputSchema.safeParse(data);
  if (!result.success) throw new HttpsError('invalid-argument', z.prettifyError(result.error));
  return {
    account: getFirestore().collection('users').doc(auth.uid),
    token: auth.token,
    input: result.data,
  };
}

async function requireValidAuthUser(token: DecodedIdToken): Promise<void> {
  const status = await getAuthUserStatus(getAuth(), token);
  if (status !== 'valid')
    throw createFunctionError('sessionExpired', `Auth user "${token.uid}" is ${status}`);
}

export const createBackup = onCall<unknown>(OPTIONS, async (request) => {
  const { account, token } = parseCall(request, z.null());
  await requireValidAuthUser(token);
  await backUpAccount(account, Date.now());
});

export const restoreBackup = onCall<unknown>(OPTIONS, async (request) => {
  const { account, token, input } = parseCall(request, restoreRequestSchema);
  await requireValidAuthUser(token);
  await restoreAccount(account, input, Date.now);
});

export const deleteAccount = onCall<unknown>(OPTIONS, async (request) => {
  const { account, token } = parseCall(request, z.null());
  await deleteAccountAndAuthUser(account, getAuth(), token.auth_time, Date.now());
});
