import { RecordBuilder } from '../../dev/sample/recordBuilder';
import { createRoster } from '../domain/roster/roster';
import { getTranslatedProfiles } from './profileText';
import { listResultRows } from './resultRows';

test.each([
  ['no ranks before its first score', [], ['', '']],
  ['ranks after a score', [[10, 20]], ['1', '2']],
])('an active match has %s', (_description, rounds, expectedTexts) => {
  const builder = new RecordBuilder();
  const competitors = builder.addPlayers('Ana', 'Ben');
  const game = builder.addGame('dominoes');
  const match = builder.addMatch({ game, competitors, rounds, status: 'active' });

  const rows = listResultRows(match, getTranslatedProfiles(createRoster(competitors, []), match));

  expect(rows.map(({ rankText }) => rankText)).toEqual(expectedTexts);
});
