import { screen } from '@testing-library/react-native';
import { fillField, getFrontLayer, openTab, pressButton } from '../support/app';
import { signUp } from '../support/emulatorDevice';

async function addPlayer(name) {
  await pressButton('Add player');
  await fillField('Name', name);
  await pressButton('Save player');
}

test('acceptance 2: "ana" is rejected as a duplicate of "Ana"', async () => {
  await signUp();
  await openTab('Players & Teams');
  await screen.findByText('Add your first player.');

  await addPlayer('Ana');
  await addPlayer('ana');

  expect(getFrontLayer().getByRole('alert')).toHaveTextContent(
    'You already have a player with this name.',
  );
  await pressButton('Cancel');
  await pressButton('Discard');
  expect(screen.getAllByRole('button', { name: /^ana, /i })).toHaveLength(1);
});
