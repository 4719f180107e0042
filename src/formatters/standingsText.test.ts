import { getProgress, playFixtures } from '../../dev/sample/championships';
import { RecordBuilder } from '../../dev/sample/recordBuilder';
import { createRoster } from '../domain/roster/roster';
import { describeTies } from './standingsText';

/** The fixtures are Ana v Diego, Ben v Carla, Carla v Ana, Diego v Ben, Ana v Ben, Carla v Diego. */
function listSentences(totalsByFixture, gameKey = 'dominoes') {
  const builder = new RecordBuilder();
  const entrants = builder.addPlayers('Ana', 'Ben', 'Carla', 'Diego');
  const championship = builder.addChampionship({ game: builder.addGame(gameKey), entrants });
  playFixtures(builder, championship, totalsByFixture.length, (_fixture, index) => ({
    rounds: [totalsByFixture[index].split('-').map(Number)],
  }));
  const [table] = getProgress(builder, championship).league.tables;
  return describeTies(championship, table, createRoster(entrants, []));
}

test('returns no sentence before the first result', () => {
  expect(listSentences([])).toEqual([]);
});

test('returns no sentence when the points differ', () => {
  expect(listSentences(['100-0', '100-0', '0-100', '0-100', '77-104', '0-100'])).toEqual([]);
});

test('names the match that decided a head to head, from the side of its winner', () => {
  expect(listSentences(['100-0', '0-100', '0-100', '0-100', '77-104', '0-100'])[0]).toBe(
    'Ben is ahead of Ana after winning their match, 104–77.',
  );
});

test('gives both score differences', () => {
  expect(listSentences(['100-70', '100-88'])[0]).toBe(
    'Ana is ahead of Ben on score difference, +30 to +12.',
  );
});

test('says that fewer points decided in a lowest-wins game', () => {
  expect(listSentences(['90-110', '80-100'], 'hearts')[0]).toBe(
    'Ben is ahead of Ana on fewer points scored, 80 to 90.',
  );
});

test('says that entrants share a rank', () => {
  expect(listSentences(['100-70', '100-70'])[0]).toBe(
    'Nothing separates Ana and Ben, so they share 1st place.',
  );
});
