import { shortenNames } from './shortNames';

test.each([
  ['a name that fits is kept', ['Ana Lee', 'Ana Kim'], ['Ana Lee', 'Ana Kim']],
  ['a long name with its own start is kept', ['Maximiliana', 'Ben'], ['Maximiliana', 'Ben']],
  [
    'similar first words are dropped',
    ['Grandpa Bartholomew', 'Grandma Wilhelmina'],
    ['Bartholomew', 'Wilhelmina'],
  ],
  ['one long word keeps its differing end', ['Alexander', 'Alexandra'], ['A…der', 'A…dra']],
  [
    'a pair does not start at its ampersand',
    ['Ana & Benedict', 'Ana & Carla'],
    ['Benedict', 'Carla'],
  ],
])('%s', (_title, names, expected) => {
  expect(shortenNames(names, 7)).toEqual(expected);
});
