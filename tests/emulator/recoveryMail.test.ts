import { inMemoryPersistence } from 'firebase/auth';
import { connectToEmulators } from '../../dev/emulatorClients';
import { createFirebaseAuthService } from '../../src/adapters/firebaseAuth';
import { registerAuthUser } from '../support/authUsers';

test('requesting a recovery mail sets the languageCode of Auth', async () => {
  const { email } = await registerAuthUser();
  const { auth } = connectToEmulators({ persistence: inMemoryPersistence, appName: email });
  await createFirebaseAuthService(auth).sendPasswordReset(email, 'pt-BR');

  expect(auth.languageCode).toBe('pt-BR');
});
