import { screen } from '@testing-library/react-native';
import { RecordBuilder } from '../../dev/sample/recordBuilder';
import { fillField, pressButton, pressControl, renderOfflineApp } from './app';
import { NAMES } from './championshipAccount';
import { addRound } from './matchActions';

/** Opens a dominoes championship, after `addResults` has played it. */
export async function openChampionship({
  names = NAMES.slice(0, 4),
  format,
  addResults,
  overrides,
} = {}) {
  const builder = new RecordBuilder();
  const entrants = builder.addPlayers(...names);
  const game = builder.addGame('dominoes');
  const championship = builder.addChampionship({ game, entrants, format });
  addResults?.(builder, championship);
  await renderOfflineApp(builder.records, overrides);
  await pressControl('radio', 'Championships');
  await pressButton(/^Family Cup/);
}

/** Types a result from the open menu of a fixture or a series match. */
export async function saveScores(totalsByName) {
  await pressButton('Enter the result');
  for (const [name, total] of Object.entries(totalsByName))
    await fillField(`Score of ${name}`, String(total));
  await pressButton('Save result');
}

/** Types the result of the fixture between the keys of `totalsByName`. */
export async function enterResult(totalsByName) {
  await pressButton(new RegExp(`(^|: )${Object.keys(totalsByName).join(' v ')}$`));
  await saveScores(totalsByName);
}

/** Opens a match with `buttonName`, and finishes it after one round. */
export async function playLiveMatch(buttonName, ...totals) {
  await pressButton(buttonName);
  await addRound(...totals);
  await pressButton('Finish match');
}

export async function expectChampion(name) {
  await pressButton('Show the champion');
  expect(await screen.findByRole('heading', { name })).toBeOnTheScreen();
  expect(screen.getByLabelText(`1st, ${name}`)).toBeOnTheScreen();
}
