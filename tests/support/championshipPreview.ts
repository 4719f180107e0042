import { openPreview, tapButton, tapControl } from './preview';
import { KNOCKOUT_WITH_THIRD_PLACE, LONG_NAME, TWO_GROUPS } from './sampleRecords';

export const ENTRANT_NAMES = [
  ...'Ana Ben Carla Diego Eva Femi Gus Hana Ines José Kai Lena Malik Nora Omar Pia'.split(' '),
  LONG_NAME,
  ...'Quinn Rosa Sami Tess Uma Vik Wren Xavi Yara Zoe Abel Bea Cleo Dev Elif'.split(' '),
];
export const GROUPS_WITH_THIRD_PLACE = { ...KNOCKOUT_WITH_THIRD_PLACE, ...TWO_GROUPS };

/** Opens a championship of the first `entrantCount` names, after `addResults` has played it. */
export async function openChampionship(page, entrantCount, format, addResults = () => undefined) {
  await openPreview(page, (builder) => {
    const entrants = builder.addPlayers(...ENTRANT_NAMES.slice(0, entrantCount));
    const game = builder.addGame('dominoes');
    addResults(builder, builder.addChampionship({ game, entrants, format }), { game, entrants });
  });
  await tapControl(page, 'radio', 'Championships');
  await tapButton(page, /^Family Cup/);
}
