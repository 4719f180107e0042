import { screen } from '@testing-library/react-native';
import { fillField, pressButton, renderApp } from '../support/app';
import { pickMenuItem, renderWithHistory } from '../support/matchActions';

async function openMatchDetail(overrides) {
  const services = await renderWithHistory(overrides);
  await pressButton(/^Hearts, Ana won with 36/);
  return services;
}

test('shows the lowest total as the winner', async () => {
  await openMatchDetail();

  expect(screen.getByRole('heading', { name: 'Ana wins' })).toBeOnTheScreen();
});

test('shows the duration', async () => {
  await openMatchDetail();

  expect(screen.getByText('10 Jun 2026 · 10 min')).toBeOnTheScreen();
});

test('notes are there after a restart', async () => {
  const services = await openMatchDetail();
  await pressButton('Add notes');
  await fillField('Notes', 'Ben took every queen.');
  await pressButton('Save notes');

  await renderApp(services);
  await pressButton(/^Hearts,/);

  expect(screen.getByText('Ben took every queen.')).toBeOnTheScreen();
});

test('closing edited notes asks first', async () => {
  await openMatchDetail();
  await pressButton('Add notes');
  await fillField('Notes', 'Unsaved');
  await pressButton('Cancel');

  expect(screen.getByRole('heading', { name: 'Discard your changes?' })).toBeOnTheScreen();
});

test('Rematch prefills the game and the line-up', async () => {
  await openMatchDetail();
  await pressButton('Rematch');

  for (const name of [/^Game: Hearts/, 'Remove Ana', 'Remove Ben'])
    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
});

test('Reopen returns to scoring without an immediate prompt', async () => {
  await openMatchDetail();
  await pickMenuItem('Reopen');

  expect(screen.getByRole('button', { name: 'Add round 3' })).toBeOnTheScreen();
  expect(screen.queryByText('Finish?')).toBeNull();
});

test('deleting can be undone', async () => {
  await openMatchDetail();
  await pickMenuItem('Delete match');
  expect(screen.getByText('No matches yet. Start one.')).toBeOnTheScreen();

  await pressButton('Undo');

  expect(screen.getByRole('button', { name: /^Hearts, Ana won with 36, Today/ })).toBeOnTheScreen();
});

test('the date can be corrected', async () => {
  await openMatchDetail();
  await pickMenuItem('Change date');
  await pressButton('3');

  expect(screen.getByText('3 Jun 2026 · 10 min')).toBeOnTheScreen();
});

test('the round table has a height, which Yoga needs inside a ScrollView', async () => {
  await openMatchDetail();

  expect(screen.getByTestId('roundTable')).toHaveStyle({ height: 140 });
});

test('the result is shared as text', async () => {
  const shareText = jest.fn(() => Promise.resolve());
  await openMatchDetail({ files: { shareText } });
  await pressButton('Share result');
  await pressButton('Share as text');

  expect(shareText).toHaveBeenCalledWith(
    'Hearts · 10 Jun 2026\nAna wins\n36 points after 2 rounds\n\n1. Ana: 36\n2. Ben: 109\n\nScored with Tallycup',
  );
});
