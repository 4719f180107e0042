import { render, screen } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ThemeProvider } from 'styled-components/native';
import { playFixtures } from '../../dev/sample/championships';
import { RecordBuilder } from '../../dev/sample/recordBuilder';
import { createRoster } from '../../src/domain/roster/roster';
import { PlayerFormSheet } from '../../src/modals/PlayerFormSheet';
import { lightTheme } from '../../src/theme/themes';
import {
  fillField,
  getFrontLayer,
  openTab,
  pressButton,
  pressControl,
  renderOfflineApp,
} from '../support/app';
import { pressRowAction } from '../support/rosterActions';

let builder, game, ana, ben, carla, diego, teams;

// Ana & Ben beat Carla & Diego. As in format 1, neither team has `hasSuggestedName`.
beforeEach(() => {
  builder = new RecordBuilder();
  game = builder.addGame('dominoes');
  [ana, ben, carla, diego] = builder.addPlayers('Ana', 'Ben', 'Carla', 'Diego', 'Eva');
  teams = [builder.addTeam([ana, ben]), builder.addTeam([carla, diego])];
  builder.addMatch({ game, competitors: teams, rounds: [[100, 20]] });
});

async function openList(name) {
  await renderOfflineApp(builder.records);
  await openTab('Players & Teams');
  await pressControl('radio', name);
}

async function swapBenFor(name) {
  await openList('Teams');
  await pressRowAction('Ana & Ben', 'Edit');
  await pressControl('checkbox', 'Ben');
  await pressControl('checkbox', name);
  await pressButton('Save team');
}

test('renaming a member renames a team of format 1', async () => {
  await openList('Players');
  await pressRowAction('Ana', 'Edit');

  await fillField('Name', 'Anita');
  await pressButton('Save player');

  expect(screen.getByText('Anita & Ben won with 100')).toBeOnTheScreen();
});

test('swapping a member renames the team', async () => {
  await swapBenFor('Eva');

  expect(screen.getByRole('heading', { name: 'Ana & Eva' })).toBeOnTheScreen();
});

test('swapping a member keeps the name in a past match', async () => {
  await swapBenFor('Eva');

  expect(screen.getByText('Ana & Ben won with 100')).toBeOnTheScreen();
});

test('a player from another team of the championship is rejected with the reason', async () => {
  builder.addChampionship({ game, entrants: teams });

  await swapBenFor('Carla');

  expect(getFrontLayer().getByRole('alert')).toHaveTextContent(
    'Carla already plays for Carla & Diego in “Family Cup”, and can’t be on two sides. Make a new team for these players.',
  );
});

test('a finished championship rejects that player too, since its results can be reopened', async () => {
  const otherTeam = builder.addTeam(builder.addPlayers('Femi', 'Gus'));
  playFixtures(builder, builder.addChampionship({ game, entrants: [...teams, otherTeam] }));

  await swapBenFor('Carla');

  expect(getFrontLayer().getByRole('alert')).toHaveTextContent(/^Carla already plays for/);
});

test('archiving from an edited form asks first', async () => {
  await openList('Players');
  await pressRowAction('Ana', 'Edit');
  await fillField('Name', 'Anita');

  await pressButton('Archive');
  await pressButton('Keep editing');

  expect(getFrontLayer().getByLabelText('Name')).toHaveDisplayValue('Anita');
});

test('Save with an empty name closes the sheet after "Add another"', async () => {
  await openList('Players');
  await pressButton('Add player');
  await fillField('Name', 'Abel');
  await pressButton('Add another');

  await pressButton('Save player');

  expect(screen.queryByTestId('sheet')).toBeNull();
});

test('the chosen icon is saved', async () => {
  await openList('Players');
  await pressRowAction('Ana', 'Edit');
  await pressControl('radio', 'Owl');
  await pressButton('Save player');

  await pressButton('Edit');

  expect(getFrontLayer().getByRole('radio', { name: 'Owl' })).toBeChecked();
});

test('a form that a sync has made stale saves only what the user changed', async () => {
  const onSave = jest.fn();
  const renderForm = (player) => (
    <SafeAreaProvider>
      <ThemeProvider theme={lightTheme}>
        <PlayerFormSheet
          roster={createRoster([player], [])}
          player={player}
          onSave={onSave}
          onClose={jest.fn()}
        />
      </ThemeProvider>
    </SafeAreaProvider>
  );
  render(renderForm(ana));
  screen.rerender(renderForm({ ...ana, name: 'Anita', icon: 'owl' }));

  await pressControl('radio', 'Teal');
  await pressButton('Save player');

  expect(onSave.mock.calls[0][1]).toStrictEqual({ color: '#0F766E' });
});
