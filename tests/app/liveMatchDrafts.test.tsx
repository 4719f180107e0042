import { screen } from '@testing-library/react-native';
import { updateRound } from '../../dev/sample/roundThunks';
import { pressButton, renderApp } from '../support/app';
import { dismissSheet, getRoundLabels, openLiveMatch } from '../support/liveMatchActions';
import { pressKeys, typeEntries } from '../support/matchActions';
import { createServer } from '../support/syncDevice';
import { renderSyncedApp } from '../support/syncedApp';

const getEntryRow = (name) => screen.getByRole('radio', { name });

test('a dismissed draft survives a restart', async () => {
  const services = await openLiveMatch('dominoes');
  await pressButton('Add round 1');
  await typeEntries([17, 4]);
  dismissSheet();

  await renderApp(services);
  await pressButton(/^Dominoes,/);
  await pressButton('Add round 1');

  expect(getEntryRow('Points for Ben: 4')).toBeOnTheScreen();
});

test('the digits of an unsaved turn survive a restart', async () => {
  const services = await openLiveMatch('scrabble');
  await pressKeys('27');

  await renderApp(services);
  await pressButton(/^Scrabble,/);

  expect(getEntryRow('Points for Ana: 27')).toBeOnTheScreen();
});

test('a turn that was saved and undone leaves no draft', async () => {
  const services = await openLiveMatch('scrabble');
  await pressKeys('27');
  await pressButton(/^Save turn/);
  await pressButton('Undo last change');

  await renderApp(services);
  await pressButton(/^Scrabble,/);

  expect(getEntryRow('Points for Ana: 0')).toBeOnTheScreen();
});

test('Cancel discards the draft', async () => {
  await openLiveMatch('dominoes');
  await pressButton('Add round 1');
  await pressKeys('17');
  await pressButton('Cancel');

  await pressButton('Add round 1');

  expect(getEntryRow('Points for Ana: 0')).toBeOnTheScreen();
});

test('an undo of a score discards its dismissed edit', async () => {
  await openLiveMatch('dominoes', { rounds: [[10, 5]] });
  await pressButton(/^Edit round 1/);
  await pressKeys('20');
  await pressButton('Save round');
  await pressButton(/^Edit round 1/);
  await pressKeys('30');
  dismissSheet();

  await pressButton('Undo last change');
  await pressButton(/^Edit round 1/);

  expect(getEntryRow('Points for Ana: 10')).toBeOnTheScreen();
});

test('saving keeps a score that another device corrected while the round was open', async () => {
  const server = createServer();

  const otherDevice = await server.openSyncedDevice();
  const { enterForeground } = await renderSyncedApp(server);
  await pressButton(/^Dominoes,/);
  await pressButton(/^Edit round 1/);
  await pressKeys('20');

  const { id, rounds } = server.match;
  otherDevice.dispatch(updateRound(id, rounds[0].id, { scores: { b: { points: 7 } } }));
  await otherDevice.syncNow();
  await enterForeground();
  await screen.findByRole('radio', { name: 'Points for Ben: 7' });
  await pressButton('Save round');

  expect(getRoundLabels()).toEqual(['Edit round 1: Ana 20, Ben 7']);
});
