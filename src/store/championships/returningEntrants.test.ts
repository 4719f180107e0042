import { createChampionshipAccount } from '../../../tests/support/championshipAccount';
import { listSeatedIds } from '../../domain/championship/fixtures';
import {
  reinstateInChampionship,
  replaceInChampionship,
  withdrawFromChampionship,
} from './entrantThunks';

describe.each(['swiss', 'rotation'])('an entrant who withdrew during a %s round', (kind) => {
  async function playRoundWithoutAna() {
    const account = createChampionshipAccount(8, { kind, roundCount: 3 });
    const device = await account.openSyncedDevice();
    await device.drawRound();
    device.dispatch(withdrawFromChampionship(account.id, account.ids.Ana));
    device.playReadyFixtures();
    return { ...account, device };
  }

  test('gets the fixture back by returning before the next draw', async () => {
    const { id, ids, device } = await playRoundWithoutAna();

    device.dispatch(reinstateInChampionship(id, ids.Ana));

    expect(device.listReadyFixtures().flatMap(listSeatedIds)).toContain(ids.Ana);
  });

  test.each([
    ['returning', ({ id, ids }) => reinstateInChampionship(id, ids.Ana)],
    ['being replaced', ({ id, ids }) => replaceInChampionship(id, ids.Ana, ids.Noor)],
  ])('does not reopen it by %s after the next draw', async (_title, createAction) => {
    const { device, ...account } = await playRoundWithoutAna();
    await device.drawRound();
    device.playReadyFixtures();

    device.dispatch(createAction(account));

    expect(device.getProgress().draw.dueRoundNumber).toBe(3);
  });
});
