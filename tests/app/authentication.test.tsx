import { screen } from '@testing-library/react-native';
import { AuthError } from '../../src/services/auth';
import {
  fillField,
  pressButton,
  renderApp,
  renderOfflineApp,
  renderSignedOutApp,
} from '../support/app';
import { createCredentials, registerAuthUser } from '../support/authUsers';
import { createEmulatorDevice, submitSignIn, submitSignUp } from '../support/emulatorDevice';

test('signing in ignores spaces around the e-mail', async () => {
  const credentials = await registerAuthUser();
  await renderApp(createEmulatorDevice());
  await submitSignIn({ ...credentials, email: ` ${credentials.email} ` });

  expect(await screen.findByRole('tab', { name: 'Matches' })).toBeOnTheScreen();
});

test.each([
  ['an incorrect password', { password: 'incorrect' }],
  ['an unknown e-mail', { email: 'nobody@example.test' }],
])('%s gets the neutral error', async (_title, changes) => {
  await renderApp(createEmulatorDevice());
  await submitSignIn({ ...(await registerAuthUser()), ...changes });

  expect(
    await screen.findByRole('alert', { name: 'E-mail or password incorrect.' }),
  ).toBeOnTheScreen();
});

test('signing up with an e-mail in use says so', async () => {
  await renderApp(createEmulatorDevice());
  await submitSignUp(await registerAuthUser());

  expect(await screen.findByRole('alert', { name: /already has an account/ })).toBeOnTheScreen();
});

test.each([
  ['a 7-character password', { password: '7letter' }, 'Use at least 8 characters.'],
  ['a blank name', { displayName: ' ' }, 'Enter a name.'],
  ['a 41-character name', { displayName: 'x'.repeat(41) }, 'Use at most 40 characters.'],
  ['an e-mail without a domain', { email: 'ana' }, /^Enter an e-mail address/],
  ['a comma in the domain', { email: 'ana@gmail,com' }, /^Enter an e-mail address/],
])('signing up rejects %s', async (_title, changes, expectedMessage) => {
  await renderSignedOutApp();
  await submitSignUp({ ...createCredentials(), ...changes });

  expect(await screen.findByRole('alert', { name: expectedMessage })).toBeOnTheScreen();
});

test.each([
  ['network', /^No connection/],
  ['tooManyAttempts', /^Too many attempts/],
])('the sign-in error %s is explained', async (code, expectedMessage) => {
  await renderSignedOutApp({ signIn: () => Promise.reject(new AuthError(code)) });
  await submitSignIn(createCredentials());

  expect(await screen.findByRole('alert', { name: expectedMessage })).toBeOnTheScreen();
});

test('recovery without a connection does not claim that a link was sent', async () => {
  await renderSignedOutApp();
  await pressButton('Forgot password?');
  await fillField('E-mail', 'ana@example.test');
  await pressButton('Send link');

  expect(await screen.findByRole('alert', { name: /^No connection/ })).toBeOnTheScreen();
});

test('the password can be shown', async () => {
  await renderSignedOutApp();
  await pressButton('Show password');

  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
});

test('a signed-in user starts the app while the auth service does not answer', async () => {
  const services = await renderOfflineApp();

  await renderApp({ ...services, auth: { ...services.auth, subscribe: () => () => undefined } });

  expect(screen.getByRole('tab', { name: 'Matches' })).toBeOnTheScreen();
});
