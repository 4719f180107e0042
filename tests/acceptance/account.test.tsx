import { screen } from '@testing-library/react-native';
import { fillField, openTab, pressButton } from '../support/app';
import { signUp, submitSignIn } from '../support/emulatorDevice';
import { addPlayer } from '../support/rosterActions';
import { createBackup, PRE_RESTORE_ROW, signOut, startRestore } from '../support/settingsActions';

test('acceptance 8: a password change needs the current password, and the new one signs in', async () => {
  const { email, password } = await signUp();
  await openTab('Settings');
  await pressButton('Change password');
  await fillField('Current password', 'incorrect');
  await fillField('New password', 'new-password');
  await pressButton('Save password');
  expect(await screen.findByText('That password is incorrect.')).toBeOnTheScreen();

  await fillField('Current password', password);
  await pressButton('Save password');
  await screen.findByText(/^Password changed\./);
  await signOut();
  await submitSignIn({ email, password: 'new-password' });

  expect(await screen.findByText(/^No matches yet\./)).toBeOnTheScreen();
});

test('acceptance 9: a restore returns a deleted player and lists a pre-restore backup', async () => {
  await signUp();
  await openTab('Players & Teams');
  await addPlayer('Ben');
  await createBackup();
  await openTab('Players & Teams');
  await pressButton(/^Ben, /);
  await pressButton('Delete');
  await screen.findByText(/^Add your first player/);

  await startRestore();
  await pressButton('Done');

  expect(await screen.findByRole('button', { name: PRE_RESTORE_ROW })).toBeOnTheScreen();
  await pressButton('Back');
  await openTab('Players & Teams');
  expect(await screen.findByRole('button', { name: /^Ben, / })).toBeOnTheScreen();
});
