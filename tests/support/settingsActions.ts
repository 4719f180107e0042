import { screen } from '@testing-library/react-native';
import { fillField, openTab, pressButton } from './app';

export const BACKUP_ROW = /^\d+ \w+ \d{4}, \d\d:\d\d, /;
export const PRE_RESTORE_ROW = /^\d+ \w+ \d{4}, \d\d:\d\d, Pre-restore, /;

export async function createBackup() {
  await openTab('Settings');
  await pressButton(/^Backup now/);
  await screen.findByText('Backup saved.');
}

export async function openBackups() {
  await openTab('Settings');
  await pressButton(/^Restore, /);
}

/** Opens the only backup and confirms its restore. */
export async function startRestore() {
  await openBackups();
  await pressButton(BACKUP_ROW);
  await fillField('Type RESTORE to confirm', 'RESTORE');
  await pressButton('Restore backup');
}

export async function signOut() {
  await openTab('Settings');
  await pressButton('Sign out');
  await pressButton('Sign out');
  await screen.findByRole('button', { name: 'Sign in' });
}

export async function submitDeletion(password) {
  await openTab('Settings');
  await pressButton('Delete account');
  await fillField('Password', password);
  await pressButton('Delete my account for good');
}
