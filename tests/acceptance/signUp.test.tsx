import { screen } from '@testing-library/react-native';
import { fillField, pressButton, renderApp } from '../support/app';
import { createEmulatorDevice, signUp } from '../support/emulatorDevice';

test('acceptance 1: signing up lands on an empty Matches tab', async () => {
  await signUp();

  expect(screen.getByText('No matches yet. Start one.')).toBeOnTheScreen();
  expect(screen.getByRole('tab', { name: 'Matches' })).toBeSelected();
});

test('acceptance 12: recovery for an unknown e-mail shows the neutral message', async () => {
  await renderApp(createEmulatorDevice());

  await pressButton('Forgot password?');
  await fillField('E-mail', 'nobody@example.test');
  await pressButton('Send link');

  expect(await screen.findByText('If the account exists, a link was sent.')).toBeOnTheScreen();
});
