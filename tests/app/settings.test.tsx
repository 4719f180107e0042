import { act, screen } from '@testing-library/react-native';
import { RecordBuilder } from '../../dev/sample/recordBuilder';
import { AccountError } from '../../src/services/accountFunctions';
import {
  fillField,
  getFrontLayer,
  openTab,
  pressButton,
  pressControl,
  renderApp,
  renderOfflineApp,
} from '../support/app';
import { createEmulatorDevice, signUp, submitSignIn } from '../support/emulatorDevice';
import { addRound, pickMenuItem, startMatch } from '../support/matchActions';
import {
  BACKUP_ROW,
  createBackup,
  openBackups,
  PRE_RESTORE_ROW,
  startRestore,
  submitDeletion,
} from '../support/settingsActions';

/** Signs up on a device whose first call of the account function `name` rejects with `code`. */
async function signUpWithFailingCall(name, code = 'unknown') {
  const device = createEmulatorDevice();
  const functionSpy = jest
    .spyOn(device.accountFunctions, name)
    .mockRejectedValueOnce(new AccountError(code));
  return { functionSpy, credentials: await signUp(device) };
}

describe('profile and theme', () => {
  test('shows the new name after an edit', async () => {
    await signUp();
    await openTab('Settings');

    await pressButton(/Edit name$/);
    await fillField('Name', ' Ana Lima ');
    await pressButton('Save name');

    expect(await screen.findByRole('button', { name: /^Ana Lima, / })).toBeOnTheScreen();
  });

  test('keeps the typed name when the request fails', async () => {
    await renderOfflineApp();
    await openTab('Settings');

    await pressButton(/Edit name$/);
    await fillField('Name', 'Ana Lima');
    await pressButton('Save name');

    expect(await screen.findByText(/^No connection\./)).toBeOnTheScreen();
    expect(getFrontLayer().getByLabelText('Name')).toHaveDisplayValue('Ana Lima');
  });

  test('keeps the theme after a restart', async () => {
    const services = await renderOfflineApp();
    await openTab('Settings');
    await pressControl('radio', 'Dark');

    await renderApp(services);
    await openTab('Settings');

    expect(screen.getByRole('radio', { name: 'Dark' })).toBeChecked();
  });
});

describe('backups', () => {
  test('a restore returns a deleted match', async () => {
    await signUp();
    await startMatch('Dominoes', ['Ana', 'Ben']);
    await addRound(105, 20);
    await pressButton('Finish match');
    await pressButton('Back');
    await createBackup();
    await openTab('Matches');
    await pressButton(/Ana won with 105/);
    await pickMenuItem('Delete match');
    await screen.findByText(/^No matches yet\./);

    await startRestore();
    await pressButton('Done');

    await screen.findByRole('button', { name: PRE_RESTORE_ROW });
    await pressButton('Back');
    await openTab('Matches');
    expect(await screen.findByRole('button', { name: /Ana won with 105/ })).toBeOnTheScreen();
  });

  test('a restore stays disabled until the whole word is typed', async () => {
    await signUp();
    await createBackup();
    await openBackups();
    await pressButton(BACKUP_ROW);

    await fillField('Type RESTORE to confirm', 'RESTOR');

    expect(screen.getByRole('button', { name: 'Restore backup' })).toBeDisabled();
  });

  test('a failed restore is retried with the same requestId', async () => {
    const { functionSpy } = await signUpWithFailingCall('restoreBackup');
    await createBackup();
    await startRestore();
    await screen.findByText(/^The restore didn’t finish\./);

    await pressButton('Try again');

    await screen.findByText('Backup restored');
    await pressButton('Done');
    await screen.findByRole('button', { name: PRE_RESTORE_ROW });
    const [[firstRequest], [secondRequest]] = functionSpy.mock.calls;
    expect(secondRequest).toEqual(firstRequest);
  });

  test('an unreachable function shows an error', async () => {
    await signUpWithFailingCall('createBackup');
    await openTab('Settings');

    await pressButton(/^Backup now/);

    expect(await screen.findByText(/^Couldn’t make the backup\./)).toBeOnTheScreen();
  });

  test('a rejected Auth user leads to sign-in', async () => {
    await signUpWithFailingCall('createBackup', 'sessionExpired');
    await openTab('Settings');

    await pressButton(/^Backup now/);

    expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });

  test('a failed list loads on "Try again"', async () => {
    await signUpWithFailingCall('listBackups');
    await openBackups();

    await pressButton('Try again');

    expect(await screen.findByText('No backups yet')).toBeOnTheScreen();
  });

  test('"Backup now" says that the device is offline', async () => {
    await renderOfflineApp();
    await openTab('Settings');

    await pressButton(/^Backup now/);

    expect(await screen.findByText('You’re offline. Connect and try again.')).toBeOnTheScreen();
  });
});

describe('account', () => {
  test('sign-out states the number of pending changes', async () => {
    const builder = new RecordBuilder();
    builder.addPlayers('Ana', 'Ben');
    await renderOfflineApp(builder.records);
    await openTab('Settings');

    await pressButton('Sign out');

    expect(getFrontLayer().getByText('2 changes haven’t synced yet.')).toBeOnTheScreen();
  });

  test('deletion with an incorrect password calls no function', async () => {
    const { functionSpy } = await signUpWithFailingCall('deleteAccount');

    await submitDeletion('incorrect');

    expect(await screen.findByText('That password is incorrect.')).toBeOnTheScreen();
    expect(functionSpy).not.toHaveBeenCalled();
  });

  test('deletion calls no function if it is closed during the password check', async () => {
    const device = createEmulatorDevice();
    const functionSpy = jest.spyOn(device.accountFunctions, 'deleteAccount');
    const { password } = await signUp(device);
    let acceptPassword;
    device.auth.reauthenticate = () => new Promise((resolve) => (acceptPassword = resolve));
    await submitDeletion(password);

    await pressButton('Close');
    await act(async () => acceptPassword());

    expect(functionSpy).not.toHaveBeenCalled();
  });

  test('a retried deletion removes the Auth user', async () => {
    const { credentials } = await signUpWithFailingCall('deleteAccount');
    await submitDeletion(credentials.password);
    await screen.findByText(/^The deletion didn’t finish\./);

    await pressButton('Delete my account for good');

    await screen.findByRole('button', { name: 'Sign in' });
    await submitSignIn(credentials);
    expect(await screen.findByText('E-mail or password incorrect.')).toBeOnTheScreen();
  });

  test('deletion asks for the password again when the sign-in is too old', async () => {
    const { credentials } = await signUpWithFailingCall('deleteAccount', 'recentSignInRequired');

    await submitDeletion(credentials.password);

    expect(await screen.findByText(/Enter your password again/)).toBeOnTheScreen();
    expect(getFrontLayer().getByLabelText('Password')).toHaveDisplayValue('');
  });
});
