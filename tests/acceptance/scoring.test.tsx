import { screen } from '@testing-library/react-native';
import { getFrontLayer, pressButton } from '../support/app';
import { signUp } from '../support/emulatorDevice';
import { addRound, startMatch, typeEntries } from '../support/matchActions';

test('acceptance 3: the end prompt of a dominoes match names the first player', async () => {
  await signUp();
  await startMatch('Dominoes', ['Ana', 'Ben']);

  await addRound(60, 20);
  await addRound(45, 30);

  const prompt = getFrontLayer();
  expect(prompt.getByRole('heading', { name: 'Finish?' })).toBeOnTheScreen();
  expect(prompt.getByRole('heading', { name: 'Ana wins' })).toBeOnTheScreen();
  expect(prompt.getByText('105 points after 2 rounds')).toBeOnTheScreen();
});

test('acceptance 5: editing round 2 of 3 updates the totals and the leader', async () => {
  await signUp();
  await startMatch('Dominoes', ['Ana', 'Ben']);
  await addRound(10, 5);
  await addRound(20, 5);
  await addRound(10, 5);
  expect(screen.getByRole('button', { name: 'Ana, total 40, leading' })).toBeOnTheScreen();

  await pressButton(/^Edit round 2/);
  await typeEntries([2, 30]);
  await pressButton('Save round');

  expect(screen.getByRole('button', { name: 'Ana, total 22, 2nd' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Ben, total 40, leading' })).toBeOnTheScreen();
});
