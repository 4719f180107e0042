import { screen, waitFor } from '@testing-library/react-native';
import { openTab, pressButton } from '../support/app';
import { createEmulatorDevice, signUp } from '../support/emulatorDevice';
import { addRound, pickMenuItem, startMatch } from '../support/matchActions';

async function finishMatch(...points) {
  await addRound(...points);
  await pressButton('Finish match');
}

async function startRematch() {
  await pressButton('Rematch');
  await pressButton('Start match');
}

test('acceptance 6: statistics count two finished matches and not an abandoned one', async () => {
  await signUp();
  await startMatch('Dominoes', ['Ana', 'Ben']);
  await finishMatch(110, 20);
  await startRematch();
  await finishMatch(40, 100);
  await startRematch();
  await addRound(90, 0);
  await pickMenuItem('Abandon match');

  await openTab('Stats');

  expect(await screen.findByRole('button', { name: 'Player or team: Ana' })).toBeOnTheScreen();
  for (const label of ['Played: 2', 'Wins: 1', 'Win rate: 50%', 'Average: 75', 'Best: 110'])
    expect(screen.getByLabelText(label)).toBeOnTheScreen();
});

test('acceptance 11: "Export report" shares a PDF with the metrics of the charts', async () => {
  const device = createEmulatorDevice();
  const sharePdf = jest.spyOn(device.files, 'sharePdf');
  await signUp(device);
  await startMatch('Dominoes', ['Ana', 'Ben']);
  await finishMatch(117, 20);
  await pressButton('Back');
  await openTab('Stats');

  await pressButton('Export report');

  await waitFor(() => expect(sharePdf).toHaveBeenCalledTimes(1));
  const [{ html, fileName }] = sharePdf.mock.calls[0];
  const text = html.replace(/<[^>]*>/g, ' ').replace(/\s+/g, ' ');
  expect(fileName).toMatch(/^Tallycup report - Ana - \d{4}-\d\d-\d\d\.pdf$/);
  expect(html.match(/<svg\s+viewBox/g)).toHaveLength(2);
  expect(text).toMatch(/Scores by match .* Dominoes 117 Won/);
  expect(text).toMatch(/Wins by game .* Dominoes 1 1 100% 117 117/);
});
