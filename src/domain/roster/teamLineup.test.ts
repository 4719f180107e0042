import { getNextPairing } from './teamLineup';

const SIDES = [
  ['d', 'a'],
  ['c', 'b'],
];

test('three swaps give a player each partner once', () => {
  const first = getNextPairing(SIDES);
  const second = getNextPairing(first);
  const third = getNextPairing(second);

  const pairs = [first, second, third].map(([side]) => [...side].sort().join(''));
  expect(pairs).toEqual(['ab', 'ac', 'ad']);
});

test('a side of three has no next pairing', () => {
  expect(
    getNextPairing([
      ['a', 'b', 'e'],
      ['c', 'd'],
    ]),
  ).toBeNull();
});
