import { getDealer } from './progress';

test('the deal alternates between teams and rotates within each', () => {
  const teams = [
    { members: [{ name: 'Ana' }, { name: 'Ben' }] },
    { members: [{ name: 'Carla' }, { name: 'Diego' }] },
  ];
  const dealerNames = [0, 1, 2, 3, 4].map((roundCount) => getDealer(teams, roundCount).name);
  expect(dealerNames).toEqual(['Ana', 'Carla', 'Ben', 'Diego', 'Ana']);
});
